import {expect, test} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createId} from '../../src/services/id.utils';
import {
  getUserServices,
  renderApp,
  TEST_SERVER_URL,
  type RenderedApp,
} from '../support/app';

const PLAN_MESSAGE = 'Plan inactive, contact your administrator';

async function submitSignIn(email: string, password: string) {
  await fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
  await fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
}

function typeServerAddress(address: string) {
  return fireEvent.changeText(screen.getByLabelText('Server address'), address);
}

function setPlanActive(
  {server, organisation}: RenderedApp,
  planActive: boolean,
) {
  server.writeDocuments(organisation.id, 'organisations', [
    {...organisation, planActive},
  ]);
}

test('sign-in explains an http address, a wrong password and an inactive plan, then succeeds', async () => {
  const app = await renderApp({isSignedIn: false});
  const {user, password, server} = app;

  await typeServerAddress('http://frondlet.test');
  await submitSignIn(user.email, password);
  await screen.findByText('The server address must start with https://.');
  expect(server.requests).toEqual([]);

  await typeServerAddress('Frondlet.test/app/');
  await submitSignIn(user.email, 'wrong password');
  await screen.findByText('The e-mail address or password is wrong.');
  expect(app.services.session.serverUrl.getState()).toBe(TEST_SERVER_URL);

  setPlanActive(app, false);
  await submitSignIn(user.email, password);
  await screen.findByText(PLAN_MESSAGE);

  setPlanActive(app, true);
  await submitSignIn(user.email.toUpperCase(), password);
  await screen.findByLabelText('Main navigation');
});

test('an inactive plan blocks entry until it is active again, also after an offline restart', async () => {
  const app = await renderApp();
  setPlanActive(app, false);
  await app.syncNow();
  await screen.findByText(PLAN_MESSAGE);

  await act(async () => app.device.controls.setConnected(false));
  await app.restartApp();
  await screen.findByText(PLAN_MESSAGE);

  setPlanActive(app, true);
  await act(async () => app.device.controls.setConnected(true));
  expect(await screen.findByLabelText('Main navigation')).toBeTruthy();
});

test('a deactivated user is signed out at the next sync and sees the unsent work', async () => {
  const {server, user, services} = await renderApp({role: 'staff'});
  server.writeDocuments(user.orgId, 'users', [{...user, active: false}]);
  await act(() =>
    getUserServices(services).saveAction({
      kind: 'saveSpecies',
      changes: [
        {
          op: 'upsert',
          collection: 'species',
          docId: createId(),
          fields: {commonName: 'Ficus'},
        },
      ],
    }),
  );

  await screen.findByText(/Your account has been deactivated/);
  await screen.findByText('1 saved change hasn’t been sent');
  expect(screen.getByText(new RegExp(`${user.email} signs in`))).toBeTruthy();
});
