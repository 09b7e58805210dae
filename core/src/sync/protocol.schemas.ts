import * as z from 'zod';
import {COLLECTIONS, instantSchema, makeOptional} from '../documents';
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
export type ParsedPushRequest = z.output<typeof pushRequestSchema>;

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
