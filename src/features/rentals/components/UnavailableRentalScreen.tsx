import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  LoadingScreen,
  NotFoundScreen,
  Screen,
} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';

/** Replaces a form whose record has not arrived yet, does not exist or has changed its state. */
export function UnavailableRentalScreen({title}: {title: string}): ReactNode {
  const {t} = useTranslation();
  const [{rentalId}] = useRouteParams<'RentOut'>();
  const isFirstSync = useSyncStatus(({firstSync}) => firstSync !== undefined);
  if (!rentalId) {
    return <NotFoundScreen />;
  }
  if (isFirstSync) {
    return <LoadingScreen title={title} />;
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="truck-check-outline"
        title={t('rentals.unavailable.title')}
        hint={t('rentals.unavailable.hint')}
        action={{
          label: t('rentals.unavailable.action'),
          link: {name: 'RentalDetail', params: {rentalId}},
        }}
      />
    </Screen>
  );
}
