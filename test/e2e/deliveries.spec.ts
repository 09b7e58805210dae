import type {Page} from '@playwright/test';
import {addCalendarDays, getDateInTimeZone} from '@frondlet/core/dates';
import {
  buildHandover,
  createRentalItems,
  pushItems,
} from '../support/documents';
import {buildStock} from '../support/documents/stock';
import {
  expect,
  expectAccessible,
  getButton,
  getSyncBadge,
  signIn,
  test,
} from '../support/e2e';
import {
  addPhoto,
  chooseCustomer,
  goToNextStep,
  rateCondition,
  signAndComplete,
} from '../support/e2e/rentalFlows';
import {STABLE_DATE_TIME_ZONE} from '../support/timeZones';

test.use({timezoneId: STABLE_DATE_TIME_ZONE});

async function openCreateAction(page: Page, name: RegExp) {
  await getButton(page, 'New').click();
  await page.getByRole('dialog').getByRole('link', {name}).click();
}

async function enterSpeciesQuantity(page: Page, quantity: number) {
  await openCreateAction(page, /^Rent out/);
  await chooseCustomer(page, 'Harbour Hotel');
  await getButton(page, 'By species').click();
  await page.getByRole('radio', {name: 'Ficus'}).click();
  await page.getByLabel('Number of plants').fill(String(quantity));
}

async function expectPendingCount(page: Page, pendingCount: number) {
  await getButton(page, 'Go back').click();
  await expect(getSyncBadge(page, `${pendingCount} pending`)).toBeVisible();
}

test('offline: 120 plants are delivered, 117 collected and 1 replaced, one pending action each', async ({
  page,
  context,
  organisation,
  server,
  monitor,
}) => {
  test.slow();
  const today = getDateInTimeZone(
    Date.now(),
    organisation.organisation.timeZone,
  );
  const startDate = addCalendarDays(today, -9);
  const stock = buildStock(121, {defaultDailyRate: '2.50'});
  await pushItems(organisation.admin.client, stock.items);
  await signIn(page, organisation.staff, '/app/rentals');
  const syncedBadge = getSyncBadge(page, 'Synced');
  await expect(syncedBadge).toBeVisible();
  monitor.allowNetworkFailures();
  await context.setOffline(true);
  const summary = page.getByLabel('What the customer confirms');
  const dialog = page.getByRole('dialog');

  await test.step('deliver 120 plants in a fixed number of taps', async () => {
    const counter = await page.evaluateHandle(() => {
      const state = {tapCount: 0};
      document.addEventListener('pointerdown', () => (state.tapCount += 1));
      return state;
    });
    await enterSpeciesQuantity(page, 120);
    await getButton(page, 'Add').click();
    await goToNextStep(page);
    await page.getByLabel('Start date').fill(startDate);
    await getButton(page, '1 year').click();
    await page.getByLabel('Placement', {exact: true}).fill('Ballroom');
    await goToNextStep(page);
    await addPhoto(page);
    await rateCondition(page);
    await expect(summary).toContainText('120 × Ficus');
    await expect(summary).toContainText('P-119, P-120Total€300.00 a day');
    await signAndComplete(page);
    expect(await counter.jsonValue()).toEqual({tapCount: 15});
    await expectPendingCount(page, 1);
  });

  await test.step('collect 117, one of them dead', async () => {
    await openCreateAction(page, /^Collect/);
    await chooseCustomer(page, 'Harbour Hotel');
    await getButton(page, 'Select all 120').click();
    await getButton(page, 'Choose plants').click();
    for (const name of ['P-001', 'P-002', 'P-003']) {
      await dialog.getByRole('checkbox', {name}).click();
    }
    await expectAccessible(page);
    await getButton(page, 'Done').click();
    await goToNextStep(page);
    await addPhoto(page);
    await rateCondition(page);
    await getButton(page, 'Add exception').click();
    await dialog.getByRole('searchbox').fill('P-077');
    await dialog.getByRole('searchbox').press('Enter');
    await rateCondition(dialog, 'Dead', 'Broken');
    await getButton(page, 'Done').click();
    await page.getByRole('checkbox', {name: /in care/}).click();
    await expect(summary).toContainText('Amount due€2,925.00');
    await expectAccessible(page);
    await signAndComplete(page);
    await expectPendingCount(page, 2);
  });

  await test.step('replace one', async () => {
    await page.getByRole('searchbox').fill('P-002');
    await page.getByRole('link', {name: /P-002/}).click();
    await page.getByRole('link', {name: 'Replace'}).click();
    await addPhoto(page);
    await rateCondition(page, 'Fair');
    await goToNextStep(page);
    await getButton(page, 'Scan').click();
    await page.getByLabel('Plant code').fill('P-121');
    await page.getByLabel('Plant code').press('Enter');
    await addPhoto(page);
    await rateCondition(page);
    await goToNextStep(page);
    await signAndComplete(page);
    await getButton(page, 'Go back').click();
    await expect(
      page.getByRole('heading', {name: 'Rental of P-002'}),
    ).toBeVisible();
    await expectPendingCount(page, 3);
  });

  await context.setOffline(false);
  await expect(syncedBadge).toBeVisible();
  const selectRows = async (text: string) =>
    (
      await server.pool.query({
        text,
        values: [organisation.orgId],
        rowMode: 'array',
      })
    ).rows;
  expect(
    await selectRows(`
      SELECT state, start_date::text, daily_rate::text, document::json->>'placement', replaces_rental_id IS NOT NULL,
        count(*)::int, sum(amount_due)::text
      FROM rentals WHERE org_id = $1 GROUP BY 1, 2, 3, 4, 5 ORDER BY 1, 2`),
  ).toEqual([
    ['active', startDate, '2.50', 'Ballroom', false, 2, null],
    ['active', addCalendarDays(today, 1), '2.50', 'Ballroom', true, 1, null],
    ['returned', startDate, '2.50', 'Ballroom', false, 118, '2950.00'],
  ]);
  expect(
    await selectRows(`
      SELECT count(DISTINCT out_signature_group_id)::int, count(DISTINCT return_signature_group_id)::int
      FROM rentals WHERE org_id = $1`),
  ).toEqual([[2, 2]]);
  expect(
    await selectRows(
      'SELECT plant_rating, count(*)::int FROM condition_entries WHERE org_id = $1 GROUP BY 1 ORDER BY 1',
    ),
  ).toEqual([
    ['dead', 1],
    ['fair', 1],
    ['good', 237],
  ]);
  expect(
    await selectRows(
      'SELECT status, rental_count, count(*)::int FROM plants WHERE org_id = $1 GROUP BY 1, 2 ORDER BY 1',
    ),
  ).toEqual([
    ['available', 1, 117],
    ['inCare', 1, 1],
    ['rented', 1, 3],
  ]);
});

test('a delivery takes 200 plants but not 201, and one conflict leaves 199 active', async ({
  page,
  context,
  organisation,
  server,
  monitor,
}) => {
  const stock = buildStock(201, {defaultDailyRate: '1.00'});
  await pushItems(organisation.admin.client, stock.items);
  await signIn(page, organisation.staff, '/app/rentals');
  await expect(getSyncBadge(page, 'Synced')).toBeVisible();
  monitor.allowNetworkFailures();
  await context.setOffline(true);
  const limitMessage = page.getByText(
    'You can select at most 200 plants at once.',
  );

  await enterSpeciesQuantity(page, 201);
  await expect(limitMessage).toBeVisible();
  await expect(getButton(page, 'Add')).toBeDisabled();
  await page.getByLabel('Number of plants').fill('200');
  await getButton(page, 'Add').click();
  await getButton(page, 'Add plants').click();
  await page.getByRole('searchbox').fill('P-201');
  await page.getByRole('checkbox', {name: 'P-201'}).click();
  await expect(limitMessage).toBeVisible();
  await expect(page.getByRole('checkbox', {name: 'P-201'})).not.toBeChecked();
  await getButton(page, 'Done').click();

  await goToNextStep(page);
  await getButton(page, '1 week').click();
  await getButton(page, 'Rate and placement per plant').click();
  await page.getByLabel('Daily rate of P-001').fill('4,5');
  await expectAccessible(page);
  await getButton(page, 'Done').click();
  await goToNextStep(page);
  await addPhoto(page);
  await rateCondition(page);
  await signAndComplete(page);

  const conflictingHandover = buildHandover({
    plantId: stock.getPlantId('P-050'),
    customerId: stock.customer.id,
  });
  await pushItems(
    organisation.admin.client,
    createRentalItems(conflictingHandover),
  );
  await context.setOffline(false);
  await expect(
    page.getByText('Plant already rented by another user'),
  ).toBeVisible();
  const {rows} = await server.pool.query(
    `SELECT state, conflict_reason, count(*)::int, sum(daily_rate)::text FROM rentals
     WHERE lender_user_id = $1 GROUP BY 1, 2 ORDER BY 1`,
    [organisation.staff.id],
  );
  expect(rows).toEqual([
    {state: 'active', conflict_reason: null, count: 199, sum: '202.50'},
    {
      state: 'draft',
      conflict_reason: 'plant_already_rented',
      count: 1,
      sum: '1.00',
    },
  ]);
});
