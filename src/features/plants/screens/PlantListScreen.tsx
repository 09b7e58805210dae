import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Plant} from '@frondlet/core/documents';
import {
  CardList,
  LIST_CARD_HEIGHTS,
  NoMatchState,
  Screen,
  SkeletonList,
} from '../../../shared/components';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {colors} from '../../../theme';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';
import {NoPlantsState} from '../components/NoPlantsState';
import {PlantCard} from '../components/PlantCard';
import {PlantHero} from '../components/PlantHero';
import {PlantListToolbar} from '../components/PlantListToolbar';
import {usePlantList, type PlantList} from '../hooks/usePlantList';

/** Keeps the hero's colour behind the status bar after the hero has scrolled away. */
function HeroStatusBar(): ReactNode {
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.statusBar, {height: top}]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
    </View>
  );
}

function PlantListPlaceholder({list}: {list: PlantList}): ReactNode {
  const {t} = useTranslation();
  if (list.isLoading) {
    return <SkeletonList />;
  }
  if (list.totalCount > 0) {
    return <NoMatchState onReset={list.clearSearchAndFilters} />;
  }
  return (
    <NoPlantsState
      icon="sprout-outline"
      title={t('plants.list.empty')}
      hint={t('plants.list.emptyHint')}
    />
  );
}

export function PlantListScreen(): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const list = usePlantList();
  const showsRentalCount = list.query.sort === 'rentalCount';
  const renderPlant = useCallback(
    (plant: Plant) => (
      <PlantCard plant={plant} showsRentalCount={showsRentalCount} />
    ),
    [showsRentalCount],
  );
  return (
    <Screen
      title={t('domain.collection.plants')}
      hasHeader={isDesktop}
      isScrollable={false}>
      {!isDesktop && <HeroStatusBar />}
      <CardList
        items={list.plants}
        getItemKey={plant => plant.id}
        itemHeight={LIST_CARD_HEIGHTS.threeLines}
        renderItem={renderPlant}
        banner={
          !isDesktop && (
            <PlantHero
              statusCounts={list.isLoading ? undefined : list.statusCounts}
              selectedStatus={list.query.status}
              onSelectStatus={status => list.changeQuery({status})}
            />
          )
        }
        header={
          <>
            <FirstSyncProgress />
            {list.totalCount > 0 && <PlantListToolbar list={list} />}
          </>
        }
        emptyState={<PlantListPlaceholder list={list} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: {backgroundColor: colors.primary},
});
