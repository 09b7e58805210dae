import {REPORT_COLLECTIONS} from '@frondlet/core/reports';
import type {RouteRow} from './routeRows';

export const ROUTE_ROWS: RouteRow[] = REPORT_COLLECTIONS.map(collection => ({
  route: `GET /exports/${collection}`,
  minimumRole: 'admin',
}));
