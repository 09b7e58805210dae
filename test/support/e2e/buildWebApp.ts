import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../../..');
const BUILD_MODE = process.env.E2E_BUILD_MODE || 'development';

export const WEB_DIRECTORY = resolve(ROOT_DIRECTORY, `dist/e2e-${BUILD_MODE}`);

/** Playwright's global setup: one build for all workers. */
export default function buildWebApp(): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('webpack/bin/webpack.js'),
      `--mode=${BUILD_MODE}`,
      `--env=outputDirectory=${WEB_DIRECTORY}`,
    ],
    {cwd: ROOT_DIRECTORY, stdio: 'inherit'},
  );
}
