import {isValidTimeZone} from '@frondlet/core/dates';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {ApiError} from '../http/ApiError';

const REGIONAL_NAME_PATTERN =
  '^((Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|UTC$)';

/** Intl.supportedValuesOf lists superseded names such as Asia/Calcutta, which PostgreSQL may not know. */
export async function listTimeZones(database: Database): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    SELECT name FROM pg_timezone_names WHERE name ~ ${REGIONAL_NAME_PATTERN} ORDER BY name
  `.execute(database);
  return rows.map(({name}) => name).filter(isValidTimeZone);
}

/** Reports convert times in SQL, so PostgreSQL must know the zone as well as Intl. */
export async function assertKnownTimeZone(
  database: Database,
  timeZone: string,
): Promise<void> {
  const {rows} = await sql`
    SELECT 1 FROM pg_timezone_names WHERE name = ${timeZone}
  `.execute(database);
  if (rows.length === 0) {
    throw new ApiError(
      'invalid_request',
      `timeZone=${timeZone} is unknown to PostgreSQL; use the current IANA name with its capitals, such as Europe/Berlin`,
    );
  }
}
