import {enqueuePrepared, queryPrepared} from '../database/statements';
import type {Database, DatabaseTransaction} from '../database/database.types';

/** Locks the clock until the transaction ends. Returns 0 for an organisation that does not exist yet. */
export async function lockClock(
  transaction: DatabaseTransaction,
  orgId: string,
): Promise<number> {
  const [row] = await queryPrepared<{clock: string}>(
    transaction,
    'lock_clock',
    'SELECT clock FROM sync_clocks WHERE org_id = $1 FOR NO KEY UPDATE',
    [orgId],
  );
  return Number(row?.clock ?? 0);
}

/** The first and last clock value that a transaction issued. The range is empty when last < first. */
export type ClockRange = [firstValue: number, lastValue: number];

/** Advances the clock of organisation $1 to $3 and logs $2..$3 as issued. Precedes any statement. */
export const ADVANCE_CLOCK_CLAUSE = `
  WITH issued_range AS (
    INSERT INTO sync_clock_ranges (org_id, first_value, last_value)
    SELECT $1::uuid, $2::bigint, $3::bigint WHERE $2::bigint <= $3::bigint
    RETURNING org_id, last_value
  ), advanced_clock AS (
    INSERT INTO sync_clocks (org_id, clock) SELECT * FROM issued_range
    ON CONFLICT (org_id) DO UPDATE SET clock = excluded.clock
  )`;

export async function advanceClock(
  transaction: DatabaseTransaction,
  orgId: string,
  [firstValue, lastValue]: ClockRange,
): Promise<void> {
  if (firstValue <= lastValue) {
    await enqueuePrepared(
      transaction,
      'advance_clock',
      `${ADVANCE_CLOCK_CLAUSE} SELECT`,
      [orgId, firstValue, lastValue],
    );
  }
}

export async function isClockValueIssued(
  database: Database,
  orgId: string,
  value: number,
): Promise<boolean> {
  const [range] = await queryPrepared<{first_value: string}>(
    database,
    'find_clock_range',
    `SELECT first_value FROM sync_clock_ranges
     WHERE org_id = $1 AND last_value >= $2 ORDER BY last_value LIMIT 1`,
    [orgId, value],
  );
  return range !== undefined && Number(range.first_value) <= value;
}
