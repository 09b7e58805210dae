import {
  addCalendarDays,
  convertToLocalDate,
  type CalendarDate,
  type Instant,
} from '@frondlet/core/dates';
import type {CareEntry, CareType, Plant} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {ResidentCollections} from '../../../services/documents/documents.types';
import {
  createTextMatcher,
  splitSearchTerms,
} from '../../../shared/utils/textIndex.utils';
import {matchSpecies} from '../../species/utils/species.utils';

export const CARE_SORT_KEYS = [
  'capturedAt',
  'type',
  'speciesName',
  'userName',
] as const;
export type CareSortKey = (typeof CARE_SORT_KEYS)[number];

export type EntryCollections = Pick<
  ResidentCollections,
  'plants' | 'species' | 'users'
>;

export type CareEntryFilter = {
  type?: CareType;
  speciesId?: string;
  userId?: string;
  /** The range is inclusive and in the device's time zone, in which the list shows times. */
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
};

const matchPlant = createTextMatcher(({code}: Plant) => [code]);
const matchNote = createTextMatcher(({note}: CareEntry) => [note]);

function getStartOfDay(date: CalendarDate): Instant {
  return new Date(convertToLocalDate(date).setHours(0)).toISOString();
}

/** Ties break by id. */
export function sortNewestFirst(entries: readonly CareEntry[]): CareEntry[] {
  return [...entries].sort(
    (left, right) =>
      compareKeys(right.capturedAt, left.capturedAt) ||
      compareKeys(right.id, left.id),
  );
}

function matchEntry(
  entry: CareEntry,
  {plants, species}: EntryCollections,
  term: string,
): boolean {
  const plant = plants.get(entry.plantId);
  const plantSpecies = plant && species.get(plant.speciesId);
  return Boolean(
    (plant && matchPlant(plant, term)) ||
    (plantSpecies && matchSpecies(plantSpecies, term)) ||
    (entry.note && matchNote(entry, term)),
  );
}

/** Every word of `searchText` must occur in the plant code, the species' names or the note. */
export function createCareEntryPredicate(
  collections: EntryCollections,
  {type, speciesId, userId, fromDate, toDate}: CareEntryFilter,
  searchText = '',
): (entry: CareEntry) => boolean {
  const {plants} = collections;
  const terms = splitSearchTerms(searchText);
  const startTime = fromDate && getStartOfDay(fromDate);
  const endTime = toDate && getStartOfDay(addCalendarDays(toDate, 1));
  return entry =>
    (!type || entry.type === type) &&
    (!userId || entry.userId === userId) &&
    (!startTime || entry.capturedAt >= startTime) &&
    (!endTime || entry.capturedAt < endTime) &&
    (!speciesId || plants.get(entry.plantId)?.speciesId === speciesId) &&
    terms.every(term => matchEntry(entry, collections, term));
}

/** Reorders the result of sortNewestFirst in linear time. Entries with one name stay newest first. */
export function sortCareEntries(
  entries: readonly CareEntry[],
  {plants, species, users}: EntryCollections,
  {key, order}: {key: CareSortKey; order: 'asc' | 'desc'},
  getTypeLabel: (type: CareType) => string,
): readonly CareEntry[] {
  if (key === 'capturedAt') {
    return order === 'desc' ? entries : [...entries].reverse();
  }
  const getValue = {
    type: ({type}: CareEntry) => type,
    speciesName: ({plantId}: CareEntry) =>
      species.get(plants.get(plantId)?.speciesId ?? '')?.commonName ?? '',
    userName: ({userId}: CareEntry) => users.get(userId)?.displayName ?? '',
  }[key];
  // Values with equal sort keys, such as "Ficus" and "ficus", share one group.
  const groupsByValue = new Map<string, CareEntry[]>();
  const groupsBySortKey = new Map<string, CareEntry[]>();
  for (const entry of entries) {
    const value = getValue(entry);
    let group = groupsByValue.get(value);
    if (!group) {
      const sortKey = createSortKey(
        key === 'type' ? getTypeLabel(entry.type) : value,
      );
      group = groupsBySortKey.get(sortKey) ?? [];
      groupsBySortKey.set(sortKey, group);
      groupsByValue.set(value, group);
    }
    group.push(entry);
  }
  const direction = order === 'asc' ? 1 : -1;
  return [...groupsBySortKey]
    .sort(([leftKey], [rightKey]) => direction * compareKeys(leftKey, rightKey))
    .flatMap(([, group]) => group);
}
