import {randomUUID} from 'node:crypto';
import type {AddressInfo} from 'node:net';
import {resolve} from 'node:path';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
import {openDatabase} from './database/migrate';
import {registerApi} from './http/api';
import {ApiError} from './http/ApiError';
import {registerConnectionDraining} from './http/connectionDraining';
import {sendErrorResponse} from './http/errorHandler';
import type {ServerContext} from './http/http.types';
import {createLoggerOptions, registerRequestLogging} from './http/logging';
import {registerSecurityHeaders} from './http/securityHeaders';
import {registerWebApp} from './http/webApp';
import {JobRunner} from './jobs/JobRunner';
import {DiskMediaStore} from './media/DiskMediaStore';
import type {MediaStore} from './media/media.types';
import {S3MediaStore} from './media/S3MediaStore';
import type {Settings} from './settings';
import {StartupError} from './StartupError';

const DEFAULT_WEB_DIRECTORY = resolve(__dirname, '../../dist/web');
// The time to receive a request: a 20 MB push on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export interface ServerOptions {
  /** The browser build that is served under /app/. */
  webDirectory?: string;
  /** Registers routes outside the API, which need no permission. */
  registerExtraRoutes?: (app: FastifyInstance) => unknown;
  /** Receives the JSON log lines instead of stdout. */
  logStream?: {write(line: string): void};
}

export interface RunningServer extends ServerContext {
  app: FastifyInstance;
  /** The https:// origin that the server listens on. */
  url: string;
  /** Finishes running requests and jobs, then closes all connections. */
  close(): Promise<void>;
}

/** Applies pending migrations and builds the server without listening. */
async function createServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const mediaStore =
    'directory' in settings.media
      ? new DiskMediaStore(settings.media.directory)
      : new S3MediaStore(settings.media);
  await mediaStore.verifyAccess();
  const {database, pool} = await openDatabase(
    settings.databaseUrl,
    settings.databasePoolSize,
  );

  const app = Fastify({
    https: settings.tls,
    trustProxy: settings.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: createLoggerOptions(settings.logLevel, options.logStream),
    logController: new LogController({disableRequestLogging: true}),
    genReqId: () => randomUUID(),
    frameworkErrors: sendErrorResponse,
    return503OnClosing: false,
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  }) as unknown as FastifyInstance;
  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('pool', pool);
  app.decorate<MediaStore>('mediaStore', mediaStore);
  app.decorate('jobRunner', new JobRunner(settings.databaseUrl, app.log));
  app.decorate('apiRoutes', []);
  app.decorate('erasureHandlers', []);
  app.decorateRequest('auth');
  app.addHook('onClose', async () => {
    await app.jobRunner.stop();
    await database.destroy();
  });
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(request => {
    throw new ApiError('not_found', `no ${request.method} route has this path`);
  });
  registerRequestLogging(app);
  registerConnectionDraining(app);

  try {
    registerSecurityHeaders(app);
    await app.register(registerApi);
    await app.register(registerWebApp, {
      webDirectory: resolve(options.webDirectory ?? DEFAULT_WEB_DIRECTORY),
    });
    await app.register(async scope => {
      await options.registerExtraRoutes?.(scope);
    });
    await app.ready();
    return app;
  } catch (error) {
    await app.close();
    throw error;
  }
}

/** Builds the server, listens and starts running jobs. */
export async function startServer(
  settings: Settings,
  options?: ServerOptions,
): Promise<RunningServer> {
  const app = await createServer(settings, options);
  const {host} = settings;
  try {
    await app.listen({host, port: settings.port});
  } catch (error) {
    await app.close();
    throw new StartupError(
      `Cannot listen on HOST=${host} PORT=${settings.port}: ${(error as Error).message}`,
    );
  }
  const {database, pool, mediaStore, jobRunner} = app;
  const {port} = app.server.address() as AddressInfo;
  jobRunner.start();
  return {
    app,
    url: `https://${host.includes(':') ? `[${host}]` : host}:${port}`,
    settings,
    database,
    pool,
    mediaStore,
    jobRunner,
    close: () => app.close(),
  };
}
