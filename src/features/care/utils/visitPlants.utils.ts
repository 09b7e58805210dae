import type {CareSchedule} from '@frondlet/core/care';
import type {CalendarDate} from '@frondlet/core/dates';
import type {Plant} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {compareKeys, createSortKey, normalizeName} from '@frondlet/core/text';
import type {
  RentalSummary,
  ResidentCollections,
} from '../../../services/documents/documents.types';
import type {EntryTarget} from '../care.types';

const COLLECTED_GROUP_KEY = '\uffff';

export interface VisitPlant {
  plant: Plant;
  /** Absent for a selected plant that has been collected since the visit began. */
  rental?: RentalSummary;
  /** Equal for plants with the same address and placement; sorts the groups. */
  groupKey: string;
}

/** A group's heading has the first plant's fields and `groupPlants`. */
export interface VisitRow extends VisitPlant {
  groupPlants?: VisitPlant[];
}

function createGroupKey({deliveryLocation, placement}: RentalSummary): string {
  return [deliveryLocation.address, placement]
    .map((text = '') => createSortKey(normalizeName(text)))
    .join('\0');
}

/** Lists the customer's rented plants by address, placement and code. */
export function listVisitPlants(
  customerId: string,
  {plants, openRentals}: Pick<ResidentCollections, 'plants' | 'openRentals'>,
): VisitPlant[] {
  const visitPlants: (VisitPlant & {sortKey: string})[] = [];
  for (const rental of openRentals.values()) {
    const plant =
      rental.customerId === customerId &&
      rental.state === 'active' &&
      plants.get(rental.plantId);
    if (plant) {
      const groupKey = createGroupKey(rental);
      const sortKey = `${groupKey}\0${createSortKey(plant.code)}\0${plant.id}`;
      visitPlants.push({plant, rental, groupKey, sortKey});
    }
  }
  return visitPlants.sort((left, right) =>
    compareKeys(left.sortKey, right.sortKey),
  );
}

/** Appends the selected plants that `visitPlants` no longer holds. */
export function includeCollectedPlants(
  visitPlants: readonly VisitPlant[],
  targets: readonly EntryTarget[],
  plants: ResidentCollections['plants'],
): VisitPlant[] {
  const listedIds = new Set(visitPlants.map(({plant}) => plant.id));
  return visitPlants.concat(
    targets.flatMap(({plantId}) => {
      const plant = !listedIds.has(plantId) && plants.get(plantId);
      return plant ? {plant, groupKey: COLLECTED_GROUP_KEY} : [];
    }),
  );
}

/** Inserts a heading before each run of plants with one groupKey. */
export function createVisitRows(
  visitPlants: readonly VisitPlant[],
): VisitRow[] {
  let groupPlants: VisitPlant[] = [];
  return visitPlants.flatMap(visitPlant => {
    if (visitPlant.groupKey === groupPlants[0]?.groupKey) {
      groupPlants.push(visitPlant);
      return visitPlant;
    }
    groupPlants = [visitPlant];
    return [{...visitPlant, groupPlants}, visitPlant];
  });
}

/** Selects `visitPlants` in order, up to LIMITS.plantsPerAction in total. */
export function addTargets(
  targets: readonly EntryTarget[],
  visitPlants: readonly VisitPlant[],
): {targets: EntryTarget[]; isLimitExceeded: boolean} {
  const selectedIds = new Set(targets.map(({plantId}) => plantId));
  const requestedTargets = targets.concat(
    visitPlants
      .filter(({plant}) => !selectedIds.has(plant.id))
      .map(({plant, rental}) => ({plantId: plant.id, rentalId: rental?.id})),
  );
  return {
    targets: requestedTargets.slice(0, LIMITS.plantsPerAction),
    isLimitExceeded: requestedTargets.length > LIMITS.plantsPerAction,
  };
}

/**
 * Preselects every plant. Past the limit it takes the earliest due of those without
 * care today, so that consecutive visits cover each plant once.
 */
export function preselectTargets(
  visitPlants: readonly VisitPlant[],
  schedulesByPlantId: ReadonlyMap<string, CareSchedule | undefined>,
  today: CalendarDate,
): EntryTarget[] {
  const getSchedule = ({plant}: VisitPlant): CareSchedule =>
    schedulesByPlantId.get(plant.id) ?? {dueDate: today};
  const candidates =
    visitPlants.length <= LIMITS.plantsPerAction
      ? visitPlants
      : visitPlants
          .filter(visitPlant => getSchedule(visitPlant).lastCareDate !== today)
          .sort((left, right) =>
            compareKeys(getSchedule(left).dueDate, getSchedule(right).dueDate),
          );
  return addTargets([], candidates).targets;
}
