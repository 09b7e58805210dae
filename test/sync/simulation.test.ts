import {after, before, test} from 'node:test';
import type {AxiosAdapter} from 'axios';
import {expect} from 'expect';
import {LOCATION_TIMEOUT_MS} from '../../src/config';
import {getUserServices} from '../support/app/createTestApp';
import {
  buildMasterData,
  buildPlant,
  createUpsertItem,
  pullAllPages,
  pushItems,
} from '../support/documents';
import {
  createTestOrganisation,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../support/server';
import {createHttpsAdapter, expectConvergence} from '../support/sync';
import {
  expectConsistentPlants,
  expectNothingLost,
  monitorProtocol,
} from './simulation/invariants';
import {SimulatedUser} from './simulation/SimulatedUser';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const DEVICE_COUNT = 4;
const STEP_COUNT = 25;

const startTimer = setTimeout;

let server: TestServer;
let httpsAdapter: AxiosAdapter;

before(async () => {
  server = await startTestServer();
  httpsAdapter = createHttpsAdapter(server.certificate);
  // After a restart, only its timeout releases an action that awaits its location.
  globalThis.setTimeout = ((
    callback: () => void,
    delayMs: number,
    ...args: []
  ) =>
    startTimer(
      callback,
      delayMs === LOCATION_TIMEOUT_MS ? 200 : delayMs,
      ...args,
    )) as typeof setTimeout;
});
after(() => {
  globalThis.setTimeout = startTimer;
  return server.close();
});

// A seed fixes each device's random draws. The devices run concurrently, so their interleaving varies.
for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
  test(`devices lose nothing and converge with seed=${seed}`, async context => {
    const {orgId, admin, staff} = await createTestOrganisation(server);
    const {items, species} = buildMasterData();
    await pushItems(admin.client, [
      ...items,
      ...Array.from({length: 5}, () =>
        createUpsertItem('plants', buildPlant({speciesId: species.id})),
      ),
    ]);
    const violations: string[] = [];
    const adapter = monitorProtocol(httpsAdapter, violations);
    const users = Array.from(
      {length: DEVICE_COUNT},
      (_, index) =>
        new SimulatedUser(
          seed * DEVICE_COUNT + index,
          adapter,
          {...(index % 2 ? staff : admin), serverUrl: server.url},
          index === 0 ? 2 : 1,
        ),
    );
    context.after(() => users.forEach(user => user.device.killProcess()));

    await Promise.all(users.map(user => user.runSteps(STEP_COUNT)));
    await waitUntil(
      async () =>
        (await Promise.all(users.map(user => user.drainOutbox()))).every(
          Boolean,
        ),
      'empty outboxes',
    );

    const {changes: documents} = await pullAllPages(admin.client);
    const savedActions = users.flatMap(user => user.savedActions);
    context.diagnostic(`savedActionCount=${savedActions.length}`);
    await expectNothingLost(server, orgId, documents, savedActions);
    expectConsistentPlants(documents);
    for (const instance of users.flatMap(user => user.device.instances)) {
      const services = getUserServices(instance);
      await services.sync.syncNow();
      await expectConvergence(services, documents);
    }
    expect(violations).toEqual([]);
  });
}
