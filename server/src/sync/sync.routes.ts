import {LIMITS} from '@frondlet/core/limits';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@frondlet/core/sync';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import {ApiError} from '../http/ApiError';
import type {ApiInstance} from '../http/http.types';
import {pullChanges} from './pull.service';
import {pushItems} from './push.service';
import {assertSharedHistory} from './restoreDetection';
import {SYNC_COMPRESSION} from './syncCompression';

function assertWithinLimit(name: string, count: number, limit: number): void {
  if (count > limit) {
    throw new ApiError(
      'limit_exceeded',
      `${name}=${count} exceeds the limit of ${limit}`,
      {limit},
    );
  }
}

export default async function registerSyncRoutes(
  app: ApiInstance,
): Promise<void> {
  const {database, pool} = app;

  app.post(
    '/sync/push',
    {
      config: {permission: 'data.sync'},
      bodyLimit: LIMITS.pushByteCount,
      compress: SYNC_COMPRESSION,
      schema: {
        summary: 'Apply a batch of outbox items',
        body: z.compile(pushRequestSchema, {strict: true}),
        response: {200: pushResponseSchema},
      },
    },
    async ({auth, body: {items, lastServerUpdatedAt}}) => {
      assertWithinLimit('items.length', items.length, LIMITS.pushItemCount);
      await assertSharedHistory(database, auth, lastServerUpdatedAt);
      return {results: await pushItems(database, auth, items)};
    },
  );

  app.get(
    '/sync/pull',
    {
      config: {permission: 'data.sync', recordsSync: true},
      compress: SYNC_COMPRESSION,
      schema: {
        summary: 'Get the documents that changed after a cursor',
        querystring: z.compile(pullQuerySchema, {strict: true}),
        response: {200: pullResponseSchema},
      },
    },
    async ({auth, query}, reply) => {
      assertWithinLimit('limit', query.limit ?? 0, LIMITS.pullDocumentCount);
      await assertSharedHistory(database, auth, query.lastServerUpdatedAt);
      const json = await pullChanges(pool, auth, query);
      return (reply as FastifyReply)
        .type('application/json; charset=utf-8')
        .send(json);
    },
  );
}
