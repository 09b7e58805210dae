import {
  changePasswordRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
} from '@frondlet/core/auth';
import type {ApiInstance} from '../http/http.types';
import {NO_CONTENT_RESPONSE} from '../http/schemas';
import {
  changePassword,
  ISSUE_RESET_CODE_TASK,
  issueResetCode,
  requestPasswordReset,
  resetPassword,
} from './passwords.service';

export default async function registerPasswordRoutes(
  app: ApiInstance,
): Promise<void> {
  app.jobRunner.registerTask<{userId?: string}>(
    ISSUE_RESET_CODE_TASK,
    async ({userId}) => {
      if (userId) {
        await issueResetCode(app, userId);
      }
    },
  );

  app.post(
    '/auth/request-password-reset',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Mail a reset code if the address has an active account',
        body: resetCodeRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({body, ip}, reply) => {
      await requestPasswordReset(app, body.email, ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Set a password with a reset code and end all sessions',
        body: resetPasswordRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({body, ip}, reply) => {
      await resetPassword(app, body, ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/change-password',
    {
      config: {permission: 'account.manageOwn'},
      schema: {
        summary: 'Change the password and end the other sessions',
        body: changePasswordRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({auth, body}, reply) => {
      await changePassword(app, auth, body);
      return reply.status(204).send();
    },
  );
}
