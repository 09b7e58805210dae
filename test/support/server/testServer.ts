import {randomBytes} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {AxiosInstance} from 'axios';
import {createCertificate} from '../../../dev/certificate';
import {
  dropDatabase,
  ensureDatabase,
  resolveDatabaseUrl,
} from '../../../dev/database';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../../server/src/server';
import {parseSettings, type Environment} from '../../../server/src/settings';
import {createHttpClient} from './httpClient';
import {startMailInbox, type MailInbox} from './mailInbox';

/** What a server needs: an empty database, a certificate, a media directory and an SMTP server. */
export interface TestEnvironment {
  /** The server's variables, also for a child process. */
  environment: Environment;
  databaseUrl: string;
  certificate: string;
  temporaryDirectory: string;
  inbox: MailInbox;
  close(): Promise<void>;
}

export interface TestServer extends RunningServer, TestEnvironment {
  /** Sends no token. */
  client: AxiosInstance;
}

export interface TestServerOptions extends ServerOptions {
  /** Overrides the server's variables. */
  environment?: Environment;
}

export async function createTestEnvironment(
  overrides: Environment = {},
): Promise<TestEnvironment> {
  const databaseUrl = resolveDatabaseUrl(
    process.env,
    `frondlet_test_${randomBytes(8).toString('hex')}`,
  );
  await ensureDatabase(databaseUrl);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'frondlet-test-'));
  const {certificate, privateKey} = await createCertificate();
  const certificatePath = join(temporaryDirectory, 'certificate.pem');
  const privateKeyPath = join(temporaryDirectory, 'key.pem');
  await writeFile(certificatePath, certificate);
  await writeFile(privateKeyPath, privateKey);
  const inbox = await startMailInbox();
  return {
    environment: {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      PUBLIC_URL: 'https://127.0.0.1',
      TLS_CERT_FILE: certificatePath,
      TLS_KEY_FILE: privateKeyPath,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Frondlet <frondlet@example.test>',
      MEDIA_DIRECTORY: join(temporaryDirectory, 'media'),
      LOG_LEVEL: 'error',
      ...overrides,
    },
    databaseUrl,
    certificate,
    temporaryDirectory,
    inbox,
    async close() {
      await inbox.close();
      await dropDatabase(databaseUrl);
      await rm(temporaryDirectory, {recursive: true, force: true});
    },
  };
}

/** Starts the real server in this process, on its own database. `close` drops the database. */
export async function startTestServer({
  environment: overrides,
  ...serverOptions
}: TestServerOptions = {}): Promise<TestServer> {
  const testEnvironment = await createTestEnvironment(overrides);
  const {environment, certificate} = testEnvironment;
  let server: RunningServer;
  try {
    server = await startServer(parseSettings(environment), serverOptions);
  } catch (error) {
    await testEnvironment.close();
    throw error;
  }
  if (!overrides?.PUBLIC_URL) {
    // Links must name the port, which is known only after listening.
    server.settings.publicUrl = environment.PUBLIC_URL = server.url;
  }
  return {
    ...server,
    ...testEnvironment,
    client: createHttpClient({url: server.url, certificate}),
    async close() {
      await server.close();
      await testEnvironment.close();
    },
  };
}
