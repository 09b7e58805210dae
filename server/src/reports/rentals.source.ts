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
  matchEveryWord,
  matchName,
  selectIds,
} from './reportExpressions';
import type {
  FilterExpression,
  ReportContext,
  ReportSource,
  SqlExpression,
} from './reportSource.types';

const EFFECTIVE_RETURN_DATE = sql`coalesce(record.return_date, record.planned_return_date)`;

async function createSearchFilter(
  context: ReportContext,
  patterns: string[],
): Promise<FilterExpression | undefined> {
  const {orgId} = context;
  const {conditions, decisiveIndexes} = await resolvePlantSearch(
    context,
    patterns,
  );
  const wordConditions = patterns.map(
    (pattern, index) => sql`${conditions[index]}
      OR record.customer_id IN ${selectIds(orgId, 'customers', matchName(pattern))}
      OR record.lender_user_id IN ${selectIds(orgId, 'users', matchName(pattern))}`,
  );
  return decisiveIndexes.length === 0
    ? undefined
    : {expression: matchEveryWord(wordConditions)};
}

export function createRentalSource(
  context: ReportContext,
): ReportSource<'rentals'> {
  const {orgId, today} = context;
  const isOverdue = sql`(record.state = 'active' AND record.planned_return_date < ${today})`;
  const elapsedDayCount = sql`greatest(0, ${today}::date - record.start_date + 1)`;
  const dayCount = sql`CASE record.state
    WHEN 'returned' THEN greatest(1, record.return_date - record.start_date + 1)
    WHEN 'active' THEN ${elapsedDayCount} END`;
  const amounts = {
    returned: sql`record.amount_due`,
    active: sql`record.daily_rate * ${elapsedDayCount}`,
  };
  const amount = sql`CASE record.state
    WHEN 'returned' THEN ${amounts.returned} WHEN 'active' THEN ${amounts.active} END`;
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
    totals(window) {
      // PostgreSQL computes the repeated aggregate once.
      const sumAmounts = (state: keyof typeof amounts): SqlExpression =>
        sql`coalesce(sum(${amounts[state]}) FILTER (WHERE record.state = ${sql.lit(state)}) ${window}, 0.00)`;
      return {
        totalAmount: sql`${sumAmounts('returned')} + ${sumAmounts('active')}`,
        totalAmountDue: sumAmounts('returned'),
      };
    },
    countsSeparately: true,
    filters: {
      search: patterns => createSearchFilter(context, patterns),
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
