import type {Location} from '../documents';

const DELIVERY_RADIUS_M = 150;
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance, or NaN when either location lacks coordinates. */
function computeDistanceM(
  {lat: fromLat = NaN, lng: fromLng = NaN}: Location,
  {lat: toLat = NaN, lng: toLng = NaN}: Location,
): number {
  const haversine =
    Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(fromLat * RADIANS_PER_DEGREE) *
      Math.cos(toLat * RADIANS_PER_DEGREE) *
      Math.sin(((toLng - fromLng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Gives a GPS location the address of the nearest delivery location within DELIVERY_RADIUS_M. */
export function applyDeliveryAddress(
  location: Location,
  deliveryLocations: readonly Location[],
): Location {
  if (location.source !== 'gps') {
    return location;
  }
  let result = location;
  let minimumDistanceM = DELIVERY_RADIUS_M;
  for (const deliveryLocation of deliveryLocations) {
    const {address, isApproximate} = deliveryLocation;
    const distanceM = computeDistanceM(location, deliveryLocation);
    if (address && distanceM <= minimumDistanceM) {
      minimumDistanceM = distanceM;
      result = {...location, address, isApproximate};
    }
  }
  return result;
}
