import {clampInstant} from '../../dates';
import type {DocumentOf, PushCollection} from '../../documents';
import type {Permission} from '../../permissions';
import type {PushOutcome} from '../protocol.types';
import type {DeleteItem} from '../pushBatch.types';
import {
  checkLastWrite,
  recordAuditEvent,
  rejectVersion,
} from './documentWrites';
import {checkPermission, createInvalidOutcome, OK_OUTCOME} from './outcomes';
import type {PushContext} from './pushContext.types';

const DELETE_PERMISSIONS: Partial<Record<PushCollection, Permission>> = {
  species: 'species.delete',
  plants: 'plants.delete',
  customers: 'customers.delete',
  rentals: 'rentals.write',
  careEntries: 'entries.deleteOwn',
  conditionEntries: 'entries.deleteOwn',
};

function checkDeletable(
  context: PushContext,
  item: DeleteItem,
  stored: DocumentOf<PushCollection>,
): PushOutcome | undefined {
  const {actor, documents} = context;
  if ('lenderUserId' in stored && stored.outSignature) {
    return createInvalidOutcome(
      'invalid_transition',
      `a signed rental with state=${stored.state} cannot be deleted`,
    );
  }
  const refusal =
    'userId' in stored &&
    stored.userId !== actor.userId &&
    checkPermission(actor.role, 'entries.deleteAny');
  if (refusal) {
    return refusal;
  }
  return documents.isReferenced(item)
    ? rejectVersion(
        context,
        item.collection,
        stored,
        'in_use',
        `other documents reference ${item.collection} id=${item.docId}`,
      )
    : undefined;
}

export function deleteDocument(
  context: PushContext,
  item: DeleteItem,
): PushOutcome {
  const {actor, documents, currentTime} = context;
  const {collection, docId} = item;
  const permission = DELETE_PERMISSIONS[collection];
  const refusal = permission
    ? checkPermission(actor.role, permission)
    : createInvalidOutcome('forbidden', `${collection} cannot be deleted`);
  const stored = documents.get(collection, docId);
  if (refusal || !stored || stored.deleted) {
    return refusal ?? OK_OUTCOME;
  }
  // Entries are never edited, so their deletion cannot be stale.
  const deletedAt = 'capturedAt' in stored ? undefined : item.updatedAt;
  const tombstone = {
    ...stored,
    deleted: true,
    updatedAt: clampInstant(
      deletedAt ?? currentTime,
      stored.updatedAt,
      currentTime,
    ),
  };
  const outcome =
    checkDeletable(context, item, stored) ??
    checkLastWrite(
      context,
      collection,
      tombstone,
      deletedAt ?? tombstone.updatedAt,
    );
  if (outcome) {
    return outcome;
  }
  documents.set(collection, tombstone);
  recordAuditEvent(context, {
    action: 'delete',
    collection,
    docId,
    previous: stored,
  });
  return OK_OUTCOME;
}
