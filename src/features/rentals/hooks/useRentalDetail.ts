import {useTranslation} from 'react-i18next';
import type {Rental} from '@frondlet/core/documents';
import type {Action} from '../../../shared/components';
import {
  useDocument,
  useHistoryDocument,
  usePermission,
  type HistoryDocumentResult,
} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {isPreparedDraft} from '../utils/savedDraft.utils';
import {useCancelDrafts} from './useDraftRemoval';

export interface RentalDetail {
  result: HistoryDocumentResult<Rental>;
  title: string;
  customerName: string | undefined;
  /** The last one is the main action. */
  actions: Action[];
  correctionAction: Action | undefined;
}

export function useRentalDetail(): RentalDetail {
  const {t} = useTranslation();
  const [{rentalId}] = useRouteParams<'RentalDetail'>();
  const result = useHistoryDocument('rentals', rentalId);
  const rental = result.document;
  const plant = useDocument('plants', rental?.plantId);
  const customer = useDocument('customers', rental?.customerId);
  const canCorrect = usePermission('rentals.correct');
  const cancelDrafts = useCancelDrafts();
  const params = {rentalId};

  function listActions(): Action[] {
    if (isPreparedDraft(rental)) {
      return [
        {
          label: t('rentals.draft.cancel'),
          onPress: () => cancelDrafts([rentalId]),
        },
        {label: t('rentals.draft.resume'), link: {name: 'RentOut', params}},
      ];
    }
    return rental?.state === 'active'
      ? [
          {
            label: t('rentals.extend.action'),
            link: {name: 'ExtendRentals', params},
          },
          {
            label: t('rentals.replacePlant.action'),
            link: {name: 'ReplacePlant', params},
          },
          {
            label: t('rentals.returnRental.title'),
            link: {name: 'ReturnRental', params},
          },
        ]
      : [];
  }

  const isConfirmed =
    rental?.state === 'active' || rental?.state === 'returned';
  return {
    result,
    title: plant
      ? t('rentals.detail.titleOf', {code: plant.code})
      : t('rentals.detail.title'),
    customerName: customer?.name,
    actions: listActions(),
    correctionAction:
      canCorrect && isConfirmed
        ? {
            label: t('rentals.detail.correct'),
            icon: 'pencil-outline',
            link: {name: 'CorrectRental', params},
          }
        : undefined,
  };
}
