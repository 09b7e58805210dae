import {CARE_TYPES, PLANT_RATINGS, POT_RATINGS} from '@frondlet/core/documents';
import {sql} from 'kysely';
import {createEntrySearchFilter} from './entrySearch';
import {resolveSpeciesPlants} from './plantSearch';
import {
  appendTieBreakers,
  COMMON_SORTS,
  createDocumentTerm,
  createEqualityFilter,
  createIdTerm,
  createNameTerm,
  createPositionTerm,
  createTerm,
  getDayStart,
  ID_TERM,
  joinById,
  selectIds,
} from './reportExpressions';
import type {
  ReportContext,
  ReportSource,
  SortTerm,
  SqlExpression,
} from './reportSource.types';

const TIME_TERMS: SortTerm[] = [
  {expression: sql`record.captured_at`, type: 'timestamptz'},
  ID_TERM,
];

const NEWEST_FIRST_TERMS = TIME_TERMS.map((term): SortTerm => ({
  ...term,
  order: 'desc',
}));

/** The sync cursor's index, which includes tombstones, is a quarter of the size of the report index. */
function countAllEntries(table: string, orgId: string): SqlExpression {
  const selectCount = (condition: SqlExpression): SqlExpression =>
    sql`(SELECT count(*)::integer FROM ${sql.table(table)} WHERE org_id = ${orgId} AND ${condition})`;
  return sql`SELECT ${selectCount(sql`server_updated_at > 0`)} - ${selectCount(sql`deleted`)} AS total_count`;
}

/** Serves both entry tables. A query names only the filters and sorts that its own table has. */
export function createEntrySource(
  table: 'care_entries' | 'condition_entries',
  context: ReportContext,
): ReportSource<'careEntries' | 'conditionEntries'> {
  const {orgId, timeZone, query} = context;
  return {
    joins: {
      plant: joinById(orgId, 'plants', 'plant', 'record.plant_id'),
      species: joinById(orgId, 'species', 'species', 'plant.species_id'),
      rental: joinById(orgId, 'rentals', 'rental', 'record.rental_id'),
      customer: joinById(orgId, 'customers', 'customer', 'rental.customer_id'),
      author: joinById(orgId, 'users', 'author', 'record.user_id'),
    },
    fields: {
      plantCode: sql`plant.code`,
      speciesId: sql`plant.species_id`,
      speciesName: sql`species.common_name`,
      customerId: sql`rental.customer_id`,
      customerName: sql`customer.name`,
      rentalStartDate: sql`rental.start_date`,
      userName: sql`author.display_name`,
    },
    filters: {
      search: patterns => createEntrySearchFilter(table, context, patterns),
      id: createEqualityFilter('record.id'),
      plantId: createEqualityFilter('record.plant_id'),
      speciesId: async speciesId => ({
        expression: await resolveSpeciesPlants(context, speciesId),
      }),
      customerId: customerId => ({
        expression: sql`record.rental_id IN ${selectIds(orgId, 'rentals', sql`customer_id = ${customerId}`)}`,
      }),
      rentalId: createEqualityFilter('record.rental_id'),
      visitId: createEqualityFilter('record.visit_id'),
      userId: createEqualityFilter('record.user_id'),
      type: createEqualityFilter('record.type'),
      plantRating: createEqualityFilter('record.plant_rating'),
      potRating: createEqualityFilter('record.pot_rating'),
      fromDate: date => ({
        expression: sql`record.captured_at >= ${getDayStart(date, timeZone)}`,
      }),
      toDate: date => ({
        expression: sql`record.captured_at < ${getDayStart(date, timeZone, 1)}`,
      }),
    },
    unfilteredTotals: countAllEntries(table, orgId),
    sampling: {
      ordering: sql`record.captured_at DESC`,
      rangeFilters: ['fromDate', 'toDate'],
    },
    sorts: {
      ...COMMON_SORTS,
      capturedAt: TIME_TERMS,
      ...appendTieBreakers(
        {
          plantCode: createNameTerm('plant'),
          speciesName: createNameTerm('plant', 'species'),
          customerName: createNameTerm('rental', 'customer'),
          userName: createNameTerm('author'),
          rentalStartDate: {
            ...createTerm(sql`rental.start_date`, 'date', ['rental']),
            isChronological: true,
          },
          rentalId: createIdTerm('record.rental_id'),
          plantId: createIdTerm('record.plant_id'),
          speciesId: createIdTerm('plant.species_id', ['plant']),
          customerId: createIdTerm('rental.customer_id', ['rental']),
          userId: createIdTerm('record.user_id'),
          updatedAt: createTerm(sql`record.updated_at`, 'timestamptz'),
          note: createDocumentTerm('note'),
          inCare: createDocumentTerm('inCare'),
          type: createPositionTerm(
            'record.type',
            query.typeOrder?.split(',') ?? [...CARE_TYPES].sort(),
          ),
          plantRating: createPositionTerm('record.plant_rating', PLANT_RATINGS),
          potRating: createPositionTerm('record.pot_rating', POT_RATINGS),
        },
        NEWEST_FIRST_TERMS,
      ),
    },
  };
}
