import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {compareKeys} from '@frondlet/core/text';
import type {RouteTarget} from '../../../app/navigation/route.types';
import type {IconName} from '../../../shared/components';
import {useFormDrafts} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import type {MetadataPart} from '../../../shared/utils/metadata.utils';
import {FLOW_ROUTE_NAMES, type FlowKind, type StoredFlow} from '../flow.types';
import {groupPreparedDrafts} from '../utils/savedDraft.utils';
import {useCancelDrafts, useFlowDiscardConfirmation} from './useDraftRemoval';
import {useFlowReferences} from './useFlowReferences';
import {useStoredFlows} from './useStoredFlows';

const FLOW_ICONS: Record<FlowKind, IconName> = {
  rentOut: 'truck-delivery-outline',
  returnRental: 'keyboard-return',
  replacePlant: 'swap-horizontal',
};

export interface UnfinishedFlow {
  id: string;
  icon: IconName;
  title: string;
  metadata: MetadataPart[];
  link: RouteTarget;
  removalLabel: string;
  removeFlow: () => Promise<void>;
}

/** Lists this device's unfinished flows, newest first, then everyone's saved drafts by start date. */
export function useUnfinishedFlows(): UnfinishedFlow[] {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {plants, customers, openRentals} = useFlowReferences();
  const {discardFlow} = useStoredFlows();
  const confirmDiscard = useFlowDiscardConfirmation();
  const cancelDrafts = useCancelDrafts();
  const formDrafts = [
    ...useFormDrafts<StoredFlow>('rentOut'),
    ...useFormDrafts<StoredFlow>('returnRental'),
    ...useFormDrafts<StoredFlow>('replacePlant'),
  ].sort((left, right) => compareKeys(right.updatedAt, left.updatedAt));
  const draftGroups = useMemo(
    () =>
      [...groupPreparedDrafts(openRentals)].sort(([, [left]], [, [right]]) =>
        compareKeys(left.startDate ?? '', right.startDate ?? ''),
      ),
    [openRentals],
  );
  const resumedGroupIds = new Set(
    formDrafts.map(({values}) => values.details.savedDraft?.groupId),
  );

  function getCustomerName(customerId = ''): string {
    return customers.get(customerId)?.name ?? t('rentals.noCustomer');
  }

  function describePlants(plantIds: (string | undefined)[]): MetadataPart {
    return plantIds.length > 1
      ? t('domain.plantCount', {count: plantIds.length})
      : plants.get(plantIds[0] ?? '')?.code;
  }

  const localFlows = formDrafts.map((formDraft): UnfinishedFlow => {
    const kind = formDraft.kind as FlowKind;
    const formId = formDraft.key;
    const {details} = formDraft.values;
    const name = getCustomerName(details.customerId);
    const date = kind === 'rentOut' ? details.startDate : details.returnDate;
    return {
      id: formId,
      icon: FLOW_ICONS[kind],
      title: name,
      metadata: [
        t(`rentals.${kind}.title`),
        describePlants(
          kind === 'rentOut'
            ? details.outPlants.map(outPlant => outPlant.plantId)
            : details.returnRentalIds.map(id => openRentals.get(id)?.plantId),
        ),
        date && formatShortDate(date),
      ],
      link: {name: FLOW_ROUTE_NAMES[kind], params: {formId}},
      removalLabel: t('rentals.unfinished.discardFor', {name}),
      removeFlow: async () => {
        if (await confirmDiscard()) {
          await discardFlow(kind, formId);
        }
      },
    };
  });

  const savedDrafts = draftGroups
    .filter(([groupId]) => !resumedGroupIds.has(groupId))
    .map(([groupId, drafts]): UnfinishedFlow => {
      const [{id: rentalId, customerId, startDate}] = drafts;
      const name = getCustomerName(customerId);
      return {
        id: groupId,
        icon: 'file-document-edit-outline',
        title: name,
        metadata: [
          t('domain.rentalState.draft'),
          describePlants(drafts.map(draft => draft.plantId)),
          startDate && formatShortDate(startDate),
        ],
        link: {name: 'RentOut', params: {rentalId}},
        removalLabel: t('rentals.draft.cancelFor', {name}),
        removeFlow: () => cancelDrafts(drafts.map(({id}) => id)),
      };
    });
  return [...localFlows, ...savedDrafts];
}
