import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface AuthRouteParams {
  SignIn: NoParams;
  AccessBlocked: NoParams;
}

export const AUTH_ROUTES: RouteTable<AuthRouteParams> = {};
