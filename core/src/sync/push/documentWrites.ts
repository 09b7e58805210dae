import {
  createAuditEvent,
  listChangedFields,
  type AuditedChange,
} from '../../audit';
import {clampInstant, type Instant} from '../../dates';
import type {
  ConflictReason,
  DocumentOf,
  OrganisationDocument,
  Plant,
  PushCollection,
} from '../../documents';
import {createSuffixedCode} from '../../plants';
import type {PushOutcome} from '../protocol.types';
import {removeErasedData} from './erasedData';
import {createConflictOutcome, OK_OUTCOME} from './outcomes';
import type {PushContext} from './pushContext.types';
import {checkReferences} from './referenceChecks';
import {listReferences} from './references';

type ChangeDescription = Pick<AuditedChange, 'action' | 'conflictReason'>;

interface Timestamps {
  createdAt?: Instant;
  updatedAt?: Instant;
}

/** Returns the identity and timestamps of a new version. Times in the future are clamped. */
export function createVersionFields(
  {organisation, currentTime}: PushContext,
  docId: string,
  {updatedAt = currentTime, createdAt = updatedAt}: Timestamps,
  stored?: Timestamps,
): OrganisationDocument & {createdAt: Instant} {
  return {
    id: docId,
    orgId: organisation.id,
    createdAt:
      stored?.createdAt ?? clampInstant(createdAt, undefined, currentTime),
    updatedAt: clampInstant(updatedAt, stored?.updatedAt, currentTime),
  };
}

export function recordAuditEvent(
  context: PushContext,
  change: AuditedChange,
): void {
  context.auditEvents.push(
    createAuditEvent({...change, userId: context.actor.userId}),
  );
}

/** Gives the plant a suffixed code when another plant holds its code. */
export function ensureUniqueCode(context: PushContext, plant: Plant): Plant {
  const isCodeTaken = (code: string): boolean =>
    context.documents.isCodeTaken(code, plant.id);
  return isCodeTaken(plant.code)
    ? {
        ...plant,
        code: createSuffixedCode(plant.code, isCodeTaken),
        requestedCode: plant.code,
      }
    : plant;
}

/** Stores a version, audits it when `change` is given, and restores the tombstones that it references. */
export function saveDocument<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  document: DocumentOf<Name>,
  change?: ChangeDescription,
): void {
  const docId = document.id;
  const next = removeErasedData(context, collection, document);
  if (change) {
    const previous = context.documents.get(collection, docId);
    const isUnchanged =
      change.action === 'update' &&
      listChangedFields(previous ?? {}, next).length === 0;
    if (!isUnchanged) {
      recordAuditEvent(context, {...change, collection, docId, previous, next});
    }
  }
  context.documents.set(collection, next);
  for (const reference of listReferences(collection, next)) {
    const target = context.documents.getTombstone(
      reference.collection,
      reference.docId,
    );
    if (target) {
      const restored = {...target, deleted: undefined};
      saveDocument(
        context,
        reference.collection,
        'code' in restored ? ensureUniqueCode(context, restored) : restored,
        {action: 'restore', conflictReason: 'in_use'},
      );
    }
  }
}

/** Keeps a version that lost a conflict in the audit log, and leaves the stored one unchanged. */
export function rejectVersion<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  version: DocumentOf<Name>,
  conflictReason: ConflictReason,
  message: string,
): PushOutcome {
  recordAuditEvent(context, {
    action: 'conflict',
    conflictReason,
    collection,
    docId: version.id,
    previous: context.documents.get(collection, version.id),
    next: removeErasedData(context, collection, version),
  });
  return createConflictOutcome(conflictReason, message);
}

/** Applies last write wins: returns the item's outcome when the stored version is newer. */
export function checkLastWrite<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  version: DocumentOf<Name>,
  pushedUpdatedAt: Instant,
): PushOutcome | undefined {
  const stored = context.documents.get(collection, version.id);
  if (!stored || pushedUpdatedAt >= stored.updatedAt) {
    return undefined;
  }
  if (
    stored.deleted === version.deleted &&
    listChangedFields(stored, version).length === 0
  ) {
    return OK_OUTCOME;
  }
  return rejectVersion(
    context,
    collection,
    version,
    'stale_write',
    `updatedAt=${pushedUpdatedAt} precedes the stored updatedAt=${stored.updatedAt}`,
  );
}

export function describeUpsert(
  stored: OrganisationDocument | undefined,
): ChangeDescription {
  if (!stored) {
    return {action: 'create'};
  }
  return {action: stored.deleted ? 'restore' : 'update'};
}

/** Stores an ordinary edit, subject to last write wins and to its references. */
export function saveEdit<Name extends PushCollection>(
  context: PushContext,
  collection: Name,
  version: DocumentOf<Name>,
  pushedUpdatedAt: Instant,
  change = describeUpsert(context.documents.get(collection, version.id)),
): PushOutcome {
  const outcome =
    checkLastWrite(context, collection, version, pushedUpdatedAt) ??
    checkReferences(context, collection, version);
  if (!outcome) {
    saveDocument(context, collection, version, change);
  }
  return outcome ?? OK_OUTCOME;
}
