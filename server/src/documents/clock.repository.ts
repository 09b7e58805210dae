import {queryPrepared} from '../database/database';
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

/** Advances the clock to lastValue and logs firstValue..lastValue as issued. */
export async function advanceClock(
  transaction: DatabaseTransaction,
  orgId: string,
  firstValue: number,
  lastValue: number,
): Promise<void> {
  await queryPrepared(
    transaction,
    'advance_clock',
    `WITH issued_range AS (
       INSERT INTO sync_clock_ranges (org_id, first_value, last_value)
       VALUES ($1, $2, $3)
     )
     INSERT INTO sync_clocks (org_id, clock) VALUES ($1, $3)
     ON CONFLICT (org_id) DO UPDATE SET clock = excluded.clock`,
    [orgId, firstValue, lastValue],
  );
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
