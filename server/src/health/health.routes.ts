import * as z from 'zod';
import {ApiError} from '../http/ApiError';
import type {ApiInstance} from '../http/http.types';

export default async function registerHealthRoutes(
  app: ApiInstance,
): Promise<void> {
  app.get(
    '/health',
    {
      config: {permission: 'public'},
      schema: {
        summary: 'Check that the database answers',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await app.pool.query('SELECT 1').catch(() => {
        throw new ApiError(
          'service_unavailable',
          'the database is unavailable',
        );
      });
      return {status: 'ok' as const};
    },
  );

  app.get(
    '/openapi.json',
    {
      config: {permission: 'public'},
      schema: {summary: 'Get this OpenAPI document'},
    },
    async () => app.swagger(),
  );
}
