import {useMemo} from 'react';
import type {PlantStatus} from '@frondlet/core/documents';
import {useCollection, useSyncStatus} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {usePlantIndex} from '../../plants/hooks/usePlantIndex';
import {countPlantsByStatus} from '../../plants/utils/plantQuery.utils';
import type {
  FrequencyItem,
  FrequencySort,
  StatisticsView,
} from '../statistics.types';
import {listSpeciesFrequencies} from '../statistics.utils';

const DEFAULT_ORDERS = {rentalCount: 'desc', name: 'asc'} as const;

export interface Statistics {
  /** True until the first sync has delivered every plant. */
  isLoading: boolean;
  plantCount: number;
  statusCounts: Record<PlantStatus, number>;
  view: StatisticsView;
  /** Species in the species view, and otherwise plants. */
  items: readonly FrequencyItem[];
  maxRentalCount: number;
  sort: FrequencySort;
  changeView: (view: StatisticsView) => void;
  changeSort: (sort: FrequencySort) => void;
}

/** The figures that the device's plants answer without a connection. */
export function useStatistics(views: readonly StatisticsView[]): Statistics {
  const [params, setParams] = useRouteParams<'Statistics'>();
  const view = views.find(name => name === params.view) ?? 'plants';
  const key = params.sort === 'name' ? 'name' : 'rentalCount';
  const order =
    params.order === 'asc' || params.order === 'desc'
      ? params.order
      : DEFAULT_ORDERS[key];
  const plants = useCollection('plants');
  const species = useCollection('species');
  const sortedPlants = usePlantIndex({
    sort: key === 'name' ? 'code' : key,
    order,
  });
  const items = useMemo<readonly FrequencyItem[]>(
    () =>
      view === 'species'
        ? listSpeciesFrequencies(species, plants, {key, order})
        : sortedPlants,
    [view, species, plants, sortedPlants, key, order],
  );

  return {
    isLoading: useSyncStatus(status => status.firstSync?.phase === 'plants'),
    plantCount: plants.size,
    statusCounts: useMemo(() => countPlantsByStatus(plants), [plants]),
    view,
    items,
    maxRentalCount: useMemo(
      () =>
        items.reduce((maximum, item) => Math.max(maximum, item.rentalCount), 0),
      [items],
    ),
    sort: {key, order},
    changeView: nextView => setParams({view: nextView}),
    changeSort: sort =>
      setParams({
        sort: sort.key,
        order: sort.key === key ? sort.order : undefined,
      }),
  };
}
