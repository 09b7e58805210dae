import type {Coordinates} from '@frondlet/core/geo';
import {queryPrepared} from '../database/statements';
import type {Database} from '../database/database.types';

const MAX_DISTANCE_M = 100;
const METRES_PER_DEGREE = 111_195;
const RADIUS_DEGREES = MAX_DISTANCE_M / METRES_PER_DEGREE;

export interface StreetAddress {
  street: string;
  number: string;
  postcode: string;
  city: string;
}

export type AddressPoint = StreetAddress & Coordinates;

/** Returns the nearest imported address within 100 m of each point, or null. */
export async function findNearestAddresses(
  database: Database,
  points: readonly Coordinates[],
): Promise<(StreetAddress | null)[]> {
  // A degree of longitude shrinks with cos(latitude), so the box and the distance are both scaled.
  const rows = await queryPrepared<{address: StreetAddress | null}>(
    database,
    'find_nearest_addresses',
    `SELECT (
       SELECT to_json(address) FROM addresses AS address,
         LATERAL (SELECT point((address.lng - origin.lng) * scale, address.lat - origin.lat)
           <-> point(0, 0) AS distance) AS measured
       WHERE point(address.lng, address.lat) <@ box(
           point(origin.lng - $3 / scale, origin.lat - $3),
           point(origin.lng + $3 / scale, origin.lat + $3))
         AND distance <= $3
       ORDER BY distance LIMIT 1
     ) AS address
     FROM unnest($1::float8[], $2::float8[]) WITH ORDINALITY AS origin (lat, lng, point_number),
       greatest(cosd(origin.lat), 1e-6) AS scale
     ORDER BY point_number`,
    [
      points.map(point => point.lat),
      points.map(point => point.lng),
      RADIUS_DEGREES,
    ],
  );
  return rows.map(row => row.address);
}

/** Returns the number of addresses that were not stored yet. */
export async function insertAddresses(
  database: Database,
  addresses: readonly AddressPoint[],
): Promise<number> {
  const [row] = await queryPrepared<{count: string}>(
    database,
    'insert_addresses',
    `WITH inserted AS (
       INSERT INTO addresses SELECT * FROM json_populate_recordset(NULL::addresses, $1)
       ON CONFLICT DO NOTHING RETURNING 1
     )
     SELECT count(*) FROM inserted`,
    [JSON.stringify(addresses)],
  );
  return Number(row?.count);
}
