import type {CalendarDate} from '@frondlet/core/dates';
import type {Location, RentalSide} from '@frondlet/core/documents';
import {parseMoneyInput} from '@frondlet/core/money';
import {createId} from '../../../services/id.utils';
import type {
  Evidence,
  FlowDetails,
  FlowReferences,
  PlantTerms,
} from '../flow.types';

const EMPTY_EVIDENCE: Evidence = {
  photoIds: [],
  condition: {},
  exceptionsByPlantId: {},
};

export function createEmptyDetails(today: CalendarDate): FlowDetails {
  return {
    outPlants: [],
    sharedTerms: {},
    startDate: today,
    returnRentalIds: [],
    isRentalFixed: false,
    returnDate: today,
    isCareRequested: false,
    evidence: {out: EMPTY_EVIDENCE, return: EMPTY_EVIDENCE},
  };
}

/** Plants that stay selected keep their terms; a new one takes the shared terms, or its species' rate. */
export function selectOutPlants(
  details: FlowDetails,
  plantIds: readonly string[],
  {plants, species}: FlowReferences,
): FlowDetails {
  const selectedPlants = new Map(
    details.outPlants.map(outPlant => [outPlant.plantId, outPlant]),
  );
  return {
    ...details,
    outPlants: plantIds.map(
      plantId =>
        selectedPlants.get(plantId) ?? {
          plantId,
          rentalId: createId(),
          dailyRate:
            species.get(plants.get(plantId)?.speciesId ?? '')
              ?.defaultDailyRate ?? '',
          placement: '',
          ...details.sharedTerms,
        },
    ),
  };
}

/** Changes the terms of one plant, or of all plants when `plantId` is undefined. */
export function changePlantTerms(
  details: FlowDetails,
  terms: Partial<PlantTerms>,
  plantId?: string,
): FlowDetails {
  // The terms typed for a single plant say nothing about a plant that is added later.
  const isShared = plantId === undefined && details.outPlants.length !== 1;
  return {
    ...details,
    sharedTerms: {...details.sharedTerms, ...(isShared && terms)},
    outPlants: details.outPlants.map(outPlant =>
      plantId === undefined || outPlant.plantId === plantId
        ? {...outPlant, ...terms}
        : outPlant,
    ),
  };
}

/** Returns the text that all plants have for `name`, or undefined when they differ. */
export function getCommonTerm(
  {outPlants, sharedTerms}: FlowDetails,
  name: keyof PlantTerms,
): string | undefined {
  const text = (outPlants[0] ?? sharedTerms)[name] ?? '';
  return outPlants.every(outPlant => outPlant[name] === text)
    ? text
    : undefined;
}

export function changeEvidence(
  details: FlowDetails,
  side: RentalSide,
  changes: Partial<Evidence>,
): FlowDetails {
  const {evidence} = details;
  return {
    ...details,
    evidence: {...evidence, [side]: {...evidence[side], ...changes}},
  };
}

export function listPhotoIds({evidence}: FlowDetails): string[] {
  return Object.values(evidence).flatMap(({photoIds, exceptionsByPlantId}) => [
    ...photoIds,
    ...Object.values(exceptionsByPlantId).flatMap(
      exception => exception?.photoIds ?? [],
    ),
  ]);
}

/** Drops the device's position, which is not the customer's while a flow is prepared elsewhere. */
export function extractTypedLocation({address, source}: Location): Location {
  return source === 'manual' ? {address, source} : {source: 'none'};
}

/** An empty rate is missing, not invalid. */
export function hasInvalidRate({dailyRate = ''}: Partial<PlantTerms>): boolean {
  return dailyRate.trim() !== '' && parseMoneyInput(dailyRate) === undefined;
}
