import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface UserRouteParams {
  UserList: NoParams;
}

export const USER_ROUTES: RouteTable<UserRouteParams> = {
  UserList: {
    path: 'users',
    component: createLazyScreen(
      async () => (await import('./screens/UserListScreen')).UserListScreen,
    ),
    permission: 'users.manage',
  },
};
