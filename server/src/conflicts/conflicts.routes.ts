import {
  conflictPageSchema,
  conflictQuerySchema,
  conflictResolutionSchema,
} from '@frondlet/core/conflicts';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema} from '../http/schemas';
import {selectConflictPage} from './conflicts.repository';
import {resolveConflict} from './conflicts.service';

export default async function registerConflictRoutes(
  app: ApiInstance,
): Promise<void> {
  app.get(
    '/conflicts',
    {
      config: {permission: 'conflicts.resolveAny'},
      schema: {
        summary: 'List sync conflicts with their resolutions',
        querystring: conflictQuerySchema,
        response: {200: conflictPageSchema},
      },
    },
    ({auth, query}) => selectConflictPage(app.database, auth, query),
  );

  app.post(
    '/rentals/:id/resolve-conflict',
    {
      config: {permission: 'conflicts.resolveOwn'},
      schema: {
        summary: 'Resolve a rejected activation',
        params: idParamsSchema,
        body: conflictResolutionSchema,
        response: {200: z.object({rental: z.unknown()})},
      },
    },
    async ({auth, params, body}) => ({
      rental: await resolveConflict(app.database, auth, params.id, body),
    }),
  );
}
