import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {dirname, resolve} from 'node:path';
import type {Environment} from '../../../server/src/settings';

const PROJECT_DIRECTORY = resolve(__dirname, '../../..');

export interface ScriptProcess {
  child: ChildProcess;
  /** stdout and stderr so far. */
  getOutput(): string;
  exitCode: Promise<number | null>;
}

/** Runs a TypeScript file with only `environment`, in the test's temporary directory so that no .env applies. */
export function spawnScript(
  scriptPath: string,
  args: string[],
  environment: Environment,
): ScriptProcess {
  const child = spawn(
    process.execPath,
    [
      '--require',
      require.resolve('tsx/cjs'),
      resolve(PROJECT_DIRECTORY, scriptPath),
      ...args,
    ],
    {env: environment, cwd: dirname(environment.TLS_KEY_FILE!)},
  );
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return {
    child,
    getOutput: () => output,
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
  };
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
