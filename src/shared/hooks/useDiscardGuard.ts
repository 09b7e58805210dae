import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

interface DiscardGuard {
  /** Call after a successful save, before navigating away. */
  disableGuard: () => void;
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const {t} = useTranslation();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the back arrow, a swipe or Android's Back removes a screen with unsaved input. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  onDiscard?: () => unknown,
): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (!isDisabledRef.current) {
      const isConfirmed = await confirmDiscard();
      if (!isConfirmed) {
        return;
      }
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    disableGuard: useCallback(() => {
      isDisabledRef.current = true;
    }, []),
  };
}
