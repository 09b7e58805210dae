import {getDateInTimeZone, type CalendarDate} from '@frondlet/core/dates';
import type {DocumentOf} from '@frondlet/core/documents';
import {
  computeAmountDue,
  countRentalDays,
  getEffectiveReturnDate,
  isRentalOverdue,
} from '@frondlet/core/rentals';
import {
  REPORTS,
  splitSearchTerms,
  type ReportCollection,
  type ReportFilterName,
  type ReportFilters,
  type ReportRow,
} from '@frondlet/core/reports';
import {createSearchKey} from '@frondlet/core/text';
import type {
  LatestEntriesByPlantId,
  ResidentCollections,
} from '../../../shared/hooks/data';

// The device's counterpart of a report row, for the changes that the server's page does not hold yet.

export interface LocalRowSources extends Pick<
  ResidentCollections,
  'plants' | 'species' | 'customers' | 'users' | 'openRentals'
> {
  latestEntries?: LatestEntriesByPlantId;
  today: CalendarDate;
  timeZone: string;
}

type RowFields = Partial<
  ReportRow<'plants'> &
    ReportRow<'rentals'> &
    ReportRow<'careEntries'> &
    ReportRow<'customers'> &
    ReportRow<'species'>
>;

type FieldBuilder<Name extends ReportCollection> = (
  document: DocumentOf<Name>,
  sources: LocalRowSources,
) => RowFields;

function buildNames(
  {plantId = '', customerId}: RowFields,
  {plants, species, customers}: LocalRowSources,
): RowFields {
  const plant = plants.get(plantId);
  return {
    ...(plant && {
      plantCode: plant.code,
      speciesId: plant.speciesId,
      speciesName: species.get(plant.speciesId)?.commonName,
    }),
    ...(customerId && {
      customerId,
      customerName: customers.get(customerId)?.name,
    }),
  };
}

function buildEntryFields(
  entry: DocumentOf<'careEntries' | 'conditionEntries'>,
  sources: LocalRowSources,
): RowFields {
  const rental = sources.openRentals.get(entry.rentalId ?? '');
  return {
    ...buildNames({customerId: rental?.customerId, ...entry}, sources),
    ...(rental && {rentalStartDate: rental.startDate}),
    userName: sources.users.get(entry.userId)?.displayName,
  };
}

const FIELD_BUILDERS: {[Name in ReportCollection]: FieldBuilder<Name>} = {
  plants: ({id, currentRentalId = ''}, sources) => {
    const {customerId, plannedReturnDate} =
      sources.openRentals.get(currentRentalId) ?? {};
    const entry = sources.latestEntries?.get(id)?.conditionEntry;
    return {
      ...buildNames({plantId: id, customerId}, sources),
      plannedReturnDate,
      plantRating: entry?.plantRating,
      potRating: entry?.potRating,
      conditionCapturedAt: entry?.capturedAt,
    };
  },
  rentals: (rental, sources) => {
    const {state, startDate, dailyRate, returnDate = sources.today} = rental;
    const isConfirmed = state === 'active' || state === 'returned';
    return {
      ...buildNames(rental, sources),
      lenderName: sources.users.get(rental.lenderUserId)?.displayName,
      isOverdue: isRentalOverdue(rental, sources.today),
      ...(isConfirmed && {dayCount: 0, amount: '0.00'}),
      ...(isConfirmed &&
        dailyRate &&
        startDate &&
        startDate <= returnDate && {
          dayCount: countRentalDays(startDate, returnDate),
          amount:
            rental.amountDue ??
            computeAmountDue(dailyRate, startDate, returnDate),
        }),
    };
  },
  careEntries: buildEntryFields,
  conditionEntries: buildEntryFields,
  customers: ({id}, {openRentals, today}) => {
    const rentals = [...openRentals.values()].filter(
      ({state, customerId}) => state === 'active' && customerId === id,
    );
    return {
      activeRentalCount: rentals.length,
      overdueRentalCount: rentals.filter(rental =>
        isRentalOverdue(rental, today),
      ).length,
    };
  },
  species: ({id}, sources) => {
    const plants = [...sources.plants.values()].filter(
      ({speciesId}) => speciesId === id,
    );
    return {
      plantCount: plants.length,
      availablePlantCount: plants.filter(({status}) => status === 'available')
        .length,
    };
  },
};

export function buildLocalRow<Name extends ReportCollection>(
  collection: Name,
  document: DocumentOf<Name>,
  sources: LocalRowSources,
): ReportRow<Name> {
  return {
    ...document,
    ...FIELD_BUILDERS[collection](document, sources),
  } as ReportRow<Name>;
}

export function matchesFilters<Name extends ReportCollection>(
  collection: Name,
  reportRow: ReportRow<Name>,
  filters: ReportFilters,
  {species, timeZone}: LocalRowSources,
): boolean {
  const row: RowFields = reportRow;
  const date = row.capturedAt
    ? getDateInTimeZone(row.capturedAt, timeZone)
    : row.startDate;
  const returnDate = getEffectiveReturnDate(row);
  const plantTexts = [
    row.plantCode,
    row.speciesName,
    species.get(row.speciesId ?? '')?.botanicalName,
  ];
  const searchTexts = {
    plants: [...plantTexts, row.customerName],
    rentals: [...plantTexts, row.customerName, row.lenderName],
    careEntries: [...plantTexts, row.note],
    conditionEntries: [...plantTexts, row.note],
    customers: [row.name, row.contact, row.email, row.billingAddress],
    species: [row.commonName, row.botanicalName],
  }[collection];
  const predicates: Partial<
    Record<ReportFilterName, (value: string) => unknown>
  > = {
    search: text =>
      splitSearchTerms(text).every(term =>
        createSearchKey(searchTexts.join(' ')).includes(term),
      ),
    overdue: value => String(row.isOverdue) === value,
    fromDate: value => date && date >= value,
    toDate: value => date && date <= value,
    returnFromDate: value => returnDate && returnDate >= value,
    returnToDate: value => returnDate && returnDate <= value,
  };
  return REPORTS[collection].filters.every(name => {
    const value = filters[name];
    const predicate =
      predicates[name] ??
      (values =>
        values.split(',').includes(String(row[name as keyof RowFields])));
    return value === undefined || predicate(value);
  });
}
