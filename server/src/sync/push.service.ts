import {
  applyParsedItems,
  fillMissingAddresses,
  finalizePushResults,
  parsePushItemWith,
  PUSH_ITEM_SCHEMAS,
  type ParsedItem,
  type PushBatchOutput,
  type PushResult,
} from '@frondlet/core/sync';
import * as z from 'zod';
import {isUniqueViolation} from '../database/connection';
import type {Database} from '../database/database.types';
import {runDocumentTransaction, type DocumentTransaction} from '../documents';
import {findAddresses} from '../geo/geo.service';
import type {RequestAuth} from '../http/http.types';
import {BatchingReader} from './BatchingReader';
import {eraseUnreferencedMedia} from './lateMediaErasure';
import {insertPushResults, skipReferenceTrigger} from './push.repository';

type Actor = Pick<RequestAuth, 'orgId' | 'userId' | 'role'>;

const COMPILED_SCHEMAS = Object.fromEntries(
  Object.entries(PUSH_ITEM_SCHEMAS).map(([name, schema]) => [
    name,
    z.compile(schema, {strict: true}),
  ]),
) as typeof PUSH_ITEM_SCHEMAS;

const FIRST_SLICE_LENGTH = 12;
/** Storing an entry takes about this many times as long as evaluating and serialising it. */
const SLICE_GROWTH_FACTOR = 3;

class RefusedVisitItemError extends Error {}

/** Node prepares each slice while PostgreSQL stores the previous one. */
function splitIntoSlices(items: readonly ParsedItem[]): ParsedItem[][] {
  const remainingItems = [...items];
  const slices: ParsedItem[][] = [];
  while (remainingItems.length > 0) {
    const length = FIRST_SLICE_LENGTH * SLICE_GROWTH_FACTOR ** slices.length;
    slices.push(remainingItems.splice(0, length));
  }
  return slices;
}

/** Enqueues the writes of `output`, after which `reader` returns them as stored. */
async function storeOutput(
  transaction: DocumentTransaction,
  reader: BatchingReader,
  output: PushBatchOutput,
): Promise<void> {
  const chunks = transaction.stageWrites(output.writes);
  await transaction.enqueueChunks(
    chunks,
    ({collection, document}) => !reader.getDocument(collection, document.id),
  );
  reader.cacheDocuments(chunks.flat());
  await transaction.appendAuditEvents(output.auditEvents);
}

/** `isNewVisit` declares that the items are new care entries, which no item can reference. */
async function applyItems(
  transaction: DocumentTransaction,
  actor: Actor,
  items: readonly ParsedItem[],
  isNewVisit: boolean,
): Promise<PushResult[]> {
  // For a few items, the statement would cost more than the trigger.
  if (items.length > FIRST_SLICE_LENGTH) {
    await skipReferenceTrigger(transaction);
  }
  const reader = new BatchingReader(transaction, items, isNewVisit);
  const outputs: PushBatchOutput[] = [];
  for (const slice of isNewVisit ? splitIntoSlices(items) : [items]) {
    const output = await reader.evaluateWithData(() =>
      applyParsedItems({
        items: slice,
        reader,
        actor,
        organisation: reader.getDocument('organisations', actor.orgId)!,
        currentTime: transaction.currentTime,
      }),
    );
    // A refused item writes no document, so no constraint would test that it is new.
    if (isNewVisit && output.results.some(({status}) => status !== 'ok')) {
      throw new RefusedVisitItemError();
    }
    await storeOutput(transaction, reader, output);
    outputs.push(output);
  }
  const {results, newResultsByKey} = finalizePushResults(
    items,
    outputs.flatMap(output => output.results),
    reader,
  );
  await insertPushResults(transaction, newResultsByKey);
  await eraseUnreferencedMedia(
    transaction,
    outputs.flatMap(output => output.erasedMediaIds),
  );
  return results;
}

function isCareVisit(items: readonly ParsedItem[]): boolean {
  return (
    items.every(
      item => item.op === 'upsert' && item.collection === 'careEntries',
    ) && new Set(items.map(item => item.idempotencyKey)).size === items.length
  );
}

/** Applies a batch in one transaction, and resolves after the commit. */
export async function pushItems(
  database: Database,
  actor: Actor,
  sentItems: readonly unknown[],
): Promise<PushResult[]> {
  const items = sentItems.map(item =>
    parsePushItemWith(COMPILED_SCHEMAS, item),
  );
  await fillMissingAddresses(items, points => findAddresses(database, points));
  const runAttempt = (isNewVisit: boolean): Promise<PushResult[]> =>
    runDocumentTransaction(database, actor.orgId, transaction =>
      applyItems(transaction, actor, items, isNewVisit),
    );
  if (!isCareVisit(items)) {
    return runAttempt(false);
  }
  // Care entries are new unless a response was lost. Instead of two lookups per
  // item, the primary keys of care_entries and push_results detect a repetition.
  return runAttempt(true).catch(error => {
    if (error instanceof RefusedVisitItemError || isUniqueViolation(error)) {
      return runAttempt(false);
    }
    throw error;
  });
}
