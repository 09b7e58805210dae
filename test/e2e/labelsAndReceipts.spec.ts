import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {pushItems} from '../support/documents';
import {buildSite} from '../support/documents/siteBuilder';
import {
  expect,
  expectAccessible,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {generateEmail} from '../support/server';
import {
  extractPdfText,
  POPPLER_TEST_OPTIONS,
} from '../support/server/pdf.utils';

test.skip(Boolean(POPPLER_TEST_OPTIONS.skip), 'pdftotext is not on PATH');

async function downloadPdfText(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: buttonName}).click();
  return extractPdfText(await readFile(await (await download).path()));
}

test('labels are printed for the filtered list and for one plant', async ({
  page,
  organisation: {staff},
}) => {
  await pushItems(staff.client, buildSite({plantCount: 11}).items);
  await signIn(page, staff, '/app/plants?search=p-1');
  await page.getByRole('button', {name: 'Print labels'}).click();
  await page.getByRole('radio', {name: 'US Letter'}).click();
  await page.getByLabel('Labels to skip').fill('14');
  await page.getByRole('button', {name: 'Create PDF'}).click();
  await expect(page.getByText('Enter 13 or less.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Labels to skip').fill('13');
  const downloadCodes = async () =>
    (await downloadPdfText(page, 'Create PDF')).match(/P-\d+/g);
  expect(await downloadCodes()).toEqual(['P-1', 'P-10', 'P-11']);

  await page.getByRole('link', {name: 'P-10'}).click();
  await page.getByRole('button', {name: 'Print label'}).click();
  expect(await downloadCodes()).toEqual(['P-10']);
});

test("a rental's receipt is downloaded and mailed to the customer", async ({
  page,
  context,
  monitor,
  server,
  organisation: {staff},
}) => {
  const email = generateEmail();
  const {handovers, items} = buildSite({plantCount: 1, customer: {email}});
  await pushItems(staff.client, items);
  // The handover's photo is never uploaded.
  monitor.allowHttpStatus(404);
  await signIn(page, staff, `/app/rentals/${handovers[0]!.rental.id}`);
  expect(await downloadPdfText(page, 'Receipt PDF')).toMatch(
    /Handover receipt.*Harbour Hotel.*P-1/,
  );

  await page.getByRole('button', {name: 'E-mail receipt'}).click();
  await expect(page.getByLabel('Send to')).toHaveValue(email);
  await expectAccessible(page);
  await saveScreenshot(page, 'receipt-mail');
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  const {attachments} = await server.inbox.waitForMail(email);
  expect(attachments.map(file => file.contentType)).toContain(
    'application/pdf',
  );
  await page.getByText(`Sent to ${email}`).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'receipt-sent');

  monitor.allowNetworkFailures();
  await context.setOffline(true);
  await page.getByRole('button', {name: 'Receipt PDF'}).click();
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
});
