import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  makeOptional,
  PAYLOAD_SCHEMAS,
  PUSH_COLLECTIONS,
} from '../../documents';
import type {MalformedItem, ParsedItem} from '../pushBatch.types';
import {createInvalidOutcome} from './outcomes';

const MAX_REPORTED_ISSUE_COUNT = 5;

const pushItemSchema = z.object({
  id: idSchema,
  collection: z.enum(PUSH_COLLECTIONS),
  docId: idSchema,
  op: z.enum(['upsert', 'delete']),
  payload: z.unknown().optional(),
});

const deletePayloadSchema = z
  .object({updatedAt: makeOptional(instantSchema)})
  .nullish();

export const PUSH_ITEM_SCHEMAS = {
  ...PAYLOAD_SCHEMAS,
  envelope: pushItemSchema,
  delete: deletePayloadSchema,
};

function createMalformedItem(
  id: string,
  rootName: string,
  error: z.ZodError,
): MalformedItem {
  const message = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => `${[rootName, ...issue.path].join('.')}: ${issue.message}`)
    .join('; ');
  return {
    id,
    idempotencyKey: idSchema.safeParse(id).data,
    op: 'malformed',
    outcome: createInvalidOutcome('validation_failed', message),
  };
}

/** parsePushItem with equivalent `schemas`: the server passes compiled ones, which Hermes and the browser's CSP rule out. */
export function parsePushItemWith(
  schemas: typeof PUSH_ITEM_SCHEMAS,
  item: unknown,
): ParsedItem {
  const sentId = (item as {id?: unknown} | null | undefined)?.id;
  const id = typeof sentId === 'string' ? sentId : '';
  const envelope = schemas.envelope.safeParse(item);
  if (!envelope.success) {
    return createMalformedItem(id, 'item', envelope.error);
  }
  const {id: idempotencyKey, collection, docId, op} = envelope.data;
  const payloadSchema = schemas[op === 'delete' ? op : collection];
  const {data: payload, error} = payloadSchema.safeParse(envelope.data.payload);
  if (error) {
    return createMalformedItem(id, 'payload', error);
  }
  return op === 'delete'
    ? {id, idempotencyKey, collection, docId, op, updatedAt: payload?.updatedAt}
    : ({id, idempotencyKey, collection, docId, op, payload} as ParsedItem);
}

/** Validates any JSON value as a push item. Never throws. */
export function parsePushItem(item: unknown): ParsedItem {
  return parsePushItemWith(PUSH_ITEM_SCHEMAS, item);
}
