import fastifyCookie from '@fastify/cookie';
import {
  acceptInvitationRequestSchema,
  loginRequestSchema,
  type SessionResponse,
} from '@frondlet/core/auth';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {
  NO_CONTENT_RESPONSE,
  organisationResponseSchema,
  userResponseSchema,
} from '../http/schemas';
import {acceptInvitation} from '../users/invitations.service';
import {deleteExpiredRows, eraseAccount} from './accounts.repository';
import {
  endSession,
  refreshSession,
  SESSION_LIFETIME_MS,
  signIn,
  type Session,
} from './sessions.service';

const COOKIE_NAME = '__Host-refresh_token';
const COOKIE_OPTIONS = {
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
  path: '/',
} as const;

const refreshTokenBodySchema = z
  .object({refreshToken: z.string().max(200).nullish()})
  .nullish();

const SESSION_RESPONSE = {
  200: z.object({
    accessToken: z.string(),
    refreshToken: z.string().optional(),
    user: userResponseSchema,
    organisation: organisationResponseSchema,
  }),
};

function createSessionResponse(
  reply: FastifyReply,
  session: Session,
  useCookie: boolean | null | undefined,
): SessionResponse {
  if (!useCookie) {
    return session;
  }
  reply.setCookie(COOKIE_NAME, session.refreshToken, {
    ...COOKIE_OPTIONS,
    maxAge: SESSION_LIFETIME_MS / 1_000,
  });
  return {...session, refreshToken: undefined};
}

export default async function registerSessionRoutes(
  app: ApiInstance,
): Promise<void> {
  await app.register(fastifyCookie);
  app.jobRunner.registerTask(
    'deleteExpiredRows',
    () => deleteExpiredRows(app.database),
    '17 * * * *',
  );
  app.erasureHandlers.push(async ({database}, {subjectType, subjectId}) => {
    if (subjectType === 'user') {
      await eraseAccount(database, subjectId);
    }
  });

  app.post(
    '/auth/login',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Sign in',
        body: loginRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    async ({body, ip}, reply) =>
      createSessionResponse(reply, await signIn(app, body, ip), body.useCookie),
  );

  app.post(
    '/auth/accept-invitation',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Create the invited account and sign in',
        body: acceptInvitationRequestSchema,
        response: SESSION_RESPONSE,
      },
    },
    async ({body, ip}, reply) => {
      const session = await acceptInvitation(app, body, ip);
      return createSessionResponse(reply, session, body.useCookie);
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Exchange the refresh token in the body or the cookie',
        body: refreshTokenBodySchema,
        response: SESSION_RESPONSE,
      },
    },
    async ({body, cookies}, reply) => {
      const refreshToken = body?.refreshToken || cookies[COOKIE_NAME] || '';
      const session = await refreshSession(app, refreshToken);
      return createSessionResponse(reply, session, !body?.refreshToken);
    },
  );

  app.post(
    '/auth/logout',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'End the session of the refresh token',
        body: refreshTokenBodySchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({body, cookies}, reply) => {
      const refreshToken = body?.refreshToken || cookies[COOKIE_NAME] || '';
      await endSession(app.database, refreshToken);
      if (!body?.refreshToken) {
        reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
      }
      return reply.status(204).send();
    },
  );
}
