import type {ConflictReason, Rental} from '../../documents';
import {getResolutionPermission} from '../../rentals';
import type {PushOutcome} from '../protocol.types';
import {
  checkLastWrite,
  createVersionFields,
  rejectVersion,
  saveEdit,
} from './documentWrites';
import {checkPermission, createInvalidOutcome, OK_OUTCOME} from './outcomes';
import type {PushContext} from './pushContext.types';
import {
  activateRental,
  createRejectionOutcome,
  returnRental,
} from './rentalSigning.handlers';
import {
  createAmendedVersion,
  createHandoverVersion,
  hasNewSignature,
  type RentalItem,
} from './rentalVersions';

/** Answers a backward state change: stale when it predates the stored version, otherwise invalid. */
function refuseTransition(
  context: PushContext,
  item: RentalItem,
  stored: Rental,
): PushOutcome {
  const {state, updatedAt} = item.payload;
  const version = {...createAmendedVersion(context, item, stored), state};
  return (
    checkLastWrite(context, 'rentals', version, updatedAt) ??
    createInvalidOutcome(
      'invalid_transition',
      `state=${stored.state} cannot change to state=${state}`,
    )
  );
}

function saveDraft(
  context: PushContext,
  item: RentalItem,
  stored: Rental | undefined,
): PushOutcome {
  const {state, updatedAt} = item.payload;
  const draft = {...createHandoverVersion(context, item, stored), state};
  return saveEdit(context, 'rentals', draft, updatedAt);
}

function cancelDraft(
  context: PushContext,
  {docId, payload}: RentalItem,
  stored: Rental,
): PushOutcome {
  const {userId, role} = context.actor;
  const refusal =
    stored.conflictReason &&
    checkPermission(role, getResolutionPermission(stored, userId));
  const rental: Rental = {
    ...stored,
    ...createVersionFields(context, docId, payload, stored),
    state: 'cancelled',
    conflictReason: undefined,
  };
  return (
    refusal ??
    saveEdit(context, 'rentals', rental, payload.updatedAt, {action: 'cancel'})
  );
}

function amendRental(
  context: PushContext,
  item: RentalItem,
  stored: Rental,
): PushOutcome {
  const rental = createAmendedVersion(context, item, stored);
  const {startDate = '', plannedReturnDate = ''} = rental;
  return plannedReturnDate < startDate
    ? createInvalidOutcome(
        'validation_failed',
        `plannedReturnDate=${plannedReturnDate} precedes startDate=${startDate}`,
      )
    : saveEdit(context, 'rentals', rental, item.payload.updatedAt);
}

function updateRejectedActivation(
  context: PushContext,
  item: RentalItem,
  stored: Rental,
  conflictReason: ConflictReason,
): PushOutcome {
  const {payload} = item;
  if (payload.state === 'cancelled') {
    return cancelDraft(context, item, stored);
  }
  if (payload.state === 'draft') {
    return amendRental(context, item, stored);
  }
  if (hasNewSignature(payload, stored, 'out')) {
    return activateRental(context, item, stored);
  }
  const outcome =
    payload.state === 'returned'
      ? returnRental(context, item, stored)
      : amendRental(context, item, stored);
  return outcome.status === 'ok'
    ? createRejectionOutcome(conflictReason, stored)
    : outcome;
}

function updateCancelledRental(
  context: PushContext,
  item: RentalItem,
  stored: Rental,
): PushOutcome {
  const {payload} = item;
  if (payload.state === 'cancelled') {
    return OK_OUTCOME;
  }
  if (payload.state !== 'draft' && hasNewSignature(payload, stored, 'out')) {
    return activateRental(context, item, stored);
  }
  // A signed return reopens the cancelled conflict, so that somebody looks at it again.
  return payload.state === 'returned' &&
    hasNewSignature(payload, stored, 'return')
    ? returnRental(context, item, {
        ...stored,
        state: 'draft',
        conflictReason: 'plant_not_available',
      })
    : refuseTransition(context, item, stored);
}

function updateConfirmedRental(
  context: PushContext,
  item: RentalItem,
  stored: Rental,
): PushOutcome {
  const {payload} = item;
  if (payload.state === 'draft' || payload.state === 'cancelled') {
    return refuseTransition(context, item, stored);
  }
  if (hasNewSignature(payload, stored, 'out')) {
    // The audit log keeps any other signature. With a condition check of its own it is a
    // second handover of one draft; without one, it is an ignored change to a signed field.
    const outcome = rejectVersion(
      context,
      'rentals',
      {...createHandoverVersion(context, item, stored), state: 'active'},
      'plant_already_rented',
      `rentalId=${stored.id} was activated with another signature`,
    );
    if (
      payload.state === 'active' &&
      payload.outConditionId !== stored.outConditionId
    ) {
      return outcome;
    }
  }
  if (payload.state === 'returned') {
    return returnRental(context, item, stored);
  }
  return stored.state === 'active'
    ? amendRental(context, item, stored)
    : refuseTransition(context, item, stored);
}

export function upsertRental(
  context: PushContext,
  item: RentalItem,
): PushOutcome {
  const stored = context.documents.get('rentals', item.docId);
  const {state} = item.payload;
  if (stored?.state === 'cancelled') {
    return updateCancelledRental(context, item, stored);
  }
  if (stored && stored.state !== 'draft') {
    return updateConfirmedRental(context, item, stored);
  }
  if (stored?.conflictReason) {
    return updateRejectedActivation(
      context,
      item,
      stored,
      stored.conflictReason,
    );
  }
  if (state === 'active' || state === 'returned') {
    return activateRental(context, item, stored);
  }
  return stored && state === 'cancelled'
    ? cancelDraft(context, item, stored)
    : saveDraft(context, item, stored);
}
