import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface SyncRouteParams {
  SyncStatus: NoParams;
  RentalConflict: {rentalId: string};
}

export const SYNC_ROUTES: RouteTable<SyncRouteParams> = {};
