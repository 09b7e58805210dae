import {
  RENTAL_SIDES,
  type ConflictReason,
  type Rental,
  type RentalSide,
} from '../../documents';
import {
  applyRentalToPlant,
  confirmRental,
  findActivationConflict,
} from '../../rentals';
import type {PushOutcome} from '../protocol.types';
import {rejectVersion, saveDocument} from './documentWrites';
import {anonymizeConditions} from './erasedData';
import {createConflictOutcome, OK_OUTCOME} from './outcomes';
import type {PushContext} from './pushContext.types';
import {checkDocumentation, fillSnapshots} from './rentalDocumentation';
import {
  createHandoverVersion,
  createReturnVersion,
  hasNewSignature,
  type RentalItem,
} from './rentalVersions';

export function createRejectionOutcome(
  conflictReason: ConflictReason,
  {id, plantId}: Rental,
): PushOutcome {
  return createConflictOutcome(
    conflictReason,
    `the activation for plantId=${plantId} is rejected; rentalId=${id} is kept as a draft`,
  );
}

function saveConfirmedRental(
  context: PushContext,
  signedRental: Rental,
): PushOutcome {
  const {documents, currentTime} = context;
  const rental = confirmRental(signedRental);
  saveDocument(context, 'rentals', rental, {
    action: rental.state === 'active' ? 'activate' : 'return',
  });
  const plant = documents.get('plants', rental.plantId);
  if (plant) {
    documents.set('plants', applyRentalToPlant(plant, rental, currentTime));
  }
  return OK_OUTCOME;
}

function findPlantConflict(
  {documents, pendingItems, currentTime}: PushContext,
  {plantId, outSignature}: Rental,
): ConflictReason | undefined {
  const currentRentalId = documents.get('plants', plantId)?.currentRentalId;
  if (currentRentalId) {
    // The return of the plant's current rental may come later in the batch.
    pendingItems.applyUpserts(
      {collection: 'rentals', docId: currentRentalId},
      () => documents.get('plants', plantId)?.status !== 'rented',
    );
  }
  const plant = documents.get('plants', plantId);
  return (
    plant &&
    findActivationConflict(
      plant,
      documents.listRentalPeriods(plantId),
      outSignature?.signedAt ?? currentTime,
      currentTime,
    )
  );
}

/** Stores a signed handover, together with its return when the rental arrives as returned. */
export function activateRental(
  context: PushContext,
  item: RentalItem,
  stored: Rental | undefined,
): PushOutcome {
  const isReturned = item.payload.state === 'returned';
  const sides: readonly RentalSide[] = isReturned ? RENTAL_SIDES : ['out'];
  const handover = createHandoverVersion(context, item, stored);
  const version = isReturned
    ? createReturnVersion(context, item, handover)
    : handover;
  const refusal = checkDocumentation(context, version, sides);
  if (refusal) {
    return refusal;
  }
  const rental = fillSnapshots(context, version, sides);
  anonymizeConditions(context, rental);
  const conflictReason =
    findPlantConflict(context, rental) ??
    (stored?.state === 'cancelled' || stored?.deleted
      ? 'plant_not_available'
      : undefined);
  if (!conflictReason) {
    return saveConfirmedRental(context, rental);
  }
  saveDocument(
    context,
    'rentals',
    {...rental, conflictReason},
    {action: 'conflict', conflictReason},
  );
  return createRejectionOutcome(conflictReason, rental);
}

/** Stores a signed return on an active rental or on a rejected activation. */
export function returnRental(
  context: PushContext,
  item: RentalItem,
  stored: Rental,
): PushOutcome {
  const version = createReturnVersion(context, item, stored);
  if (stored.returnSignature) {
    const isSecondReturn =
      hasNewSignature(version, stored, 'return') ||
      version.returnConditionId !== stored.returnConditionId;
    return isSecondReturn
      ? rejectVersion(
          context,
          'rentals',
          version,
          'rental_already_returned',
          `rentalId=${stored.id} was returned at ${stored.returnedAt}`,
        )
      : OK_OUTCOME;
  }
  const refusal = checkDocumentation(context, version, ['return']);
  if (refusal) {
    return refusal;
  }
  const rental = fillSnapshots(context, version, ['return']);
  anonymizeConditions(context, rental);
  if (!rental.conflictReason) {
    return saveConfirmedRental(context, rental);
  }
  saveDocument(context, 'rentals', rental, {action: 'update'});
  return createRejectionOutcome(rental.conflictReason, rental);
}
