import {getDateInTimeZone} from '../../dates';
import type {Rental, RentalFields, RentalSide} from '../../documents';
import type {UpsertItem} from '../pushBatch.types';
import {createVersionFields} from './documentWrites';
import type {PushContext} from './pushContext.types';

// Each function builds the version that one kind of change would store, from that change's own fields.

export type RentalItem = UpsertItem<'rentals'>;

/** Returns a draft with the pushed handover fields and no return. */
export function createHandoverVersion(
  context: PushContext,
  {docId, payload}: RentalItem,
  stored: Rental | undefined,
): Rental {
  return {
    ...payload,
    ...createVersionFields(context, docId, payload, stored),
    state: 'draft',
    lenderUserId:
      stored && !hasNewSignature(payload, stored, 'out')
        ? stored.lenderUserId
        : context.actor.userId,
    returnDate: undefined,
    returnedAt: undefined,
    returnLocation: undefined,
    returnPhotoIds: [],
    returnConditionId: undefined,
    returnSignature: undefined,
    returnSignatureGroupId: undefined,
  };
}

/** Adds the pushed return fields to `rental`. */
export function createReturnVersion(
  context: PushContext,
  {docId, payload}: RentalItem,
  rental: Rental,
): Rental {
  const returnedAt =
    payload.returnedAt ??
    payload.returnSignature?.signedAt ??
    context.currentTime;
  const returnDate =
    payload.returnDate ??
    getDateInTimeZone(returnedAt, context.organisation.timeZone);
  const {startDate = returnDate} = rental;
  // A plant may come back before its start date, and a correction may move that date past a
  // return signed offline. Only a date entered before the start date that the client knew is refused.
  const isDateRefused =
    payload.returnDate !== undefined &&
    payload.returnDate < (payload.startDate ?? startDate);
  return {
    ...rental,
    ...createVersionFields(context, docId, payload, rental),
    returnDate:
      returnDate < startDate && !isDateRefused ? startDate : returnDate,
    returnedAt,
    returnRecordedAt:
      returnedAt > context.currentTime ? context.currentTime : undefined,
    returnLocation: payload.returnLocation,
    returnPhotoIds: payload.returnPhotoIds,
    returnConditionId: payload.returnConditionId,
    returnSignature: payload.returnSignature,
    returnSignatureGroupId: payload.returnSignatureGroupId,
    returnUserId: context.actor.userId,
  };
}

/** Changes the two fields that stay editable after the handover is signed. */
export function createAmendedVersion(
  context: PushContext,
  {docId, payload}: RentalItem,
  rental: Rental,
): Rental {
  return {
    ...rental,
    ...createVersionFields(context, docId, payload, rental),
    plannedReturnDate: payload.plannedReturnDate ?? rental.plannedReturnDate,
    placement: payload.placement,
  };
}

/** True when `pushed` carries a signature for `side` that `stored` does not hold. */
export function hasNewSignature(
  pushed: RentalFields,
  stored: Rental | undefined,
  side: RentalSide,
): boolean {
  const pushedSignature = pushed[`${side}Signature`];
  const storedSignature = stored?.[`${side}Signature`];
  if (!pushedSignature || !storedSignature) {
    return pushedSignature !== undefined;
  }
  // Erasure removes imageId, so its absence proves nothing.
  const {imageId = pushedSignature.imageId, signedAt} = storedSignature;
  return (
    pushedSignature.signedAt !== signedAt ||
    (pushedSignature.imageId ?? imageId) !== imageId
  );
}
