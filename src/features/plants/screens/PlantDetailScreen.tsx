import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Plant} from '@frondlet/core/documents';
import {Banner, Card, NotFoundScreen} from '../../../shared/components';
import {RecordScreen} from '../../../shared/components/layout/RecordScreen';
import {useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {PhotoGrid} from '../../photos/components/PhotoGrid';
import {PlantAdministration} from '../components/PlantAdministration';
import {PlantFactsCard} from '../components/PlantFactsCard';
import {PlantSummaryCard} from '../components/PlantSummaryCard';
import {PlantThumbnail} from '../components/PlantThumbnail';
import {PlantTimeline} from '../components/PlantTimeline';
import {usePlantDetail} from '../hooks/usePlantDetail';

function PlantDetailPage({plant}: {plant: Plant}): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const {species, history, events, latestCondition, actions} =
    usePlantDetail(plant);
  const {code, requestedCode, photoIds} = plant;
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
          picture={
            !isDesktop && photoIds.length > 0 ? (
              <PhotoGrid
                photoIds={photoIds}
                isTileShown={index => index === 0}
              />
            ) : (
              <PlantThumbnail plant={plant} size={72} />
            )
          }
          species={species}
          latestCondition={latestCondition}
        />
      }
      details={
        <>
          {isDesktop && photoIds.length > 0 && (
            <Card title={t('photos.label')}>
              <PhotoGrid photoIds={photoIds} hasCover />
            </Card>
          )}
          {!isDesktop && photoIds.length > 1 && (
            <Card title={t('plants.morePhotos')}>
              <PhotoGrid photoIds={photoIds} isTileShown={index => index > 0} />
            </Card>
          )}
          <PlantFactsCard plant={plant} careNotes={species?.careNotes} />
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
