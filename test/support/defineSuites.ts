import {readdirSync} from 'node:fs';
import {join} from 'node:path';

/**
 * Defines one suite per test file in test/directoryName. They share a process,
 * so that the server or the app is loaded once. Each file also runs alone.
 */
export function defineSuites(
  describe: (name: string, defineTests: () => void) => unknown,
  directoryName: string,
): void {
  const directory = join(__dirname, '..', directoryName);
  for (const fileName of readdirSync(directory)) {
    if (/\.test\.tsx?$/.test(fileName)) {
      describe(fileName, () => {
        require(join(directory, fileName));
      });
    }
  }
}
