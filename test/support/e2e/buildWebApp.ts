import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../../..');
export const BUILD_MODE = process.env.E2E_BUILD_MODE || 'development';

export const WEB_DIRECTORY = resolve(ROOT_DIRECTORY, `dist/e2e-${BUILD_MODE}`);
export const MODULE_LIST_PATH = `${WEB_DIRECTORY}-modules.json`;

/** Playwright's global setup: one build for all workers. A warning fails it. */
export default function buildWebApp(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('./compileWebApp'),
      BUILD_MODE,
      WEB_DIRECTORY,
      MODULE_LIST_PATH,
    ],
    {cwd: ROOT_DIRECTORY, stdio: 'inherit'},
  );
}
