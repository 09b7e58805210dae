import {globSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from '../support/e2e';
import {
  BUILD_MODE,
  MODULE_LIST_PATH,
  WEB_DIRECTORY,
} from '../support/e2e/buildWebApp';
import {
  expectNoTestLogin,
  expectNoToolingModules,
} from '../support/releaseAssertions';

const MAX_FIRST_LOAD_BYTE_COUNT = 600_000;

test.skip(BUILD_MODE !== 'production', `E2E_BUILD_MODE=${BUILD_MODE}`);

test('the browser build has no tooling, server code or test login', () => {
  const modulePaths: string[] = JSON.parse(
    readFileSync(MODULE_LIST_PATH, 'utf8'),
  );
  expect(modulePaths).toContain('src/services/device/browser/index.ts');
  expect(modulePaths).not.toContainEqual(expect.stringMatching(/^server\//));
  expectNoToolingModules(modulePaths);

  const fileNames = globSync('**/*.{js,html}', {cwd: WEB_DIRECTORY});
  expect(fileNames).toContainEqual(expect.stringMatching(/^assets\/app\./));
  for (const fileName of fileNames) {
    expectNoTestLogin(readFileSync(join(WEB_DIRECTORY, fileName), 'utf8'));
  }
});

test('the first load has no inline script and is under 600 KB', () => {
  const html = readFileSync(join(WEB_DIRECTORY, 'index.html'), 'utf8');
  expect(html).not.toMatch(/<script(?![^>]* src=)/);
  const byteCount = [...new Set(html.match(/assets\/[\w.-]+/g)), 'index.html']
    .map(fileName =>
      /\.(js|html)$/.test(fileName) ? `${fileName}.br` : fileName,
    )
    .reduce(
      (sum, fileName) => sum + statSync(join(WEB_DIRECTORY, fileName)).size,
      0,
    );
  expect(byteCount).toBeLessThan(MAX_FIRST_LOAD_BYTE_COUNT);
});
