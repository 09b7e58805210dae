import {expect, test} from '@jest/globals';
import {act, screen} from '@testing-library/react-native';
import axios from 'axios';
import {FakeApiError} from '../fakes/FakeRouter';
import {
  fillField,
  pressControl,
  renderApp,
  TEST_SERVER_URL,
  type RenderedApp,
} from '../support/app';

const VALID_CODE = 'ABCDE-FGHJK';

function listRequestBodies({server}: RenderedApp, path: string) {
  return server.requests
    .filter(request => request.path === path)
    .map(({body}) => body);
}

test('a new installation accepts an invitation by server address and typed code', async () => {
  const {server, services, user, password} = await renderApp({
    isSignedIn: false,
  });
  server.registerPublicRoute(
    'POST',
    '/auth/accept-invitation',
    async ({body}) => {
      if ((body as {invitationCode: string}).invitationCode !== VALID_CODE) {
        throw new FakeApiError('invalid_token');
      }
      const {adapter} = server;
      return (
        await axios.post(
          '/auth/login',
          {email: user.email, password},
          {adapter},
        )
      ).data;
    },
  );
  await pressControl('link', 'I have an invitation code');
  await fillField('Invitation code', 'WRONG');
  await fillField('Server address', TEST_SERVER_URL);
  await fillField('Your name', 'New Colleague');
  await fillField('New password', password);
  await pressControl('button', 'Create account');
  await screen.findByText(/This code is wrong, used or expired/);

  await fillField('Invitation code', VALID_CODE);
  await pressControl('button', 'Create account');
  await screen.findByText(/No plants yet/);
  expect(services.session.state.getState().status).toBe('signedIn');
});

test('a forgotten password is reset with a typed code', async () => {
  const app = await renderApp({isSignedIn: false});
  app.server.registerPublicRoute('POST', '/auth/:action', () => undefined);
  await pressControl('link', 'Forgot your password?');
  await screen.findByText('Reset your password');
  await fillField('Server address', TEST_SERVER_URL);
  await fillField('E-mail address', app.user.email);
  await pressControl('button', 'Send e-mail');
  await pressControl('button', 'Enter the code');
  await fillField('Reset code', VALID_CODE);
  await fillField('New password', app.password);
  await pressControl('button', 'Save password');
  await screen.findByRole('button', {name: 'Sign in'});
  expect(listRequestBodies(app, '/auth/reset-password')).toEqual([
    {resetCode: VALID_CODE, password: app.password},
  ]);
});

test('an admin invites, deactivates, edits the settings and changes the password', async () => {
  const app = await renderApp();
  const {server, organisation, navigateTo} = app;
  const {user: staff} = server.createUser(organisation.id, {
    displayName: 'Colin',
  });
  server.registerRoute('GET', '/users', () => {
    throw new FakeApiError('service_unavailable');
  });
  await navigateTo({name: 'UserList'});
  await screen.findByText(/The server isn’t available/);
  server.registerRoute('GET', '/users', () => ({
    users: server.listDocuments(organisation.id, 'users'),
    invitations: [],
  }));
  server.registerRoute('PATCH', '/users/:id', () => staff);
  server.registerRoute('POST', '/users/invitations', () => ({}));
  await pressControl('button', 'Retry');
  await pressControl('button', 'Deactivate');
  await screen.findByText(/Last sync: never\. Any later work/);
  await pressControl('button', 'Deactivate');
  await screen.findByText('Colin has been deactivated');
  expect(listRequestBodies(app, `/users/${staff.id}`)).toEqual([
    {active: false},
  ]);

  await pressControl('button', 'Invite');
  await fillField('E-mail address', 'New@Example.test');
  await pressControl('radio', 'Admin');
  await pressControl('button', 'Send invitation');
  await screen.findByText('Sending the invitation to new@example.test');
  expect(listRequestBodies(app, '/users/invitations')).toEqual([
    {email: 'new@example.test', role: 'admin'},
  ]);

  server.registerRoute('PATCH', '/organisation', () => organisation);
  await navigateTo({name: 'OrganisationSettings'});
  await fillField('Days between care visits', '7');
  await pressControl('button', 'Save');
  await screen.findByText('Settings saved');
  expect(listRequestBodies(app, '/organisation')).toEqual([
    {careIntervalDays: 7},
  ]);

  server.registerRoute('POST', '/auth/change-password', () => undefined);
  await navigateTo({name: 'ChangePassword'});
  await fillField('Current password', app.password);
  await fillField('New password', `${app.password}2`);
  await pressControl('button', 'Change password');
  await screen.findByText('Password changed');
});

test('a deletion request filed offline can be reviewed after it has synced', async () => {
  const {server, organisation, user, device, syncNow, navigateTo} =
    await renderApp({route: {name: 'RequestDeletion'}});
  server.registerRoute('GET', '/deletion-requests/:id/preview', () => ({
    blockedReason: 'last_admin',
  }));
  await act(async () => device.controls.setConnected(false));
  await fillField('Note', 'I am leaving.');
  await pressControl('button', 'Send request');
  await screen.findByText(/The request is saved on this device/);

  await act(async () => device.controls.setConnected(true));
  await syncNow();
  await screen.findByText(/This is your only active administrator/);
  expect(
    screen.getByRole('button', {name: 'Erase data', disabled: true}),
  ).toBeTruthy();
  expect(
    server.listDocuments(organisation.id, 'deletionRequests'),
  ).toMatchObject([
    {subjectType: 'user', subjectId: user.id, note: 'I am leaving.'},
  ]);
  await navigateTo({name: 'DeletionRequestList'});
  await screen.findByRole('link', {name: new RegExp(user.displayName)});
});
