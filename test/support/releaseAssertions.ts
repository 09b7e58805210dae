import {deepEqual} from 'node:assert/strict';
import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo';

const TEST_CREDENTIALS = [
  DEMO_PASSWORD,
  ...DEMO_LOGINS.map(({email}) => email),
];

export function expectNoTestLogin(code: string): void {
  deepEqual(
    TEST_CREDENTIALS.filter(credential => code.includes(credential)),
    [],
  );
}

/** `modulePaths` are relative to the project directory. */
export function expectNoToolingModules(modulePaths: string[]): void {
  deepEqual(
    modulePaths.filter(modulePath => /^(dev|test|bench)\//.test(modulePath)),
    [],
  );
}
