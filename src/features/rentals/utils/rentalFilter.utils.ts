import type {CalendarDate} from '@frondlet/core/dates';
import {
  calendarDateSchema,
  RENTAL_STATES,
  type Customer,
  type Plant,
  type RentalState,
  type User,
} from '@frondlet/core/documents';
import {isRentalOverdue} from '@frondlet/core/rentals';
import type {ListParams} from '../../../app/navigation/route.types';
import type {RentalSummary} from '../../../services/documents/documents.types';
import {
  createTextMatcher,
  findMatchingIds,
  splitSearchTerms,
} from '../../../shared/utils/textIndex.utils';
import {matchSpecies} from '../../species/utils/species.utils';
import type {RentalReferences} from './rentalSort.utils';

/** Named as the filters of GET /reports/rentals. The date range is inclusive, on startDate. */
export interface RentalFilters {
  state?: RentalState;
  overdue?: 'true';
  lenderUserId?: string;
  customerId?: string;
  speciesId?: string;
  plantId?: string;
  fromDate?: CalendarDate;
  toDate?: CalendarDate;
}

const matchPlantCode = createTextMatcher(({code}: Plant) => [code]);
const matchCustomerName = createTextMatcher(({name}: Customer) => [name]);
const matchUserName = createTextMatcher(({displayName}: User) => [displayName]);

/** Returns every filter key; an absent or malformed value is undefined. */
export function parseRentalFilters(params: ListParams): RentalFilters {
  const {lenderUserId, customerId, speciesId, plantId} = params;
  return {
    state: RENTAL_STATES.find(state => state === params.state),
    overdue: params.overdue === 'true' ? 'true' : undefined,
    lenderUserId,
    customerId,
    speciesId,
    plantId,
    fromDate: calendarDateSchema.safeParse(params.fromDate).data,
    toDate: calendarDateSchema.safeParse(params.toDate).data,
  };
}

export function filterRentals(
  rentals: readonly RentalSummary[],
  filters: RentalFilters,
  {plants}: RentalReferences,
  today: CalendarDate,
): RentalSummary[] {
  const {state, lenderUserId, customerId, speciesId, plantId} = filters;
  const {overdue, fromDate, toDate} = filters;
  return rentals.filter(
    rental =>
      (!state || rental.state === state) &&
      (!overdue || isRentalOverdue(rental, today)) &&
      (!lenderUserId || rental.lenderUserId === lenderUserId) &&
      (!customerId || rental.customerId === customerId) &&
      (!plantId || rental.plantId === plantId) &&
      (!speciesId || plants?.get(rental.plantId)?.speciesId === speciesId) &&
      (!fromDate || (rental.startDate && rental.startDate >= fromDate)) &&
      (!toDate || (rental.startDate && rental.startDate <= toDate)),
  );
}

/** Every word must occur in the plant's code or in the name of the species, customer or lender. */
export function searchRentals(
  rentals: readonly RentalSummary[],
  searchText: string,
  {plants, species, customers, users}: Required<RentalReferences>,
): readonly RentalSummary[] {
  return splitSearchTerms(searchText).reduce((matchingRentals, term) => {
    const speciesIds = findMatchingIds(species, matchSpecies, term);
    const plantIds = findMatchingIds(
      plants,
      plant => speciesIds.has(plant.speciesId) || matchPlantCode(plant, term),
      term,
    );
    const customerIds = findMatchingIds(customers, matchCustomerName, term);
    const userIds = findMatchingIds(users, matchUserName, term);
    return matchingRentals.filter(
      ({plantId, customerId, lenderUserId}) =>
        plantIds.has(plantId) ||
        customerIds.has(customerId) ||
        userIds.has(lenderUserId),
    );
  }, rentals);
}
