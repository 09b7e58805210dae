import {
  addCalendarDays,
  convertToLocalDate,
  type CalendarDate,
  type Instant,
} from '@frondlet/core/dates';
import {
  CARE_TYPES,
  type CareEntry,
  type CareType,
  type Plant,
} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {ResidentCollections} from '../../../services/documents/documents.types';
import {
  createColumn,
  groupBySortKey,
  mapColumn,
  type Column,
} from '../../../shared/utils/column.utils';
import {
  createTextMatcher,
  sortByName,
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

function createNameColumn(
  entries: readonly CareEntry[],
  {plants, species, users}: EntryCollections,
  key: Exclude<CareSortKey, 'capturedAt'>,
  getTypeLabel: (type: CareType) => string,
): Column<string> {
  switch (key) {
    case 'type':
      return mapColumn(
        createColumn(entries, entry => entry.type),
        getTypeLabel,
      );
    case 'speciesName':
      return mapColumn(
        createColumn(
          entries,
          entry => plants.get(entry.plantId)?.speciesId ?? '',
        ),
        speciesId => species.get(speciesId)?.commonName ?? '',
      );
    case 'userName':
      return mapColumn(
        createColumn(entries, entry => entry.userId),
        userId => users.get(userId)?.displayName ?? '',
      );
  }
}

/** Reorders the result of sortNewestFirst in linear time. Entries with one name stay newest first. */
export function sortCareEntries(
  entries: readonly CareEntry[],
  collections: EntryCollections,
  {key, order}: {key: CareSortKey; order: 'asc' | 'desc'},
  getTypeLabel: (type: CareType) => string,
): readonly CareEntry[] {
  if (key === 'capturedAt') {
    return order === 'desc' ? entries : [...entries].reverse();
  }
  const groups = groupBySortKey(
    mapColumn(
      createNameColumn(entries, collections, key, getTypeLabel),
      createSortKey,
    ),
  );
  return (order === 'asc' ? groups : groups.reverse())
    .flat()
    .map(rowIndex => entries[rowIndex]!);
}

/** Returns the report's `typeOrder`, with which it sorts treatments as sortCareEntries does. */
export function createTypeOrder(
  getTypeLabel: (type: CareType) => string,
): string {
  return sortByName(
    new Map(CARE_TYPES.map(type => [type, type])),
    getTypeLabel,
  ).join();
}

/** Drops the device's entries after the last reported one, because a later page may hold entries before them. */
export function trimToReport(
  entries: readonly CareEntry[],
  reportedIds: ReadonlySet<string>,
): readonly CareEntry[] {
  const lastIndex = entries
    .map(({id}) => reportedIds.has(id))
    .lastIndexOf(true);
  return entries.slice(0, lastIndex + 1);
}
