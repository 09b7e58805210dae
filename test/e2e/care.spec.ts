import {encodeLabelPayload} from '@frondlet/core/labels';
import {buildMasterData, pushItems} from '../support/documents';
import {buildSite} from '../support/documents/siteBuilder';
import {
  DESKTOP,
  expect,
  getSyncBadge,
  inspectScreen,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import type {TestServer} from '../support/server';

async function readDocuments(
  {database}: TestServer,
  orgId: string,
  collection: 'careEntries' | 'conditionEntries',
) {
  const rows = await database
    .selectFrom(collection)
    .select('document')
    .where('orgId', '=', orgId)
    .where('deleted', '=', false)
    .execute();
  return rows.map(row => row.document);
}

test('acceptance check 7: Offline care entry', async ({
  page,
  context,
  monitor,
  server,
  organisation: {orgId, staff},
}) => {
  const {plant, items} = buildMasterData();
  await pushItems(staff.client, items);
  await signIn(page, staff, '/app/plants');
  await expect(getSyncBadge(page)).toHaveText(/Synced/);
  monitor.allowNetworkFailures();
  await context.setOffline(true);
  await page.getByRole('link', {name: plant.code}).tap();

  // Three taps from Plant detail.
  await page.getByRole('link', {name: 'Record care'}).tap();
  await page.getByRole('checkbox', {name: 'Watering'}).tap();
  await expect(page.getByText('The address is looked up when')).toBeVisible();
  await inspectScreen(page, 'care-form');
  await page.getByRole('button', {name: 'Save'}).tap();

  await expect(page.getByRole('link', {name: 'Watering'})).toBeVisible();
  await page.getByRole('button', {name: 'Go back'}).tap();
  await expect(getSyncBadge(page)).toHaveText(/1 pending/);
  expect(await readDocuments(server, orgId, 'careEntries')).toEqual([]);

  await context.setOffline(false);
  await expect(getSyncBadge(page)).toHaveText(/Synced/);
  // The lookup failed offline, so this address was added at sync.
  expect(await readDocuments(server, orgId, 'careEntries')).toMatchObject([
    {
      plantId: plant.id,
      userId: staff.id,
      type: 'watering',
      location: {
        source: 'gps',
        address: expect.stringContaining('Bristol'),
        isApproximate: true,
      },
    },
  ]);
  await page.getByRole('link', {name: plant.code}).tap();
  await page.getByRole('link', {name: 'Watering'}).tap();
  await expect(
    page.getByText(/^Near Bristol/).filter({visible: true}),
  ).toBeVisible();
  await inspectScreen(page, 'care-entry');
});

test.describe('with every permission denied', () => {
  test.use({permissions: []});

  test('acceptance check 8: Location denied', async ({
    page,
    server,
    organisation: {orgId, staff},
  }) => {
    const {plant, items} = buildMasterData();
    await pushItems(staff.client, items);
    await signIn(page, staff, '/app/plants');
    await expect(getSyncBadge(page)).toHaveText(/Synced/);
    await page.getByRole('link', {name: /^Scan/}).tap();
    await expect(page.getByText('use a handheld scanner')).toBeVisible();
    await inspectScreen(page, 'scan-denied');
    // A keyboard-style scanner types the label's text and Enter.
    await page.keyboard.type(`${encodeLabelPayload(plant.id)}\n`);

    await page.getByRole('link', {name: 'Log condition'}).tap();
    await expect(page.getByText('Location access is off')).toBeVisible();
    const addressInput = page.getByRole('textbox', {name: 'Address'});
    await expect(addressInput).toHaveValue('');
    await expect(addressInput).toBeEditable();
    await page.getByRole('radio', {name: 'Fair'}).tap();
    await page.getByRole('radio', {name: 'Damaged'}).tap();
    await inspectScreen(page, 'condition-form');
    await page.getByRole('button', {name: 'Save'}).tap();

    await expect
      .poll(() => readDocuments(server, orgId, 'conditionEntries'))
      .toEqual([
        expect.objectContaining({
          plantRating: 'fair',
          potRating: 'damaged',
          location: {source: 'none'},
        }),
      ]);
  });
});

test('an offline visit waters and fertilizes 60 plants in 4 taps as one pending, and the office deletes it', async ({
  page,
  context,
  monitor,
  server,
  openPage,
  organisation: {orgId, admin, staff},
}) => {
  const {handovers, items} = buildSite({
    plantCount: 60,
    getRentalFields: index => ({
      placement: `Floor ${Math.floor(index / 20) + 1}`,
      deliveryLocation: {address: '7 Quay Street', source: 'manual'},
    }),
  });
  await pushItems(staff.client, items);
  await signIn(page, staff, '/app/care');
  await expect(getSyncBadge(page)).toHaveText(/Synced/);
  await expect(page.getByText('60 of 60 plants due')).toBeVisible();
  await inspectScreen(page, 'care-due');
  monitor.allowNetworkFailures();
  await context.setOffline(true);

  await page.getByRole('link', {name: 'Harbour Hotel'}).tap();
  await page.getByRole('checkbox', {name: 'Watering'}).tap();
  await page.getByRole('checkbox', {name: 'Fertilizing'}).tap();
  await inspectScreen(page, 'care-visit');
  await page.getByRole('button', {name: 'Save for 60 plants'}).tap();

  await expect(getSyncBadge(page)).toHaveText(/1 pending/);
  await expect(page.getByText('In 14 days')).toBeVisible();
  await page.getByRole('tab', {name: 'Entries'}).tap();
  await expect(page.getByText(/^120 .*entries$/)).toBeVisible();
  await inspectScreen(page, 'care-entries');
  await context.setOffline(false);
  await expect(getSyncBadge(page)).toHaveText(/Synced/);
  const entries = await readDocuments(server, orgId, 'careEntries');
  expect(
    entries
      .map(entry => [
        entry.plantId,
        entry.rentalId,
        'type' in entry && entry.type,
      ])
      .sort(),
  ).toEqual(
    handovers
      .flatMap(({rental}) =>
        ['watering', 'fertilizing'].map(type => [
          rental.plantId,
          rental.id,
          type,
        ]),
      )
      .sort(),
  );

  const officePage = await openPage(DESKTOP);
  await signIn(officePage, admin, `/app/care/entries/${entries[0]!.id}`);
  await expect(officePage.getByText('60 plants · 120 entries')).toBeVisible();
  await inspectScreen(officePage, 'care-entry');
  await officePage.getByRole('button', {name: 'Delete whole visit'}).click();
  await officePage.getByRole('button', {name: 'Delete', exact: true}).click();
  await expect
    .poll(() => readDocuments(server, orgId, 'careEntries'))
    .toEqual([]);
});

test("a visit keeps a plant's rating, note and photo across a reload", async ({
  page,
  server,
  organisation: {orgId, staff},
}) => {
  const {customer, plants, items} = buildSite({plantCount: 3});
  await pushItems(staff.client, items);
  await signIn(page, staff, `/app/care/new?customerId=${customer.id}`);
  await page.getByRole('checkbox', {name: 'Trimming'}).tap();
  await page.getByRole('button', {name: 'Clear all'}).tap();
  await page.getByRole('button', {name: 'Scan'}).tap();
  await expect(page.getByRole('textbox', {name: 'Plant code'})).toBeFocused();
  await page.keyboard.type('p-2\n');
  await expect(page.getByText('P-2 added.')).toBeVisible();
  await inspectScreen(page, 'visit-scanner');
  await page.getByRole('button', {name: 'Done'}).tap();

  await page.getByRole('button', {name: 'photos for P-2'}).tap();
  await page.getByRole('radio', {name: 'Poor'}).tap();
  await page.getByRole('textbox', {name: 'Note'}).fill('Scale insects');
  await page.getByRole('button', {name: 'Take photo'}).tap();
  await page.getByRole('button', {name: 'Shutter'}).tap();
  const camera = page.getByRole('dialog', {name: 'Camera'});
  await camera.getByRole('button', {name: 'Done'}).tap();
  await expect(
    page.getByRole('button', {name: 'Remove photo 1'}),
  ).toBeVisible();
  await inspectScreen(page, 'visit-plant');
  await page.getByRole('button', {name: 'Done'}).tap();

  await page.reload();
  await expect(page.getByText('Poor · 1 photo · Scale insects')).toBeVisible();
  await saveScreenshot(page, 'visit-restored');
  await page.getByRole('button', {name: 'Save for 1 plant'}).tap();
  const expectedFields = {
    plantId: plants[1]!.id,
    note: 'Scale insects',
    photoIds: [expect.any(String)],
  };
  await expect
    .poll(() => readDocuments(server, orgId, 'careEntries'))
    .toMatchObject([{...expectedFields, type: 'trimming'}]);
  const conditions = await readDocuments(server, orgId, 'conditionEntries');
  const condition = conditions.find(({visitId}) => visitId);
  expect(condition).toMatchObject({
    ...expectedFields,
    plantRating: 'poor',
    potRating: 'intact',
  });
  await page.goto(`/app/care/conditions/${condition!.id}`);
  await expect(page.getByText('Scale insects')).toBeVisible();
  await inspectScreen(page, 'condition-entry');
});
