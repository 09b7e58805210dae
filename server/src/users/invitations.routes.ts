import {
  invitationCodeRequestSchema,
  invitationSummarySchema,
} from '@frondlet/core/auth';
import {invitationRequestSchema, invitationSchema} from '@frondlet/core/users';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema, NO_CONTENT_RESPONSE} from '../http/schemas';
import {
  findInvitationByCode,
  inviteUser,
  resendInvitation,
  revokeInvitation,
} from './invitations.service';

// No response holds a code: receiving it by mail proves ownership of the address.
export default async function registerInvitationRoutes(
  app: ApiInstance,
): Promise<void> {
  app.post(
    '/users/invitations',
    {
      config: {permission: 'users.manage'},
      schema: {
        summary: 'Invite a user by mail',
        body: invitationRequestSchema,
        response: {200: invitationSchema},
      },
    },
    ({auth, body}) => inviteUser(app, auth.orgId, body),
  );

  app.post(
    '/users/invitations/:id/resend',
    {
      config: {permission: 'users.manage'},
      schema: {
        summary: 'Mail a new code, which replaces the previous one',
        params: idParamsSchema,
        response: {200: invitationSchema},
      },
    },
    ({auth, params}) => resendInvitation(app, auth.orgId, params.id),
  );

  app.delete(
    '/users/invitations/:id',
    {
      config: {permission: 'users.manage'},
      schema: {
        summary: 'Revoke an invitation',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({auth, params}, reply) => {
      await revokeInvitation(app, auth.orgId, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/inspect-invitation',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Describe an invitation without using its code',
        body: invitationCodeRequestSchema,
        response: {200: invitationSummarySchema},
      },
    },
    async ({body, ip}) => {
      const {organisationName, email, role} = await findInvitationByCode(
        app,
        body.invitationCode,
        ip,
      );
      return {organisationName, email, role};
    },
  );
}
