import {randomBytes} from 'node:crypto';
import type {SessionResponse} from '@frondlet/core/auth';
import type {
  Organisation,
  OrganisationFields,
  User,
  UserFields,
} from '@frondlet/core/documents';
import type {AxiosInstance} from 'axios';
import {createOrganisation} from '../../../server/src/organisations/organisations.service';
import {createUser} from '../../../server/src/users/users.service';
import {createHttpClient} from './httpClient';
import type {TestServer} from './testServer';

type ServerAccess = Pick<TestServer, 'url' | 'certificate' | 'database'>;

export interface TestUser extends User {
  password: string;
  accessToken: string;
  refreshToken: string;
  /** Sends this user's access token. */
  client: AxiosInstance;
}

export interface TestOrganisation {
  orgId: string;
  organisation: Organisation;
  admin: TestUser;
  staff: TestUser;
}

export function generateEmail(prefix = 'user'): string {
  return `${prefix}-${randomBytes(4).toString('hex')}@example.test`;
}

export function generatePassword(): string {
  return randomBytes(12).toString('base64url');
}

/** Starts a further session, as another device would. */
export async function signInTestUser(
  server: Omit<ServerAccess, 'database'>,
  {email, password}: {email: string; password: string},
): Promise<TestUser> {
  const {data} = await createHttpClient(server).post<Required<SessionResponse>>(
    '/auth/login',
    {email, password},
    {validateStatus: status => status === 200},
  );
  const {user, accessToken, refreshToken} = data;
  const client = createHttpClient(server, accessToken);
  return {...user, password, accessToken, refreshToken, client};
}

/** Creates a signed-in user, by default with the staff role. */
export async function createTestUser(
  server: ServerAccess,
  orgId: string,
  fields: Partial<Omit<UserFields, 'active'>> = {},
): Promise<TestUser> {
  const {role = 'staff', email = generateEmail(role)} = fields;
  const {displayName = role === 'admin' ? 'Ada Admin' : 'Sam Staff'} = fields;
  const password = generatePassword();
  await createUser(server.database, {
    orgId,
    displayName,
    email,
    role,
    password,
  });
  return signInTestUser(server, {email, password});
}

/** Creates an organisation with an active plan, a signed-in admin and a signed-in staff user. */
export async function createTestOrganisation(
  server: ServerAccess,
  fields: Partial<OrganisationFields> = {},
): Promise<TestOrganisation> {
  const organisation = await createOrganisation(server.database, {
    name: 'Test Plant Hire',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    ...fields,
  });
  const [admin, staff] = await Promise.all([
    createTestUser(server, organisation.id, {role: 'admin'}),
    createTestUser(server, organisation.id),
  ]);
  return {orgId: organisation.id, organisation, admin, staff};
}
