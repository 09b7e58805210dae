import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {useSaveOrThrow} from '../../../shared/hooks/useSaveOrThrow';
import {useToast} from '../../../shared/hooks/useToast';
import {createCancellation} from '../utils/savedDraft.utils';
import {useStoredFlows} from './useStoredFlows';

/** Returns a function that asks before an unfinished flow is discarded. */
export function useFlowDiscardConfirmation(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('rentals.unfinished.discardTitle'),
      message: t('rentals.unfinished.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('rentals.unfinished.keep'),
      isDestructive: true,
    });
}

/** Returns a function that cancels draft rentals after a confirmation. */
export function useCancelDrafts(): (
  rentalIds: readonly string[],
) => Promise<void> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const saveOrThrow = useSaveOrThrow();
  const {pruneUnsyncedValues} = useStoredFlows();
  return async rentalIds => {
    const isConfirmed = await requestConfirmation({
      title: t('rentals.draft.cancelTitle'),
      message: t('rentals.draft.cancelMessage', {count: rentalIds.length}),
      confirmLabel: t('rentals.draft.cancel'),
      cancelLabel: t('rentals.unfinished.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await saveOrThrow({
        kind: 'cancelRental',
        changes: rentalIds.map(createCancellation),
      });
      pruneUnsyncedValues();
      showToast(t('rentals.draft.cancelled'));
    } catch (error) {
      showToast(getErrorText(error), 'danger');
    }
  };
}
