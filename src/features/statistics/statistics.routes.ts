import type {NoParams, RouteTable} from '../../app/navigation/route.types';

export interface StatisticsRouteParams {
  Statistics: NoParams;
}

export const STATISTICS_ROUTES: RouteTable<StatisticsRouteParams> = {};
