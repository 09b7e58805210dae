import * as z from 'zod';
import {
  COLLECTIONS,
  CONFLICT_REASONS,
  INVALID_REASONS,
  instantSchema,
  makeOptional,
} from '../documents';
import {parseClockValue} from './clock.utils';

export const DEFAULT_PULL_LIMIT = 1_000;

const clockValueSchema = z.iso
  .datetime({offset: true})
  .transform(parseClockValue);

/** Each item is validated on its own, so that one bad item never fails the batch. */
export const pushRequestSchema = z.object({
  items: z.array(
    z
      .unknown()
      .describe('{id, collection, docId, op: upsert | delete, payload}'),
  ),
  lastServerUpdatedAt: makeOptional(clockValueSchema),
});

function allowBlank<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z
    .preprocess(value => (value === '' ? undefined : value), schema.optional())
    .optional();
}

export const pullQuerySchema = z.object({
  since: allowBlank(clockValueSchema),
  limit: allowBlank(z.coerce.number().int().min(1)),
  historySince: allowBlank(instantSchema),
  collections: allowBlank(
    z
      .string()
      .transform(names => names.split(','))
      .pipe(z.array(z.enum(COLLECTIONS))),
  ),
  lastServerUpdatedAt: allowBlank(clockValueSchema),
});
export type ParsedPullQuery = z.output<typeof pullQuerySchema>;

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['ok', 'conflict', 'invalid']),
      reason: z.enum([...CONFLICT_REASONS, ...INVALID_REASONS]).optional(),
      message: z.string().optional(),
      serverUpdatedAt: z.string().optional(),
    }),
  ),
});

export const pullResponseSchema = z.object({
  changes: z.record(
    z.enum(COLLECTIONS),
    z.array(
      z.looseObject({
        id: z.string(),
        updatedAt: z.string(),
        serverUpdatedAt: z.string(),
        deleted: z.boolean().optional(),
      }),
    ),
  ),
  nextSince: z.string(),
  hasMore: z.boolean(),
  serverTime: z.string(),
});
