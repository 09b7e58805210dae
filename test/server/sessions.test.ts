import {after, before, describe, test} from 'node:test';
import {LIMITS} from '@frondlet/core/limits';
import {expect} from 'expect';
import {
  createAccessTokenVerifier,
  signAccessToken,
} from '../../server/src/auth/tokens';
import {updateOrganisation} from '../../server/src/organisations/organisations.service';
import {
  createHttpClient,
  createTestOrganisation,
  createTestUser,
  expectError,
  extractLink,
  findTablesContaining,
  generateEmail,
  generatePassword,
  signInTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../support/server';

let server: TestServer;
let orgId: string;
before(async () => {
  server = await startTestServer({environment: {TRUST_PROXY: '127.0.0.1'}});
  ({orgId} = await createTestOrganisation(server));
});
after(() => server.close());

const createAdmin = () => createTestUser(server, orgId, {role: 'admin'});
const postLogin = (
  email: string,
  password: string,
  clientAddress = '192.0.2.1',
) =>
  server.client.post(
    '/auth/login',
    {email, password},
    {headers: {'x-forwarded-for': clientAddress}},
  );
const postRefresh = (refreshToken: string) =>
  server.client.post('/auth/refresh', {refreshToken});
const postReset = (resetCode: string, password: string) =>
  server.client.post('/auth/reset-password', {resetCode, password});
const postResetRequest = (email: string) =>
  server.client.post('/auth/request-password-reset', {email});

async function requestResetCode(email: string): Promise<string> {
  await postResetRequest(email.toUpperCase());
  const mail = await server.inbox.waitForMail(email);
  return extractLink(mail).searchParams.get('resetCode')!;
}

async function expectSessionEnded({client, refreshToken}: TestUser) {
  expectError(await client.get('/users'), 'invalid_token');
  expectError(await postRefresh(refreshToken), 'invalid_token');
}

describe('POST /auth/login', () => {
  test('ignores the case of email and returns tokens, user and organisation', async () => {
    const {id, email, password, lastSignInAt} = await createAdmin();
    const {data} = await postLogin(` ${email.toUpperCase()} `, password);
    expect(data).toMatchObject({
      user: {id, email, role: 'admin'},
      organisation: {id: orgId, planActive: true},
    });
    expect(data.user.lastSignInAt > lastSignInAt!).toBe(true);
    expect(data.organisation.planCheckedAt >= data.user.lastSignInAt).toBe(
      true,
    );
    for (const secret of [password, data.refreshToken]) {
      expect(await findTablesContaining(server.pool, secret)).toEqual([]);
    }
    expect(await findTablesContaining(server.pool, '$argon2id$')).toEqual([
      'accounts',
    ]);
  });

  test('answers a wrong password and an unknown address identically', async () => {
    const {email} = await createAdmin();
    const response = await postLogin(email, 'wrong password');
    expectError(response, 'invalid_credentials');
    expect((await postLogin(generateEmail(), 'wrong password')).data).toEqual(
      response.data,
    );
  });

  test('permits 10 failures per account and client address in 15 minutes', async () => {
    const {email, password} = await createAdmin();
    for (let count = 1; count < LIMITS.failedSignInCount; count++) {
      await postLogin(email, 'wrong');
    }
    expect((await postLogin(email, password)).status).toBe(200);
    expectError(await postLogin(email, 'wrong'), 'invalid_credentials');

    const response = await postLogin(email, password);
    expectError(response, 'rate_limited', {limit: 10});
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
    expect((await postLogin(email, password, '192.0.2.2')).status).toBe(200);
    await server.pool.query(
      "UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'",
    );
    expect((await postLogin(email, password)).status).toBe(200);
  });

  test('limits concurrent guesses, also for an unknown address', async () => {
    const email = generateEmail();
    const responses = await Promise.all(
      Array.from({length: 14}, () => postLogin(email, 'wrong')),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(4).fill(429),
    ]);
  });
});

describe('sessions', () => {
  test('a refresh token stays valid until its successor is first used', async () => {
    const {refreshToken} = await createAdmin();
    const [first, second] = await Promise.all([
      postRefresh(refreshToken),
      postRefresh(refreshToken),
    ]);
    expect(first.data.refreshToken).not.toBe(refreshToken);
    expect(second.data.refreshToken).toBe(first.data.refreshToken);
    expect((await postRefresh(first.data.refreshToken)).status).toBe(200);
    expectError(await postRefresh(refreshToken), 'invalid_token');
  });

  test('logout ends only its own session', async () => {
    const user = await createAdmin();
    const otherDevice = await signInTestUser(server, user);
    const response = await server.client.post('/auth/logout', {
      refreshToken: user.refreshToken,
    });
    expect(response.status).toBe(204);
    await expectSessionEnded(user);
    expect((await otherDevice.client.get('/users')).status).toBe(200);
  });

  test('useCookie=true moves the refresh token to a cookie that refresh and logout accept', async () => {
    const {email, password} = await createAdmin();
    const login = await server.client.post('/auth/login', {
      email,
      password,
      useCookie: true,
    });
    const [cookie, ...attributes] =
      login.headers['set-cookie']![0]!.split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']),
    );
    const postWithCookie = (url: string) =>
      server.client.post(url, {}, {headers: {cookie}});

    const refresh = await postWithCookie('/auth/refresh');
    expect(refresh.data.user.email).toBe(email);
    expect(refresh.headers['set-cookie']![0]).not.toContain(cookie);
    expect([login.data.refreshToken, refresh.data.refreshToken]).toEqual([
      undefined,
      undefined,
    ]);
    const logout = await postWithCookie('/auth/logout');
    expect(logout.headers['set-cookie']![0]).toContain('Max-Age=0');
    expectError(await postWithCookie('/auth/refresh'), 'invalid_token');
  });

  test('expired tokens and tokens of another TOKEN_SECRET are invalid', async () => {
    const {accessToken, refreshToken} = await createAdmin();
    const {tokenSecret} = server.settings;
    const sessionId = createAccessTokenVerifier(tokenSecret)(accessToken);
    for (const token of [
      signAccessToken(tokenSecret, sessionId, -60_000),
      signAccessToken('another secret', sessionId),
      refreshToken,
    ]) {
      expectError(
        await createHttpClient(server, token).get('/users'),
        'invalid_token',
      );
    }
    await server.pool.query(
      "UPDATE sessions SET expires_at = now() - interval '1 second' WHERE id = $1",
      [sessionId],
    );
    expectError(await postRefresh(refreshToken), 'invalid_token');
  });

  test('planActive=false blocks login, refresh and requests until it is true again', async () => {
    const {admin} = await createTestOrganisation(server);
    await updateOrganisation(server.database, admin, {planActive: false});
    expectError(await postLogin(admin.email, admin.password), 'plan_inactive');
    expectError(await postLogin(admin.email, 'wrong'), 'invalid_credentials');
    expectError(await postRefresh(admin.refreshToken), 'plan_inactive');
    expectError(await admin.client.get('/users'), 'plan_inactive');
    await updateOrganisation(server.database, admin, {planActive: true});
    expect((await postRefresh(admin.refreshToken)).status).toBe(200);
  });
});

describe('passwords', () => {
  test('a reset code works once and ends every session and every other code', async () => {
    const user = await createAdmin();
    const otherCode = await requestResetCode(user.email);
    const resetCode = await requestResetCode(user.email);
    expect(await findTablesContaining(server.pool, resetCode)).toEqual([]);
    expectError(await postReset(resetCode, 'x'.repeat(9)), 'invalid_request');

    const password = 'x'.repeat(10);
    const responses = await Promise.all([
      postReset(resetCode, password),
      postReset(resetCode, password),
    ]);
    expect(responses.map(({status}) => status).sort()).toEqual([204, 401]);
    expectError(await postReset(otherCode, password), 'invalid_token');
    await expectSessionEnded(user);
    expectError(
      await postLogin(user.email, user.password),
      'invalid_credentials',
    );
    expect((await postLogin(user.email, password)).status).toBe(200);
  });

  test('a reset code expires after 60 minutes', async () => {
    const resetCode = await requestResetCode((await createAdmin()).email);
    await server.pool.query(
      "UPDATE password_resets SET expires_at = expires_at - interval '60 minutes'",
    );
    expectError(
      await postReset(resetCode, generatePassword()),
      'invalid_token',
    );
  });

  test('reset requests get 204 ten times and then 429, whether or not the account exists', async () => {
    const unknownEmail = generateEmail();
    const {email} = await createAdmin();
    for (const address of [unknownEmail, email]) {
      const responses = await Promise.all(
        Array.from({length: 11}, () => postResetRequest(address)),
      );
      expect(responses.map(({status}) => status).sort()).toEqual([
        ...Array(10).fill(204),
        429,
      ]);
    }
    await server.inbox.waitForMail(email);
    expect(await findTablesContaining(server.pool, unknownEmail)).toEqual([]);
  });

  test('a change needs the current password and ends only the other sessions', async () => {
    const user = await createAdmin();
    const otherDevice = await signInTestUser(server, user);
    const newPassword = 'contraseña nueva';
    const postChange = (currentPassword: string) =>
      user.client.post('/auth/change-password', {currentPassword, newPassword});
    expectError(await postChange('wrong'), 'forbidden', {
      reason: 'wrong_password',
    });
    expect((await postChange(user.password)).status).toBe(204);
    await expectSessionEnded(otherDevice);
    expect((await postRefresh(user.refreshToken)).status).toBe(200);
    expect(
      (await postLogin(user.email, newPassword.normalize('NFD'))).status,
    ).toBe(200);
  });
});
