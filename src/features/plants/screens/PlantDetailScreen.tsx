import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {
  Banner,
  Card,
  DetailRow,
  NotFoundScreen,
} from '../../../shared/components';
import {RecordScreen} from '../../../shared/components/layout/RecordScreen';
import {useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {PhotoGrid} from '../../photos/components/PhotoGrid';
import {PlantAdministration} from '../components/PlantAdministration';
import {PlantSummaryCard} from '../components/PlantSummaryCard';
import {PlantTimeline} from '../components/PlantTimeline';
import {usePlantDetail} from '../hooks/usePlantDetail';

function PlantDetailPage({plant}: {plant: Plant}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatDateTime} = useFormatters();
  const isDesktop = useIsDesktop();
  const {species, history, events, latestCondition, actions} =
    usePlantDetail(plant);
  const {code, requestedCode, photoIds, purchaseDate} = plant;
  const editLink = {name: 'PlantEdit', params: {plantId: plant.id}} as const;
  return (
    <RecordScreen
      title={code}
      editLink={editLink}
      actions={actions}
      notice={
        requestedCode !== undefined && (
          <Banner
            tone="warning"
            title={t('plants.rename.title')}
            message={t('plants.rename.message', {requestedCode, code})}
            actions={[{label: t('plants.rename.action'), link: editLink}]}
          />
        )
      }
      summary={
        <PlantSummaryCard
          plant={plant}
          species={species}
          latestCondition={latestCondition}
        />
      }
      details={
        <>
          {photoIds.length > 0 && (
            <Card title={t('photos.label')}>
              <PhotoGrid photoIds={photoIds} hasCover={isDesktop} />
            </Card>
          )}
          <Card title={t('plants.details')}>
            <DetailRow
              label={t('plants.fields.potDescription')}
              value={plant.potDescription}
            />
            <DetailRow label={t('plants.fields.notes')} value={plant.notes} />
            <DetailRow
              label={t('species.fields.careNotes')}
              value={species?.careNotes}
            />
            <DetailRow
              label={t('plants.fields.purchaseDate')}
              value={purchaseDate && formatDate(purchaseDate)}
            />
            <DetailRow
              label={t('plants.fields.createdAt')}
              value={formatDateTime(plant.createdAt)}
            />
          </Card>
        </>
      }
      history={<PlantTimeline events={events} history={history} />}
      administration={
        <PlantAdministration
          plant={plant}
          isHistoryEmpty={history.status === 'ready' && events.length === 0}
        />
      }
    />
  );
}

export function PlantDetailScreen(): ReactNode {
  const [{plantId}] = useRouteParams<'PlantDetail'>();
  const plant = useDocument('plants', plantId);
  return plant ? <PlantDetailPage plant={plant} /> : <NotFoundScreen />;
}
