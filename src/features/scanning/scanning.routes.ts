import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface ScanningRouteParams {
  ScanPlant: NoParams;
}

export const SCANNING_ROUTES: RouteTable<ScanningRouteParams> = {};
