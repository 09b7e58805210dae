import type {RouteRow} from './routeRows';

export const ROUTE_ROWS = [
  {method: 'GET', path: 'receipt'},
  {method: 'GET', path: 'receipt/mails'},
  {method: 'POST', path: 'receipt/mails', data: {}},
].map(({method, path, data}): RouteRow => ({
  route: `${method} /rentals/:id/${path}`,
  minimumRole: 'staff',
  foreignStatus: 404,
  createRequest: ({rental}) => ({url: `/rentals/${rental.id}/${path}`, data}),
}));
