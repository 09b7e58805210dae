import {
  invitationCodeRequestSchema,
  invitationSummarySchema,
} from '@frondlet/core/auth';
import {invitationRequestSchema, invitationSchema} from '@frondlet/core/users';
import {runDocumentTransaction} from '../documents';
import {createNotFoundError} from '../http/ApiError';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema, NO_CONTENT_RESPONSE} from '../http/schemas';
import {
  deleteInvitation,
  findInvitationByCode,
  issueInvitation,
  resendInvitation,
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
    async ({auth, body}) => {
      const {invitation} = await runDocumentTransaction(
        app.database,
        auth.orgId,
        transaction => issueInvitation(transaction, app.settings, body),
      );
      return invitation;
    },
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
    async ({auth, params}) => {
      const {invitation} = await runDocumentTransaction(
        app.database,
        auth.orgId,
        transaction => resendInvitation(transaction, app.settings, params.id),
      );
      return invitation;
    },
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
    async ({auth, params: {id}}, reply) => {
      const invitation = await runDocumentTransaction(
        app.database,
        auth.orgId,
        transaction => deleteInvitation(transaction, {id}),
      );
      if (!invitation) {
        throw createNotFoundError('invitation', id);
      }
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
