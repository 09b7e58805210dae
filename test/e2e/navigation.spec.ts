import {
  DESKTOP,
  expect,
  expectAccessible,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';

function getHeading(page, name) {
  return page.getByRole('heading', {name, exact: true, level: 1});
}

test('phone shell: create sheet, More, Settings, About and sign-out', async ({
  page,
  organisation,
}) => {
  await signIn(page, organisation.staff, '/app/more');
  await expect(page.getByRole('link', {name: 'Species'})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Users'})).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('button', {name: 'New'}).click();
  const createSheet = page.getByRole('dialog', {name: 'New'});
  await expect(
    createSheet.getByRole('link', {name: 'Scan label'}),
  ).toBeInViewport({ratio: 1});
  await saveScreenshot(page, 'create-sheet');
  await expectAccessible(page);
  await page.setViewportSize({width: 390, height: 640});
  await expect(
    createSheet.getByRole('link', {name: 'Scan label'}),
  ).toBeInViewport({ratio: 1});
  await page.mouse.click(100, 40);
  await expect(createSheet).toHaveCount(0);

  await page.goto('/app/rentals?state=active');
  await page.getByRole('link', {name: 'More'}).click();
  await expect(page).toHaveURL('/app/more');
  await page.goBack();
  await page.getByRole('button', {name: 'Filter and sort'}).click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.goForward();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByRole('link', {name: 'Settings'}).click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
  const coveredLink = page.locator('a[href="/app/species"]');
  await expect(coveredLink).toBeHidden();
  await coveredLink.focus();
  await expect(coveredLink).not.toBeFocused();
  await expectAccessible(page);
  await page.getByRole('link', {name: 'About Frondlet'}).click();
  await expect(page.getByText(/GeoNames/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Go back'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test.describe('desktop shell', () => {
  test.use(DESKTOP);

  test('Back, Forward and reload follow the visited URLs', async ({
    page,
    organisation,
  }) => {
    await signIn(page, organisation.admin, '/app/more');
    await page.getByRole('link', {name: 'Settings'}).click();
    await page.getByRole('link', {name: 'About Frondlet'}).click();
    await page.getByRole('banner').getByRole('link', {name: 'More'}).click();
    await expect(page).toHaveURL(/\/app\/more$/);

    await page.goBack();
    await expect(getHeading(page, 'About Frondlet')).toBeVisible();
    await page.goBack();
    await expect(getHeading(page, 'Settings')).toBeVisible();
    await page.goForward();
    await expect(getHeading(page, 'About Frondlet')).toBeVisible();
    await page.reload();
    await expect(page).toHaveTitle('About Frondlet · Frondlet');

    await page.goto('/app/unknown-page');
    await expect(getHeading(page, 'Not found')).toBeVisible();
    await page.getByRole('button', {name: 'Account'}).click();
    await saveScreenshot(page, 'account-menu');
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('button', {name: 'Account'})).toBeFocused();
  });
});

test('without its background chunks the app opens sheets, and an online screen recovers', async ({
  page,
  monitor,
  organisation,
}) => {
  monitor.allowNetworkFailures();
  let html = '';
  page.once('response', async response => (html = await response.text()));
  await page.goto('/app/more');
  await expect.poll(() => html).toContain('<script');
  await page.route(
    ({pathname}) => pathname.endsWith('.js') && !html.includes(pathname),
    route => route.abort('internetdisconnected'),
  );
  await signIn(page, organisation.admin, '/app/more');

  await page.getByRole('button', {name: 'New'}).click();
  const createSheet = page.getByRole('dialog', {name: 'New'});
  await expect(createSheet.getByRole('link', {name: 'Rent out'})).toBeVisible();
  await createSheet.getByRole('button', {name: 'Close'}).click();

  await page.getByRole('link', {name: 'Users'}).click();
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(getHeading(page, 'Users')).toBeVisible();
});
