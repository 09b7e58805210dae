import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncStatus} from '../../hooks/data';
import {EmptyState} from '../ui/EmptyState';
import {LoadingScreen} from './LoadingScreen';
import {Screen} from './Screen';

/** Shown for an unknown URL and for a record that does not exist. */
export function NotFoundScreen(): ReactNode {
  const {t} = useTranslation();
  const isFirstSyncRunning = useSyncStatus(
    status => status.firstSync !== undefined && status.isOnline,
  );
  if (isFirstSyncRunning) {
    return <LoadingScreen />;
  }
  return (
    <Screen title={t('common.notFound.title')}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.notFound.heading')}
        hint={t('common.notFound.hint')}
        action={{label: t('common.notFound.action'), link: {name: 'PlantList'}}}
      />
    </Screen>
  );
}
