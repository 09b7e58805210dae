import type {NoParams, RouteTable} from '../../app/navigation/route.types';
import {RentalConflictScreen} from './screens/RentalConflictScreen';
import {SyncStatusScreen} from './screens/SyncStatusScreen';

export interface SyncRouteParams {
  SyncStatus: NoParams;
  RentalConflict: {rentalId: string};
}

export const SYNC_ROUTES: RouteTable<SyncRouteParams> = {
  SyncStatus: {path: 'sync', component: SyncStatusScreen},
  RentalConflict: {
    path: 'rentals/:rentalId/conflict',
    component: RentalConflictScreen,
  },
};
