import type {Page} from '@playwright/test';
import {saveScreenshot} from './page.utils';

export const LONG_NAME = 'International Conference and Exhibition Centre '
  .repeat(4)
  .trim();

export function getRowLinks(page: Page) {
  return page.getByRole('table').getByRole('link');
}

export function getRow(page: Page, text: string) {
  return page.getByRole('row').filter({hasText: text});
}

export function getSortButton(page: Page, name: string) {
  return page.getByRole('table').getByRole('button', {name, exact: true});
}

export function openSection(page: Page, name: string) {
  return page
    .getByRole('navigation')
    .getByRole('link', {name, exact: true})
    .click();
}

export async function selectFilter(page: Page, label: string, option: string) {
  await page.getByRole('button', {name: `${label}:`}).click();
  await saveScreenshot(page, `filter-${label}`);
  await page.getByRole('radio', {name: option, exact: true}).click();
}
