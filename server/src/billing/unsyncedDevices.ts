import type {UnsyncedDevice} from '@frondlet/core/billing';
import type {CalendarDate} from '@frondlet/core/dates';
import type {Organisation} from '@frondlet/core/documents';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';

/**
 * Lists the devices that have synced neither after periodEndDate nor today, oldest first.
 * Each session is a device. A signed-out user counts as one, since unsent work survives sign-out.
 */
export async function listUnsyncedDevices(
  database: Database,
  {id: orgId, timeZone}: Organisation,
  periodEndDate: CalendarDate,
): Promise<UnsyncedDevice[]> {
  const {rows} = await sql<UnsyncedDevice>`
    SELECT * FROM (
      SELECT users.id AS user_id, display_name AS user_name,
        coalesce(sessions.last_sync_at, accounts.last_sync_at) AS last_sync_at
      FROM users
      JOIN accounts ON accounts.user_id = users.id
      LEFT JOIN sessions ON sessions.user_id = users.id
        AND sessions.last_sync_at IS NOT NULL AND expires_at > now()
      WHERE org_id = ${orgId} AND active
    ) AS device
    WHERE last_sync_at IS NULL OR (last_sync_at AT TIME ZONE ${timeZone})::date
      < least(${periodEndDate}::date + 1, (now() AT TIME ZONE ${timeZone})::date)
    ORDER BY last_sync_at, user_name
  `.execute(database);
  return rows;
}
