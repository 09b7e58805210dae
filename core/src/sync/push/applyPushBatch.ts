import type {PushCollection} from '../../documents';
import type {Permission} from '../../permissions';
import type {PushOutcome} from '../protocol.types';
import type {
  ParsedItem,
  PushBatchInput,
  PushBatchOutput,
  UpsertItem,
} from '../pushBatch.types';
import {deleteDocument} from './delete.handlers';
import {DocumentOverlay} from './DocumentOverlay';
import {createDeletionRequest, createEntry} from './entry.handlers';
import {ItemScheduler} from './ItemScheduler';
import {
  upsertCustomer,
  upsertPlant,
  upsertSpecies,
} from './masterData.handlers';
import {checkPermission} from './outcomes';
import {parsePushItem} from './parsePushItem';
import type {PushContext} from './pushContext.types';
import {upsertRental} from './rental.handlers';

const WRITE_PERMISSIONS: Record<PushCollection, Permission> = {
  species: 'species.write',
  plants: 'plants.write',
  customers: 'customers.write',
  rentals: 'rentals.write',
  careEntries: 'entries.write',
  conditionEntries: 'entries.write',
  deletionRequests: 'deletionRequests.createOwn',
};

function upsertDocument(context: PushContext, item: UpsertItem): PushOutcome {
  switch (item.collection) {
    case 'species':
      return upsertSpecies(context, item);
    case 'plants':
      return upsertPlant(context, item);
    case 'customers':
      return upsertCustomer(context, item);
    case 'rentals':
      return upsertRental(context, item);
    case 'careEntries':
    case 'conditionEntries':
      return createEntry(context, item);
    case 'deletionRequests':
      return createDeletionRequest(context, item);
  }
}

function applyItem(context: PushContext, item: ParsedItem): PushOutcome {
  switch (item.op) {
    case 'malformed':
      return item.outcome;
    case 'delete':
      return deleteDocument(context, item);
    case 'upsert':
      return (
        checkPermission(
          context.actor.role,
          WRITE_PERMISSIONS[item.collection],
        ) ?? upsertDocument(context, item)
      );
  }
}

/** applyPushBatch for items that parsePushItem has validated. */
export function applyParsedItems({
  items,
  reader,
  actor,
  organisation,
  currentTime,
}: PushBatchInput<ParsedItem>): PushBatchOutput {
  const recordedResults = items.map(({idempotencyKey}) =>
    idempotencyKey ? reader.getRecordedResult?.(idempotencyKey) : undefined,
  );
  const firstItemsByKey = new Map<string | undefined, ParsedItem>();
  items.forEach((item, index) => {
    const key = item.idempotencyKey;
    if (key && !recordedResults[index] && !firstItemsByKey.has(key)) {
      firstItemsByKey.set(key, item);
    }
  });
  const scheduler = new ItemScheduler([...firstItemsByKey.values()], item =>
    applyItem(context, item),
  );
  const context: PushContext = {
    actor,
    organisation,
    currentTime,
    documents: new DocumentOverlay(reader),
    pendingItems: scheduler,
    auditEvents: [],
    erasedMediaIds: [],
  };
  const results = items.map((item, index) => {
    const firstItem = firstItemsByKey.get(item.idempotencyKey) ?? item;
    const recordedResult = recordedResults[index];
    return recordedResult
      ? {...recordedResult, id: item.id}
      : {id: item.id, ...scheduler.resolveOutcome(firstItem)};
  });
  return {
    results,
    writes: context.documents.listWrites(),
    auditEvents: context.auditEvents,
    erasedMediaIds: [...new Set(context.erasedMediaIds)],
  };
}

/** Applies every sync rule to a batch. Pure: the caller stores the output. */
export function applyPushBatch(input: PushBatchInput): PushBatchOutput {
  return applyParsedItems({...input, items: input.items.map(parsePushItem)});
}
