import type {NoParams, RouteTable} from '../../app/navigation/route.types';
import {ScanPlantScreen} from './screens/ScanPlantScreen';

export interface ScanningRouteParams {
  ScanPlant: NoParams;
}

export const SCANNING_ROUTES: RouteTable<ScanningRouteParams> = {
  ScanPlant: {path: 'plants/scan', component: ScanPlantScreen},
};
