import {generateEmail} from '../../support/server';
import {OWNER_MARKER, type OwnerFixture, type RouteRow} from './routeRows';

async function createInvitationId({admin}: OwnerFixture): Promise<string> {
  const {data} = await admin.client.post('/users/invitations', {
    email: generateEmail(OWNER_MARKER),
    role: 'staff',
  });
  return data.id;
}

export const ROUTE_ROWS: RouteRow[] = [
  {route: 'GET /health', minimumRole: 'public'},
  {route: 'GET /openapi.json', minimumRole: 'public'},
  {route: 'POST /auth/login', minimumRole: 'public'},
  {
    route: 'POST /auth/refresh',
    minimumRole: 'public',
    createRequest: () => ({data: {refreshToken: 1}}),
  },
  {route: 'POST /auth/logout', minimumRole: 'public'},
  {route: 'POST /auth/inspect-invitation', minimumRole: 'public'},
  {route: 'POST /auth/accept-invitation', minimumRole: 'public'},
  {route: 'POST /auth/request-password-reset', minimumRole: 'public'},
  {route: 'POST /auth/reset-password', minimumRole: 'public'},
  {
    route: 'POST /auth/change-password',
    minimumRole: 'staff',
    foreignStatus: 403,
    createRequest: ({staff: {password}}) => ({
      data: {currentPassword: password, newPassword: password},
    }),
  },
  {
    route: 'POST /users/invitations',
    minimumRole: 'admin',
    createRequest: () => ({data: {email: generateEmail(), role: 'staff'}}),
  },
  {
    route: 'POST /users/invitations/:id/resend',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: async fixture => ({
      url: `/users/invitations/${await createInvitationId(fixture)}/resend`,
    }),
  },
  {
    route: 'DELETE /users/invitations/:id',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: async fixture => ({
      url: `/users/invitations/${await createInvitationId(fixture)}`,
    }),
  },
  {
    route: 'GET /mails',
    minimumRole: 'admin',
    createRequest: async fixture => ({
      params: {referenceId: await createInvitationId(fixture)},
    }),
  },
  {route: 'GET /users', minimumRole: 'admin'},
  {
    route: 'PATCH /users/:id',
    minimumRole: 'admin',
    foreignStatus: 404,
    createRequest: ({staff}) => ({
      url: `/users/${staff.id}`,
      data: {active: true},
    }),
  },
  {
    route: 'PATCH /organisation',
    minimumRole: 'admin',
    createRequest: ({orgId}) => ({data: {id: orgId, careIntervalDays: 7}}),
  },
  {route: 'GET /organisation/options', minimumRole: 'admin'},
];
