import type {Page} from '@playwright/test';
import {pushItems} from '../support/documents';
import {addRentalPeriod} from '../support/documents/rentalHistory';
import {buildStock} from '../support/documents/stock';
import {
  DESKTOP,
  expect,
  expectAccessible,
  inspectScreen,
  PHONE,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {STABLE_DATE_TIME_ZONE} from '../support/timeZones';

const VIEWPORTS = [
  PHONE.viewport,
  {width: 1024, height: 768},
  DESKTOP.viewport,
];

const FIGURE_LABELS = [
  'Available',
  'Rented',
  'In care',
  'Retired',
  'Overdue',
  'Due back this week',
  'Rated poor or dead',
  'Rented out',
  'Collected',
  'Care given',
];

test.use({timezoneId: STABLE_DATE_TIME_ZONE});

function getFrequencyRows(page: Page) {
  return page.getByRole('link', {name: /: \d+ rentals?$/});
}

async function checkAllWidths(page: Page, screenshotName: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect(page.getByRole('banner')).toBeVisible({
      visible: viewport !== PHONE.viewport,
    });
    await saveScreenshot(page, screenshotName);
    // Both desktop widths render the same elements.
    if (viewport !== DESKTOP.viewport) {
      await expectAccessible(page);
    }
  }
}

test('acceptance check 12: Statistics', async ({
  page,
  context,
  monitor,
  organisation: {admin},
}) => {
  const stock = buildStock(200);
  for (const month of ['03', '04', '05']) {
    addRentalPeriod(stock, 'P-002', `2026-${month}-01`, `2026-${month}-10`);
  }
  addRentalPeriod(stock, 'P-003', '2026-03-01');
  await pushItems(admin.client, stock.items);
  await signIn(page, admin);
  await expect(page.getByText('200 plants', {exact: true})).toBeVisible();
  monitor.allowNetworkFailures();
  await context.setOffline(true);
  await page.getByLabel('More', {exact: true}).click();
  await page.getByRole('link', {name: /Statistics/}).click();

  const rows = getFrequencyRows(page);
  await expect(rows.first()).toHaveAccessibleName('P-002, Ficus: 3 rentals');
  await expect(rows.first().getByText('3', {exact: true})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Available: 199'})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Rented: 1'})).toBeVisible();
  expect(await rows.count()).toBeLessThan(100);
  await page.getByRole('button', {name: 'Times rented'}).click();
  await expect(rows.first()).toHaveAccessibleName('P-001, Ficus: 0 rentals');

  await page.getByRole('tab', {name: 'Months'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await saveScreenshot(page, 'months-offline');
  await context.setOffline(false);
  await expect(page.getByRole('group', {name: 'Rental income'})).toContainText(
    '€77.50',
  );
  await inspectScreen(page, 'months');
});

test.describe('at desktop width', () => {
  test.use(DESKTOP);

  test("every figure on Overview equals its table's count", async ({
    page,
    demoOrganisation,
  }) => {
    await signIn(page, demoOrganisation.staff, '/app/overview');
    const customerLink = page
      .getByRole('link', {name: /\d+ plants P-/})
      .first();
    await expect(customerLink).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await checkAllWidths(page, 'overview');

    for (const link of [
      customerLink,
      ...FIGURE_LABELS.map(label =>
        page.getByRole('link', {
          name: new RegExp(`^(${label}: \\d+|\\d+ ${label})$`),
        }),
      ),
    ]) {
      const expectedCount = parseInt(
        await link.getByText(/^\d+( plants)?$/).innerText(),
        10,
      );
      await link.click();
      await expect(page.getByRole('columnheader').first()).toBeVisible();
      await expect(
        expectedCount === 0
          ? page.getByText('Nothing matches').filter({visible: true})
          : page.locator('[aria-live]:visible').filter({
              hasText: new RegExp(`^${expectedCount} (plant|rental|care entr)`),
            }),
      ).toBeVisible();
      await page.goBack();
    }
    await page.getByRole('link').last().scrollIntoViewIfNeeded();
    await saveScreenshot(page, 'overview-activity');
  });

  test('the charts respond to keyboard focus, and a merge adds up two species', async ({
    page,
    demoOrganisation: {admin},
  }) => {
    await signIn(page, admin, '/app/statistics');
    const chart = page.getByRole('group', {name: 'Rental income'});
    const column = chart.getByRole('button').nth(10);
    await column.focus();
    const {data} = await admin.client.get('/statistics/months');
    await expect(chart).toContainText(
      Number(data.months[10].income).toLocaleString('en-GB', {
        style: 'currency',
        currency: 'GBP',
      }),
    );
    await checkAllWidths(page, 'statistics');

    const {data: report} = await admin.client.get('/reports/species', {
      params: {sort: 'plantCount', order: 'desc'},
    });
    const [target, source] = report.rows;
    await page.goto(`/app/species/${source.id}`);
    await page.getByRole('button', {name: /Merge into another/}).click();
    await inspectScreen(page, 'merge-picker');
    await page
      .getByRole('dialog')
      .getByLabel('Search', {exact: true})
      .fill(target.commonName);
    await page
      .getByRole('radio', {name: target.commonName, exact: true})
      .click();
    await expect(
      page.getByText(
        `${source.plantCount} plants move to ${target.commonName}`,
      ),
    ).toBeVisible();
    await inspectScreen(page, 'merge-confirmation');
    await page.getByRole('button', {name: 'Merge', exact: true}).click();
    await expect(page).toHaveURL(/\/app\/species$/);

    await page.goto('/app/statistics?view=species');
    await expect(
      page.getByRole('link', {
        name: `${target.commonName}, ${source.plantCount + target.plantCount} plants`,
      }),
    ).toBeVisible();
    await saveScreenshot(page, 'statistics-species');
  });

  test('without plants, both pages offer to add one', async ({
    page,
    organisation,
  }) => {
    await signIn(page, organisation.admin, '/app/statistics');
    await expect(page.getByText('Nothing to count yet')).toBeVisible();
    await checkAllWidths(page, 'statistics-empty');
    await page.getByRole('link', {name: 'Overview'}).click();
    await expect(page.getByText('Start with your plants')).toBeVisible();
    await expect(page.getByRole('link', {name: 'Add plant'})).toBeVisible();
    await checkAllWidths(page, 'overview-empty');
  });
});
