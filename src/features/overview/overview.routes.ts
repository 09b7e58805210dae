import {lazy} from 'react';
import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface OverviewRouteParams {
  Overview: NoParams;
}

export const OVERVIEW_ROUTES: RouteTable<OverviewRouteParams> = {
  Overview: {
    path: 'overview',
    component: lazy(async () => ({
      default: (await import('./screens/OverviewScreen')).OverviewScreen,
    })),
  },
};
