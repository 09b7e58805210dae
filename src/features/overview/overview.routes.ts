import {createLazyScreen} from '../../app/navigation/createLazyScreen';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface OverviewRouteParams {
  Overview: NoParams;
}

export const OVERVIEW_ROUTES: RouteTable<OverviewRouteParams> = {
  Overview: {
    path: 'overview',
    component: createLazyScreen(
      async () => (await import('./screens/OverviewScreen')).OverviewScreen,
    ),
  },
};
