import {PLANT_RATINGS, POT_RATINGS} from '@frondlet/core/documents';
import {sql} from 'kysely';
import {
  appendTieBreakers,
  COMMON_SORTS,
  createDocumentTerm,
  createEqualityFilter,
  createFreeTextTerm,
  createIdTerm,
  createNameTerm,
  createPositionTerm,
  createTerm,
  ID_TERM,
  joinById,
  matchEveryWord,
  matchName,
  matchPlant,
  selectIds,
} from './reportExpressions';
import type {
  JoinedExpression,
  ReportContext,
  ReportSource,
  SortTerm,
} from './reportSource.types';

const NAME_TERMS: SortTerm[] = [
  {expression: sql`record.sort_key`, type: 'text'},
  ID_TERM,
];

const TIMESTAMP_TERMS = {
  createdAt: createDocumentTerm('createdAt'),
  updatedAt: createTerm(sql`record.updated_at`, 'timestamptz'),
};

const COMMON_FILTERS = {
  id: createEqualityFilter('record.id'),
  search: (patterns: string[]): JoinedExpression => ({
    expression: matchEveryWord(
      patterns.map(pattern => sql`record.search_key LIKE ${pattern}`),
    ),
  }),
};

export function createPlantSource({
  orgId,
}: ReportContext): ReportSource<'plants'> {
  return {
    joins: {
      species: joinById(orgId, 'species', 'species', 'record.species_id'),
      rental: sql`${joinById(orgId, 'rentals', 'rental', 'record.current_rental_id')}
        AND rental.state = 'active'`,
      customer: joinById(orgId, 'customers', 'customer', 'rental.customer_id'),
      condition: sql`LEFT JOIN LATERAL (
        SELECT plant_rating, pot_rating, captured_at FROM condition_entries
        WHERE plant_id = record.id AND org_id = ${orgId} AND NOT deleted
        ORDER BY captured_at DESC, id DESC LIMIT 1
      ) AS condition ON true`,
    },
    fields: {
      plantCode: sql`record.code`,
      speciesName: sql`species.common_name`,
      customerId: sql`rental.customer_id`,
      customerName: sql`customer.name`,
      plannedReturnDate: sql`rental.planned_return_date`,
      plantRating: sql`condition.plant_rating`,
      potRating: sql`condition.pot_rating`,
      conditionCapturedAt: sql`condition.captured_at`,
    },
    filters: {
      ...COMMON_FILTERS,
      search: patterns => ({
        expression: matchEveryWord(
          patterns.map(
            pattern => sql`${matchPlant(orgId, pattern, 'record')}
              OR rental.customer_id IN ${selectIds(orgId, 'customers', matchName(pattern))}`,
          ),
        ),
        joins: ['rental'],
      }),
      status: createEqualityFilter('record.status'),
      speciesId: createEqualityFilter('record.species_id'),
      customerId: createEqualityFilter('rental.customer_id', ['rental']),
      plantRating: createEqualityFilter('condition.plant_rating', [
        'condition',
      ]),
      potRating: createEqualityFilter('condition.pot_rating', ['condition']),
    },
    sorts: {
      ...COMMON_SORTS,
      code: NAME_TERMS,
      ...appendTieBreakers(
        {
          ...TIMESTAMP_TERMS,
          speciesName: createNameTerm('species'),
          status: createTerm(sql`record.status COLLATE "C"`, 'text'),
          customerName: createNameTerm('rental', 'customer'),
          plannedReturnDate: createTerm(
            sql`rental.planned_return_date`,
            'date',
            ['rental'],
          ),
          rentalCount: createTerm(sql`record.rental_count`, 'integer'),
          plantRating: createPositionTerm(
            'condition.plant_rating',
            PLANT_RATINGS,
            ['condition'],
          ),
          potRating: createPositionTerm('condition.pot_rating', POT_RATINGS, [
            'condition',
          ]),
          conditionCapturedAt: createTerm(
            sql`condition.captured_at`,
            'timestamptz',
            ['condition'],
          ),
          speciesId: createIdTerm('record.species_id'),
          customerId: createIdTerm('rental.customer_id', ['rental']),
          currentRentalId: createIdTerm('record.current_rental_id'),
          notes: createDocumentTerm('notes'),
          createdBy: createDocumentTerm('createdBy'),
          createdAt: createTerm(sql`record.created_at`, 'timestamptz'),
          potDescription: createFreeTextTerm(sql`record.pot_description`),
          purchaseDate: createTerm(sql`record.purchase_date`, 'date'),
        },
        NAME_TERMS,
      ),
    },
  };
}

export function createCustomerSource({
  orgId,
  today,
}: ReportContext): ReportSource<'customers'> {
  const activeRentalCount = sql`coalesce(counts.active_count, 0)`;
  const overdueRentalCount = sql`coalesce(counts.overdue_count, 0)`;
  return {
    joins: {
      counts: sql`LEFT JOIN (
        SELECT customer_id, count(*)::integer AS active_count,
          count(*) FILTER (WHERE planned_return_date < ${today})::integer AS overdue_count
        FROM rentals WHERE org_id = ${orgId} AND state = 'active' AND NOT deleted
        GROUP BY customer_id
      ) AS counts ON counts.customer_id = record.id`,
    },
    fields: {activeRentalCount, overdueRentalCount},
    filters: COMMON_FILTERS,
    sorts: {
      ...COMMON_SORTS,
      name: NAME_TERMS,
      ...appendTieBreakers(
        {
          ...TIMESTAMP_TERMS,
          contact: createDocumentTerm('contact'),
          email: createDocumentTerm('email'),
          billingAddress: createDocumentTerm('billingAddress'),
          activeRentalCount: createTerm(activeRentalCount, 'integer', [
            'counts',
          ]),
          overdueRentalCount: createTerm(overdueRentalCount, 'integer', [
            'counts',
          ]),
        },
        NAME_TERMS,
      ),
    },
  };
}

export function createSpeciesSource({
  orgId,
}: ReportContext): ReportSource<'species'> {
  const plantCount = sql`coalesce(counts.plant_count, 0)`;
  const availablePlantCount = sql`coalesce(counts.available_count, 0)`;
  return {
    joins: {
      counts: sql`LEFT JOIN (
        SELECT species_id, count(*)::integer AS plant_count,
          count(*) FILTER (WHERE status = 'available')::integer AS available_count
        FROM plants WHERE org_id = ${orgId} AND NOT deleted
        GROUP BY species_id
      ) AS counts ON counts.species_id = record.id`,
    },
    fields: {plantCount, availablePlantCount},
    filters: COMMON_FILTERS,
    sorts: {
      ...COMMON_SORTS,
      commonName: NAME_TERMS,
      ...appendTieBreakers(
        {
          ...TIMESTAMP_TERMS,
          careNotes: createDocumentTerm('careNotes'),
          createdBy: createDocumentTerm('createdBy'),
          botanicalName: createDocumentTerm('botanicalName'),
          defaultDailyRate: createDocumentTerm('defaultDailyRate', 'numeric'),
          careIntervalDays: createDocumentTerm('careIntervalDays', 'integer'),
          plantCount: createTerm(plantCount, 'integer', ['counts']),
          availablePlantCount: createTerm(availablePlantCount, 'integer', [
            'counts',
          ]),
        },
        NAME_TERMS,
      ),
    },
  };
}
