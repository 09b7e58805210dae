import {after, before, describe} from 'node:test';
import axios from 'axios';
import {FakeApiServer} from '../fakes/FakeApiServer';
import {
  createTestOrganisation,
  startTestServer,
  type TestServer,
} from '../support/server';
import {definePullContract} from './contract/pullContract';
import {definePushContract} from './contract/pushContract';
import {defineSessionContract} from './contract/sessionContract';
import type {
  ContractUser,
  OrganisationFactory,
} from './contract/contract.types';

function defineContract(createOrganisation: OrganisationFactory) {
  defineSessionContract(createOrganisation);
  definePushContract(createOrganisation);
  definePullContract(createOrganisation);
}

describe('the server', () => {
  let server: TestServer;
  before(async () => {
    server = await startTestServer();
  });
  after(() => server.close());
  defineContract(() => createTestOrganisation(server));
});

describe('FakeApiServer', () => {
  const server = new FakeApiServer();

  async function signIn(
    orgId: string,
    role: 'admin' | 'staff',
  ): Promise<ContractUser> {
    const {user, password} = server.createUser(orgId, {role});
    const client = axios.create({
      adapter: server.adapter,
      validateStatus: () => true,
    });
    const {data} = await client.post('/auth/login', {
      email: user.email,
      password,
    });
    client.defaults.headers.common.authorization = `Bearer ${data.accessToken}`;
    return {...user, password, client};
  }

  defineContract(async () => {
    const {id} = server.createOrganisation();
    return {admin: await signIn(id, 'admin'), staff: await signIn(id, 'staff')};
  });
});
