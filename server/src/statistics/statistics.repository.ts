import {getDateInTimeZone} from '@frondlet/core/dates';
import type {Money} from '@frondlet/core/money';
import {
  listMonthRanges,
  type MonthlyStatistics,
  type MonthRange,
} from '@frondlet/core/statistics';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../database/database.types';
import type {RequestAuth} from '../http/http.types';
import {executeStatement} from '../reports';

type Scope = Pick<RequestAuth, 'orgId' | 'timeZone'>;
type Statement = RawBuilder<unknown>;

interface MonthTotals {
  dayCount: number;
  amount: Money;
}

function filterActivatedRentals(orgId: string): Statement {
  return sql`FROM rentals
    WHERE org_id = ${orgId} AND NOT deleted AND state IN ('active', 'returned')`;
}

function selectRentalPeriods({orgId}: Scope): Statement {
  return sql`SELECT start_date AS from_date,
      CASE WHEN state = 'returned' THEN greatest(start_date, return_date) END AS to_date,
      count(*) AS period_count, sum(daily_rate) AS daily_amount
    ${filterActivatedRentals(orgId)}
    GROUP BY state, start_date, return_date`;
}

/** A backdated rental proves that its plant was in stock before it was recorded. */
function selectStockPeriods({orgId, timeZone}: Scope): Statement {
  const getLocalDate = (field: string): Statement =>
    sql`((document ->> ${sql.lit(field)})::timestamptz AT TIME ZONE ${timeZone})::date`;
  return sql`SELECT
      least(coalesce(purchase_date, ${getLocalDate('createdAt')}), first_start_date) AS from_date,
      CASE WHEN status = 'retired'
        THEN coalesce(${getLocalDate('statusChangedAt')}, ${getLocalDate('createdAt')})
      END AS to_date,
      count(*) AS period_count, 0 AS daily_amount
    FROM plants LEFT JOIN (
      SELECT plant_id, min(start_date) AS first_start_date
      ${filterActivatedRentals(orgId)} GROUP BY plant_id
    ) AS first_rental ON plant_id = id
    WHERE org_id = ${orgId} AND NOT deleted
    GROUP BY 1, 2`;
}

/** Selects one MonthTotals per month. A period includes both of its ends; a null to_date is open. */
function sumPeriodsByMonth(
  periods: Statement,
  months: readonly MonthRange[],
): Statement {
  const dayCount = sql`(least(period.to_date, month.to_date) - greatest(period.from_date, month.from_date) + 1)`;
  return sql`WITH period AS MATERIALIZED (${periods})
    SELECT coalesce(sum(period_count * ${dayCount}), 0)::integer AS day_count,
      coalesce(sum(daily_amount * ${dayCount}), 0.00) AS amount
    FROM unnest(
      ${months.map(month => month.fromDate)}::date[], ${months.map(month => month.toDate)}::date[]
    ) AS month (from_date, to_date)
    LEFT JOIN period ON ${dayCount} > 0
    GROUP BY month.from_date ORDER BY month.from_date`;
}

export async function selectMonthlyStatistics(
  database: Database,
  scope: Scope,
  yearOffset: number,
  currentTimeMs: number,
): Promise<MonthlyStatistics> {
  const today = getDateInTimeZone(currentTimeMs, scope.timeZone);
  const months = listMonthRanges(today, yearOffset);
  const selectTotals = (periods: Statement): Promise<MonthTotals[]> =>
    executeStatement(database, sumPeriodsByMonth(periods, months));
  const [rentalTotals, stockTotals, earlierRentals] = await Promise.all([
    selectTotals(selectRentalPeriods(scope)),
    selectTotals(selectStockPeriods(scope)),
    executeStatement(
      database,
      sql`SELECT 1 ${filterActivatedRentals(scope.orgId)}
        AND start_date < ${months[0]!.fromDate} ORDER BY state, start_date LIMIT 1`,
    ),
  ]);
  return {
    months: months.map((month, index) => ({
      ...month,
      rentalDayCount: rentalTotals[index]!.dayCount,
      stockDayCount: stockTotals[index]!.dayCount,
      income: rentalTotals[index]!.amount,
    })),
    hasEarlierRentals: earlierRentals.length > 0,
  };
}
