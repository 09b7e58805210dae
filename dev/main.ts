import {mkdir, readFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import type {FastifyInstance} from 'fastify';
import {startServer, type RunningServer} from '../server/src/server';
import {
  loadEnvironment,
  parseSettings,
  type Settings,
} from '../server/src/settings';
import {exitWithError, StartupError} from '../server/src/StartupError';
import {openChromium} from './chromium';
import {ensureDatabase, resolveDatabaseUrl} from './database';
import {DEMO_LOGINS, DEMO_PASSWORD, seedDemo} from './demo';
import {startSmtpServer, type ReceivedMail} from './smtpServer';
import {prepareStateDirectory} from './stateDirectory';
import {watchWebBuild} from './webBuild';

const DATABASE_NAME = 'frondlet_dev';
const STATE_DIRECTORY = resolve('.dev');
const WEB_DIRECTORY = join(STATE_DIRECTORY, 'web');

function printMail({recipients, subject, text}: ReceivedMail): void {
  console.log(`\nMail to ${recipients.join(', ')}: ${subject}\n\n${text}`);
}

function printSummary(origin: string): void {
  const logins = DEMO_LOGINS.map(
    ({email, description}) => `  ${email.padEnd(26)}${description}`,
  );
  console.log(`
Frondlet is running. Mails appear here; Ctrl+C stops it.

  App            ${origin}/app/
  Phone preview  ${origin}/dev/

Test logins, all with the password ${DEMO_PASSWORD}

${logins.join('\n')}
`);
}

function registerPreviewRoutes(app: FastifyInstance): void {
  app.get('/dev', (_request, reply) => reply.redirect('/dev/'));
  app.get('/dev/', (_request, reply) => {
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
    return readFile(join(WEB_DIRECTORY, 'preview.html'));
  });
}

async function startLocalServer(settings: Settings): Promise<RunningServer> {
  await mkdir(WEB_DIRECTORY, {recursive: true});
  const server = await startServer(settings, {
    webDirectory: WEB_DIRECTORY,
    registerExtraRoutes: registerPreviewRoutes,
  }).catch((error: Error) => {
    throw error.message.includes('EADDRINUSE')
      ? new StartupError(
          `PORT=${settings.port} is in use. Stop the process that listens on it, or run: PORT=${settings.port + 1} npm run dev`,
        )
      : error;
  });
  // With PORT=0, the port is known only after listening.
  settings.publicUrl = `https://localhost:${new URL(server.url).port}`;
  return server;
}

async function runDevelopmentServer(): Promise<void> {
  // The database that .env names belongs to `npm run server` and must not get test logins.
  const explicitDatabaseUrl = process.env.DATABASE_URL;
  const environment = loadEnvironment();
  const stateVariables = await prepareStateDirectory(STATE_DIRECTORY);
  const smtpServer = await startSmtpServer({onMail: printMail});
  const settings = parseSettings({
    ...stateVariables,
    DATABASE_URL:
      explicitDatabaseUrl || resolveDatabaseUrl(environment, DATABASE_NAME),
    PORT: environment.PORT,
    PUBLIC_URL: 'https://localhost',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Frondlet <frondlet@example.com>',
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
  });
  await ensureDatabase(settings.databaseUrl);
  const server = await startLocalServer(settings);

  // Registered before seeding, so that a signal never leaves a partial history.
  // The listeners stay, because npm forwards a terminal's signal a second time.
  const shutdownSignal = new Promise<NodeJS.Signals>(onSignal => {
    process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
  });
  const webBuild = watchWebBuild(WEB_DIRECTORY);
  await seedDemo(server, stateVariables.MEDIA_DIRECTORY);
  const earlySignal = await Promise.race([
    shutdownSignal,
    webBuild.firstCompilation,
  ]);
  if (!earlySignal) {
    printSummary(settings.publicUrl);
    const browser = openChromium(environment, {
      urls: ['/app/', '/dev/'].map(path => settings.publicUrl + path),
      certificate: settings.tls.cert,
      profileDirectory: join(STATE_DIRECTORY, 'chromium'),
    });
    await shutdownSignal;
    browser?.kill();
  }
  await Promise.all([webBuild.close(), server.close()]);
  await smtpServer.close();
}

runDevelopmentServer().catch(exitWithError);
