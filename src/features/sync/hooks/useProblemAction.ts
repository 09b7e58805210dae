import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  getConflictReason,
  getItemState,
  listUnsentPhotos,
} from '../../../services/outbox/outbox.utils';
import {
  getActionStatus,
  listConflictItems,
} from '../../../services/sync/attention.utils';
import type {ButtonProps} from '../../../shared/components';
import {useUserServices, type OutboxAction} from '../../../shared/hooks/data';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import type {Tone} from '../../../theme';
import {describeSubjects, findEditRoute} from '../action.utils';

export interface ProblemAction {
  subjects: string;
  statusLabel: string;
  tone: Tone;
  explanation: string;
  errorText?: string;
  buttons: ButtonProps[];
}

export function useProblemAction(action: OutboxAction): ProblemAction {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const requestConfirmation = useConfirm();
  const {state: store, sync} = useUserServices();
  const state = useStore(store);
  const status = getActionStatus(action, state);
  const items =
    status === 'conflict'
      ? listConflictItems(action, state)
      : action.items.filter(
          item => status === 'uploadFailed' || getItemState(item) === status,
        );
  const [firstItem] = items;

  function explainProblem(): string {
    if (status === 'waiting') {
      return t('sync.problem.waiting');
    }
    if (status === 'uploadFailed') {
      const photos = listUnsentPhotos(action, state.photos).filter(
        photo => photo.uploadState === 'failed',
      );
      const code = photos[0]?.lastError;
      return t('sync.problem.uploadFailed', {
        count: photos.length,
        reason:
          code === 'not_found'
            ? t('sync.problem.missingFile')
            : getErrorText({code}),
      });
    }
    const conflictReason = firstItem && getConflictReason(firstItem);
    if (conflictReason && conflictReason !== 'missing_reference') {
      return t(`sync.problem.${conflictReason}`);
    }
    const result = firstItem?.result;
    return t('sync.problem.failed', {
      reason: getErrorText({
        code: result?.status === 'invalid' ? result.reason : undefined,
        ...(action.lastError === 'limit_exceeded' && {code: action.lastError}),
      }),
    });
  }

  const retry = useAsyncAction(() => sync.retryAction(action.id));
  const dismiss = useAsyncAction(() => sync.dismissConflicts(action.id));
  const discard = useAsyncAction(async () => {
    const isSigned = ['rentOut', 'returnRental', 'replacePlant'].includes(
      action.kind,
    );
    const subject = isSigned ? 'signedRecord' : 'change';
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t(
        `sync.discard.${status === 'uploadFailed' ? 'images' : subject}`,
      ),
      confirmLabel: t('sync.discard.confirm'),
      icon: 'trash-can-outline',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.discardAction(action.id);
    }
  });

  const editRoute =
    firstItem &&
    status !== 'uploadFailed' &&
    findEditRoute(action.kind, firstItem, state.collections);
  const editButtons = editRoute
    ? [{label: t('common.edit'), link: editRoute}]
    : [];
  const isFailure = status === 'failed' || status === 'uploadFailed';
  const otherLabel = status === 'waiting' ? 'waiting' : 'conflict';
  return {
    subjects: describeSubjects(items, state.collections),
    statusLabel: t(`sync.status.${isFailure ? 'failed' : otherLabel}`),
    tone: isFailure ? 'danger' : 'warning',
    explanation: explainProblem(),
    errorText: retry.errorText ?? discard.errorText ?? dismiss.errorText,
    buttons:
      status === 'conflict'
        ? [
            {label: t('sync.dismiss'), onPress: dismiss.runAction},
            ...editButtons,
          ]
        : [
            {
              label: t('common.retry'),
              isLoading: retry.isRunning,
              onPress: retry.runAction,
            },
            ...editButtons,
            {
              label: t('sync.discard.action'),
              variant: 'dangerOutline',
              onPress: discard.runAction,
            },
          ],
  };
}
