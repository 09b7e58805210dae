import {once} from 'node:events';
import {request} from 'node:https';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {expect} from 'expect';
import {replaceDatabaseName, resolveDatabaseUrl} from '../../dev/database';
import {connectPool} from '../../server/src/database/connection';
import {startServer} from '../../server/src/server';
import {parseSettings} from '../../server/src/settings';
import {
  createHttpClient,
  createTestEnvironment,
  createTestOrganisation,
  expectError,
  extractLink,
  findFreePort,
  generateEmail,
  generatePassword,
  spawnScript,
  startDatabaseProxy,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../support/server';

let server: TestServer;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function runCommand(...args: string[]) {
  const {exitCode, getOutput} = spawnScript(
    'server/src/cli/main.ts',
    args,
    server.environment,
  );
  return {exitCode: await exitCode, output: getOutput()};
}

describe('start-up', () => {
  test('the server exits with one message that names each missing or invalid setting', async () => {
    const {exitCode, getOutput} = spawnScript('server/src/main.ts', [], {
      ...server.environment,
      PUBLIC_URL: 'http://frondlet.example.test',
      TOKEN_SECRET: 'x'.repeat(31),
      SMTP_URL: '',
    });
    expect(await exitCode).toBe(1);
    expect(getOutput().trim().split('\n')).toEqual([
      'Correct these settings in the environment or in .env:',
      expect.stringMatching(/PUBLIC_URL is invalid: .*https:/),
      '  TOKEN_SECRET is invalid: expected at least 32 characters',
      '  SMTP_URL is not set',
    ]);
  });

  test('parseSettings names an unreadable or mismatched TLS file and incomplete media settings', () => {
    for (const [overrides, expectedMessage] of [
      [
        {TLS_KEY_FILE: join(server.temporaryDirectory, 'missing')},
        'TLS_KEY_FILE is invalid: ENOENT',
      ],
      [
        {TLS_KEY_FILE: server.environment.TLS_CERT_FILE},
        'not a PEM certificate and its key',
      ],
      [{MEDIA_DIRECTORY: undefined}, 'MEDIA_DIRECTORY is not set'],
      [{S3_BUCKET: 'media'}, 'S3_ENDPOINT is not set'],
      [{TRUST_PROXY: 'true'}, 'TRUST_PROXY is invalid'],
    ] as const) {
      expect(() =>
        parseSettings({...server.environment, ...overrides}),
      ).toThrow(expectedMessage);
    }
  });

  test('an unreachable server, a missing role and a missing database each name the remedy', async () => {
    const {databaseUrl} = server;
    const separator = databaseUrl.includes('?') ? '&' : '?';
    for (const [url, expectedMessage] of [
      [
        `postgres://127.0.0.1:${await findFreePort()}/frondlet`,
        /^Cannot connect to PostgreSQL at 127.0.0.1:\d+ \(ECONNREFUSED\). Start it/,
      ],
      // Under password authentication, PostgreSQL reports a missing role as a wrong password.
      [
        `${databaseUrl}${separator}user=frondlet_missing`,
        /role "frondlet_missing".*(createuser --createdb|Correct the user and password)/,
      ],
      [
        replaceDatabaseName(databaseUrl, 'frondlet_missing'),
        /has no database "frondlet_missing".*createdb/,
      ],
    ] as const) {
      await expect(connectPool(url)).rejects.toThrow(expectedMessage);
    }
  });

  test('resolveDatabaseUrl prefers DATABASE_URL to the PG* variables', () => {
    const variables = {
      PGHOST: 'db',
      PGPORT: '5433',
      PGUSER: 'ann',
      PGPASSWORD: 'a b&',
    };
    expect(resolveDatabaseUrl(variables, 'test')).toBe(
      'postgres:///test?host=db&port=5433&user=ann&password=a%20b%26',
    );
    expect(
      resolveDatabaseUrl(
        {...variables, DATABASE_URL: 'postgres://bo@/live?host=/run'},
        'test',
      ),
    ).toBe('postgres://bo@/test?host=/run');
  });

  test('two processes that start together migrate once, create no login and share sessions', async context => {
    const {environment, certificate, close} = await createTestEnvironment();
    const [first, second] = await Promise.all([
      startServer(parseSettings(environment)),
      startServer(parseSettings(environment)),
    ]);
    context.after(() =>
      Promise.all([first.close(), second.close()]).then(close),
    );
    expect((await first.pool.query('SELECT id FROM users')).rows).toEqual([]);
    const {admin} = await createTestOrganisation({...first, certificate});
    const response = await createHttpClient(
      {...second, certificate},
      admin.accessToken,
    ).get('/users');
    expect(response.data.users).toHaveLength(2);
    expect(response.headers['strict-transport-security']).toBeUndefined();
  });
});

test('dates stay calendar dates and times keep their microseconds', async () => {
  const {rows} = await server.pool.query(
    "SELECT date '2027-03-01' AS date, timestamptz '2027-03-01 12:00:00.00012+02' AS precise, timestamptz '2027-03-01 10:00Z' AS whole",
  );
  expect(rows).toEqual([
    {
      date: '2027-03-01',
      precise: '2027-03-01T10:00:00.000120Z',
      whole: '2027-03-01T10:00:00.000Z',
    },
  ]);
});

test('requests get 503 while PostgreSQL is down, and requests and jobs resume after its restart', async context => {
  const {environment, databaseUrl, certificate, inbox, close} =
    await createTestEnvironment({LOG_LEVEL: 'silent'});
  const proxy = await startDatabaseProxy(databaseUrl);
  const proxiedServer = await startServer(
    parseSettings({...environment, DATABASE_URL: proxy.databaseUrl}),
  );
  context.after(() => proxiedServer.close().then(proxy.stop).then(close));
  const {client} = (
    await createTestOrganisation({...proxiedServer, certificate})
  ).admin;

  await proxy.stop();
  expectError(await client.get('/health'), 'service_unavailable');
  expectError(await client.get('/users'), 'service_unavailable');
  await proxy.restart();
  expect((await client.get('/health')).status).toBe(200);
  const email = generateEmail();
  await client.post('/users/invitations', {email, role: 'staff'});
  await inbox.waitForMail(email);
});

test('SIGTERM finishes a running request and exits with status 0', async context => {
  const {admin} = await createTestOrganisation(server);
  const {child, getOutput, exitCode} = spawnScript('server/src/main.ts', [], {
    ...server.environment,
    LOG_LEVEL: 'info',
  });
  context.after(() => child.kill('SIGKILL'));
  const [url] = await waitUntil(
    () => /https:\/\/[\d.:]+/.exec(getOutput()),
    'the server to listen',
  );
  const loginRequest = request(`${url}/auth/login`, {
    method: 'POST',
    ca: server.certificate,
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(loginRequest, 'continue');
  child.kill('SIGTERM');
  await waitUntil(() => getOutput().includes('shutting down'), 'the shutdown');
  loginRequest.end(
    JSON.stringify({email: admin.email, password: admin.password}),
  );
  const [response] = await once(loginRequest, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('create-organisation invites the first admin, and set-plan blocks the organisation', async () => {
  const email = generateEmail();
  const createOrganisation = (timeZone: string) =>
    runCommand(
      'create-organisation',
      '--name=Fern Hire',
      `--admin-email=${email}`,
      `--time-zone=${timeZone}`,
      '--currency=gbp',
      '--language=de',
      '--json',
    );
  expect(await createOrganisation('London')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/--time-zone.*IANA/),
  });

  const {orgId, invitationCode, invitationUrl} = JSON.parse(
    (await createOrganisation('Europe/London')).output,
  );
  const mail = await server.inbox.waitForMail(email);
  expect(mail.subject).toBe('Fern Hire lädt Sie zu Frondlet ein');
  expect(extractLink(mail).href).toBe(invitationUrl);
  const password = generatePassword();
  const {data} = await server.client.post('/auth/accept-invitation', {
    invitationCode,
    displayName: 'First Admin',
    password,
  });
  expect(data).toMatchObject({
    user: {role: 'admin'},
    organisation: {id: orgId, currency: 'GBP', careIntervalDays: 14},
  });

  expect(
    (await runCommand('set-plan', '--org-id', orgId, '--active', 'false'))
      .exitCode,
  ).toBe(0);
  expectError(
    await server.client.post('/auth/login', {email, password}),
    'plan_inactive',
  );
});
