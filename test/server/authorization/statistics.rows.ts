import type {RouteRow} from './routeRows';

export const ROUTE_ROWS: RouteRow[] = [
  {route: 'GET /statistics/months', minimumRole: 'admin'},
];
