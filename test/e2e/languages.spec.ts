import type {Page} from '@playwright/test';
import {
  pullAllPages,
  pushItems,
  buildSpecies,
  createUpsertItem,
} from '../support/documents';
import {expect, expectAccessible, signIn, test} from '../support/e2e';

test.use({locale: 'de-DE'});

async function chooseLanguage(
  page: Page,
  currentName: string,
  nextName: string,
): Promise<void> {
  await page.getByRole('button', {name: currentName}).click();
  await page.getByRole('radio', {name: nextName}).click();
}

test('a German device shows German until another language is chosen', async ({
  page,
  organisation,
}) => {
  const {client} = organisation.admin;
  const species = buildSpecies({defaultDailyRate: '2.50'});
  await pushItems(client, [createUpsertItem('species', species)]);
  const chunkNames = new Set<string>();
  page.on('request', request =>
    request
      .url()
      .match(/language-\w+/g)
      ?.forEach(name => chunkNames.add(name)),
  );

  await signIn(page, organisation.admin, `/app/species/${species.id}`);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  const rateInput = page.getByLabel('Standard-Tagespreis');
  await expect(rateInput).toHaveValue('2,50');
  await expectAccessible(page);
  await rateInput.fill('3,75');
  await page.getByRole('button', {name: 'Speichern'}).click();
  await expect
    .poll(async () => (await pullAllPages(client)).changes.species)
    .toMatchObject([{defaultDailyRate: '3.75'}]);
  expect([...chunkNames]).toEqual(['language-de']);

  await page.goto('/app/plants/new');
  const dateInput = page.getByLabel('Kaufdatum', {exact: true});
  await expect(dateInput).toHaveAttribute('placeholder', 'TT.MM.JJJJ');
  await dateInput.fill('31.2.2026');
  await dateInput.blur();
  await expect(page.getByRole('alert')).toContainText('gültiges Datum');
  for (const text of ['4.3.2026', '4. März 2026', '2026-03-04']) {
    await dateInput.fill(text);
    await expect(page.getByLabel('Datum wählen')).toHaveValue('2026-03-04');
  }
  await page.getByLabel('Datum wählen').fill('2026-12-24');
  await expect(dateInput).toHaveValue('24. Dez. 2026');

  await page.goto('/app/settings');
  await chooseLanguage(page, 'Deutsch', 'Français');
  const heading = page.getByRole('heading', {name: 'Réglages'});
  await expect(heading).toBeVisible();
  await page.reload();
  await expect(heading).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('a language that cannot be fetched leaves the app usable in English', async ({
  page,
  monitor,
}) => {
  monitor.allowNetworkFailures();
  await page.route('**/language-de.*', route =>
    route.abort('internetdisconnected'),
  );
  await page.goto('/app/');
  await chooseLanguage(page, 'English', 'Deutsch');
  await expect(
    page.getByText('The language couldn’t be changed'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();

  await page.unrouteAll();
  await chooseLanguage(page, 'English', 'Deutsch');
  await expect(page.getByRole('button', {name: 'Anmelden'})).toBeVisible();
});
