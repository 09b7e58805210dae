import type {
  ListParams,
  NoParams,
  RouteTable,
} from '../../app/navigation/route.types';

export interface SpeciesRouteParams {
  SpeciesList: ListParams;
  SpeciesCreate: NoParams;
  SpeciesEdit: {speciesId: string};
}

export const SPECIES_ROUTES: RouteTable<SpeciesRouteParams> = {};
