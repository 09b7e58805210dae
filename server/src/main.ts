import {startServer} from './server';
import {loadEnvironment, parseSettings} from './settings';
import {exitWithError, StartupError} from './StartupError';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function runServer(): Promise<void> {
  const server = await startServer(parseSettings(loadEnvironment()));
  // The listeners stay registered, because npm and tsx each forward a terminal's signal.
  const signal = await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  server.app.log.info({signal}, 'shutting down');
  setTimeout(() => {
    exitWithError(
      new StartupError(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`),
    );
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

runServer().catch(exitWithError);
