import {fromByteArray} from 'base64-js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {renderSignaturePng} from '@frondlet/core/signatures';
import {
  createId,
  useClock,
  useDataReader,
  useMediaActions,
  type ActionKind,
  type DocumentChange,
} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useToast} from '../../../shared/hooks/useToast';
import {FLOW_ROUTE_NAMES, type FlowStart} from '../flow.types';
import {
  cancelRemovedDrafts,
  createDraftChanges,
} from '../utils/savedDraft.utils';
import {
  createInCareChanges,
  createSignedChanges,
  type Completion,
} from '../utils/signedChanges.utils';
import {listSnapshots, sumSnapshots} from '../utils/summary.utils';
import {useFlowDiscardConfirmation} from './useDraftRemoval';
import {useFlowForm, type FlowForm} from './useFlowForm';
import {useFlowPersistence, type FlowPersistence} from './useFlowPersistence';
import {useStoredFlows} from './useStoredFlows';

export interface RentalFlow extends FlowForm {
  start: FlowStart;
  persistence: FlowPersistence;
  isSaving: boolean;
  errorText: string | undefined;
  isStoringPhotos: boolean;
  setIsStoringPhotos: (isStoringPhotos: boolean) => void;
  completeFlow: () => Promise<void>;
  /** Saves the handovers as synced draft rentals. */
  saveAsDraft: () => Promise<void>;
  discardFlow: () => Promise<void>;
  /** Opens an empty flow and keeps this one. */
  startNewFlow: () => void;
}

export function useRentalFlow(start: FlowStart): RentalFlow {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const [params] = useRouteParams<'RentOut'>();
  const {goBack, replaceWith, returnTo} = useAppNavigation();
  const showToast = useToast();
  const confirmDiscard = useFlowDiscardConfirmation();
  const clock = useClock();
  const reader = useDataReader();
  const media = useMediaActions();
  const saveOrThrow = useSaveOrThrow();
  const storedFlows = useStoredFlows();
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const form = useFlowForm(start);
  const {values, lines, locationCapture, validSignature} = form;
  const {details} = values;
  const {location} = locationCapture;
  const persistence = useFlowPersistence(start, values, location);
  const {formDraft} = persistence;
  const {kind} = start;

  const save = useAsyncAction(async (task: () => Promise<void>) => {
    if (!persistence.isClosed()) {
      await task();
    }
  });

  async function saveChanges(
    actionKind: ActionKind,
    changes: DocumentChange[],
    confirmation: string,
  ): Promise<void> {
    const openRentals = reader.getCollection('openRentals');
    const {conflicts} = await saveOrThrow({
      kind: actionKind,
      changes: changes.concat(
        cancelRemovedDrafts(details.savedDraft, lines, openRentals),
      ),
      formDraft,
    });
    storedFlows.pruneUnsyncedValues();
    // The sync feature announces conflicts.
    if (conflicts.length === 0) {
      showToast(confirmation);
    }
  }

  function describeCompletion(): string {
    const amountDue = sumSnapshots(listSnapshots(lines, 'return'), 'amountDue');
    const {currency} = form.references.organisation;
    return t(`rentals.${kind}.completed`, {
      count: lines.length,
      code: lines[0]?.snapshot.plantCode,
      newCode: lines[1]?.snapshot.plantCode,
      amount: amountDue && formatMoney(amountDue, currency),
    });
  }

  function showResult(): void {
    const {customerId = ''} = details;
    const plantId = lines.at(-1)?.plantId ?? '';
    const isSinglePlant = lines.length === 1 || kind === 'replacePlant';
    returnTo(
      isSinglePlant && !params.customerId
        ? {name: 'PlantDetail', params: {plantId}}
        : {name: 'CustomerDetail', params: {customerId}},
    );
  }

  async function completeFlow(): Promise<void> {
    if (!validSignature) {
      return;
    }
    const {svgPath, signedAt} = validSignature;
    // Lets the button show its spinner before the image is compressed.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const image = await media.storeSignature(
      fromByteArray(renderSignaturePng(svgPath)),
    );
    if (image.status === 'failed') {
      throw Object.assign(new Error('storeSignature returned status=failed'), {
        code: 'storage_unwritable',
      });
    }
    const {signerName} = values;
    const completion: Completion = {
      signature: {signerName, svgPath, signedAt, imageId: image.mediaId},
      capturedAt: clock.getCurrentInstant(),
      location,
      pendingLocation: locationCapture.getPendingLocation(),
    };
    await saveChanges(
      kind,
      createSignedChanges(lines, completion).concat(
        details.isCareRequested
          ? createInCareChanges(lines, completion, t('rentals.care.note'))
          : [],
      ),
      describeCompletion(),
    );
    showResult();
  }

  async function saveAsDraft(): Promise<void> {
    const groupId = details.savedDraft?.groupId ?? createId();
    await storedFlows.saveUnsyncedValues(groupId, values);
    await saveChanges(
      'saveRentalDraft',
      createDraftChanges(lines, groupId, location),
      t('rentals.draft.saved'),
    );
    goBack();
  }

  return {
    ...form,
    start,
    persistence,
    isSaving: save.isRunning,
    errorText: save.errorText,
    isStoringPhotos,
    setIsStoringPhotos,
    completeFlow: () => save.runAction(completeFlow),
    saveAsDraft: () => save.runAction(saveAsDraft),
    discardFlow: async () => {
      if (await confirmDiscard()) {
        formDraft.closeDraft();
        goBack();
      }
    },
    startNewFlow: () =>
      replaceWith({
        name: FLOW_ROUTE_NAMES[kind],
        params: {...params, formId: createId()},
      }),
  };
}
