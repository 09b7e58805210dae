import type {
  Location,
  RentalFields,
  RentalSide,
} from '@frondlet/core/documents';
import {parseMoneyInput} from '@frondlet/core/money';
import {
  createSignatureSnapshot,
  findStatusConflict,
  listMissingDocumentation,
} from '@frondlet/core/rentals';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {
  FlowDetails,
  FlowLine,
  FlowReferences,
  RequiredItem,
} from '../flow.types';
import {createReplacementTerms, getLatestDate} from './rentalDates.utils';
import {isPreparedDraft} from './savedDraft.utils';

type LineFields = Partial<RentalFields>;

/** Placeholder id of the condition entry that is created on completion. */
const PENDING_CONDITION_ID = 'pending';

function createSharedFields(
  details: FlowDetails,
  side: RentalSide,
): LineFields {
  const {customerId, startDate, plannedReturnDate, returnDate} = details;
  const {photoIds} = details.evidence[side];
  return side === 'out'
    ? {
        customerId,
        startDate,
        plannedReturnDate,
        dailyRate: parseMoneyInput(details.sharedTerms.dailyRate ?? ''),
        outPhotoIds: photoIds,
      }
    : {returnDate, returnPhotoIds: photoIds};
}

function sortByPlantCode(lines: readonly FlowLine[]): FlowLine[] {
  return lines
    .map(line => ({line, key: createSortKey(line.snapshot.plantCode ?? '')}))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({line}) => line);
}

/** Returns the returns, then the handovers, each in natural order of their plant codes. */
export function createFlowLines(
  details: FlowDetails,
  references: FlowReferences,
  location: Location,
): FlowLine[] {
  const {organisation, plants, species, customers, openRentals} = references;

  function createLine(
    side: RentalSide,
    rentalId: string,
    fields: LineFields & {plantId: string},
    unchangedFields?: LineFields,
  ): FlowLine {
    const {plantId} = fields;
    const evidence = details.evidence[side];
    const {note, ...ratings} =
      evidence.exceptionsByPlantId[plantId] ?? evidence.condition;
    const condition = {...ratings, note: note?.trim() || undefined};
    const rental = {...unchangedFields, ...fields};
    const plant = plants.get(plantId);
    const snapshot = createSignatureSnapshot(side, {
      organisation,
      rental: {...rental, deliveryLocation: location, returnLocation: location},
      customer: customers.get(rental.customerId ?? ''),
      plant,
      species: species.get(plant?.speciesId ?? ''),
      condition,
    });
    return {side, rentalId, plantId, fields, condition, snapshot};
  }

  const returnedRentals = details.returnRentalIds.flatMap(
    rentalId => openRentals.get(rentalId) ?? [],
  );
  const returnLines = returnedRentals.map(rental => {
    const {id, plantId, startDate} = rental;
    const {customerId, plannedReturnDate, dailyRate, placement} = rental;
    // A plant that comes back before its rental has started is charged for its first day.
    const returnDate =
      details.returnDate === references.today
        ? getLatestDate([details.returnDate, startDate])
        : details.returnDate;
    return createLine(
      'return',
      id,
      {
        ...createSharedFields(details, 'return'),
        plantId,
        startDate,
        returnDate,
      },
      {customerId, plannedReturnDate, dailyRate, placement},
    );
  });

  const [replacedRental] = returnedRentals;
  const swapDate = returnLines[0]?.fields.returnDate;
  const outLines = details.outPlants.map(outPlant => {
    const {plantId} = outPlant;
    const draftId = details.savedDraft?.rentalIdsByPlantId[plantId];
    return createLine(
      'out',
      draftId && isPreparedDraft(openRentals.get(draftId))
        ? draftId
        : outPlant.rentalId,
      {
        ...createSharedFields(details, 'out'),
        plantId,
        dailyRate: parseMoneyInput(outPlant.dailyRate),
        placement: outPlant.placement.trim() || undefined,
        ...(replacedRental &&
          swapDate &&
          createReplacementTerms(replacedRental, swapDate)),
        ...(location.source === 'manual' && {deliveryLocation: undefined}),
      },
    );
  });
  return [...sortByPlantCode(returnLines), ...sortByPlantCode(outLines)];
}

export function listUnavailableLines(
  lines: readonly FlowLine[],
  {plants}: FlowReferences,
): FlowLine[] {
  return lines.filter(({side, plantId}) => {
    const plant = plants.get(plantId);
    return side === 'out' && (!plant || findStatusConflict(plant));
  });
}

/** Lists what `side` lacks before the customer can sign, and its photo. */
export function listMissingDetails(
  side: RentalSide,
  details: FlowDetails,
  lines: readonly FlowLine[],
  references: FlowReferences,
): Set<RequiredItem> {
  const sideLines = lines.filter(line => line.side === side);
  const sharedLine = {
    fields: createSharedFields(details, side),
    condition: details.evidence[side].condition,
  };
  const missingItems = new Set<RequiredItem>(
    (sideLines.length > 0 ? sideLines : [sharedLine])
      .flatMap(({fields, condition: {plantRating, potRating}}) =>
        listMissingDocumentation(
          {
            ...fields,
            [`${side}ConditionId`]:
              plantRating && potRating && PENDING_CONDITION_ID,
          },
          side,
        ),
      )
      .filter(item => item !== 'signerName' && item !== 'signature'),
  );
  if (!references.customers.has(details.customerId ?? '')) {
    missingItems.add('customer');
  }
  if (sideLines.length === 0) {
    missingItems.add('plant');
  }
  if (side === 'return' && (details.returnDate ?? '') > references.today) {
    missingItems.add('returnDate');
  }
  return missingItems;
}
