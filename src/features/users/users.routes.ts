import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface UserRouteParams {
  UserList: NoParams;
}

export const USER_ROUTES: RouteTable<UserRouteParams> = {};
