import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {expect} from 'expect';
import {createTestImage} from '../../support/server';
import type {OrganisationFactory} from './contract.types';

export function defineSessionContract(createOrganisation: OrganisationFactory) {
  test('a refresh token works until its successor is used or the session ends', async () => {
    const {client, email, password} = (await createOrganisation()).staff;
    const refreshSession = (refreshToken: string) =>
      client.post('/auth/refresh', {refreshToken});
    expect(
      await client.post('/auth/login', {email, password: 'incorrect'}),
    ).toMatchObject({
      status: 401,
      data: {error: {code: 'invalid_credentials'}},
    });
    const {data: first} = await client.post('/auth/login', {email, password});
    expect(first).toMatchObject({
      user: {email},
      organisation: {planActive: true},
    });

    await refreshSession(first.refreshToken);
    const {data: second} = await refreshSession(first.refreshToken);
    const {data: third} = await refreshSession(second.refreshToken);
    expect(third.user.email).toBe(email);
    expect((await refreshSession(first.refreshToken)).status).toBe(401);
    const {refreshToken} = third;
    expect((await client.post('/auth/logout', {refreshToken})).status).toBe(
      204,
    );
    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  test("media keeps the client's id and stays within its organisation", async () => {
    const [{staff}, other] = [
      await createOrganisation(),
      await createOrganisation(),
    ];
    const id = randomUUID();
    const file = new Blob([new Uint8Array(await createTestImage())]);
    const uploadFile = (orgId: string) => {
      const form = new FormData();
      Object.entries({id, orgId, file}).forEach(([name, part]) =>
        form.append(name, part),
      );
      return staff.client.post('/media', form);
    };
    expect((await uploadFile(other.staff.orgId)).status).toBe(403);
    expect((await uploadFile(staff.orgId)).data).toEqual({
      id,
      remoteUrl: expect.stringContaining(`/media/${id}`),
    });
    expect((await uploadFile(staff.orgId)).status).toBe(200);
    expect((await staff.client.get(`/media/${id}`)).status).toBe(200);
    expect((await other.admin.client.get(`/media/${id}`)).status).toBe(404);
  });
}
