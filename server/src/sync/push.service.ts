import {setImmediate} from 'node:timers/promises';
import {
  applyParsedItems,
  fillMissingAddresses,
  finalizePushResults,
  parsePushItemWith,
  PUSH_ITEM_SCHEMAS,
  type ParsedItem,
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
import {insertPushResults} from './push.repository';

type Actor = Pick<RequestAuth, 'orgId' | 'userId' | 'role'>;

const COMPILED_SCHEMAS = Object.fromEntries(
  Object.entries(PUSH_ITEM_SCHEMAS).map(([name, schema]) => [
    name,
    z.compile(schema, {strict: true}),
  ]),
) as typeof PUSH_ITEM_SCHEMAS;

/** Node prepares the statements of `runNext` while PostgreSQL still executes `statement`. */
async function overlapStatements(
  statement: Promise<void>,
  runNext: () => Promise<void>,
): Promise<void> {
  const tasks = [statement, setImmediate().then(runNext)];
  // Both must have ended before an error causes the rollback, or a write could follow it.
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

async function applyItems(
  transaction: DocumentTransaction,
  actor: Actor,
  items: readonly ParsedItem[],
  assumesNewItems: boolean,
): Promise<PushResult[]> {
  const reader = new BatchingReader(transaction, items, assumesNewItems);
  const output = await reader.evaluateWithData(() =>
    applyParsedItems({
      items,
      reader,
      actor,
      organisation: reader.getDocument('organisations', actor.orgId)!,
      currentTime: transaction.currentTime,
    }),
  );
  if (assumesNewItems && output.results.some(({status}) => status !== 'ok')) {
    // A refused item writes no document, so no constraint would test the assumption.
    return applyItems(transaction, actor, items, false);
  }
  const chunks = transaction.stageWrites(output.writes);
  const writes = chunks.flat();
  const updates = new Set(
    writes.filter(({collection, document}) =>
      reader.getDocument(collection, document.id),
    ),
  );
  reader.cacheDocuments(writes);
  const {results, newResultsByKey} = finalizePushResults(
    items,
    output.results,
    reader,
  );
  await overlapStatements(insertPushResults(transaction, newResultsByKey), () =>
    transaction.storeChunks(chunks, write => !updates.has(write)),
  );
  await transaction.appendAuditEvents(output.auditEvents);
  await eraseUnreferencedMedia(transaction, output.erasedMediaIds);
  return results;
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
  const runAttempt = (assumesNewItems: boolean): Promise<PushResult[]> =>
    runDocumentTransaction(database, actor.orgId, transaction =>
      applyItems(transaction, actor, items, assumesNewItems),
    );
  // Care entries are new unless a response was lost. Instead of two lookups per
  // item, the primary keys of care_entries and push_results detect a repetition.
  const isCareVisit = items.every(
    item => item.op === 'upsert' && item.collection === 'careEntries',
  );
  return runAttempt(isCareVisit).catch(error => {
    if (isCareVisit && isUniqueViolation(error)) {
      return runAttempt(false);
    }
    throw error;
  });
}
