import {after, before, describe, test} from 'node:test';
import {LIMITS} from '@frondlet/core/limits';
import type {MailState} from '@frondlet/core/mail';
import type {UserListResponse} from '@frondlet/core/users';
import {expect} from 'expect';
import {updateOrganisation} from '../../server/src/organisations/organisations.service';
import {
  createTestOrganisation,
  createTestUser,
  expectError,
  extractLink,
  findTablesContaining,
  generateEmail,
  generatePassword,
  signInTestUser,
  startTestServer,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../support/server';

let server: TestServer;
const logLines: string[] = [];
before(async () => {
  server = await startTestServer({
    logStream: {write: line => logLines.push(line)},
  });
});
after(() => server.close());

const postInvitation = ({client}: TestUser, email: string) =>
  client.post('/users/invitations', {email, role: 'staff'});
const postAcceptance = (invitationCode: string) =>
  server.client.post('/auth/accept-invitation', {
    invitationCode,
    displayName: 'New Colleague',
    password: generatePassword(),
  });
const getUserList = async ({client}: TestUser) =>
  (await client.get<UserListResponse>('/users')).data;

async function inviteUser(admin: TestUser, email = generateEmail()) {
  const {data} = await postInvitation(admin, email.toUpperCase());
  const mail = await server.inbox.waitForMail(email);
  const code = extractLink(mail).searchParams.get('invitationCode')!;
  return {id: data.id as string, email, mail, code};
}

function waitForMailState(admin: TestUser, state: MailState) {
  return waitUntil(async () => {
    const {invitations} = await getUserList(admin);
    return invitations.find(({mail}) => mail?.state === state);
  }, `mail state=${state}`);
}

describe('invitations', () => {
  test('the mail holds the link and a code that creates the account once', async () => {
    const name = 'Fern & <b>Sons</b>';
    const {orgId, admin} = await createTestOrganisation(server, {name});
    const {email, mail, code} = await inviteUser(admin);
    expect(code).toMatch(/^[A-Za-z0-9_-]{20,}$/);
    expect(extractLink(mail).href).toBe(
      `${server.url}/app/accept-invitation?invitationCode=${code}`,
    );
    expect(mail.subject).toBe(`Join ${name} on Frondlet`);
    expect(mail.html).not.toContain('<b>');

    const typedCode = code.toLowerCase().replaceAll('-', ' ');
    const summary = await server.client.post('/auth/inspect-invitation', {
      invitationCode: typedCode,
    });
    expect(summary.data).toEqual({
      organisationName: name,
      email,
      role: 'staff',
    });
    const responses = await Promise.all([
      postAcceptance(code),
      postAcceptance(code),
    ]);
    responses.sort((left, right) => left.status - right.status);
    expect(responses[0].data.user).toMatchObject({orgId, email, role: 'staff'});
    expectError(responses[1], 'invalid_token');
    const {users, invitations} = await getUserList(admin);
    expect([users.length, invitations.length]).toEqual([3, 0]);
  });

  test('expiry, resending and revoking each invalidate the code', async () => {
    const {admin} = await createTestOrganisation(server);
    const {id, email, code} = await inviteUser(admin);
    await server.pool.query(
      "UPDATE invitations SET expires_at = expires_at - interval '7 days' WHERE id = $1",
      [id],
    );
    expect((await getUserList(admin)).invitations).toMatchObject([
      {isExpired: true},
    ]);
    expectError(await postAcceptance(code), 'invalid_token');

    await admin.client.post(`/users/invitations/${id}/resend`);
    const link = extractLink(await server.inbox.waitForMail(email));
    expect((await getUserList(admin)).invitations).toMatchObject([
      {isExpired: false},
    ]);
    expectError(await postAcceptance(code), 'invalid_token');

    await admin.client.delete(`/users/invitations/${id}`);
    expectError(
      await postAcceptance(link.searchParams.get('invitationCode')!),
      'invalid_token',
    );
    expect(await findTablesContaining(server.pool, email)).toEqual([]);
  });

  test('an address belongs to one organisation, which only its owner learns', async () => {
    const {admin, staff} = await createTestOrganisation(server);
    const other = await createTestOrganisation(server);
    const expectedDetails = {reason: 'email_in_use'};
    expectError(
      await postInvitation(admin, staff.email),
      'conflict',
      expectedDetails,
    );
    const {code} = await inviteUser(admin, other.staff.email);
    expectError(await postAcceptance(code), 'conflict', expectedDetails);
    expect((await signInTestUser(server, other.staff)).orgId).toBe(other.orgId);
  });

  test('an inactive plan refuses the acceptance and leaves the code unused', async () => {
    const {admin} = await createTestOrganisation(server);
    const {code} = await inviteUser(admin);
    await updateOrganisation(server.database, admin, {planActive: false});
    expectError(await postAcceptance(code), 'plan_inactive');
    await updateOrganisation(server.database, admin, {planActive: true});
    expect((await postAcceptance(code)).status).toBe(200);
  });

  test('SMTP reply 550 fails the mail, and 451 retries it without exposing its content', async () => {
    const {admin} = await createTestOrganisation(server);
    const email = generateEmail();
    server.inbox.rejectionCode = 550;
    await postInvitation(admin, email);
    expect((await waitForMailState(admin, 'failed')).mail?.lastError).toContain(
      '550',
    );

    server.inbox.rejectionCode = 451;
    await postInvitation(admin, email);
    await waitForMailState(admin, 'retrying');
    expect(await findTablesContaining(server.pool, 'invitationCode')).toEqual(
      [],
    );
    server.inbox.rejectionCode = undefined;
    await server.inbox.waitForMail(email);
    expect((await waitForMailState(admin, 'sent')).mail?.lastError).toBeNull();
    expect(logLines.join()).toContain('responseCode=451');
    expect(logLines.join()).not.toContain(email);
  });
});

describe('PATCH /users/:id', () => {
  test('a role change applies to the next request of an existing token', async () => {
    const {admin, staff} = await createTestOrganisation(server);
    await admin.client.patch(`/users/${staff.id}`, {role: 'admin'});
    expect((await staff.client.get('/users')).status).toBe(200);
    await admin.client.patch(`/users/${staff.id}`, {role: 'staff'});
    expectError(await staff.client.get('/users'), 'forbidden');
  });

  test('deactivation blocks the user at once, and reactivation requires a new sign-in', async () => {
    const {admin, staff} = await createTestOrganisation(server);
    const {email, password, refreshToken} = staff;
    await admin.client.patch(`/users/${staff.id}`, {active: false});
    expectError(await staff.client.get('/users'), 'user_inactive');
    expectError(
      await server.client.post('/auth/refresh', {refreshToken}),
      'user_inactive',
    );
    expectError(
      await server.client.post('/auth/login', {email, password}),
      'user_inactive',
    );
    await admin.client.patch(`/users/${staff.id}`, {active: true});
    expectError(
      await server.client.post('/auth/refresh', {refreshToken}),
      'invalid_token',
    );
    expect((await signInTestUser(server, staff)).active).toBe(true);
  });

  test('the last active admin cannot be demoted or deactivated, even concurrently', async () => {
    const {orgId, admin} = await createTestOrganisation(server);
    for (const changes of [{role: 'staff'}, {active: false}]) {
      expectError(
        await admin.client.patch(`/users/${admin.id}`, changes),
        'last_admin',
      );
    }
    const secondAdmin = await createTestUser(server, orgId, {role: 'admin'});
    const responses = await Promise.all(
      [admin, secondAdmin].map(({client, id}) =>
        client.patch(`/users/${id}`, {role: 'staff'}),
      ),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });
});

test('GET /users reports lastSyncAt after a pull', async () => {
  const {admin, staff} = await createTestOrganisation(server);
  await staff.client.get('/sync/pull');
  const {users} = await getUserList(admin);
  expect(users.map(({lastSyncAt}) => lastSyncAt)).toEqual([
    undefined,
    expect.any(String),
  ]);
});

describe('PATCH /organisation', () => {
  test('changes only the given settings, clears with null and cannot set the plan', async () => {
    const {admin, staff} = await createTestOrganisation(server, {
      address: '1 Fern Road',
      rentalTerms: 'Water weekly.',
    });
    await admin.client.patch('/organisation', {
      timeZone: 'America/Los_Angeles',
      currency: 'usd',
      address: null,
      planActive: false,
    });
    const [organisation] = (await staff.client.get('/sync/pull')).data.changes
      .organisations;
    expect(organisation).toMatchObject({
      timeZone: 'America/Los_Angeles',
      currency: 'USD',
      rentalTerms: 'Water weekly.',
      planActive: true,
    });
    expect(organisation.address).toBeUndefined();
  });

  test('accepts 5,000 characters of text and refuses 5,001, a NUL and an unknown time zone or currency', async () => {
    const {admin} = await createTestOrganisation(server);
    const rentalTerms = 'x'.repeat(LIMITS.freeTextLength);
    expect(
      (await admin.client.patch('/organisation', {rentalTerms})).status,
    ).toBe(200);
    for (const [changes, expectedMessage] of [
      [{rentalTerms: `${rentalTerms}x`}, /rentalTerms.*5000/],
      [{name: 'a\0b'}, /name.*NUL/],
      [{timeZone: 'Mars/Olympus'}, /timeZone/],
      [{currency: 'EUT'}, /currency=EUT/],
    ] as const) {
      const response = await admin.client.patch('/organisation', changes);
      expectError(response, 'invalid_request');
      expect(response.data.error.message).toMatch(expectedMessage);
    }
  });
});
