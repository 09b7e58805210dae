import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';
import {createBillingFixture} from '../server/billing/billingFixture';
import {
  DESKTOP,
  expect,
  getButton,
  inspectScreen,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {generateEmail} from '../support/server';

function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({visible: true}).first();
}

async function previewRun(page: Page, periodEndDate: string): Promise<void> {
  await page.getByRole('link', {name: 'New billing run'}).click();
  await page.getByLabel('Bill through', {exact: true}).fill(periodEndDate);
}

async function issueRun(page: Page): Promise<void> {
  await getButton(page, 'Issue 1 statement').click();
  await getButton(page, 'Issue').click();
}

test.describe('on desktop', () => {
  test.use(DESKTOP);

  test('runs bill 22.50 and 77.50, then credit a late return with 7.50', async ({
    page,
    server,
    organisation,
  }) => {
    const fixture = createBillingFixture(organisation);
    const email = generateEmail();
    const {rental} = await fixture.createSite({email});
    const customerRow = page
      .getByRole('row')
      .filter({hasText: 'Harbour Hotel'});
    await signIn(page, organisation.admin, '/app/billing');
    await expect(page.getByText('No statements yet')).toBeVisible();
    await inspectScreen(page, 'billing-empty');

    await previewRun(page, '2026-02-28');
    await expect(customerRow).toContainText('€22.50');
    await expect(page.getByText('Sam Staff (never synced)')).toBeVisible();
    await inspectScreen(page, 'billing-first-run');
    await issueRun(page);
    await expect(customerRow).toContainText(/^1.*Issued.*€22\.50/);
    await getButton(page, 'E-mail statements').click();
    await getButton(page, 'Send 1 statement').click();
    expect((await server.inbox.waitForMail(email)).subject).toContain(
      'Statement 1',
    );

    await previewRun(page, '2026-03-31');
    await expect(customerRow).toContainText('€77.50');
    await issueRun(page);
    await expect(customerRow).toContainText(/^2.*Issued.*€77\.50/);

    await fixture.returnRental(rental, '2026-03-28');
    await previewRun(page, '2026-03-31');
    await expect(customerRow).toContainText('-€7.50');
    await issueRun(page);
    await expect(customerRow).toContainText(/^3.*Issued.*-€7\.50/);
    await page.getByRole('button', {name: 'Clear'}).click();
    await expect(getVisibleText(page, '€92.50 billed')).toBeVisible();
    await inspectScreen(page, 'billing-statements');

    await getButton(page, 'Export').click();
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('dialog').getByRole('button').last().click();
    const csv = await readFile(await (await downloadEvent).path(), 'utf8');
    expect(csv.match(/\d+,[-\d.]+,[-\d.]+,EUR/g)).toEqual([
      '3,-2.50,-7.50,EUR',
      '31,2.50,77.50,EUR',
      '9,2.50,22.50,EUR',
    ]);

    await page.getByRole('link', {name: 'Statement 3'}).click();
    await expect(page.getByRole('row').last()).toContainText(
      /Credit.*29 Mar 2026 – 31 Mar 2026.*-€7\.50/,
    );
    await inspectScreen(page, 'statement-credit');
  });

  test('an outdated preview is not issued, and failures can be retried', async ({
    page,
    context,
    monitor,
    organisation,
  }) => {
    const fixture = createBillingFixture(organisation);
    const {rental} = await fixture.createSite();
    await signIn(
      page,
      organisation.admin,
      '/app/billing/run?periodEndDate=2026-02-28',
    );
    await getButton(page, 'Issue 1 statement').click();
    await expect(page.getByRole('dialog')).toContainText('€22.50');
    await inspectScreen(page, 'billing-confirmation');
    await fixture.returnRental(rental, '2026-02-25');
    monitor.allowHttpStatus(409);
    await getButton(page, 'Issue').click();
    await expect(page.getByText('The figures changed')).toBeVisible();
    await expect(page.getByRole('row').last()).toContainText('€15.00');
    await saveScreenshot(page, 'billing-outdated');
    expect((await fixture.listStatements()).totalCount).toBe(0);
    await issueRun(page);
    await expect(page.getByText('€15.00 billed')).toBeVisible();

    monitor.allowNetworkFailures();
    await context.setOffline(true);
    await getButton(page, 'Status: All').click();
    await page.getByRole('radio', {name: 'Voided'}).click();
    await expect(page.getByText('This couldn’t be loaded')).toBeVisible();
    await inspectScreen(page, 'billing-failed');
    await context.setOffline(false);
    await page.reload();
    await expect(getButton(page, 'Status: Voided')).toBeVisible();
    await expect(page.getByText('Nothing matches')).toBeVisible();
  });
});

test('on a phone, a correction is billed, mailed and voided', async ({
  page,
  server,
  monitor,
  organisation,
}) => {
  const fixture = createBillingFixture(organisation);
  const {rental, customer} = await fixture.createSite({email: generateEmail()});
  await fixture.returnRental(rental, '2026-03-01');
  await fixture.runBilling('2026-03-31');
  // The fixture uploads no photos.
  monitor.allowHttpStatus(404);
  await signIn(page, organisation.admin, `/app/rentals/${rental.id}/correct`);

  await page.getByLabel('Daily rate').fill('2,00');
  await page.getByLabel('Start date').fill('2026-03-02');
  await page.getByLabel('Reason').fill('Agreed discount');
  monitor.allowHttpStatus(400);
  await getButton(page, 'Save correction').click();
  await expect(page.getByText('The return can’t be before')).toBeVisible();
  await page.getByLabel('Start date').fill('2026-02-22');
  await expect(page.getByText('€16.00 instead of €25.00')).toBeVisible();
  await inspectScreen(page, 'rental-correction');
  await getButton(page, 'Save correction').click();

  await page.getByRole('link', {name: customer.name}).click();
  await expect(page.getByRole('link', {name: 'Statement 1'})).toBeVisible();
  await inspectScreen(page, 'customer-billing');
  await page.getByRole('link', {name: '-€9.00 Unbilled through today'}).click();
  await expect(page.getByRole('listitem')).toContainText([
    /Credit.*-€5\.00/,
    /Adjustment.*-€4\.00/,
  ]);
  await inspectScreen(page, 'billing-customer-run');
  await issueRun(page);

  await getButton(page, 'E-mail statement').click();
  await getButton(page, 'Send').click();
  expect((await server.inbox.waitForMail(customer.email!)).subject).toBe(
    'Statement 2 from Test Plant Hire',
  );
  await expect(page.getByText(`Sent to ${customer.email}`)).toBeVisible();
  await inspectScreen(page, 'statement-mailed');
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Download PDF').click();
  expect((await downloadEvent).suggestedFilename()).toBe(
    'Statement-2-Harbour-Hotel.pdf',
  );

  await getButton(page, 'Void').click();
  await getButton(page, 'Void statement').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await inspectScreen(page, 'statement-void');
  await page.getByLabel('Reason').fill('Discount not approved');
  await getButton(page, 'Void statement').click();
  await expect(page.getByText('Voided by Ada Admin')).toBeVisible();
  await inspectScreen(page, 'statement-voided');
  await page.goBack();
  await expect(page.getByRole('link', {name: 'Statement 2'})).toContainText(
    'Voided',
  );
  await expect(
    page.getByRole('link', {name: '-€9.00 Unbilled through today'}),
  ).toBeVisible();
});
