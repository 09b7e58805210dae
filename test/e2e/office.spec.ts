import {
  buildCareEntry,
  buildCustomer,
  buildDraftRental,
  buildHandover,
  buildMasterData,
  buildPlant,
  buildReturn,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
  pushItems,
} from '../support/documents';
import {
  DESKTOP,
  expect,
  expectAccessible,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {
  getRow,
  getRowLinks,
  getSortButton,
  LONG_NAME,
  openSection,
  selectFilter,
} from '../support/e2e/table.utils';
import type {TestOrganisation} from '../support/server';

test.use(DESKTOP);

/** P-1 to P-4 have rentals and care; P-5 to P-60 fill a second page. */
async function seedOffice({admin, staff}: TestOrganisation) {
  const fig = buildSpecies({
    commonName: 'Weeping fig',
    botanicalName: 'Ficus benjamina',
  });
  const palm = buildSpecies({commonName: 'Kentia palm'});
  const hotel = buildCustomer({name: 'Harbour Hotel'});
  const centre = buildCustomer({name: LONG_NAME});
  const plants = Array.from({length: 60}, (_, index) =>
    buildPlant({
      code: `P-${index + 1}`,
      speciesId: (index % 2 ? palm : fig).id,
    }),
  );
  const getPlantId = (number: number) => plants[number - 1]!.id;
  const buildPlantHandover = (
    number: number,
    customerId: string,
    startDate: string,
    plannedReturnDate = '2999-01-01',
  ) =>
    buildHandover({
      plantId: getPlantId(number),
      customerId,
      startDate,
      plannedReturnDate,
    });
  const returned = buildPlantHandover(1, hotel.id, '2026-03-01');
  returned.condition = {
    ...returned.condition,
    potRating: 'damaged',
    note: 'Chip on the rim',
  };
  await pushItems(staff.client, [
    ...[fig, palm].map(species => createUpsertItem('species', species)),
    ...[hotel, centre].map(customer => createUpsertItem('customers', customer)),
    ...plants.map(plant => createUpsertItem('plants', plant)),
    ...[
      returned,
      buildReturn(returned.rental),
      buildPlantHandover(2, hotel.id, '2026-03-31', '2026-04-30'),
      buildPlantHandover(3, centre.id, '2026-04-01'),
    ].flatMap(createRentalItems),
    createUpsertItem(
      'rentals',
      buildDraftRental({plantId: getPlantId(5), customerId: hotel.id}),
    ),
    ...(
      [
        [1, 'watering'],
        [2, 'pestTreatment'],
        [3, 'pestTreatment'],
      ] as const
    ).map(([number, type]) =>
      createUpsertItem(
        'careEntries',
        buildCareEntry({plantId: getPlantId(number), type}),
      ),
    ),
  ]);
  await pushItems(
    admin.client,
    createRentalItems(buildPlantHandover(4, hotel.id, '2026-03-15')),
  );
}

test('the tables answer the questions of the office, and their URLs keep the view', async ({
  page,
  organisation,
  openPage,
  monitor,
}) => {
  // The seeded photos were never uploaded.
  monitor.allowHttpStatus(404);
  await seedOffice(organisation);
  await signIn(page, organisation.staff, '/app/plants');

  await test.step('Which plants does this customer have?', async () => {
    await selectFilter(page, 'Customer', 'Harbour Hotel');
    await expect(getRowLinks(page)).toHaveText(['P-2', 'P-4']);
    await expect(page.getByText('2 plants')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Export'})).toBeHidden();
    await expectAccessible(page);
  });

  await test.step('What did this lender rent out in March?', async () => {
    await openSection(page, 'Rentals');
    await selectFilter(page, 'Lender', 'Sam Staff');
    await page.getByRole('button', {name: 'Lending date:'}).click();
    await page.getByLabel('From', {exact: true}).fill('2026-03-01');
    await page.getByLabel('Until', {exact: true}).fill('2026-03-31');
    await expectAccessible(page);
    await saveScreenshot(page, 'filter-dates');
    await page.getByRole('button', {name: 'Done'}).click();
    await expect(getRowLinks(page)).toHaveText(['P-2', 'P-1']);
    await getSortButton(page, 'Lending date').click();
    await expect(getRowLinks(page)).toHaveText(['P-1', 'P-2']);
  });

  await test.step('a reload and a copied URL show the same view', async () => {
    const otherPage = await openPage(DESKTOP);
    await signIn(otherPage, organisation.admin, page.url());
    await page.reload();
    for (const currentPage of [page, otherPage]) {
      await expect(getRowLinks(currentPage)).toHaveText(['P-1', 'P-2']);
      await expect(
        currentPage.getByRole('button', {name: 'Lender: Sam Staff'}),
      ).toBeVisible();
      await expect(
        currentPage.getByRole('columnheader', {name: 'Lending date'}),
      ).toHaveAttribute('aria-sort', 'ascending');
    }
    await otherPage.close();
  });

  await test.step('What is overdue?', async () => {
    await page.getByRole('button', {name: 'Clear filters'}).click();
    await page.getByRole('checkbox', {name: 'Overdue'}).click();
    await expect(getRowLinks(page)).toHaveText(['P-2']);
    await expect(getRow(page, 'Overdue')).toHaveCSS(
      'background-color',
      'rgb(254, 242, 242)',
    );
    await expectAccessible(page);
  });

  await test.step('Was this pot already damaged at handover?', async () => {
    await page.getByRole('checkbox', {name: 'Overdue'}).click();
    await page.getByRole('searchbox').fill('p-1');
    await expect(page.getByText('Total €25.00')).toBeVisible();
    await getRow(page, 'Returned').click();
    const handover = page
      .getByRole('heading', {name: 'Handover'})
      .locator('../..');
    await expect(handover).toContainText(/Damaged.*Chip on the rim/);
    await page.goBack();
    await expect(getRowLinks(page)).toHaveText(['P-1']);
  });

  await test.step('Which ficuses were treated for pests?', async () => {
    await openSection(page, 'Care');
    await selectFilter(page, 'Treatment', 'Pest treatment');
    await expect(getRowLinks(page)).toHaveCount(2);
    await page
      .getByRole('searchbox', {name: 'Search care entries'})
      .fill('ficus');
    await expect(getRowLinks(page)).toHaveText(['P-3']);
    await expect(
      page
        .getByRole('complementary')
        .getByRole('link', {name: 'Harbour Hotel'}),
    ).toBeVisible();
    await expectAccessible(page);
  });

  await openSection(page, 'Condition');
  await selectFilter(page, 'Pot', 'Damaged');
  await expect(getRowLinks(page)).toHaveText(['P-1']);
  await expectAccessible(page);
});

test('a table works by keyboard with visible focus, and fits from 1024 to 1920 wide', async ({
  page,
  organisation,
}) => {
  await seedOffice(organisation);
  await signIn(page, organisation.admin, '/app/plants');
  await expect(getRowLinks(page)).toHaveCount(50);
  const focusedElement = page.locator(':focus-visible');

  async function pressKeys(...keys: string[]) {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  }

  async function expectFocus(name: string) {
    await expect(focusedElement).toHaveAccessibleName(name);
    await expect(focusedElement).toHaveCSS('outline-style', 'solid');
  }

  await page.getByRole('searchbox').focus();
  await pressKeys('Tab', 'Enter');
  await expectFocus('All');
  await pressKeys('Tab', 'Enter');
  await expect(page.getByText('57 plants')).toBeVisible();
  await expectFocus('Status: Available');
  await pressKeys('Tab', 'Enter');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await pressKeys('Escape');
  await expectFocus('Species: All');
  await pressKeys('Tab', 'Tab', 'Tab', 'Tab', 'Tab');
  await expectFocus('Next page');
  await pressKeys('Enter');
  await expect(getRowLinks(page).first()).toHaveText('P-54');
  await page.reload();
  await expect(page.getByText('51–57')).toBeVisible();
  await page.getByRole('button', {name: 'Previous page'}).press('Enter');
  await expect(getRowLinks(page).first()).toHaveText('P-1');

  await getSortButton(page, 'Code').press('Enter');
  await expect(getRowLinks(page).first()).toHaveText('P-60');
  await expect(getRowLinks(page)).toHaveCount(50);
  await getRowLinks(page).last().focus();
  await expect(getSortButton(page, 'Code')).toBeInViewport();
  await pressKeys('ArrowUp', 'Shift+Tab', 'Space', 'Tab');
  await expect(page.getByText('1 selected')).toBeVisible();
  await expectFocus('P-12');
  await saveScreenshot(page, 'keyboard');
  await pressKeys('Enter');
  await expect(
    page.getByRole('heading', {name: 'P-12', level: 1}),
  ).toBeVisible();

  for (const section of [
    'Plants',
    'Care',
    'Condition',
    'Customers',
    'Rentals',
  ]) {
    await openSection(page, section);
    await expect(
      page.getByRole('heading', {name: section, level: 1}),
    ).toBeVisible();
    await expect(getRowLinks(page).first()).toBeVisible();
    for (const width of [1024, 1920]) {
      await page.setViewportSize({width, height: 900});
      await expect(page.getByRole('columnheader').last()).toBeInViewport({
        ratio: 0.99,
      });
      await saveScreenshot(page, `long-${section}`);
    }
  }
  await page.getByRole('button', {name: 'Unfinished (1)'}).click();
  await saveScreenshot(page, 'unfinished');
  await page.getByRole('dialog').getByRole('link').click();
  await expect(page).toHaveURL(/rentals\/new/);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a table shows failures with Retry, and saved changes before they sync', async ({
  page,
  context,
  organisation,
  monitor,
}) => {
  monitor.allowNetworkFailures();
  // A sync also repeats the request, so it must fail until Retry is clicked.
  await page.addInitScript(() =>
    window.addEventListener('pointerup', () =>
      sessionStorage.setItem('hasClicked', 'true'),
    ),
  );
  await page.route('**/reports/**', async route =>
    (await page.evaluate(() => sessionStorage.getItem('hasClicked')))
      ? route.continue()
      : route.abort(),
  );
  await signIn(page, organisation.admin, '/app/plants');
  const emptyText = page.getByText('No plants yet – add your first plant');
  await expect(page.getByText('This couldn’t be loaded')).toBeVisible();
  await expect(emptyText).toBeHidden();
  await saveScreenshot(page, 'failed');
  await expect(page.getByText('Synced', {exact: true})).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(emptyText).toBeVisible();
  await page.unrouteAll({behavior: 'wait'});
  await expect(page.getByRole('link', {name: 'Add plant'})).toBeVisible();
  await expectAccessible(page);
  await saveScreenshot(page, 'empty');

  await pushItems(organisation.staff.client, buildMasterData().items);
  const pushPermission = Promise.withResolvers<void>();
  await page.route('**/sync/push', async route => {
    await pushPermission.promise;
    await route.continue();
  });

  async function saveName(name: string) {
    await page.getByRole('textbox', {name: 'Name'}).fill(name);
    await page.getByRole('button', {name: 'Save'}).click();
    await expect(page.getByRole('heading', {name, level: 1})).toBeVisible();
    await openSection(page, 'Customers');
  }

  await openSection(page, 'Customers');
  await getRow(page, 'Harbour Hotel').click();
  await page.getByRole('link', {name: 'Edit'}).click();
  await saveName('Quay Hotel');
  await page.getByRole('link', {name: 'Add customer'}).click();
  await saveName('Zinc Bar');
  await expect(getRowLinks(page)).toHaveText([/Zinc Bar/, /Quay Hotel/]);
  await expect(page.getByRole('img', {name: 'Not synced yet'})).toHaveCount(2);
  await expectAccessible(page);
  await saveScreenshot(page, 'unsent');
  pushPermission.resolve();
  await expect(getRowLinks(page)).toHaveText(['Quay Hotel', 'Zinc Bar']);

  await context.setOffline(true);
  await expect(page.getByRole('table')).toBeHidden();
  await expect(page.getByRole('link', {name: 'Zinc Bar'})).toBeVisible();
  await saveScreenshot(page, 'offline');
  await context.setOffline(false);
  await expect(getRowLinks(page)).toHaveCount(2);

  monitor.allowHttpStatus(400);
  await page.goto('/app/species?sort=colour&page=7&cursor=truncated');
  await expect(getRowLinks(page)).toHaveText(['Ficus']);
  await expectAccessible(page);
});
