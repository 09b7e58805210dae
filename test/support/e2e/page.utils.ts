import {join} from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

// The slowest of the rules whose impact is minor or moderate.
const NON_SERIOUS_AXE_RULES = [
  'aria-allowed-role',
  'aria-deprecated-role',
  'heading-order',
  'landmark-one-main',
  'landmark-unique',
  'page-has-heading-one',
  'region',
];

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', {name, exact: true});
}

/** Without `status`, it matches the badge in every status. */
export function getSyncBadge(page: Page, status = ''): Locator {
  return page.getByRole('link', {name: `Sync status: ${status}`});
}

/** Opens `path`, signs in on the screen that appears there, and waits until that screen has closed. */
export async function signIn(
  page: Page,
  {email, password}: {email: string; password: string},
  path = '/app/',
): Promise<void> {
  await page.goto(path);
  // Selected by attribute, so that it works in every language.
  const passwordInput = page.locator('input[type=password]');
  await page.locator('input[inputmode=email]').fill(email);
  await passwordInput.fill(password);
  await passwordInput.press('Enter');
  await expect(passwordInput).toBeHidden();
}

/** Fails on axe violations whose impact is serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  // AxeBuilder evaluates axeSource on every call.
  const axeSource = isAxeLoaded ? 'void 0' : undefined;
  const {violations} = await new AxeBuilder({page, axeSource})
    .options({resultTypes: ['violations']})
    .disableRules(NON_SERIOUS_AXE_RULES)
    // Avoids a second page, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(findings, `axe violations at ${page.url()}`).toEqual([]);
}

/** Writes SCREENSHOT_DIRECTORY/name-WIDTH.png, and nothing when that variable is unset. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) {
    await page.screenshot({
      path: join(directory, `${name}-${page.viewportSize()?.width}.png`),
      animations: 'disabled',
    });
  }
}

export async function inspectScreen(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, name);
  await expectAccessible(page);
}
