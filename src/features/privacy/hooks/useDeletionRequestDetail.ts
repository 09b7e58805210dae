import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {ErasurePreview} from '@frondlet/core/privacy';
import {
  fetchErasurePreview,
  resolveDeletionRequest,
} from '../../../services/api/endpoints/privacy.api';
import type {ButtonProps} from '../../../shared/components';
import {useApi, useSyncNow} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useConfirmedRequest} from '../../../shared/hooks/useConfirmedRequest';
import {
  useDeletionRequests,
  type NamedDeletionRequest,
} from './useDeletionRequests';

interface DeletionRequestDetail {
  request?: NamedDeletionRequest;
  /** False while the request is only on this device. */
  isSynced: boolean;
  previewQuery: UseQueryResult<ErasurePreview>;
  buttons: ButtonProps[];
}

export function useDeletionRequestDetail(): DeletionRequestDetail {
  const {t} = useTranslation();
  const api = useApi();
  const syncNow = useSyncNow();
  const [{requestId}] = useRouteParams<'DeletionRequestDetail'>();
  const request = useDeletionRequests().find(({id}) => id === requestId);
  const isSynced = Boolean(request?.serverUpdatedAt);
  const previewQuery = useQuery({
    queryKey: ['erasurePreview', requestId],
    queryFn: () => fetchErasurePreview(api, requestId),
    enabled: isSynced && request?.state === 'open',
  });
  const rejection = useConfirmedRequest({
    confirmation: {
      title: t('privacy.reject.title'),
      message: t('privacy.reject.message'),
      confirmLabel: t('privacy.reject.label'),
      icon: 'close-circle-outline',
    },
    sendRequest: () =>
      resolveDeletionRequest(api, requestId, 'reject').finally(syncNow),
    successText: t('privacy.reject.success'),
  });
  const completion = useConfirmedRequest({
    confirmation: {
      title: t('privacy.complete.title', {name: request?.subjectName ?? ''}),
      message: t('privacy.complete.message'),
      confirmLabel: t('privacy.complete.label'),
      icon: 'delete-forever-outline',
      isDestructive: true,
    },
    sendRequest: () =>
      resolveDeletionRequest(api, requestId, 'complete').finally(syncNow),
    successText: t('privacy.complete.success'),
  });
  return {
    request,
    isSynced,
    previewQuery,
    buttons: [
      {...rejection, label: t('privacy.reject.label'), isDisabled: !isSynced},
      {
        ...completion,
        label: t('privacy.complete.label'),
        variant: 'danger',
        isDisabled:
          !previewQuery.isSuccess || Boolean(previewQuery.data.blockedReason),
      },
    ],
  };
}
