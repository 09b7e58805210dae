import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  CardList,
  EmptyState,
  Icon,
  IconTile,
  LIST_CARD_HEIGHTS,
  ListCard,
  Screen,
  Stack,
} from '../../../shared/components';
import {useSyncNow, useSyncStatus} from '../../../shared/hooks/data';
import {ACTION_ICONS} from '../action.utils';
import {FirstSyncProgress} from '../components/FirstSyncProgress';
import {PendingActionCard} from '../components/PendingActionCard';
import {ProblemActionCard} from '../components/ProblemActionCard';
import {RejectedRentalCard} from '../components/RejectedRentalCard';
import {SyncStateCard} from '../components/SyncStateCard';
import {useSyncOverview} from '../hooks/useSyncOverview';

export function SyncStatusScreen(): ReactNode {
  const {t} = useTranslation();
  const syncNow = useSyncNow();
  const isRunning = useSyncStatus(status => status.isRunning);
  const {rejectedRentals, suffixedPlants, problemActions, pendingActions} =
    useSyncOverview();
  const hasProblems =
    rejectedRentals.length + suffixedPlants.length + problemActions.length > 0;

  const problems = (
    <Stack gap="sm">
      <AppText variant="sectionLabel" headingLevel={2}>
        {t('sync.problemsHeading')}
      </AppText>
      {rejectedRentals.map(rental => (
        <RejectedRentalCard key={rental.id} rental={rental} />
      ))}
      {suffixedPlants.map(({id, code, requestedCode = ''}) => (
        <ListCard
          key={id}
          link={{name: 'PlantEdit', params: {plantId: id}}}
          leading={<IconTile icon={ACTION_ICONS.savePlant} tone="warning" />}
          title={t('sync.duplicateCode.title', {code})}
          metadata={[t('sync.duplicateCode.reason', {code: requestedCode})]}
          detail={[t('sync.duplicateCode.hint')]}
          trailing={<Icon name="chevron-right" />}
        />
      ))}
      {problemActions.map(action => (
        <ProblemActionCard key={action.id} action={action} />
      ))}
    </Stack>
  );

  return (
    <Screen
      title={t('sync.title')}
      width="form"
      isScrollable={false}
      action={{
        label: t('sync.syncNow'),
        icon: 'sync',
        isLoading: isRunning,
        onPress: syncNow,
      }}>
      <CardList
        items={pendingActions}
        itemHeight={LIST_CARD_HEIGHTS.threeLines}
        getItemKey={({action}) => action.id}
        renderItem={pendingAction => <PendingActionCard {...pendingAction} />}
        header={
          <Stack gap="lg">
            <SyncStateCard />
            <FirstSyncProgress />
            {hasProblems && problems}
            {pendingActions.length > 0 && (
              <AppText variant="sectionLabel" headingLevel={2}>
                {t('sync.pendingHeading')}
              </AppText>
            )}
          </Stack>
        }
        emptyState={
          !hasProblems && (
            <EmptyState
              icon="check-circle-outline"
              title={t('sync.empty.title')}
              hint={t('sync.empty.hint')}
            />
          )
        }
      />
    </Screen>
  );
}
