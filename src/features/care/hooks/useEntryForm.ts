import {useEffect, useState} from 'react';
import type {Location} from '@frondlet/core/documents';
import type {SubmittableForm} from '../../../shared/components';
import {
  useClock,
  useFormDraft,
  type UpsertChange,
} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useToast} from '../../../shared/hooks/useToast';
import {
  useLocationCapture,
  type LocationCapture,
} from '../../location/hooks/useLocationCapture';
import type {EntryDraft, EntryFormKind, EntrySubject} from '../care.types';
import type {EntryCapture} from '../utils/careChanges.utils';

interface EntryFormOptions<Values> {
  kind: EntryFormKind;
  subject: EntrySubject;
  getBlankValues: () => Values;
  deliveryLocations: readonly Location[];
  /** Must keep its identity between renders. */
  listMediaIds: (values: Values) => string[];
  /** Resolves false to keep the form open. */
  checkValues: (values: Values) => boolean | Promise<boolean>;
  createChanges: (values: Values, capture: EntryCapture) => UpsertChange[];
  describeSave: (values: Values) => string;
}

export interface EntryFormActions extends SubmittableForm {
  /** Present while the form shows a restored draft. */
  discardRestoredInput?: () => void;
}

export interface EntryForm<Values> extends EntryFormActions {
  values: Values;
  changeValues: (
    changes: Partial<Values> | ((values: Values) => Partial<Values>),
  ) => void;
  locationCapture: LocationCapture;
  /** True after the first press on Save, from which on errors are shown. */
  wasSubmitted: boolean;
  setIsStoringPhotos: (isStoringPhotos: boolean) => void;
}

/** What the care and condition forms share: the draft, the discard guard, the location and the save. */
export function useEntryForm<Values extends object>({
  kind,
  subject: {plantId, customerId},
  getBlankValues,
  deliveryLocations,
  listMediaIds,
  checkValues,
  createChanges,
  describeSave,
}: EntryFormOptions<Values>): EntryForm<Values> {
  const navigation = useAppNavigation();
  const saveOrThrow = useSaveOrThrow();
  const showToast = useToast();
  const {getCurrentInstant} = useClock();
  const formDraft = useFormDraft<EntryDraft<Values>>(
    kind,
    plantId ?? customerId ?? '',
  );
  const {initialValues: restoredDraft, saveDraft, clearDraft} = formDraft;
  const [blankValues] = useState(getBlankValues);
  const [values, setValues] = useState(restoredDraft?.values ?? blankValues);
  const [isRestored, setIsRestored] = useState(restoredDraft !== undefined);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isStoringPhotos, setIsStoringPhotos] = useState(false);
  const isEdited = JSON.stringify(values) !== JSON.stringify(blankValues);
  const locationCapture = useLocationCapture({
    initialLocation: restoredDraft?.location,
    deliveryLocations,
    isPositionFinal: isEdited,
  });
  const {location} = locationCapture;
  const hasInput = location.source === 'manual' || isEdited;
  const {disableGuard} = useDiscardGuard(hasInput, formDraft.closeDraft);

  useEffect(() => {
    if (hasInput) {
      saveDraft({plantId, customerId, values, location}, listMediaIds(values));
    }
  }, [
    hasInput,
    plantId,
    customerId,
    values,
    location,
    listMediaIds,
    saveDraft,
  ]);

  useEffect(() => {
    if (!hasInput) {
      clearDraft();
    }
  }, [hasInput, clearDraft]);

  const submission = useAsyncAction(async () => {
    setWasSubmitted(true);
    if (!(await checkValues(values))) {
      return;
    }
    const changes = createChanges(values, {
      capturedAt: getCurrentInstant(),
      location,
      pendingLocation: locationCapture.getPendingLocation(),
    });
    await saveOrThrow({kind, changes, formDraft});
    disableGuard();
    showToast(describeSave(values));
    if (plantId) {
      navigation.returnTo({name: 'PlantDetail', params: {plantId}});
    } else {
      navigation.goBack();
    }
  });

  function discardRestoredInput(): void {
    setValues(blankValues);
    setIsRestored(false);
    setWasSubmitted(false);
    locationCapture.changeAddress('');
    locationCapture.refreshPosition();
  }

  return {
    values,
    changeValues: changes =>
      setValues(current => ({
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
      })),
    locationCapture,
    wasSubmitted,
    setIsStoringPhotos,
    submitForm: submission.runAction,
    isSubmitting: submission.isRunning || isStoringPhotos,
    errorText: submission.errorText,
    discardRestoredInput:
      isRestored && hasInput ? discardRestoredInput : undefined,
  };
}
