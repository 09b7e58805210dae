import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Location} from '@frondlet/core/documents';
import {useFormDraft, type FormDraftHandle} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useDiscardGuard} from '../../../shared/hooks/useDiscardGuard';
import {useToast} from '../../../shared/hooks/useToast';
import type {FlowStart, FlowValues, StoredFlow} from '../flow.types';
import {
  extractTypedLocation,
  hasEvidence,
  listPhotoIds,
} from '../utils/flowDetails.utils';

export interface FlowPersistence {
  stepIndex: number;
  changeStep: (stepIndex: number) => void;
  /** True once there is input to keep. */
  isStarted: boolean;
  hasSaveFailed: boolean;
  formDraft: FormDraftHandle;
  /** True once the flow has been saved or discarded; its screen may still be animating out. */
  isClosed: () => boolean;
}

/** Keeps a flow on the device from its first edit, so that leaving it or killing the app loses nothing. */
export function useFlowPersistence(
  {kind, formId, origin, values: initial}: FlowStart,
  values: FlowValues,
  location: Location,
): FlowPersistence {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [, setParams] = useRouteParams<'RentOut'>();
  const [stepIndex, changeStep] = useState(initial.stepIndex ?? 0);
  const isClosedRef = useRef(false);
  const {draftKey, saveDraft, closeDraft, hasSaveFailed} =
    useFormDraft<StoredFlow>(kind, formId);
  const {disableGuard} = useDiscardGuard(hasSaveFailed);

  const [isStarted, setIsStarted] = useState(origin === 'formDraft');
  const isEdited =
    values.details !== initial.details ||
    values.signerName !== initial.signerName ||
    values.signature !== initial.signature ||
    (location.source === 'manual' &&
      location.address !== initial.location?.address);
  if (isEdited && !isStarted) {
    setIsStarted(true);
  }

  useEffect(() => {
    if (isStarted) {
      saveDraft(
        {
          ...values,
          stepIndex,
          location: hasEvidence(values)
            ? location
            : extractTypedLocation(location),
        },
        listPhotoIds(values.details),
      );
    }
  }, [isStarted, saveDraft, values, stepIndex, location]);

  // The new URL renders the navigator and the form again, so it waits until the edit is painted.
  const needsFormUrl = useDeferredValue(isStarted);
  useEffect(() => {
    if (needsFormUrl) {
      setParams({formId});
    }
  }, [needsFormUrl, setParams, formId]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isStarted && !hasSaveFailed && !isClosedRef.current) {
          showToast(t('rentals.unfinished.kept'));
        }
      }),
    [navigation, isStarted, hasSaveFailed, showToast, t],
  );

  return {
    stepIndex,
    changeStep,
    isStarted,
    hasSaveFailed,
    formDraft: {
      draftKey,
      closeDraft: () => {
        isClosedRef.current = true;
        disableGuard();
        closeDraft();
      },
    },
    isClosed: () => isClosedRef.current,
  };
}
