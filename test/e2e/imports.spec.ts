import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {FileChooser, Page} from '@playwright/test';
import {DESKTOP, expect, expectAccessible, signIn, test} from '../support/e2e';
import {
  importFile,
  loadWorkbook,
  parseCsvRecords,
} from '../support/server/spreadsheets';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

async function chooseFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await fileChooser).setFiles(file);
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test('acceptance check 10: CSV import', async ({page, organisation}) => {
  await signIn(page, organisation.admin, '/app/settings');
  await page.getByRole('link', {name: /^Import/}).click();
  await expect(page.getByText('What’s in your file?')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(
    page,
    join(__dirname, '../fixtures/imports/plants-duplicate-code.csv'),
  );
  await page.getByRole('button', {name: 'Next'}).dblclick();
  await expect(
    page.getByText('2 new species will be created too: Ficus, Kentia'),
  ).toBeVisible();
  await pressButton(page, 'Import 3 plants');

  await expect(page.getByText('3 plants imported')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Skipped: 1'}).click();
  await expect(page.getByRole('listitem')).toHaveText(
    /p-001.*Skipped.*Row 4.*Same code as row 2/,
  );
  await expectAccessible(page);
  await pressButton(page, 'View plants');
  await expect(page.getByRole('link', {name: /P-00\d/i})).toHaveText([
    /P-001/,
    /P-002/,
    /P-003/,
  ]);
});

test.describe('office', () => {
  test.use(DESKTOP);

  test('a dropped file is mapped, dated and imported, and its refused row downloads', async ({
    page,
    organisation,
    monitor,
  }) => {
    monitor.allowHttpStatus(422);
    await signIn(page, organisation.admin, '/app/import');
    const template = await downloadFile(page, 'CSV template');
    expect(template.fileName).toBe('Plants-template.csv');
    await chooseFile(page, {
      name: 'stock.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('%PDF-1.7'),
    });
    await expect(page.getByRole('alert')).toContainText('It’s a PDF.');

    const dataTransfer = await page.evaluateHandle(content => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], 'stock.csv'));
      return transfer;
    }, 'Sticker;Art;Kaufdatum\n007;Ficus;03.04.26\n008;;05.04.26');
    await page
      .getByText('Drop your spreadsheet here')
      .dispatchEvent('drop', {dataTransfer});
    await expect(
      page.getByText('Still needed: Code and Date order'),
    ).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('radio', {name: 'Day first'}).click();
    await pressButton(page, 'Code: Choose…');
    await page.getByRole('radio', {name: 'Sticker (A)'}).click();
    await pressButton(page, 'Next');

    await expect(page.getByRole('row', {name: /007/})).toContainText(
      '3 Apr 2026',
    );
    await expectAccessible(page);
    await pressButton(page, 'Import 1 plant');
    await expect(page.getByText('1 plant imported')).toBeVisible();
    const {content} = await downloadFile(page, 'Download refused rows');
    expect(parseCsvRecords(content)).toMatchObject([
      {Sticker: '008', 'Row in your file': '3', Reason: 'Species is missing.'},
    ]);
  });

  test('a collection and a filtered table download as files', async ({
    page,
    organisation,
  }) => {
    const {admin} = organisation;
    await importFile(
      admin.client,
      'plants',
      'code,species\nP-2,Ivy\nP-10,Ivy\nP-3,Kentia',
    );
    await signIn(page, admin, '/app/export');
    await page.getByRole('radio', {name: 'Species'}).click();
    await page.getByRole('radio', {name: 'Excel'}).click();
    await expectAccessible(page);
    const {fileName, content} = await downloadFile(page, 'Export Excel file');
    expect(fileName).toMatch(/^Species-\d{4}-\d\d-\d\d\.xlsx$/);
    const [sheet] = (await loadWorkbook(content)).worksheets;
    expect(sheet?.getCell('A3').text).toBe('Kentia');

    await page.goto('/app/plants?search=ivy&sort=code&order=desc');
    await pressButton(page, 'Export');
    await expectAccessible(page);
    const table = await downloadFile(page, 'Export CSV file');
    expect(parseCsvRecords(table.content).map(record => record.Code)).toEqual([
      'P-10',
      'P-2',
    ]);
  });
});
