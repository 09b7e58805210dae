import {useDeferredValue, useMemo} from 'react';
import {
  PLANT_STATUSES,
  type Plant,
  type PlantStatus,
} from '@frondlet/core/documents';
import {useCollection, useSyncStatus} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {useSearchText} from '../../../shared/hooks/useSearchText';
import {useResolveScannedPlant} from '../../scanning/hooks/useResolveScannedPlant';
import {
  countPlantsByStatus,
  PLANT_SORT_KEYS,
  type PlantQuery,
} from '../utils/plantQuery.utils';
import {usePlantIndex} from './usePlantIndex';

type PlantListQuery = Omit<PlantQuery, 'search'>;

const NO_FILTERS: PlantListQuery = {
  status: undefined,
  speciesId: undefined,
  customerId: undefined,
};

export interface PlantList {
  plants: readonly Plant[];
  totalCount: number;
  statusCounts: Record<PlantStatus, number>;
  isLoading: boolean;
  searchText: string;
  query: PlantListQuery;
  setSearchText: (searchText: string) => void;
  /** Opens the plant whose code or label the search text is. */
  submitSearch: () => void;
  changeQuery: (changes: PlantListQuery) => void;
  resetQuery: () => void;
  clearSearchAndFilters: () => void;
}

export function usePlantList(): PlantList {
  const [params, setParams] = useRouteParams<'PlantList'>();
  const {navigateTo} = useAppNavigation();
  const resolveScannedPlant = useResolveScannedPlant();
  const [searchText, setSearchText] = useSearchText();
  const allPlants = useCollection('plants');
  const query: PlantListQuery = {
    status: PLANT_STATUSES.find(status => status === params.status),
    speciesId: params.speciesId,
    customerId: params.customerId,
    sort: PLANT_SORT_KEYS.find(key => key === params.sort),
    order: params.order === 'desc' ? 'desc' : undefined,
  };

  return {
    plants: usePlantIndex({...query, search: useDeferredValue(searchText)}),
    totalCount: allPlants.size,
    statusCounts: useMemo(() => countPlantsByStatus(allPlants), [allPlants]),
    isLoading: useSyncStatus(status => status.firstSync?.phase === 'plants'),
    searchText,
    query,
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
