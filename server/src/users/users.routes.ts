import {invitationSchema, userChangesSchema} from '@frondlet/core/users';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema, userResponseSchema} from '../http/schemas';
import {listInvitations} from './invitations.service';
import {listUsers, updateUser} from './users.service';

const userListSchema = z.object({
  users: z.array(
    userResponseSchema.extend({lastSyncAt: z.iso.datetime().optional()}),
  ),
  invitations: z.array(invitationSchema),
});

export default async function registerUserRoutes(
  app: ApiInstance,
): Promise<void> {
  app.get(
    '/users',
    {
      config: {permission: 'users.manage'},
      schema: {
        summary: 'List the users and the open invitations',
        response: {200: userListSchema},
      },
    },
    async ({auth}) => ({
      users: await listUsers(app.database, auth.orgId),
      invitations: await listInvitations(app.database, auth.orgId),
    }),
  );

  app.patch(
    '/users/:id',
    {
      config: {permission: 'users.manage'},
      schema: {
        summary: 'Change a role, deactivate or reactivate',
        params: idParamsSchema,
        body: userChangesSchema,
        response: {200: userResponseSchema},
      },
    },
    ({auth, params, body}) => updateUser(app.database, auth, params.id, body),
  );
}
