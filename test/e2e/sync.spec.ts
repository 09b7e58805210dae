import type {Page} from '@playwright/test';
import {updateOrganisation} from '../../server/src/organisations/organisations.service';
import {
  buildCustomer,
  buildHandover,
  buildPlant,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
  pullAllPages,
  pushItems,
} from '../support/documents';
import {
  DESKTOP,
  expect,
  expectAccessible,
  getSyncBadge,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {createTestImage, uploadImage} from '../support/server';

async function saveSpecies(page: Page, commonName: string) {
  await page.getByLabel('Common name').fill(commonName);
  await page.getByRole('button', {name: /^Save/}).click();
}

test('a user sees that a plant was already rented and assigns another one', async ({
  page,
  openPage,
  organisation: {admin, staff},
  monitor,
}) => {
  const species = buildSpecies();
  const plants = ['P-001', 'P-002', 'P-002'].map(code =>
    buildPlant({code, speciesId: species.id}),
  );
  await pushItems(staff.client, [
    createUpsertItem('species', species),
    ...plants.map(plant => createUpsertItem('plants', plant)),
  ]);
  for (const [lender, name] of [
    [admin, 'Harbour Hotel'],
    [staff, 'Quayside Dental Practice'],
  ] as const) {
    const customer = buildCustomer({name});
    const handover = buildHandover({
      plantId: plants[0]!.id,
      customerId: customer.id,
    });
    await pushItems(lender.client, [
      createUpsertItem('customers', customer),
      ...createRentalItems(handover),
    ]);
    await uploadImage(lender, await createTestImage(), {
      id: handover.rental.outPhotoIds[0]!,
    });
  }

  await signIn(page, staff, '/app/plants');
  await expect(page.getByRole('alert')).toContainText(
    'Plant already rented by another user',
  );
  await saveScreenshot(page, 'sync-alert');
  await page.getByRole('button', {name: 'Later'}).click();
  await getSyncBadge(page, '2 to review').click();
  await expect(page.getByText('Rename P-002~2')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'sync-status');

  await page.getByRole('link', {name: /Quayside Dental/}).click();
  await expect(page.getByText('The rental that came first')).toBeVisible();
  await saveScreenshot(page, 'conflict');
  monitor.allowHttpStatus(409);
  await page.getByRole('radio', {name: 'Keep this plant'}).click();
  await page.getByRole('button', {name: 'Accept rental'}).click();
  await expect(
    page.getByText(/on another rental since 1 Mar 2026/),
  ).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'conflict-dates');

  const officePage = await openPage(DESKTOP);
  await signIn(officePage, admin, new URL(page.url()).pathname);
  await officePage.getByRole('button', {name: 'Plant: Choose…'}).click();
  await officePage.getByText('P-002', {exact: true}).click();
  await saveScreenshot(officePage, 'conflict-desktop');
  await officePage.getByRole('button', {name: 'Assign plant'}).click();
  await expect(officePage.getByText('The rental is active.')).toBeVisible();
  const {changes} = await pullAllPages(admin.client);
  expect(changes.plants.find(({code}) => code === 'P-002')).toMatchObject({
    status: 'rented',
    rentalCount: 1,
  });
});

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('two tabs share offline work, send it once and sign out together', async ({
    page,
    context,
    organisation: {staff},
    server,
    monitor,
  }) => {
    const species = buildSpecies();
    await pushItems(staff.client, [createUpsertItem('species', species)]);
    await signIn(page, staff, '/app/species/new');
    await expect(getSyncBadge(page, 'Synced')).toBeVisible();
    const secondPage = await context.newPage();
    await secondPage.goto(`/app/species/${species.id}`);
    await expect(secondPage.getByLabel('Common name')).toHaveValue('Ficus');

    monitor.allowNetworkFailures();
    await context.setOffline(true);
    await saveSpecies(page, 'Kentia palm');
    await saveSpecies(secondPage, 'Weeping fig');
    await expect(getSyncBadge(secondPage, '2 pending')).toBeVisible();
    await getSyncBadge(page, '2 pending').click();
    await expect(page.getByText('Species · Weeping fig')).toBeVisible();
    await saveScreenshot(page, 'sync-pending-desktop');

    const updatedAt = new Date().toISOString();
    await pushItems(staff.client, [
      createUpsertItem('species', {...species, commonName: 'Fig', updatedAt}),
    ]);
    await context.setOffline(false);
    await expect(getSyncBadge(secondPage, '1 to review')).toBeVisible();
    await expect(page.getByText(/Someone else changed this/)).toBeVisible();
    await saveScreenshot(page, 'sync-problem-desktop');
    await page.getByRole('button', {name: 'Got it'}).click();
    await expect(getSyncBadge(secondPage, 'Synced')).toBeVisible();
    const {changes} = await pullAllPages(staff.client);
    expect(changes.species.map(({commonName}) => commonName).sort()).toEqual([
      'Fig',
      'Kentia palm',
    ]);

    monitor.allowHttpStatus(401);
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [
      staff.id,
    ]);
    await page.getByRole('button', {name: 'Sync now'}).click();
    await expect(page.getByText('Your sign-in has expired')).toBeVisible();
    await expect(
      secondPage.getByRole('button', {name: 'Sign in'}),
    ).toBeVisible();
    await saveScreenshot(page, 'sign-in-desktop');
  });
});

test('acceptance check 11: Inactive plan', async ({
  page,
  organisation: {orgId, staff},
  server,
  monitor,
}) => {
  const planMessage = page.getByText(
    'Plan inactive, contact your administrator',
  );
  await signIn(page, staff, '/app/sync');
  await expect(page.getByText(/^Last sync/)).toBeVisible();
  monitor.allowHttpStatus(403);
  await updateOrganisation(server.database, {orgId}, {planActive: false});
  await page.getByRole('button', {name: 'Sync now'}).click();
  await expect(planMessage).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'blocked');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByLabel('E-mail address').fill(staff.email);
  await page.getByLabel('Password', {exact: true}).fill(staff.password);
  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(planMessage).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expectAccessible(page);
  await saveScreenshot(page, 'sign-in');
});
