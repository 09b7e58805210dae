import type {Page} from '@playwright/test';
import {
  buildCustomer,
  buildHandover,
  buildMasterData,
  buildReturn,
  createRentalItems,
  createUpsertItem,
  pushItems,
} from '../support/documents';
import {
  DESKTOP,
  expect,
  getButton,
  inspectScreen,
  saveScreenshot,
  signIn,
  test,
} from '../support/e2e';
import {
  extractLink,
  findTablesContaining,
  generateEmail,
  generatePassword,
  spawnScript,
} from '../support/server';

const CODE_PATTERN = /^[\w-]{20,}$/m;

const getField = (page: Page, label: string) =>
  page.getByLabel(label, {exact: true}).filter({visible: true});
const confirmDialog = (page: Page, label: string) =>
  getButton(page.locator('[aria-modal=true]'), label).click();

async function createAccount(
  page: Page,
  displayName: string,
  password: string,
) {
  await getField(page, 'Your name').fill(displayName);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Create account').click();
  await expect(page.getByText('No plants yet').first()).toBeVisible();
}

async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({indexedDB: true}));
}

test('an organisation is created, its admin invites a user, and deactivation signs that user out', async ({
  page,
  server,
  openPage,
  monitor,
}) => {
  const command = spawnScript(
    'server/src/cli/main.ts',
    [
      'create-organisation',
      '--name=Fern & Frond',
      `--admin-email=${generateEmail()}`,
      '--time-zone=Europe/London',
      '--currency=GBP',
      '--json',
    ],
    server.environment,
  );
  expect(await command.exitCode).toBe(0);
  const officePage = await openPage(DESKTOP);
  await officePage.goto(JSON.parse(command.getOutput()).invitationUrl);
  await expect(
    officePage.getByRole('heading', {name: 'Join Fern & Frond'}),
  ).toBeVisible();
  await inspectScreen(officePage, 'accept-invitation');
  await createAccount(officePage, 'Olive Owner', generatePassword());

  const colleague = {
    email: generateEmail('colleague'),
    password: generatePassword(),
  };
  await officePage.goto('/app/users');
  await getButton(officePage, 'Invite').click();
  await getField(officePage, 'E-mail address').fill(colleague.email);
  await inspectScreen(officePage, 'invite');
  server.inbox.rejectionCode = 550;
  await getButton(officePage, 'Send invitation').click();
  await expect(
    officePage.getByText('The e-mail couldn’t be sent.'),
  ).toBeVisible();
  await inspectScreen(officePage, 'users');
  server.inbox.rejectionCode = undefined;
  await getButton(officePage, 'Resend').click();
  const mail = await server.inbox.waitForMail(colleague.email);

  await page.goto('/app/');
  await page.getByRole('link', {name: 'I have an invitation code'}).click();
  await getField(page, 'Invitation code').fill(
    CODE_PATTERN.exec(mail.text!)![0],
  );
  await saveScreenshot(page, 'accept-invitation');
  await createAccount(page, 'Colin Colleague', colleague.password);
  const secondPhonePage = await openPage();
  await signIn(secondPhonePage, colleague, '/app/settings');
  await expect(getButton(secondPhonePage, 'Sync now')).toBeEnabled();

  monitor.allowHttpStatus(401);
  await officePage.reload();
  await getButton(
    officePage.getByRole('group', {name: 'Colin Colleague'}),
    'Deactivate',
  ).click();
  await expect(
    officePage.getByText(/Last sync: \d.* Any later work/),
  ).toBeVisible();
  await saveScreenshot(officePage, 'deactivate');
  await confirmDialog(officePage, 'Deactivate');
  await expect(getButton(officePage, 'Reactivate')).toBeVisible();
  await getButton(secondPhonePage, 'Sync now').click();
  await expect(
    secondPhonePage.getByText('Your account has been deactivated.'),
  ).toBeVisible();
  await expect(getButton(secondPhonePage, 'Sign in')).toBeVisible();
});

test('a user resets a forgotten password by link and then changes it', async ({
  page,
  server,
  organisation: {staff},
  monitor,
}) => {
  const {email} = staff;
  await page.goto('/app/');
  await page.getByRole('link', {name: 'Forgot your password?'}).click();
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send e-mail').click();
  await expect(getButton(page, 'Enter the code')).toBeVisible();
  await inspectScreen(page, 'forgot-password');

  await signIn(page, staff);
  await page.goto(extractLink(await server.inbox.waitForMail(email)).href);
  await getButton(page, 'Sign out and continue').click();
  await getField(page, 'New password').fill('too short');
  await getButton(page, 'Save password').click();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await inspectScreen(page, 'reset-password');
  const password = generatePassword();
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save password').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  monitor.allowHttpStatus(403);
  await signIn(page, {email, password});
  await page.goto('/app/settings/password');
  const newPassword = generatePassword();
  await getField(page, 'Current password').fill(staff.password);
  await getField(page, 'New password').fill(newPassword);
  await getButton(page, 'Change password').click();
  await expect(
    page.getByText('This isn’t your current password.'),
  ).toBeVisible();
  await inspectScreen(page, 'change-password');
  await getField(page, 'Current password').fill(password);
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  expect(
    (await server.client.post('/auth/login', {email, password: newPassword}))
      .status,
  ).toBe(200);
});

test('an admin edits the organisation settings', async ({
  page,
  organisation: {admin},
}) => {
  await admin.client.patch('/organisation', {address: '1 Fern Road'});
  await signIn(page, admin, '/app/organisation');
  await getField(page, 'Address').clear();
  await page.getByRole('button', {name: /^Time zone/}).click();
  await getField(page, 'Search').fill('los angeles');
  await page.getByText('America/Los Angeles').click();
  await getField(page, 'Days between care visits').fill('0');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter 1 or more.')).toBeVisible();
  await inspectScreen(page, 'organisation');
  await getField(page, 'Days between care visits').fill('7');
  await admin.client.patch('/organisation', {name: 'Renamed meanwhile'});
  await getButton(page, 'Save').click();
  await expect(page.getByText('Settings saved')).toBeVisible();
  const [organisation] = (await admin.client.get('/sync/pull')).data.changes
    .organisations;
  expect(organisation).toMatchObject({
    name: 'Renamed meanwhile',
    timeZone: 'America/Los_Angeles',
    careIntervalDays: 7,
  });
  expect(organisation.address).toBeUndefined();
});

test('erasure removes a customer and a user from the server and from a device at its next sync', async ({
  page,
  server,
  organisation: {admin, staff},
  openPage,
  monitor,
}) => {
  const {plant, items} = buildMasterData();
  const customer = buildCustomer({
    name: 'Quillfeather Ltd',
    billingAddress: '9 Zanzibar Row',
  });
  const handover = buildHandover({
    plantId: plant.id,
    customerId: customer.id,
    deliveryLocation: {address: '7 Zanzibar Row', source: 'manual'},
  });
  await pushItems(staff.client, [
    ...items,
    createUpsertItem('customers', customer),
    ...createRentalItems(handover),
  ]);
  await signIn(page, staff, '/app/settings');
  await page.getByRole('link', {name: /Request data deletion/}).click();
  await getButton(page, 'Send request').click();
  await expect(page.getByText(/is waiting for review/)).toBeVisible();
  await inspectScreen(page, 'request-deletion');
  await getButton(page, 'Go back').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('7 Zanzibar Row');

  const officePage = await openPage(DESKTOP);
  await signIn(officePage, admin, '/app/deletion-requests');
  await officePage.getByRole('link', {name: 'Add a request'}).first().click();
  await officePage.getByRole('button', {name: /^Customer:/}).click();
  await officePage.getByText('Quillfeather Ltd').click();
  await saveScreenshot(officePage, 'request-deletion');
  await getButton(officePage, 'Send request').click();
  await expect(
    officePage.getByText('The customer still has 1 plant.'),
  ).toBeVisible();
  await expect(getButton(officePage, 'Erase data')).toBeDisabled();
  await inspectScreen(officePage, 'deletion-request');

  await pushItems(
    staff.client,
    createRentalItems(buildReturn(handover.rental)),
  );
  await officePage.reload();
  await expect(officePage.getByText('2 signatures')).toBeVisible();
  const eraseSubject = async () => {
    await getButton(officePage, 'Erase data').click();
    await confirmDialog(officePage, 'Erase data');
    await expect(
      officePage.getByText(/has been erased from the server/),
    ).toBeVisible();
    await getButton(page, 'Sync now').click();
  };
  await eraseSubject();
  for (const devicePage of [page, officePage]) {
    await expect
      .poll(() => readDeviceStorage(devicePage))
      .not.toMatch(/Quillfeather|Zanzibar/);
  }
  expect(await findTablesContaining(server.pool, 'Zanzibar')).toEqual([]);
  await expect.poll(() => readDeviceStorage(page)).toContain('25.00');

  monitor.allowHttpStatus(401);
  await officePage.goto('/app/deletion-requests');
  await expect(officePage.getByText('Deleted customer')).toBeVisible();
  await inspectScreen(officePage, 'deletion-requests');
  await officePage.getByRole('link', {name: staff.displayName}).click();
  await eraseSubject();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  for (const devicePage of [page, officePage]) {
    await expect
      .poll(() => readDeviceStorage(devicePage))
      .not.toMatch(new RegExp(`${staff.displayName}|${staff.email}`));
  }
});
