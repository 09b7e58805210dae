import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, test} from 'node:test';
import {brotliCompressSync} from 'node:zlib';
import {expect} from 'expect';
import {
  createTestOrganisation,
  expectError,
  startTestServer,
  type TestServer,
} from '../support/server';

let server: TestServer;
let webDirectory: string;
const logLines: string[] = [];
before(async () => {
  webDirectory = await mkdtemp(join(tmpdir(), 'frondlet-web-'));
  await mkdir(join(webDirectory, 'assets'));
  await writeFile(join(webDirectory, 'index.html'), '<title>App</title>');
  await writeFile(join(webDirectory, 'assets/main.1a2b.js'), 'run()');
  await writeFile(
    join(webDirectory, 'assets/main.1a2b.js.br'),
    brotliCompressSync('run()'),
  );
  server = await startTestServer({
    webDirectory,
    environment: {
      LOG_LEVEL: 'info',
      PUBLIC_URL: 'https://frondlet.example.test',
    },
    logStream: {write: line => logLines.push(line)},
  });
});
after(async () => {
  await server.close();
  await rm(webDirectory, {recursive: true});
});

test('serves pages with security headers and hashed assets precompressed and immutable', async () => {
  expect((await server.client.get('/')).headers.location).toBe('/app/');
  const page = await server.client.get('/app/plants/new?search=a.b');
  expect(page.data).toBe('<title>App</title>');
  expect(page.headers).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  const asset = await server.client.get('/app/assets/main.1a2b.js', {
    decompress: false,
  });
  expect(asset.headers).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'br',
  });
  for (const path of ['/app/assets/old.js', '/app/..%2fkey.pem', '/unknown']) {
    expectError(await server.client.get(path), 'not_found');
  }
});

test('does not answer plain HTTP', async () => {
  await expect(
    server.client.get(`${server.url.replace('https', 'http')}/health`),
  ).rejects.toThrow();
});

test('malformed JSON is an invalid request', async () => {
  const headers = {'content-type': 'application/json'};
  expectError(
    await server.client.post('/auth/login', Buffer.from('{"email'), {
      headers,
    }),
    'invalid_request',
  );
});

test('a body past the limit gets 413 on a connection that stays open', async () => {
  const response = await server.client.post(
    '/auth/login',
    {email: 'x'.repeat(2 ** 21)},
    {headers: {connection: 'keep-alive'}},
  );
  expectError(response, 'limit_exceeded');
  expect(response.headers.connection).not.toBe('close');
});

test('/openapi.json describes every route', async () => {
  const {paths} = (await server.client.get('/openapi.json')).data;
  for (const {method, url} of server.app.apiRoutes) {
    expect(paths).toHaveProperty([
      url.replace(/:(\w+)/g, '{$1}'),
      method.toLowerCase(),
    ]);
  }
  expect(
    paths['/auth/login'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(['email', 'password']);
});

test('log lines are JSON without secrets or personal data', async () => {
  const {admin} = await createTestOrganisation(server);
  await admin.client.get('/users?search=Wilhelmina');
  await server.pool
    .query("SELECT 'Wilhelmina'::uuid")
    .catch(error => server.app.log.error({err: error}, 'request failed'));
  expect(logLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      route: '/users',
      statusCode: 200,
      orgId: admin.orgId,
    }),
  );
  for (const text of [
    admin.email,
    admin.password,
    admin.accessToken,
    admin.refreshToken,
    'Wilhelmina',
  ]) {
    expect(logLines.join()).not.toContain(text);
  }
});
