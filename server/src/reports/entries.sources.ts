import {PLANT_RATINGS, POT_RATINGS} from '@frondlet/core/documents';
import {sql} from 'kysely';
import {
  appendTieBreakers,
  COMMON_SORTS,
  createDocumentTerm,
  createEqualityFilter,
  createIdTerm,
  createNameTerm,
  createPositionTerm,
  createSpeciesFilter,
  createTerm,
  getDayStart,
  ID_TERM,
  joinById,
  matchPlant,
  selectIds,
} from './reportExpressions';
import type {
  JoinedExpression,
  ReportContext,
  ReportSource,
  SortTerm,
} from './reportSource.types';

const TIME_TERMS: SortTerm[] = [
  {expression: sql`record.captured_at`, type: 'timestamptz'},
  ID_TERM,
];

const NEWEST_FIRST_TERMS = TIME_TERMS.map((term): SortTerm => ({
  ...term,
  order: 'desc',
}));

/** Resolves the matching ids first: unlike a subquery, an array is cheap per row and has a row estimate. */
async function createSearchCondition(
  table: string,
  {database, orgId}: ReportContext,
  pattern: string,
): Promise<JoinedExpression> {
  const {rows} = await sql<
    Record<'plantIds' | 'otherPlantIds' | 'longNoteIds', string>
  >`
    SELECT coalesce(array_agg(id) FILTER (WHERE is_match), '{}')::text AS plant_ids,
      coalesce(array_agg(id) FILTER (WHERE NOT is_match), '{}')::text AS other_plant_ids,
      ARRAY${selectIds(orgId, table, sql`short_search_key IS NULL AND search_key LIKE ${pattern}`)}::text AS long_note_ids
    FROM (
      SELECT id, ${matchPlant(orgId, pattern)} AS is_match FROM plants
      WHERE org_id = ${orgId} AND NOT deleted
    ) AS plant`.execute(database);
  const {plantIds, otherPlantIds, longNoteIds} = rows[0]!;
  const plantCondition =
    plantIds.length <= otherPlantIds.length
      ? sql`record.plant_id = ANY(${plantIds}::uuid[])`
      : sql`record.plant_id <> ALL(${otherPlantIds}::uuid[])`;
  return {
    expression: sql`${plantCondition}
      OR coalesce(record.short_search_key LIKE ${pattern}, record.id = ANY(${longNoteIds}::uuid[]))`,
  };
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
      search: pattern => createSearchCondition(table, context, pattern),
      id: createEqualityFilter('record.id'),
      plantId: createEqualityFilter('record.plant_id'),
      speciesId: createSpeciesFilter(orgId),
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
    sampleFilters: ['fromDate', 'toDate'],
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
          type: query.typeOrder
            ? createPositionTerm('record.type', query.typeOrder.split(','))
            : createTerm(sql`record.type COLLATE "C"`, 'text'),
          plantRating: createPositionTerm('record.plant_rating', PLANT_RATINGS),
          potRating: createPositionTerm('record.pot_rating', POT_RATINGS),
        },
        NEWEST_FIRST_TERMS,
      ),
    },
  };
}
