import type {RouteTable} from '../../app/navigation/route.types';
import {StatisticsScreen} from './screens/StatisticsScreen';

export interface StatisticsRouteParams {
  Statistics: {
    view?: string;
    sort?: string;
    order?: string;
    yearOffset?: string;
  };
}

export const STATISTICS_ROUTES: RouteTable<StatisticsRouteParams> = {
  Statistics: {
    path: 'statistics',
    component: StatisticsScreen,
    permission: 'statistics.read',
  },
};
