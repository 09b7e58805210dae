import type {
  ListParams,
  NoParams,
  RouteTable,
} from '../../app/navigation/route.types';
import {PlantDetailScreen} from './screens/PlantDetailScreen';
import {PlantFormScreen} from './screens/PlantFormScreen';
import {PlantListScreen} from './screens/PlantListScreen';

export interface PlantRouteParams {
  PlantList: ListParams;
  PlantCreate: NoParams;
  PlantDetail: {plantId: string};
  PlantEdit: {plantId: string};
}

export const PLANT_ROUTES: RouteTable<PlantRouteParams> = {
  PlantList: {path: 'plants', component: PlantListScreen},
  PlantCreate: {path: 'plants/new', component: PlantFormScreen},
  PlantDetail: {path: 'plants/:plantId', component: PlantDetailScreen},
  PlantEdit: {path: 'plants/:plantId/edit', component: PlantFormScreen},
};
