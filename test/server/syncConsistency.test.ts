import type {Readable} from 'node:stream';
import {text} from 'node:stream/consumers';
import {after, before, test, type TestContext} from 'node:test';
import {PUSH_COLLECTIONS} from '@frondlet/core/documents';
import {parsePushItem} from '@frondlet/core/sync';
import {expect} from 'expect';
import {
  createAccessTokenVerifier,
  signAccessToken,
} from '../../server/src/auth/tokens';
import {runDocumentTransaction} from '../../server/src/documents';
import {createTextResponse} from '../../server/src/http/textResponse';
import {InMemoryDocumentStore} from '../fakes/InMemoryDocumentStore';
import {
  buildCareEntry,
  buildHandover,
  buildPlant,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pullAllPages,
  pullPage,
  pushItems,
} from '../support/documents';
import {createRandomItemGenerator} from '../support/documents/randomItems';
import {createStockedOrganisation} from '../support/documents/stockedOrganisation';
import {
  createHttpClient,
  createTestOrganisation,
  spawnScript,
  startTestServer,
  type TestServer,
} from '../support/server';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

/** Starts the production entry point on the test server's database. */
async function startSecondProcess(context: TestContext) {
  const {child, getOutput, exitCode} = spawnScript('server/src/main.ts', [], {
    ...server.environment,
    LOG_LEVEL: 'info',
  });
  const killProcess = () => child.kill('SIGKILL');
  context.after(() => {
    killProcess();
    return exitCode;
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.on('exit', () => reject(new Error(getOutput())));
    child.stdout?.on('data', () => {
      const match = /(https:\/\/127\.0\.0\.1:\d+)"/.exec(getOutput());
      return match && resolve(match[1]!);
    });
  });
  return {url, certificate: server.certificate, killProcess};
}

test('two server processes', async context => {
  const second = await startSecondProcess(context);
  const {staff, parties, species, customer} =
    await createStockedOrganisation(server);
  const clients = [staff.client, createHttpClient(second, staff.accessToken)];

  await context.test(
    '20 concurrent activations of one plant give exactly 1',
    async () => {
      const results = await Promise.all(
        Array.from({length: 20}, (_, index) =>
          pushItems(
            clients[index % 2]!,
            createRentalItems(buildHandover(parties)),
          ),
        ),
      );
      expect(results.map(result => listOutcomes(result)[1]).sort()).toEqual([
        'ok',
        ...Array(19).fill('plant_already_rented'),
      ]);
      const {plants, rentals} = (await pullAllPages(staff.client)).changes;
      expect(rentals.map(rental => rental.state)).toEqual([
        'active',
        ...Array(19).fill('draft'),
      ]);
      expect(plants).toMatchObject([
        {rentalCount: 1, currentRentalId: rentals[0]!.id},
      ]);
    },
  );

  await context.test(
    'killing one mid-load loses no acknowledged item, and a concurrent pull misses none',
    async () => {
      const acknowledgedVersions = new Map<string, string | undefined>();
      const pulledVersions = new Map<string, string | undefined>();
      let {nextSince: since} = await pullAllPages(staff.client);
      let retryCount = 0;
      let isWriting = true;

      async function runWriter(writerIndex: number) {
        for (let batchIndex = 0; batchIndex < 15; batchIndex += 1) {
          const plant = buildPlant({speciesId: species.id});
          const handover = buildHandover({
            plantId: plant.id,
            customerId: customer.id,
          });
          const items = [
            createUpsertItem('plants', plant),
            ...createRentalItems(handover),
          ];
          const results = await pushItems(
            clients[writerIndex % 2]!,
            items,
          ).catch(error => {
            expect(error.response).toBeUndefined();
            retryCount += 1;
            return pushItems(staff.client, items);
          });
          expect(listOutcomes(results)).toEqual(['ok', 'ok', 'ok']);
          acknowledgedVersions.set(
            handover.rental.id,
            results[2]!.serverUpdatedAt,
          );
          if (writerIndex === 1 && batchIndex === 7) {
            second.killProcess();
          }
        }
      }

      async function runReader() {
        for (let isDone = false; !isDone;) {
          const wasWriting = isWriting;
          const page = await pullPage(staff.client, {
            since,
            limit: 7,
            lastServerUpdatedAt: since,
          });
          for (const {id, serverUpdatedAt} of page.changes.rentals) {
            expect(pulledVersions.has(id)).toBe(false);
            pulledVersions.set(id, serverUpdatedAt);
          }
          since = page.nextSince;
          isDone = !wasWriting && !page.hasMore;
        }
      }

      const writers = Array.from({length: 8}, (_, index) => runWriter(index));
      await Promise.all([
        runReader(),
        Promise.all(writers).finally(() => (isWriting = false)),
      ]);
      expect(retryCount).toBeGreaterThan(0);
      expect(acknowledgedVersions.size).toBe(120);
      expect(pulledVersions).toEqual(acknowledgedVersions);
      const {plants} = (await pullAllPages(staff.client)).changes;
      expect(plants.map(plant => plant.rentalCount)).toEqual(
        Array(121).fill(1),
      );
    },
  );
});

test('random batches never fail and give the same results as the in-memory store', async () => {
  const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 12);
  const {organisation, admin, staff} = await createTestOrganisation(server);
  const store = new InMemoryDocumentStore(organisation);
  for (let seed = 1; seed <= seedCount; seed += 1) {
    const generateBatch = createRandomItemGenerator(seed);
    for (const user of [admin, staff, admin, admin, staff, admin]) {
      const items = generateBatch();
      const expectedResults = store.pushItems(
        {userId: user.id, role: user.role},
        items.map(parsePushItem),
      );
      expect({
        seed,
        outcomes: listOutcomes(await pushItems(user.client, items)),
      }).toEqual({seed, outcomes: listOutcomes(expectedResults)});
    }
  }
  const {changes} = await pullAllPages(admin.client);
  for (const collection of PUSH_COLLECTIONS) {
    expect(
      changes[collection].map(({id, deleted}) => [id, deleted]).sort(),
    ).toEqual(
      store
        .listDocuments(collection)
        .map(({id, deleted}) => [id, deleted])
        .sort(),
    );
  }
  for (const plant of changes.plants) {
    const rentals = changes.rentals.filter(
      ({plantId, state}) =>
        plantId === plant.id && ['active', 'returned'].includes(state),
    );
    expect(plant.rentalCount).toBe(rentals.length);
    expect(plant.currentRentalId).toBe(
      rentals.find(({state}) => state === 'active')?.id,
    );
    expect(plant.status === 'rented').toBe(plant.currentRentalId !== undefined);
  }
});

test("writers that wait for one organisation's lock do not block another organisation", async () => {
  const [busy, other] = await Promise.all([
    createStockedOrganisation(server),
    createStockedOrganisation(server),
  ]);
  const pushSpecies = ({staff}: typeof busy) =>
    pushItems(staff.client, [createUpsertItem('species', buildSpecies())]);
  const {waitingPushes} = await runDocumentTransaction(
    server.database,
    busy.orgId,
    async () => {
      const pushes = Array.from({length: 30}, () => pushSpecies(busy));
      await Promise.all(pushes.map(() => pullPage(busy.staff.client)));
      expect(listOutcomes(await pushSpecies(other))).toEqual(['ok']);
      return {waitingPushes: pushes};
    },
  );
  expect(listOutcomes((await Promise.all(waitingPushes)).flat())).toEqual(
    Array(30).fill('ok'),
  );
});

test('a page that is streamed in many chunks holds each document once, in clock order', async () => {
  const {staff, species} = await createStockedOrganisation(server);
  const {nextSince: since} = await pullPage(staff.client);
  const expectedIds = {plants: [] as string[], careEntries: [] as string[]};
  for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
    const plant = buildPlant({speciesId: species.id});
    const entries = Array.from({length: 40}, () =>
      buildCareEntry({plantId: plant.id, note: 'Café "🌿"\n\\'.repeat(40)}),
    );
    await pushItems(staff.client, [
      createUpsertItem('plants', plant),
      ...entries.map(entry => createUpsertItem('careEntries', entry)),
    ]);
    expectedIds.plants.push(plant.id);
    expectedIds.careEntries.push(...entries.map(entry => entry.id));
  }
  const {headers} = await staff.client.get('/sync/pull');
  expect(headers['transfer-encoding']).toBe('chunked');
  const {changes} = await pullAllPages(staff.client, {since, limit: 200});
  expect({
    plants: changes.plants.map(plant => plant.id),
    careEntries: changes.careEntries.map(entry => entry.id),
  }).toEqual(expectedIds);
});

test('a query that fails after streaming began fails the stream instead of ending it', async () => {
  const stream = await createTextResponse(async writeText => {
    writeText('x'.repeat(100_000));
    throw new Error('connection lost');
  });
  await expect(text(stream as Readable)).rejects.toThrow('connection lost');
});

test('concurrent requests that share a session query each get their own organisation', async () => {
  const [first, second] = await Promise.all([
    createStockedOrganisation(server),
    createStockedOrganisation(server),
  ]);
  await server.client.post('/auth/logout', {
    refreshToken: first.admin.refreshToken,
  });
  const users = [first.staff, first.admin, second.staff, first.staff];
  const responses = await Promise.all(
    users.map(({accessToken}) =>
      server.app.inject({
        url: '/sync/pull',
        headers: {authorization: `Bearer ${accessToken}`},
      }),
    ),
  );
  expect(
    responses.map(
      response =>
        response.json().changes?.organisations[0].id ?? response.statusCode,
    ),
  ).toEqual([first.orgId, 401, second.orgId, first.orgId]);
});

test('an access token that was verified before is refused once it expires', context => {
  const {tokenSecret} = server.settings;
  const verifyAccessToken = createAccessTokenVerifier(tokenSecret);
  const accessToken = signAccessToken(tokenSecret, 'session', 60_000);
  expect(verifyAccessToken(accessToken)).toBe('session');
  const laterTime = Date.now() + 61_000;
  context.mock.method(Date, 'now', () => laterTime);
  expect(() => verifyAccessToken(accessToken)).toThrow('expired');
});
