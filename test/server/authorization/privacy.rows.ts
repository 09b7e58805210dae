import type {RouteRow} from './routeRows';

export const ROUTE_ROWS = [
  ['GET', 'preview'],
  ['POST', 'complete'],
  ['POST', 'reject'],
].map(([method, action]): RouteRow => ({
  route: `${method} /deletion-requests/:id/${action}`,
  minimumRole: 'admin',
  foreignStatus: 404,
  createRequest: ({deletionRequest}) => ({
    url: `/deletion-requests/${deletionRequest.id}/${action}`,
  }),
}));
