import type {Plant} from '../../documents';
import {changePlantStatus, isPlantEventAllowed} from '../../plants';
import type {PushOutcome} from '../protocol.types';
import type {UpsertItem} from '../pushBatch.types';
import {
  checkLastWrite,
  createVersionFields,
  describeUpsert,
  ensureUniqueCode,
  rejectVersion,
  saveDocument,
  saveEdit,
} from './documentWrites';
import {
  checkPermission,
  createConflictOutcome,
  createInvalidOutcome,
  OK_OUTCOME,
} from './outcomes';
import type {PushContext} from './pushContext.types';
import {checkReferences} from './referenceChecks';

export function upsertSpecies(
  context: PushContext,
  {docId, payload}: UpsertItem<'species'>,
): PushOutcome {
  const stored = context.documents.get('species', docId);
  const species = {
    ...payload,
    ...createVersionFields(context, docId, payload, stored),
    createdBy: stored?.createdBy ?? context.actor.userId,
  };
  return saveEdit(context, 'species', species, payload.updatedAt);
}

export function upsertCustomer(
  context: PushContext,
  {docId, payload}: UpsertItem<'customers'>,
): PushOutcome {
  const stored = context.documents.get('customers', docId);
  const customer = {
    ...payload,
    ...createVersionFields(context, docId, payload, stored),
    erasedAt: stored?.erasedAt,
  };
  return customer.erasedAt
    ? rejectVersion(
        context,
        'customers',
        customer,
        'stale_write',
        `customerId=${docId} was erased at ${customer.erasedAt}`,
      )
    : saveEdit(context, 'customers', customer, payload.updatedAt);
}

function retirePlant(
  context: PushContext,
  plant: Plant,
  {payload}: UpsertItem<'plants'>,
): PushOutcome {
  if (!isPlantEventAllowed(plant.status, 'retire')) {
    return createInvalidOutcome(
      'invalid_transition',
      `a plant with status=${plant.status} cannot be retired`,
    );
  }
  saveDocument(
    context,
    'plants',
    changePlantStatus(plant, 'retired', payload.updatedAt, context.currentTime),
    {action: 'retire'},
  );
  return OK_OUTCOME;
}

/** Stores every field but the code: a new plant gets a suffix, and an existing one keeps its code. */
function saveDuplicatePlant(
  context: PushContext,
  plant: Plant,
  stored: Plant | undefined,
): PushOutcome {
  const conflictReason = 'duplicate_plant_code';
  const message = `another plant has code=${plant.code}`;
  if (!stored || stored.deleted) {
    saveDocument(context, 'plants', ensureUniqueCode(context, plant), {
      ...describeUpsert(stored),
      conflictReason,
    });
    return createConflictOutcome(conflictReason, message);
  }
  const {code, requestedCode} = stored;
  saveDocument(
    context,
    'plants',
    {...plant, code, requestedCode},
    {action: 'update'},
  );
  return plant.code === requestedCode
    ? createConflictOutcome(conflictReason, message)
    : rejectVersion(context, 'plants', plant, conflictReason, message);
}

export function upsertPlant(
  context: PushContext,
  item: UpsertItem<'plants'>,
): PushOutcome {
  const {docId, payload} = item;
  const stored = context.documents.get('plants', docId);
  const isRetireAction =
    payload.status === 'retired' &&
    (!stored || (stored.status !== 'retired' && !payload.retiredAt));
  const refusal =
    isRetireAction && checkPermission(context.actor.role, 'plants.retire');
  if (refusal) {
    return refusal;
  }
  if (isRetireAction && stored) {
    return stored.deleted ? OK_OUTCOME : retirePlant(context, stored, item);
  }
  const versionFields = createVersionFields(context, docId, payload, stored);
  const plant: Plant = {
    ...payload,
    ...versionFields,
    status: stored?.status ?? (isRetireAction ? 'retired' : 'available'),
    statusChangedAt: stored?.statusChangedAt,
    retiredAt: isRetireAction ? versionFields.updatedAt : stored?.retiredAt,
    currentRentalId: stored?.currentRentalId,
    rentalCount: stored?.rentalCount ?? 0,
    requestedCode:
      stored?.code === payload.code ? stored.requestedCode : undefined,
    createdBy: stored?.createdBy ?? context.actor.userId,
  };
  const outcome =
    checkLastWrite(context, 'plants', plant, payload.updatedAt) ??
    checkReferences(context, 'plants', plant);
  if (outcome) {
    return outcome;
  }
  if (context.documents.isCodeTaken(plant.code, docId)) {
    return saveDuplicatePlant(context, plant, stored);
  }
  saveDocument(context, 'plants', plant, describeUpsert(stored));
  return OK_OUTCOME;
}
