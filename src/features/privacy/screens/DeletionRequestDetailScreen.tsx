import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  ButtonBar,
  Card,
  DetailRow,
  NotFoundScreen,
  Screen,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {ErasurePreviewSection} from '../components/ErasurePreviewSection';
import {RequestStateChip} from '../components/RequestStateChip';
import {useDeletionRequestDetail} from '../hooks/useDeletionRequestDetail';

export function DeletionRequestDetailScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {request, isSynced, previewQuery, buttons} = useDeletionRequestDetail();

  if (!request) {
    return <NotFoundScreen />;
  }
  const {state, subjectType, resolvedAt} = request;
  return (
    <Screen
      title={t('privacy.detail.title')}
      width="form"
      footer={state === 'open' && <ButtonBar buttons={buttons} />}>
      <Card
        title={t(`privacy.subjectType.${subjectType}`)}
        accessory={<RequestStateChip state={state} />}>
        <DetailRow
          label={t('privacy.detail.name')}
          value={request.subjectName}
        />
        <DetailRow
          label={t('privacy.detail.address')}
          value={request.subjectAddress}
        />
        <DetailRow
          label={t('privacy.detail.requestedBy')}
          value={request.requesterName}
        />
        <DetailRow
          label={t('privacy.detail.requestedAt')}
          value={formatDateTime(request.createdAt)}
        />
        <DetailRow
          label={t('privacy.detail.resolvedAt')}
          value={resolvedAt && formatDateTime(resolvedAt)}
        />
        <DetailRow label={t('privacy.note')} value={request.note} />
      </Card>
      {state === 'completed' && (
        <Banner tone="success" message={t('privacy.detail.completed')} />
      )}
      {state === 'open' &&
        (isSynced ? (
          <ErasurePreviewSection request={request} query={previewQuery} />
        ) : (
          <Banner tone="info" message={t('privacy.detail.unsent')} />
        ))}
    </Screen>
  );
}
