import type {CalendarDate} from '@frondlet/core/dates';
import {calendarDateSchema, RENTAL_STATES} from '@frondlet/core/documents';
import {getEffectiveReturnDate, isRentalOverdue} from '@frondlet/core/rentals';
import type {ListParams} from '../../../app/navigation/route.types';
import {splitSearchTerms} from '../../../shared/utils/textIndex.utils';
import {parseValueList} from '../../../shared/utils/valueList.utils';
import type {IndexedRental, RentalReferences} from './RentalIndex';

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
export function parseRentalFilters(params: ListParams): RentalFilters {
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

export function filterRentals(
  rows: readonly IndexedRental[],
  filters: RentalFilters,
  {plants}: RentalReferences,
  today: CalendarDate,
): readonly IndexedRental[] {
  if (!Object.values(filters).some(Boolean)) {
    return rows;
  }
  const {state, lenderUserId, customerId, speciesId, plantId} = filters;
  const {overdue, fromDate, toDate, returnFromDate, returnToDate} = filters;
  return rows.filter(
    ({rental}) =>
      (!state || state.includes(rental.state)) &&
      (!overdue || isRentalOverdue(rental, today)) &&
      (!lenderUserId || rental.lenderUserId === lenderUserId) &&
      (!customerId || rental.customerId === customerId) &&
      (!plantId || rental.plantId === plantId) &&
      (!speciesId || plants?.get(rental.plantId)?.speciesId === speciesId) &&
      isInDateRange(rental.startDate, fromDate, toDate) &&
      isInDateRange(
        getEffectiveReturnDate(rental),
        returnFromDate,
        returnToDate,
      ),
  );
}

/** Every word must occur in the plant's code or in the name of the species, customer or lender. */
export function searchRentals(
  rows: readonly IndexedRental[],
  searchText: string,
): readonly IndexedRental[] {
  return splitSearchTerms(searchText).reduce(
    (matchingRows, term) =>
      matchingRows.filter(row => row.searchKey.includes(term)),
    rows,
  );
}
