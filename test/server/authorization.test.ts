import {randomUUID} from 'node:crypto';
import {after, before, describe, test} from 'node:test';
import {
  COLLECTIONS,
  PUSH_COLLECTIONS,
  type PushCollection,
} from '@frondlet/core/documents';
import {expect} from 'expect';
import {
  createDeleteItem,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pushItems,
} from '../support/documents';
import {
  createTestOrganisation,
  startTestServer,
  type TestOrganisation,
  type TestServer,
} from '../support/server';
import {
  createOwnerFixture,
  loadRouteRows,
  OWNER_MARKER,
  type OwnerFixture,
} from './authorization/routeRows';

const ROUTE_ROWS = loadRouteRows();

// Each collection's references to other documents, by the collection that they point at.
const REFERENCE_FIELDS: Record<
  PushCollection,
  Record<string, PushCollection>
> = {
  species: {},
  customers: {},
  plants: {speciesId: 'species'},
  rentals: {
    plantId: 'plants',
    customerId: 'customers',
    replacesRentalId: 'rentals',
    outConditionId: 'conditionEntries',
  },
  careEntries: {plantId: 'plants', rentalId: 'rentals'},
  conditionEntries: {plantId: 'plants', rentalId: 'rentals'},
  deletionRequests: {subjectId: 'customers'},
};

let server: TestServer;
let owner: TestOrganisation;
let foreign: TestOrganisation;
before(async () => {
  server = await startTestServer();
  owner = await createTestOrganisation(server, {name: OWNER_MARKER});
  foreign = await createTestOrganisation(server);
});
after(() => server.close());

/** Every write to a synced document advances this value. */
function readOwnerClock() {
  return server.database
    .selectFrom('syncClocks')
    .select('clock')
    .where('orgId', '=', owner.orgId)
    .executeTakeFirstOrThrow();
}

function findItem({items}: OwnerFixture, collection: PushCollection) {
  return items.find(item => item.collection === collection)!;
}

test('every registered route has a row in test/server/authorization/*.rows.ts', () => {
  const describeAccess = (route: string, access: string) =>
    access === 'public' ? `${route} (public)` : route;
  expect(
    new Set(
      ROUTE_ROWS.map(row => describeAccess(row.route, row.minimumRole)).sort(),
    ),
  ).toEqual(
    new Set(
      server.app.apiRoutes
        .map(({method, url, permission}) =>
          describeAccess(`${method} ${url}`, permission),
        )
        .sort(),
    ),
  );
});

describe('routes', () => {
  for (const {route, minimumRole, foreignStatus, createRequest} of ROUTE_ROWS) {
    test(`${route} requires minimumRole=${minimumRole}`, async () => {
      const [method, url] = route.split(' ');
      const fixture = await createOwnerFixture(owner);
      const request = {
        method,
        url,
        ...(await createRequest?.(fixture)),
        responseType: 'text' as const,
      };
      const anonymousResponse = await server.client.request(request);
      if (minimumRole === 'public') {
        expect([200, 204, 400]).toContain(anonymousResponse.status);
        return;
      }
      expect(anonymousResponse.status).toBe(401);

      const expectedClock = await readOwnerClock();
      const foreignResponse = await foreign.admin.client.request(request);
      expect(foreignResponse.data).not.toMatch(new RegExp(OWNER_MARKER, 'i'));
      if (foreignResponse.status < 400) {
        for (const id of [
          owner.orgId,
          owner.admin.id,
          ...fixture.items.map(({docId}) => docId),
        ]) {
          expect(foreignResponse.data).not.toContain(id);
        }
      }
      if (minimumRole === 'admin') {
        expect((await owner.staff.client.request(request)).status).toBe(403);
      }
      expect(await readOwnerClock()).toEqual(expectedClock);

      const {status} = await owner[minimumRole].client.request(request);
      expect(status).toBeLessThan(300);
      expect(foreignResponse.status).toBe(foreignStatus ?? status);
    });
  }
});

describe('collections', () => {
  for (const collection of PUSH_COLLECTIONS) {
    test(`${collection} cannot be changed without a token, deleted by staff, or reached from another organisation`, async () => {
      const fixture = await createOwnerFixture(owner);
      const foreignFixture = await createOwnerFixture(foreign);
      const {docId} = findItem(fixture, collection);
      const foreignPayload = findItem(foreignFixture, collection)
        .payload as object;
      const pushAsForeignAdmin = async (item: unknown) =>
        listOutcomes(await pushItems(foreign.admin.client, [item]));
      const expectedClock = await readOwnerClock();

      const items = [createDeleteItem(collection, docId)];
      expect((await server.client.post('/sync/push', {items})).status).toBe(
        401,
      );
      expect(await pushItems(owner.staff.client, items)).toMatchObject([
        {status: 'invalid'},
      ]);
      expect(await pushAsForeignAdmin(items[0])).toEqual(
        await pushAsForeignAdmin(createDeleteItem(collection, randomUUID())),
      );
      for (const [field, target] of Object.entries(
        REFERENCE_FIELDS[collection],
      )) {
        const payload = {
          ...foreignPayload,
          id: randomUUID(),
          state: 'draft',
          outConditionId: undefined,
          [field]: findItem(fixture, target).docId,
        };
        expect([
          field,
          await pushAsForeignAdmin(createUpsertItem(collection, payload)),
        ]).toEqual([field, ['missing_reference']]);
      }
      await pushAsForeignAdmin(
        createUpsertItem(collection, {
          ...foreignPayload,
          id: docId,
          orgId: owner.orgId,
        }),
      );
      expect(await readOwnerClock()).toEqual(expectedClock);
    });
  }

  test('users and organisations cannot be pushed, even by an admin', async () => {
    const {client, ...user} = owner.staff;
    const items = [
      createUpsertItem('users' as PushCollection, {...user, role: 'admin'}),
      createUpsertItem('organisations' as PushCollection, {
        ...owner.organisation,
        name: 'Changed',
      }),
    ];
    for (const pushingClient of [
      client,
      owner.admin.client,
      foreign.admin.client,
    ]) {
      expect(await pushItems(pushingClient, items)).toMatchObject([
        {status: 'invalid'},
        {status: 'invalid'},
      ]);
    }
  });

  test("a pull returns only the caller's organisation in every collection", async () => {
    const {changes} = await pullAllPages(foreign.admin.client);
    for (const collection of COLLECTIONS) {
      const orgIds = changes[collection].map(document =>
        'orgId' in document ? document.orgId : document.id,
      );
      expect([collection, ...new Set(orgIds)]).toEqual([
        collection,
        foreign.orgId,
      ]);
    }
  });
});
