import type {ConditionEntryFields, Rental, RentalSide} from '../../documents';
import {
  completeSignatureSnapshot,
  createSignatureSnapshot,
  listMissingDocumentation,
} from '../../rentals';
import type {PushOutcome} from '../protocol.types';
import {createInvalidOutcome} from './outcomes';
import type {PushContext} from './pushContext.types';
import {checkReferences} from './referenceChecks';

function findCondition(
  {documents, pendingItems}: PushContext,
  conditionId: string | undefined,
): ConditionEntryFields | undefined {
  return conditionId === undefined
    ? undefined
    : (documents.get('conditionEntries', conditionId) ??
        pendingItems.peekConditionEntry(conditionId));
}

/** True when the condition entry was recorded for another plant, rental or side. */
function isConditionUnrelated(
  context: PushContext,
  rental: Rental,
  side: RentalSide,
): boolean {
  if (side === 'return' && rental.returnConditionId === rental.outConditionId) {
    return true;
  }
  const {plantId = rental.plantId, rentalId = rental.id} =
    findCondition(context, rental[`${side}ConditionId`]) ?? {};
  return (
    rentalId !== rental.id ||
    (plantId !== rental.plantId && plantId !== rental.originalPlantId)
  );
}

/** Returns the refusal, or undefined when `sides` are fully documented and every reference exists. */
export function checkDocumentation(
  context: PushContext,
  rental: Rental,
  sides: readonly RentalSide[],
): PushOutcome | undefined {
  for (const side of sides) {
    const missingItems = listMissingDocumentation(rental, side);
    if (missingItems.length > 0) {
      return createInvalidOutcome(
        'missing_documentation',
        `side=${side} lacks a valid ${missingItems.join(', ')}`,
      );
    }
    if (isConditionUnrelated(context, rental, side)) {
      return createInvalidOutcome(
        'missing_documentation',
        `${side}ConditionId=${rental[`${side}ConditionId`]} names the condition entry of another plant, rental or side`,
      );
    }
  }
  return checkReferences(context, 'rentals', rental);
}

/** Fills what the client omitted of each snapshot from the current data. */
export function fillSnapshots(
  context: PushContext,
  rental: Rental,
  sides: readonly RentalSide[],
): Rental {
  const {documents, organisation} = context;
  const completedRental = {...rental};
  for (const side of sides) {
    const signature = rental[`${side}Signature`];
    if (signature) {
      const plant = documents.get('plants', rental.plantId);
      const currentSnapshot = createSignatureSnapshot(side, {
        organisation,
        rental,
        plant,
        // The species is the only source that costs the server another query.
        species: signature.snapshot?.speciesName
          ? undefined
          : documents.get('species', plant?.speciesId),
        customer: documents.get('customers', rental.customerId),
        condition: findCondition(context, rental[`${side}ConditionId`]),
      });
      completedRental[`${side}Signature`] = {
        ...signature,
        snapshot: completeSignatureSnapshot(
          signature.snapshot,
          currentSnapshot,
        ),
      };
    }
  }
  return completedRental;
}
