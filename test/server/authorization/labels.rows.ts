import type {RouteRow} from './routeRows';

export const ROUTE_ROWS: RouteRow[] = [
  {
    route: 'POST /labels',
    minimumRole: 'staff',
    foreignStatus: 404,
    createRequest: ({plant}) => ({data: {plantIds: [plant.id]}}),
  },
];
