import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@frondlet/core/documents';
import type {ErasurePreview} from '@frondlet/core/privacy';
import {Banner, ErrorState, SkeletonList} from '../../../shared/components';
import {ErasureScope} from './ErasureScope';

interface ErasurePreviewSectionProps {
  request: DeletionRequest;
  query: UseQueryResult<ErasurePreview>;
}

export function ErasurePreviewSection({
  request: {subjectType, subjectId},
  query: {data: preview, error, refetch},
}: ErasurePreviewSectionProps): ReactNode {
  const {t} = useTranslation();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!preview) {
    return <SkeletonList />;
  }
  return (
    <>
      {preview.blockedReason === 'active_rentals' && (
        <Banner
          tone="warning"
          title={t('privacy.blocked.title')}
          message={t('privacy.blocked.activeRentals', {
            count: preview.activeRentalCount,
          })}
          actions={[
            {
              label: t('privacy.blocked.openCustomer'),
              link: {name: 'CustomerDetail', params: {customerId: subjectId}},
            },
          ]}
        />
      )}
      {preview.blockedReason === 'last_admin' && (
        <Banner
          tone="warning"
          title={t('privacy.blocked.title')}
          message={t('privacy.blocked.lastAdmin')}
          actions={[
            {label: t('privacy.blocked.openUsers'), link: {name: 'UserList'}},
          ]}
        />
      )}
      <ErasureScope subjectType={subjectType} preview={preview} />
    </>
  );
}
