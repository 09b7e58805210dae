import {isValidTimeZone} from '@frondlet/core/dates';
import type {Language, OrganisationFields} from '@frondlet/core/documents';
import type {OrganisationOptions} from '@frondlet/core/users';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {ApiError} from '../http/ApiError';

const REGIONAL_NAME_PATTERN =
  '^((Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|UTC$)';

/** Intl.supportedValuesOf lists superseded names such as Asia/Calcutta, which PostgreSQL may not know. */
async function listTimeZones(database: Database): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    SELECT name FROM pg_timezone_names WHERE name ~ ${REGIONAL_NAME_PATTERN} ORDER BY name
  `.execute(database);
  return rows.map(({name}) => name).filter(isValidTimeZone);
}

/** Reports convert times in SQL, so PostgreSQL must know the zone as well as Intl. */
async function assertKnownTimeZone(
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

// Hermes lacks Intl.supportedValuesOf and Intl.DisplayNames, so neither function can be in core.

export async function listRegionalSettings(
  database: Database,
  language: Language,
): Promise<OrganisationOptions> {
  const names = new Intl.DisplayNames(language, {type: 'currency'});
  return {
    timeZones: await listTimeZones(database),
    currencies: Intl.supportedValuesOf('currency').map(code => ({
      code,
      name: names.of(code) ?? code,
    })),
  };
}

export async function assertKnownRegionalSettings(
  database: Database,
  {timeZone, currency}: Partial<OrganisationFields>,
): Promise<void> {
  if (currency && !Intl.supportedValuesOf('currency').includes(currency)) {
    throw new ApiError(
      'invalid_request',
      `currency=${currency} is not an ISO 4217 code`,
    );
  }
  if (timeZone) {
    await assertKnownTimeZone(database, timeZone);
  }
}
