import type {OwnerFixture, RouteRow} from './routeRows';

async function issueStatement({
  admin,
  customer,
}: OwnerFixture): Promise<string> {
  const customerId = customer.id;
  await admin.client.post('/billing/runs', {customerId});
  const {data} = await admin.client.get('/billing/statements', {
    params: {customerId, status: 'issued'},
  });
  return data.rows.at(-1).id;
}

export const ROUTE_ROWS: RouteRow[] = [
  {route: 'GET /billing/preview', minimumRole: 'admin'},
  {
    route: 'GET /billing/preview',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: ({customer}) => ({params: {customerId: customer.id}}),
  },
  {
    route: 'POST /billing/runs',
    minimumRole: 'admin',
    createRequest: () => ({data: {dryRun: true}}),
  },
  {
    route: 'POST /billing/runs',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: ({customer}) => ({data: {customerId: customer.id}}),
  },
  ...['runs', 'statements', 'export'].map((path): RouteRow => ({
    route: `GET /billing/${path}`,
    minimumRole: 'admin',
    createRequest: fixture => issueStatement(fixture).then(() => ({})),
  })),
  ...[
    {method: 'GET', path: ''},
    {method: 'GET', path: '/pdf'},
    {method: 'POST', path: '/mails', data: {}},
    {method: 'POST', path: '/void', data: {reason: 'Wrong period'}},
  ].map(({method, path, data}): RouteRow => ({
    route: `${method} /billing/statements/:id${path}`,
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: async fixture => ({
      url: `/billing/statements/${await issueStatement(fixture)}${path}`,
      data,
    }),
  })),
  {
    route: 'POST /rentals/:id/corrections',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: ({rental}) => ({
      url: `/rentals/${rental.id}/corrections`,
      data: {dailyRate: '2.00', reason: 'Agreed discount'},
    }),
  },
];
