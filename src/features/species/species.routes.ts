import type {
  ListParams,
  NoParams,
  RouteTable,
} from '../../app/navigation/route.types';
import {SpeciesFormScreen} from './screens/SpeciesFormScreen';
import {SpeciesListScreen} from './screens/SpeciesListScreen';

export interface SpeciesRouteParams {
  SpeciesList: ListParams;
  SpeciesCreate: NoParams;
  SpeciesEdit: {speciesId: string};
}

export const SPECIES_ROUTES: RouteTable<SpeciesRouteParams> = {
  SpeciesList: {path: 'species', component: SpeciesListScreen},
  SpeciesCreate: {path: 'species/new', component: SpeciesFormScreen},
  SpeciesEdit: {path: 'species/:speciesId', component: SpeciesFormScreen},
};
