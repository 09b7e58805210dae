import {lazy} from 'react';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface UserRouteParams {
  UserList: NoParams;
}

export const USER_ROUTES: RouteTable<UserRouteParams> = {
  UserList: {
    path: 'users',
    component: lazy(async () => ({
      default: (await import('./screens/UserListScreen')).UserListScreen,
    })),
    permission: 'users.manage',
  },
};
