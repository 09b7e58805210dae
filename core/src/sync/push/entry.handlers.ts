import {clampInstant} from '../../dates';
import type {CareEntry, DeletionRequest} from '../../documents';
import {anonymizeValues} from '../../erasure';
import {changePlantStatus, getStatusAfterCareEntry} from '../../plants';
import type {PushOutcome} from '../protocol.types';
import type {UpsertItem} from '../pushBatch.types';
import {createVersionFields, saveDocument} from './documentWrites';
import {checkPermission, OK_OUTCOME} from './outcomes';
import type {PushContext} from './pushContext.types';
import {checkReference, checkReferences} from './referenceChecks';

// These documents are append-only: an upsert of an existing id succeeds and changes nothing.

function applyInCareFlag(
  {documents, currentTime}: PushContext,
  entry: CareEntry,
): void {
  const plant = documents.get('plants', entry.plantId);
  if (!plant) {
    return;
  }
  const status = getStatusAfterCareEntry(plant, entry);
  // A repeated flag advances statusChangedAt, so that an entry between the two cannot clear it.
  if (status !== plant.status || (entry.inCare && status === 'inCare')) {
    documents.set(
      'plants',
      changePlantStatus(plant, status, entry.capturedAt, currentTime),
    );
  }
}

export function createEntry(
  context: PushContext,
  {collection, docId, payload}: UpsertItem<'careEntries' | 'conditionEntries'>,
): PushOutcome {
  const {documents, currentTime} = context;
  if (documents.get(collection, docId)) {
    return OK_OUTCOME;
  }
  const entry = {
    id: docId,
    orgId: context.organisation.id,
    userId: context.actor.userId,
    ...payload,
    updatedAt: clampInstant(
      payload.updatedAt ?? payload.capturedAt,
      undefined,
      currentTime,
    ),
  };
  const refusal = checkReferences(context, collection, entry);
  if (refusal) {
    return refusal;
  }
  const rental = documents.getRentalHeader(entry.rentalId);
  if (
    rental &&
    rental.plantId !== entry.plantId &&
    documents.get('rentals', rental.id)?.originalPlantId === entry.plantId
  ) {
    entry.plantId = rental.plantId;
  }
  // An entry names its author and time and is never edited, so it needs no audit event.
  saveDocument(context, collection, entry);
  const isRentalUnconfirmed =
    rental?.state === 'draft' || rental?.state === 'cancelled';
  if ('inCare' in entry && !isRentalUnconfirmed) {
    applyInCareFlag(context, entry);
  }
  return OK_OUTCOME;
}

export function createDeletionRequest(
  context: PushContext,
  {docId, payload}: UpsertItem<'deletionRequests'>,
): PushOutcome {
  const {actor, documents} = context;
  const {subjectType, subjectId} = payload;
  const collection = subjectType === 'user' ? 'users' : 'customers';
  const isOwnRequest = subjectType === 'user' && subjectId === actor.userId;
  const refusal =
    checkPermission(
      actor.role,
      isOwnRequest
        ? 'deletionRequests.createOwn'
        : 'deletionRequests.createAny',
    ) ?? checkReference(context, {collection, docId: subjectId});
  if (refusal || documents.get('deletionRequests', docId)) {
    return refusal ?? OK_OUTCOME;
  }
  const request: DeletionRequest = {
    ...payload,
    ...createVersionFields(context, docId, payload),
    requestedBy: actor.userId,
    state: 'open',
  };
  saveDocument(
    context,
    'deletionRequests',
    documents.get(collection, subjectId)?.erasedAt
      ? anonymizeValues('deletionRequests', request)
      : request,
    {action: 'create'},
  );
  return OK_OUTCOME;
}
