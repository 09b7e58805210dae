import {useDeferredValue, useMemo} from 'react';
import {
  PLANT_RATINGS,
  PLANT_STATUSES,
  type Plant,
  type PlantRating,
  type PlantStatus,
} from '@frondlet/core/documents';
import type {ListParams} from '../../../app/navigation/route.types';
import {
  useCollection,
  useLatestEntries,
  useSyncStatus,
} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {useSearchText} from '../../../shared/hooks/useSearchText';
import {parseValueList} from '../../../shared/utils/valueList.utils';
import {useResolveScannedPlant} from '../../scanning/hooks/useResolveScannedPlant';
import {
  countPlantsByStatus,
  PLANT_SORT_KEYS,
  type PlantQuery,
} from '../utils/plantQuery.utils';
import {usePlantIndex} from './usePlantIndex';

type PlantListQuery = Omit<PlantQuery, 'search'> & {plantRating?: string};

const NO_FILTERS: PlantListQuery = {
  status: undefined,
  speciesId: undefined,
  customerId: undefined,
  plantRating: undefined,
};

export interface PlantList {
  plants: readonly Plant[];
  totalCount: number;
  statusCounts: Record<PlantStatus, number>;
  isLoading: boolean;
  searchText: string;
  query: PlantListQuery;
  /** A link can name several statuses, and ratings of the latest condition. */
  statuses: readonly PlantStatus[];
  plantRatings: readonly PlantRating[];
  setSearchText: (searchText: string) => void;
  /** Opens the plant whose code or label the search text is. */
  submitSearch: () => void;
  changeQuery: (changes: PlantListQuery) => void;
  resetQuery: () => void;
  clearSearchAndFilters: () => void;
}

function parsePlantQuery(params: ListParams): PlantListQuery {
  return {
    status: PLANT_STATUSES.find(status => status === params.status),
    speciesId: params.speciesId,
    customerId: params.customerId,
    sort: PLANT_SORT_KEYS.find(key => key === params.sort),
    order: params.order === 'desc' ? 'desc' : undefined,
  };
}

export function usePlantList(): PlantList {
  const [params, setParams] = useRouteParams<'PlantList'>();
  const {navigateTo} = useAppNavigation();
  const resolveScannedPlant = useResolveScannedPlant();
  const [searchText, setSearchText] = useSearchText();
  const allPlants = useCollection('plants');
  const indexedPlants = usePlantIndex({
    ...parsePlantQuery(useDeferredValue(params)),
    search: useDeferredValue(searchText),
  });
  const statuses = useMemo(
    () => parseValueList(PLANT_STATUSES, params.status),
    [params.status],
  );
  const plantRatings = useMemo(
    () => parseValueList(PLANT_RATINGS, params.plantRating),
    [params.plantRating],
  );
  const hasRatingFilter = plantRatings.length > 0;
  const latestEntries = useLatestEntries(hasRatingFilter);
  const plants = useMemo(() => {
    const candidates =
      statuses.length > 1
        ? indexedPlants.filter(plant => statuses.includes(plant.status))
        : indexedPlants;
    return plantRatings.length > 0
      ? candidates.filter(plant => {
          const entry = latestEntries?.get(plant.id)?.conditionEntry;
          return entry && plantRatings.includes(entry.plantRating);
        })
      : candidates;
  }, [indexedPlants, statuses, plantRatings, latestEntries]);

  return {
    plants,
    statuses,
    plantRatings,
    totalCount: allPlants.size,
    statusCounts: useMemo(() => countPlantsByStatus(allPlants), [allPlants]),
    isLoading:
      useSyncStatus(status => status.firstSync?.phase === 'plants') ||
      (hasRatingFilter && !latestEntries),
    searchText,
    query: parsePlantQuery(params),
    setSearchText,
    submitSearch: () => {
      const plant = resolveScannedPlant(searchText);
      if (plant) {
        setSearchText('');
        navigateTo({name: 'PlantDetail', params: {plantId: plant.id}});
      }
    },
    changeQuery: setParams,
    resetQuery: () =>
      setParams({...NO_FILTERS, sort: undefined, order: undefined}),
    clearSearchAndFilters: () => {
      setSearchText('');
      setParams(NO_FILTERS);
    },
  };
}
