import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeApiError} from '../fakes/FakeApiServer';
import {getUserServices, renderApp, tapControl} from '../support/app';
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
  await tapControl('button', 'Discard');
  expect(services.state.getState().actions).toHaveLength(1);
  await tapControl('button', 'Discard for good');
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
  await tapControl('button', 'Review');
  await screen.findByText('The rental that came first');

  await setConnected(false);
  expect(
    screen.getByRole('button', {name: 'Assign plant', disabled: true}),
  ).toBeTruthy();
  await fireEvent.press(screen.getByRole('radio', {name: 'Cancel it'}));
  await tapControl('button', 'Cancel rental');
  await tapControl('button', 'Yes, cancel it');
  await screen.findByText('The rental is cancelled.');

  await setConnected(true);
  await syncNow();
  expect(server.listDocuments(user.orgId, 'rentals')).toMatchObject([
    {state: 'active'},
    {state: 'cancelled', outSignature: {signerName: 'Robin Signer'}},
  ]);
});
