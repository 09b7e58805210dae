import type {RunSummary} from '@frondlet/core/billing';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../database/database.types';
import type {
  BilledRental,
  BillingCustomer,
  UnsettledRental,
} from './billing.types';
import {ISSUED_TOTAL_AMOUNT} from './statements.repository';

export function selectCustomers(
  database: Database,
  orgId: string,
  customerId: string | undefined,
): Promise<BillingCustomer[]> {
  return database
    .selectFrom('customers')
    .select(({selectFrom}) => [
      'document',
      selectFrom('statements')
        .select('periodEndDate')
        .whereRef('statements.orgId', '=', 'customers.orgId')
        .whereRef('customerId', '=', 'customers.id')
        .where('status', '=', 'issued')
        .orderBy('statementNumber', 'desc')
        .limit(1)
        .as('billedThroughDate'),
    ])
    .where(({and}) => and({orgId, id: customerId}))
    .where(sql<boolean>`NOT deleted`)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();
}

/** Selects the active and returned rentals, except those billed with exactly their final dates and rate. */
export async function selectUnsettledRentals(
  database: Database,
  orgId: string,
  customerId: string | undefined,
): Promise<UnsettledRental[]> {
  const rentals = sql`rentals WHERE org_id = ${orgId} AND NOT deleted
    AND state IN ('active', 'returned') ${customerId ? sql`AND customer_id = ${customerId}` : sql``}`;
  // FULL JOIN excludes a nested loop and OFFSET 0 forces primary key lookups, so that the
  // time is linear even before a run's new rows are in the table statistics.
  const {rows} = await sql<UnsettledRental>`
    SELECT rental.id, customer_id AS "customerId", start_date AS "startDate",
      return_date AS "returnDate", daily_rate AS "dailyRate", billed_days AS "billedDays",
      code AS "plantCode", sort_key AS "plantSortKey", common_name AS "speciesName"
    FROM (
      SELECT id, customer_id, plant_id, start_date, return_date, daily_rate,
        CASE WHEN date_ranges IS NOT NULL THEN
          json_build_object('dateRanges', date_ranges, 'dailyRate', billed_rate::text)
        END AS billed_days
      FROM (SELECT * FROM ${rentals}) AS confirmed FULL JOIN (
        SELECT rental_id, date_ranges, daily_rate AS billed_rate FROM billed_rentals
        WHERE org_id = ${orgId}
          ${customerId ? sql`AND rental_id = ANY (ARRAY(SELECT id FROM ${rentals}))` : sql``}
      ) AS billed ON rental_id = id
      WHERE (date_ranges = ARRAY[[start_date, return_date]] AND billed_rate = daily_rate) IS NOT TRUE
      OFFSET 0
    ) AS rental, LATERAL (
      SELECT code, sort_key, species_id FROM plants
      WHERE id = plant_id AND org_id = ${orgId} OFFSET 0
    ) AS plant, LATERAL (
      SELECT common_name FROM species WHERE id = species_id AND org_id = ${orgId} OFFSET 0
    ) AS species
  `.execute(database.withoutPlugins());
  return rows;
}

export async function upsertBilledRentals(
  transaction: DatabaseTransaction,
  orgId: string,
  billedRentals: readonly BilledRental[],
): Promise<void> {
  await sql`
    INSERT INTO billed_rentals (org_id, rental_id, date_ranges, daily_rate)
    SELECT ${orgId}, * FROM json_to_recordset(${JSON.stringify(billedRentals)})
      AS input ("rentalId" uuid, "dateRanges" date[][], "dailyRate" numeric)
    ON CONFLICT (rental_id, org_id) DO UPDATE
      SET date_ranges = excluded.date_ranges, daily_rate = excluded.daily_rate
  `.execute(transaction);
}

/** Lists the runs that issued statements, newest first. */
export function selectRunSummaries(
  database: Database,
  orgId: string,
): Promise<RunSummary[]> {
  const runColumns = [
    'runId',
    'periodEndDate',
    'issuedAt',
    'currency',
  ] as const;
  return database
    .selectFrom('statements')
    .select([
      ...runColumns,
      sql<number>`count(*) FILTER (WHERE status = 'issued')::integer`.as(
        'statementCount',
      ),
      ISSUED_TOTAL_AMOUNT,
    ])
    .where('orgId', '=', orgId)
    .groupBy(runColumns)
    .orderBy(({fn}) => fn.max('statementNumber'), 'desc')
    .execute();
}
