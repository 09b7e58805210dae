import type {Coordinates, ReverseGeocodeResponse} from '@frondlet/core/geo';
import type {Database} from '../database/database.types';
import {findNearestAddresses, type StreetAddress} from './addresses.repository';
import {loadLocalityFinder, type Locality} from './localityIndex';

// "12 High Street, Leeds LS1 4DY"; elsewhere "Hauptstraße 12, 10115 Berlin".
const POSTCODE_LAST_COUNTRIES = 'AU CA GB IE IN NZ SG US ZA'.split(' ');
const NUMBER_FIRST_COUNTRIES = [...POSTCODE_LAST_COUNTRIES, 'FR', 'LU', 'MC'];

/** Rounds to about 1 cm. A subnormal value would make PostgreSQL's arithmetic fail with an underflow. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

/** OpenAddresses has no country and often no city; `locality` supplies both. */
function formatStreetAddress(
  {street, number, postcode, city}: StreetAddress,
  locality: Locality | undefined,
): string {
  const country = locality?.country ?? '';
  const cityName = city || (locality?.name ?? '');
  return [
    NUMBER_FIRST_COUNTRIES.includes(country)
      ? `${number} ${street}`
      : `${street} ${number}`,
    POSTCODE_LAST_COUNTRIES.includes(country)
      ? `${cityName} ${postcode}`
      : `${postcode} ${cityName}`,
  ]
    .map(line => line.trim())
    .filter(Boolean)
    .join(', ');
}

/** Returns one answer per point: an imported address, else the nearest locality, else null. */
export async function findAddresses(
  database: Database,
  points: readonly Coordinates[],
): Promise<ReverseGeocodeResponse[]> {
  const [streetAddresses, findLocality] = await Promise.all([
    findNearestAddresses(
      database,
      points.map(({lat, lng}) => ({
        lat: roundDegrees(lat),
        lng: roundDegrees(lng),
      })),
    ),
    loadLocalityFinder(),
  ]);
  return points.map((point, index) => {
    const streetAddress = streetAddresses[index];
    const locality = findLocality(point);
    if (streetAddress) {
      return {
        address: formatStreetAddress(streetAddress, locality),
        isApproximate: false,
      };
    }
    return locality
      ? {address: `${locality.name}, ${locality.country}`, isApproximate: true}
      : {address: null, isApproximate: false};
  });
}
