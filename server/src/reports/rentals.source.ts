import {sql} from 'kysely';
import {resolvePlantSearch} from './plantSearch';
import {
  appendTieBreakers,
  COMMON_SORTS,
  createDocumentTerm,
  createEqualityFilter,
  createIdTerm,
  createNameTerm,
  createTerm,
  ID_TERM,
  joinById,
  matchName,
  selectIds,
} from './reportExpressions';
import type {ReportContext, ReportSource} from './reportSource.types';

const EFFECTIVE_RETURN_DATE = sql`coalesce(record.return_date, record.planned_return_date)`;

export function createRentalSource(
  context: ReportContext,
): ReportSource<'rentals'> {
  const {orgId, today} = context;
  const isOverdue = sql`(record.state = 'active' AND record.planned_return_date < ${today})`;
  const elapsedDayCount = sql`greatest(0, ${today}::date - record.start_date + 1)`;
  const dayCount = sql`CASE record.state
    WHEN 'returned' THEN greatest(1, record.return_date - record.start_date + 1)
    WHEN 'active' THEN ${elapsedDayCount} END`;
  const amount = sql`CASE record.state
    WHEN 'returned' THEN record.amount_due
    WHEN 'active' THEN record.daily_rate * ${elapsedDayCount} END`;
  return {
    joins: {
      plant: joinById(orgId, 'plants', 'plant', 'record.plant_id'),
      species: joinById(orgId, 'species', 'species', 'plant.species_id'),
      customer: joinById(orgId, 'customers', 'customer', 'record.customer_id'),
      author: joinById(orgId, 'users', 'author', 'record.lender_user_id'),
    },
    fields: {
      plantCode: sql`plant.code`,
      speciesId: sql`plant.species_id`,
      speciesName: sql`species.common_name`,
      customerName: sql`customer.name`,
      lenderName: sql`author.display_name`,
      isOverdue,
      dayCount,
      amount,
    },
    totals: window => ({
      totalAmount: sql`coalesce(sum(${amount}) ${window}, 0.00)`,
      totalAmountDue: sql`coalesce(sum(record.amount_due) FILTER (WHERE record.state = 'returned') ${window}, 0.00)`,
    }),
    countsSeparately: true,
    filters: {
      search: async pattern => ({
        expression: sql`${await resolvePlantSearch(context, pattern)}
          OR record.customer_id IN ${selectIds(orgId, 'customers', matchName(pattern))}
          OR record.lender_user_id IN ${selectIds(orgId, 'users', matchName(pattern))}`,
      }),
      id: createEqualityFilter('record.id'),
      state: createEqualityFilter('record.state'),
      overdue: value => ({
        expression: value === 'true' ? isOverdue : sql`NOT ${isOverdue}`,
      }),
      plantId: createEqualityFilter('record.plant_id'),
      speciesId: createEqualityFilter('plant.species_id', ['plant']),
      customerId: createEqualityFilter('record.customer_id'),
      lenderUserId: createEqualityFilter('record.lender_user_id'),
      fromDate: date => ({expression: sql`record.start_date >= ${date}`}),
      toDate: date => ({expression: sql`record.start_date <= ${date}`}),
      returnFromDate: date => ({
        expression: sql`${EFFECTIVE_RETURN_DATE} >= ${date}`,
      }),
      returnToDate: date => ({
        expression: sql`${EFFECTIVE_RETURN_DATE} <= ${date}`,
      }),
    },
    sorts: {
      ...COMMON_SORTS,
      ...appendTieBreakers(
        {
          plantCode: createNameTerm('plant'),
          speciesName: createNameTerm('plant', 'species'),
          customerName: createNameTerm('customer'),
          lenderName: createNameTerm('author'),
          state: createTerm(sql`record.state COLLATE "C"`, 'text'),
          startDate: createTerm(sql`record.start_date`, 'date'),
          plannedReturnDate: createTerm(
            sql`record.planned_return_date`,
            'date',
          ),
          returnDate: createTerm(EFFECTIVE_RETURN_DATE, 'date'),
          dayCount: createTerm(dayCount, 'integer'),
          dailyRate: createTerm(sql`record.daily_rate`, 'numeric'),
          amountDue: createTerm(sql`record.amount_due`, 'numeric'),
          amount: createTerm(amount, 'numeric'),
          returnedAt: createTerm(sql`record.returned_at`, 'timestamptz'),
          createdAt: createTerm(sql`record.created_at`, 'timestamptz'),
          updatedAt: createTerm(sql`record.updated_at`, 'timestamptz'),
          plantId: createIdTerm('record.plant_id'),
          speciesId: createIdTerm('plant.species_id', ['plant']),
          customerId: createIdTerm('record.customer_id'),
          lenderUserId: createIdTerm('record.lender_user_id'),
          isOverdue: createTerm(sql`${isOverdue}::integer`, 'integer'),
          placement: createDocumentTerm('placement'),
          conflictReason: createTerm(
            sql`record.conflict_reason COLLATE "C"`,
            'text',
          ),
        },
        [ID_TERM],
      ),
    },
  };
}
