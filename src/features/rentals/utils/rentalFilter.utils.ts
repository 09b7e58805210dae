import type {CalendarDate} from '@frondlet/core/dates';
import {calendarDateSchema, RENTAL_STATES} from '@frondlet/core/documents';
import {getEffectiveReturnDate, isRentalOverdue} from '@frondlet/core/rentals';
import type {ReportFilters} from '@frondlet/core/reports';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {getColumnValue, type Column} from '../../../shared/utils/column.utils';
import {filterLongList} from '../../../shared/utils/filter.utils';
import {splitSearchTerms} from '../../../shared/utils/textIndex.utils';
import {parseValueList} from '../../../shared/utils/valueList.utils';
import type {RentalIndex} from './rentalIndex.utils';

/** Named as the filters of GET /reports/rentals. Date ranges are inclusive; fromDate and toDate bound startDate. */
export interface RentalFilters {
  /** One or more states, separated by commas. */
  state?: string;
  overdue?: 'true';
  lenderUserId?: string;
  customerId?: string;
  speciesId?: string;
  plantId?: string;
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
  returnFromDate?: CalendarDate;
  returnToDate?: CalendarDate;
}

/** Returns every filter key; an absent or malformed value is undefined. */
export function parseRentalFilters(params: ReportFilters): RentalFilters {
  const {lenderUserId, customerId, speciesId, plantId} = params;
  return {
    state: parseValueList(RENTAL_STATES, params.state).join() || undefined,
    overdue: params.overdue === 'true' ? 'true' : undefined,
    lenderUserId,
    customerId,
    speciesId,
    plantId,
    fromDate: calendarDateSchema.safeParse(params.fromDate).data,
    toDate: calendarDateSchema.safeParse(params.toDate).data,
    returnFromDate: calendarDateSchema.safeParse(params.returnFromDate).data,
    returnToDate: calendarDateSchema.safeParse(params.returnToDate).data,
  };
}

function isInDateRange(
  date: CalendarDate | undefined,
  fromDate: CalendarDate | undefined,
  toDate: CalendarDate | undefined,
): boolean {
  return date === undefined
    ? !fromDate && !toDate
    : date >= (fromDate ?? date) && date <= (toDate ?? date);
}

export function filterRentalRows(
  {rentals, speciesIds}: RentalIndex,
  rowIndexes: readonly number[],
  filters: RentalFilters,
  today: CalendarDate,
): readonly number[] {
  if (!Object.values(filters).some(Boolean)) {
    return rowIndexes;
  }
  const {state, lenderUserId, customerId, speciesId, plantId} = filters;
  const {overdue, fromDate, toDate, returnFromDate, returnToDate} = filters;
  const matches = rentals.map(
    (rental, rowIndex) =>
      (!state || state.includes(rental.state)) &&
      (!overdue || isRentalOverdue(rental, today)) &&
      (!lenderUserId || rental.lenderUserId === lenderUserId) &&
      (!customerId || rental.customerId === customerId) &&
      (!plantId || rental.plantId === plantId) &&
      (!speciesId || getColumnValue(speciesIds, rowIndex) === speciesId) &&
      isInDateRange(rental.startDate, fromDate, toDate) &&
      isInDateRange(
        getEffectiveReturnDate(rental),
        returnFromDate,
        returnToDate,
      ),
  );
  return rowIndexes.filter(rowIndex => matches[rowIndex]);
}

/** `matches` is undefined when no value matches, which spares a lookup per row. */
function matchColumn(
  {values, valueIndexes}: Column<string>,
  term: string,
): [matches: boolean[] | undefined, valueIndexes: readonly number[]] {
  const matches = values.map(searchKey => searchKey.includes(term));
  return [matches.includes(true) ? matches : undefined, valueIndexes];
}

function filterByTerm(
  {searchKeys}: RentalIndex,
  rowIndexes: readonly number[],
  term: string,
): readonly number[] {
  const [plantMatches, plants] = matchColumn(searchKeys.plant, term);
  // A search for a code starts with the prefix that all codes share.
  if (plantMatches && !plantMatches.includes(false)) {
    return rowIndexes;
  }
  const [speciesMatches, species] = matchColumn(searchKeys.species, term);
  const [customerMatches, customers] = matchColumn(searchKeys.customer, term);
  const [lenderMatches, lenders] = matchColumn(searchKeys.lender, term);
  return filterLongList(
    rowIndexes,
    rowIndex =>
      plantMatches?.[plants[rowIndex]!] ||
      speciesMatches?.[species[rowIndex]!] ||
      customerMatches?.[customers[rowIndex]!] ||
      lenderMatches?.[lenders[rowIndex]!],
  );
}

/** Every word must occur in the plant's code or in the name of the species, customer or lender. */
export function searchRentals(
  index: RentalIndex,
  rowIndexes: readonly number[],
  searchText: string,
): RentalSummary[] {
  const {rentals} = index;
  return splitSearchTerms(searchText)
    .reduce((matches, term) => filterByTerm(index, matches, term), rowIndexes)
    .map(rowIndex => rentals[rowIndex]!);
}
