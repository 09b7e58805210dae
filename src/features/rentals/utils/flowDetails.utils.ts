import type {CalendarDate} from '@frondlet/core/dates';
import type {Location, RentalSide} from '@frondlet/core/documents';
import {parseMoneyInput} from '@frondlet/core/money';
import {createId} from '../../../services/id.utils';
import type {
  Evidence,
  FlowDetails,
  FlowReferences,
  FlowValues,
  PlantTerms,
} from '../flow.types';

const EMPTY_EVIDENCE: Evidence = {
  photoIds: [],
  condition: {},
  exceptionsByPlantId: {},
};

export function createEmptyDetails(today: CalendarDate): FlowDetails {
  return {
    defaultDate: today,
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

/**
 * Plants that stay selected keep their terms. A new one takes the shared terms, else the
 * rate of a selected plant of its species, else its species' default.
 */
export function selectOutPlants(
  details: FlowDetails,
  plantIds: readonly string[],
  {plants, species}: FlowReferences,
): FlowDetails {
  const selectedPlants = new Map(
    details.outPlants.map(outPlant => [outPlant.plantId, outPlant]),
  );
  const getSpeciesId = (plantId: string): string =>
    plants.get(plantId)?.speciesId ?? '';
  const ratesBySpeciesId = new Map(
    details.outPlants.map(({plantId, dailyRate}) => [
      getSpeciesId(plantId),
      dailyRate,
    ]),
  );
  return {
    ...details,
    outPlants: plantIds.map(
      plantId =>
        selectedPlants.get(plantId) ?? {
          plantId,
          rentalId: createId(),
          dailyRate:
            ratesBySpeciesId.get(getSpeciesId(plantId)) ??
            species.get(getSpeciesId(plantId))?.defaultDailyRate ??
            '',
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

/** A photo or a signature shows that the flow got as far as the customer's site. */
export function hasEvidence({details, signature}: FlowValues): boolean {
  return listPhotoIds(details).length > 0 || signature !== undefined;
}

/** Moves the dates that the user has not changed to `today`. */
export function refreshDefaultDates(
  details: FlowDetails,
  today: CalendarDate,
): FlowDetails {
  const {defaultDate, startDate, returnDate} = details;
  return {
    ...details,
    defaultDate: today,
    startDate: startDate === defaultDate ? today : startDate,
    returnDate: returnDate === defaultDate ? today : returnDate,
  };
}

/** Drops the device's position, which is not the customer's while a flow is prepared elsewhere. */
export function extractTypedLocation({address, source}: Location): Location {
  return source === 'manual' ? {address, source} : {source: 'none'};
}

/** An empty rate is missing, not invalid. */
export function hasInvalidRate({dailyRate = ''}: Partial<PlantTerms>): boolean {
  return dailyRate.trim() !== '' && parseMoneyInput(dailyRate) === undefined;
}
