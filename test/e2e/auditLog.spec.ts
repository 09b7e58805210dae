import {
  buildCareEntry,
  buildHandover,
  buildMasterData,
  buildReturn,
  buildSignature,
  buildSpecies,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
  pushItems,
} from '../support/documents';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {getRow, LONG_NAME, selectFilter} from '../support/e2e/table.utils';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-/;

test.use(DESKTOP);

test('an admin sees conflicts with their evidence, and overwritten values in the audit log', async ({
  page,
  organisation: {admin, staff},
  monitor,
}) => {
  monitor.allowHttpStatus(404);
  const {plant, customer, parties, items} = buildMasterData();
  const palm = buildSpecies({commonName: 'Kentia palm'});
  const handover = buildHandover(parties);
  const entry = buildCareEntry({plantId: plant.id, note: 'Wrong plant'});
  await pushItems(admin.client, [
    ...items,
    createUpsertItem('species', palm),
    createUpsertItem('plants', {...plant, code: 'P-1', speciesId: palm.id}),
    createUpsertItem('customers', {
      ...customer,
      name: 'Quay Hotel',
      updatedAt: '2026-02-03T08:00:00.000Z',
    }),
    createUpsertItem('careEntries', entry),
    createDeleteItem('careEntries', entry.id),
    ...[handover, buildReturn(handover.rental)].flatMap(createRentalItems),
  ]);
  await pushItems(staff.client, [
    createUpsertItem('customers', {...customer, name: LONG_NAME}),
    ...[
      buildHandover({...parties, signedAt: '2026-03-05T10:00:00.000Z'}),
      buildReturn(handover.rental, {
        returnSignature: buildSignature({signerName: 'Second Signer'}),
      }),
    ].flatMap(createRentalItems),
  ]);
  await signIn(page, admin, '/app/conflicts');
  const dialog = page.getByRole('dialog');
  await expect(getRow(page, 'Edited on two devices')).toContainText(
    'The later edit counts',
  );
  await expectAccessible(page);
  await saveScreenshot(page, 'conflicts');

  await getRow(page, 'Return recorded twice').click();
  await expect(dialog.getByRole('img', {name: 'Second Signer'})).toBeVisible();
  await expect(dialog).not.toContainText(UUID_PATTERN);
  await expectAccessible(page);
  await saveScreenshot(page, 'second-return');
  await page.keyboard.press('Escape');

  await getRow(page, 'Resolve this conflict').click();
  await expect(page).toHaveURL(/rentals\/.+\/conflict/);
  const rentalId = page.url().split('/').at(-2);
  await admin.client.post(`/rentals/${rentalId}/resolve-conflict`, {
    action: 'cancel',
    note: 'Entered twice',
  });
  await page.goBack();
  await expect(getRow(page, 'Plant already rented')).toContainText(
    /Resolved.*Cancelled · Ada Admin.*Entered twice/,
  );

  await getRow(page, 'Edited on two devices').click();
  await expect(dialog.getByRole('group', {name: 'Name'})).toContainText(
    `KeptQuay HotelNot applied${LONG_NAME}`,
  );
  await saveScreenshot(page, 'overwritten');
  await dialog.getByRole('link', {name: 'All changes to this record'}).click();
  await expect(page.getByText('3 changes')).toBeVisible();
  await expect(getRow(page, 'Name: Harbour Hotel → Quay Hotel')).toContainText(
    'Ada Admin',
  );
  await page.getByRole('button', {name: 'Clear filters'}).click();
  await expect(getRow(page, 'Species: Ficus → Kentia palm')).toContainText(
    'Plant P-1',
  );
  await expect(getRow(page, 'Deleted')).toContainText(
    'Treatment: Watering · Note: Wrong plant',
  );
  await expect(page.getByRole('table')).not.toContainText(UUID_PATTERN);
  await expectAccessible(page);
  await saveScreenshot(page, 'audit-log');

  await page.setViewportSize(PHONE.viewport);
  await saveScreenshot(page, 'audit-log');
  await selectFilter(page, 'Action', 'Deleted');
  await expect(page.getByRole('listitem')).toHaveText([/Care entry for P-1/]);
  await expectAccessible(page);
});
