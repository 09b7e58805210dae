import {
  buildHandover,
  buildMasterData,
  createRentalItems,
  pushItems,
} from '../../support/documents';
import type {OwnerFixture, RouteRow} from './routeRows';

/** Signs a second handover for a day on which the plant was out. */
async function createRejectedRentalId({
  staff,
  plant,
  customer,
}: OwnerFixture): Promise<string> {
  const handover = buildHandover({
    plantId: plant.id,
    customerId: customer.id,
    signedAt: '2026-03-05T10:00:00.000Z',
  });
  await pushItems(staff.client, createRentalItems(handover));
  return handover.rental.id;
}

export const ROUTE_ROWS: RouteRow[] = [
  {
    route: 'POST /sync/push',
    minimumRole: 'staff',
    createRequest: () => ({data: {items: buildMasterData().items}}),
  },
  {route: 'GET /sync/pull', minimumRole: 'staff'},
  {
    route: 'POST /geo/reverse',
    minimumRole: 'staff',
    createRequest: () => ({data: {lat: 51.45, lng: -2.59}}),
  },
  {
    route: 'POST /rentals/:id/resolve-conflict',
    minimumRole: 'staff',
    foreignStatus: 404,
    createRequest: async fixture => ({
      url: `/rentals/${await createRejectedRentalId(fixture)}/resolve-conflict`,
      data: {action: 'cancel'},
    }),
  },
  {route: 'GET /conflicts', minimumRole: 'admin'},
  {route: 'GET /audit-log', minimumRole: 'admin'},
];
