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
