import {expect, test} from '@jest/globals';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {FakeApiError} from '../fakes/FakeApiServer';
import {getUserServices, renderApp} from '../support/app';
import {
  buildHandover,
  buildMasterData,
  createRentalItems,
} from '../support/documents';
import {
  createCareAction,
  saveOrThrow,
  signRental,
} from '../support/sync/userActions';

async function renderOfflineApp() {
  const masterData = buildMasterData();
  const app = await renderApp({
    role: 'staff',
    seed: ({server, user}) => server.pushItems(user, masterData.items),
    route: {name: 'SyncStatus'},
  });
  const setConnected = (isConnected: boolean) =>
    act(async () => app.device.controls.setConnected(isConnected));
  await setConnected(false);
  return {
    ...app,
    ...masterData,
    services: getUserServices(app.services),
    setConnected,
  };
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('Sync status lists a pending entry, explains its failure and discards it after a confirmation', async () => {
  const {server, services, plant, setConnected} = await renderOfflineApp();
  await act(() => saveOrThrow(services, createCareAction(plant.id)));
  expect(screen.getByText('1 pending')).toBeTruthy();
  expect(screen.getByText(`Care · ${plant.code}`)).toBeTruthy();

  server.registerRoute('POST', '/sync/push', () => {
    throw new FakeApiError('limit_exceeded');
  });
  await setConnected(true);
  await screen.findByText(/The server refused this change. This is too large/);
  await pressButton('Discard');
  expect(services.state.getState().actions).toHaveLength(1);
  await pressButton('Discard for good');
  await screen.findByText('Nothing is waiting');
});

test('a rejected activation is announced, and can be cancelled offline', async () => {
  const {server, user, services, parties, setConnected, syncNow, navigateTo} =
    await renderOfflineApp();
  await navigateTo({name: 'Settings'});
  await act(() => signRental(services, 'out', parties));
  server.pushItems(
    server.createUser(user.orgId).user,
    createRentalItems(buildHandover(parties)),
  );

  await setConnected(true);
  await screen.findByText('Plant already rented by another user');
  await pressButton('Review');
  await screen.findByText('The rental that came first');

  await setConnected(false);
  expect(
    screen.getByRole('button', {name: 'Assign plant', disabled: true}),
  ).toBeTruthy();
  await fireEvent.press(screen.getByRole('radio', {name: 'Cancel it'}));
  await pressButton('Cancel rental');
  await pressButton('Yes, cancel it');
  await screen.findByText('The rental is cancelled.');

  await setConnected(true);
  await syncNow();
  expect(server.listDocuments(user.orgId, 'rentals')).toMatchObject([
    {state: 'active'},
    {state: 'cancelled', outSignature: {signerName: 'Robin Signer'}},
  ]);
});
