import type {
  ConditionEntryFields,
  Customer,
  Organisation,
  Plant,
  RentalFields,
  RentalSide,
  SignatureSnapshot,
  Species,
} from '../documents';
import {computeAmountDue} from './rental.rules';

interface SnapshotSources {
  organisation: Organisation;
  rental: Partial<RentalFields>;
  customer?: Pick<Customer, 'name'>;
  plant?: Pick<Plant, 'code'>;
  species?: Pick<Species, 'commonName'>;
  condition?: Partial<ConditionEntryFields>;
}

/** Collects the values that the customer confirms by signing `side`. */
export function createSignatureSnapshot(
  side: RentalSide,
  {organisation, rental, customer, plant, species, condition}: SnapshotSources,
): SignatureSnapshot {
  const {startDate, dailyRate} = rental;
  const returnDate = side === 'return' ? rental.returnDate : undefined;
  const location =
    side === 'return' ? rental.returnLocation : rental.deliveryLocation;
  return {
    organisationName: organisation.name,
    organisationAddress: organisation.address,
    customerName: customer?.name,
    plantCode: plant?.code,
    speciesName: species?.commonName,
    placement: rental.placement,
    startDate,
    plannedReturnDate: rental.plannedReturnDate,
    returnDate,
    dailyRate,
    amountDue:
      dailyRate && startDate && returnDate
        ? computeAmountDue(dailyRate, startDate, returnDate)
        : undefined,
    currency: organisation.currency,
    plantRating: condition?.plantRating,
    potRating: condition?.potRating,
    conditionNote: condition?.note,
    address: location?.address,
    terms: organisation.rentalTerms,
  };
}

/** Adds the values that every receipt needs. An optional text that `pushed` lacks was not displayed, and stays absent. */
export function completeSignatureSnapshot(
  pushed: SignatureSnapshot | undefined,
  current: SignatureSnapshot,
): SignatureSnapshot {
  const pushedEntries = Object.entries(pushed ?? {}).filter(
    ([, value]) => value !== undefined,
  );
  if (pushedEntries.length === 0) {
    return current;
  }
  return {
    ...current,
    organisationAddress: undefined,
    placement: undefined,
    conditionNote: undefined,
    address: undefined,
    terms: undefined,
    ...Object.fromEntries(pushedEntries),
  };
}
