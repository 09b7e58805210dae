import {readdirSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import type {Page} from '@playwright/test';
import {
  buildCareEntry,
  buildDeletionRequest,
  createUpsertItem,
  pushItems,
} from '../support/documents';
import {buildStock} from '../support/documents/stock';
import {
  DESKTOP,
  expect,
  expectAccessible,
  getButton,
  getSyncBadge,
  PHONE,
  signIn,
  test,
} from '../support/e2e';

const FEATURE_DIRECTORY = resolve(__dirname, '../../src/features');

// The route files import React Native, so they are read as text.
const ROUTE_PATHS = readdirSync(FEATURE_DIRECTORY, {
  recursive: true,
  encoding: 'utf8',
})
  .filter(fileName => fileName.endsWith('.routes.ts'))
  .flatMap(fileName => [
    ...readFileSync(join(FEATURE_DIRECTORY, fileName), 'utf8').matchAll(
      /path: '(.+?)'/g,
    ),
  ])
  .map(match => match[1]);
const SIGNED_OUT_PATHS = [
  'forgot-password',
  'reset-password',
  'accept-invitation',
  'sign-in',
];
// Acceptance check 11 covers the remaining route, `blocked`.
const SIGNED_IN_PATHS = ROUTE_PATHS.filter(
  path => ![...SIGNED_OUT_PATHS, 'blocked'].includes(path),
);

/** Navigates without a page load, which would take most of the test's time. */
async function inspectRoute(page: Page, path: string) {
  await page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
    return new Promise(onIdle => requestIdleCallback(onIdle, {timeout: 1_000}));
  }, `/app/${path}`);
  await expect(page.locator('h1:visible')).toHaveCount(1);
  await expect(page.locator('[aria-label=Loading]:visible')).toHaveCount(0);
  await expect(page.locator('h1:visible'), path).not.toHaveText('Not found');
  await expect(page).toHaveURL(
    url => url.pathname === `/app/${path.split('?')[0]}`,
  );
  await expectAccessible(page);
}

for (const [layout, options] of Object.entries({
  phone: PHONE,
  desktop: DESKTOP,
})) {
  test(`every route passes axe with a clean console on ${layout}`, async ({
    openPage,
    monitor,
    organisation: {admin},
  }) => {
    const {species, customer, items, addRental} = buildStock(2);
    const rental = addRental('P-001');
    const rejectedRental = addRental('P-001');
    const careEntry = buildCareEntry({plantId: rental.plantId});
    const request = buildDeletionRequest({subjectId: customer.id});
    await pushItems(admin.client, [
      ...items,
      createUpsertItem('careEntries', careEntry),
      createUpsertItem('deletionRequests', request),
    ]);
    const run = await admin.client.post('/billing/runs', {
      periodEndDate: '2026-03-31',
    });
    const ids = {
      plantId: rental.plantId,
      speciesId: species.id,
      customerId: customer.id,
      rentalId: rental.id,
      entryId: careEntry.id,
      requestId: request.id,
      statementId: run.data.statements[0].id,
    };
    const pathOverrides = {
      'care/conditions/new': `care/conditions/new?plantId=${rental.plantId}`,
      'care/conditions/:entryId': `care/conditions/${rental.outConditionId}`,
      'rentals/:rentalId/conflict': `rentals/${rejectedRental.id}/conflict`,
    };
    // The rentals' photos are not uploaded.
    monitor.allowConsoleMessage(/status of 404.*\/media\//);
    expect(SIGNED_IN_PATHS.length).toBeGreaterThan(40);

    const page = await openPage(options);
    await page.goto('/app/');
    await expect(getButton(page, 'Sign in')).toBeVisible();
    for (const path of SIGNED_OUT_PATHS) {
      await inspectRoute(page, path);
    }
    await signIn(page, admin);
    await getButton(page, 'Later').click();
    for (const path of SIGNED_IN_PATHS) {
      await inspectRoute(
        page,
        pathOverrides[path] ??
          path.replace(/:(\w+)/, (_match, name) => ids[name]),
      );
    }
  });
}

test('a render error offers a restart that works offline and keeps unsent work', async ({
  page,
  context,
  monitor,
  organisation,
}) => {
  monitor.allowNetworkFailures();
  monitor.allowConsoleMessage(/injected render error/);
  await signIn(page, organisation.staff, '/app/species/new');
  await page.getByLabel('Common name').fill('Ficus');
  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByText('1 species')).toBeVisible();

  const restoreFormat = await page.evaluateHandle(() => {
    const {prototype} = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format')!;
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new Error('injected render error');
      },
    });
    return () => {
      Object.defineProperty(prototype, 'format', descriptor);
    };
  });
  await page.getByRole('link', {name: /Ficus/}).click();
  await expect(getButton(page, 'Restart')).toBeVisible();
  await restoreFormat.evaluate(restore => restore());
  await expectAccessible(page);

  await getButton(page, 'Restart').click();
  await expect(getSyncBadge(page, '1 pending')).toBeVisible();
  await context.setOffline(false);
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
});
