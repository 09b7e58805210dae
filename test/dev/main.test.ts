import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {test, type TestContext} from 'node:test';
import {expect} from 'expect';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo';
import {
  createTestEnvironment,
  createTestOrganisation,
  signInTestUser,
  startTestServer,
  waitUntil,
  type TestEnvironment,
} from '../support/server';

const STARTUP_TIMEOUT_MS = 240_000;

/** Runs dev/main.ts with .dev/ in the temporary directory. */
function spawnDevelopmentServer(
  context: TestContext,
  {databaseUrl, temporaryDirectory}: TestEnvironment,
  port = '0',
) {
  const child = spawn(
    process.execPath,
    [
      '--require',
      require.resolve('tsx/cjs'),
      resolve(__dirname, '../../dev/main.ts'),
    ],
    {
      cwd: temporaryDirectory,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        PORT: port,
        DEMO_SHARES_IMAGES: 'true',
        // The `true` command stands in for Chromium, so that no window opens.
        CHROMIUM_PATH: 'true',
      },
    },
  );
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  context.after(() => child.kill());
  return {
    exitCode,
    getOutput: () => output,
    sendInterrupt: () => child.kill('SIGINT'),
    async waitUntilRunning() {
      const url = await waitUntil(
        () => {
          if (child.exitCode !== null) {
            throw new Error(`dev/main.ts exited with output: ${output}`);
          }
          return /https:\/\/localhost:\d+/.exec(output)?.[0];
        },
        'the address in the output',
        STARTUP_TIMEOUT_MS,
      );
      const certificatePath = join(temporaryDirectory, '.dev/certificate.pem');
      return {url, certificate: await readFile(certificatePath, 'utf8')};
    },
  };
}

test('dev/main.ts seeds once, serves the app, prints mail and stops on SIGINT', async context => {
  const environment = await createTestEnvironment();
  const firstRun = spawnDevelopmentServer(context, environment);
  context.after(() => environment.close());
  const server = await firstRun.waitUntilRunning();
  const [admin, staff, emptyAdmin] = await Promise.all(
    DEMO_LOGINS.map(({email}) =>
      signInTestUser(server, {email, password: DEMO_PASSWORD}),
    ),
  );
  const countPlants = async ({client} = staff!) =>
    (await client.get('/sync/pull?limit=5000')).data.changes.plants.length;

  expect(await countPlants()).toBe(60);
  expect(await countPlants(emptyAdmin)).toBe(0);
  expect((await admin!.client.get('/conflicts')).data.rows).toMatchObject([
    {conflictReason: 'plant_already_rented', status: 'open'},
    {conflictReason: 'rental_already_returned'},
    {conflictReason: 'stale_write'},
  ]);
  const handovers = await admin!.client.get('/audit-log?action=activate');
  expect(handovers.data.totalCount).toBeGreaterThan(100);
  for (const path of ['/app/plants', '/dev/']) {
    expect((await admin!.client.get(path)).data).toContain('<title>Frondlet');
  }
  await admin!.client.post('/users/invitations', {
    email: 'invitee@example.test',
    role: 'staff',
  });
  await waitUntil(
    () => firstRun.getOutput().includes(`${server.url}/app/accept-invitation`),
    'the invitation link in the output',
  );
  firstRun.sendInterrupt();
  expect(await firstRun.exitCode).toBe(0);

  // The first run's certificate and tokens remain valid.
  const secondRun = spawnDevelopmentServer(
    context,
    environment,
    new URL(server.url).port,
  );
  await secondRun.waitUntilRunning();
  expect(await countPlants()).toBe(60);
  secondRun.sendInterrupt();
  expect(await secondRun.exitCode).toBe(0);
});

test('dev/main.ts refuses a port in use and a database with other data', async context => {
  const server = await startTestServer();
  context.after(() => server.close());
  await createTestOrganisation(server);
  const {port} = new URL(server.url);

  const busyPortRun = spawnDevelopmentServer(context, server, port);
  const otherDataRun = spawnDevelopmentServer(context, server);

  expect(await busyPortRun.exitCode).toBe(1);
  expect(busyPortRun.getOutput()).toMatch(
    new RegExp(`^PORT=${port} is in use.*\n$`),
  );
  expect(await otherDataRun.exitCode).toBe(1);
  expect(otherDataRun.getOutput()).toContain('gets no test logins');
  expect((await server.pool.query('SELECT id FROM users')).rowCount).toBe(2);
});
