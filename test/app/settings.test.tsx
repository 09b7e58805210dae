import {expect, jest, test} from '@jest/globals';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {getUserServices} from '../support/app/createTestApp';
import {renderApp} from '../support/app/renderApp';

async function saveCustomerOffline(app) {
  await act(async () => {
    app.device.controls.setConnected(false);
    await getUserServices(app.services).saveAction({
      kind: 'saveCustomer',
      changes: [
        {
          op: 'upsert',
          collection: 'customers',
          docId: crypto.randomUUID(),
          fields: {name: 'Acme'},
        },
      ],
    });
  });
}

test('More lists administration for an admin only', async () => {
  await renderApp({role: 'staff', route: {name: 'More'}});
  expect(await screen.findByText('Customers')).toBeOnTheScreen();
  expect(screen.queryByText('Users')).toBeNull();
  expect(screen.queryByText('Statistics')).toBeNull();
});

test('Settings shows the pending count and warns before sign-out', async () => {
  const app = await renderApp({route: {name: 'Settings'}});
  await saveCustomerOffline(app);
  expect(await screen.findByText('1 record')).toBeOnTheScreen();

  await userEvent.press(screen.getByText('Sign out'));
  expect(
    await screen.findByText('Sign out with unsent work?'),
  ).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

  await act(async () => app.device.controls.setConnected(true));
  await app.syncNow();
  expect(await screen.findByText('Nothing')).toBeOnTheScreen();
});

test('About credits GeoNames', async () => {
  await renderApp({route: {name: 'About'}});
  expect(await screen.findByText(/GeoNames.*CC BY 4.0/)).toBeOnTheScreen();
});

test('a render error offers a restart that keeps unsent work', async () => {
  const app = await renderApp();
  await saveCustomerOffline(app);
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  app.device.DateInput = () => {
    throw new Error('injected render error');
  };
  await app.navigateTo({name: 'PlantCreate'});
  await fireEvent.press(await screen.findByRole('button', {name: 'Restart'}));
  consoleSpy.mockRestore();

  expect(await screen.findByText(/1 pending/)).toBeOnTheScreen();
});
