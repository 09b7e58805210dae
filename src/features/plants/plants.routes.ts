import type {
  ListParams,
  NoParams,
  RouteTable,
} from '../../app/navigation/route.types';

export interface PlantRouteParams {
  PlantList: ListParams;
  PlantCreate: NoParams;
  PlantDetail: {plantId: string};
  PlantEdit: {plantId: string};
}

export const PLANT_ROUTES: RouteTable<PlantRouteParams> = {};
