import {spawnSync} from 'node:child_process';

/** Returns node:test's `skip` option. With CI set it is false, so that a missing program fails the test. */
export function getSkipReason(programName: string): string | false {
  return (
    !process.env.CI &&
    spawnSync(programName, ['--help']).error !== undefined &&
    `${programName} is not on PATH`
  );
}
