import type {TFunction} from 'i18next';
import {applyDeliveryAddress} from '@frondlet/core/care';
import {EMPTY_LOCATION, type Location} from '@frondlet/core/documents';
import {normalizeName} from '@frondlet/core/text';
import type {PositionResult} from '../../services/device/device.types';

const COORDINATE_FRACTION_DIGITS = 5;

export function convertToLocation(position: PositionResult): Location {
  if (position.status !== 'ok') {
    return EMPTY_LOCATION;
  }
  const {lat, lng, accuracyM} = position;
  return {lat, lng, accuracyM, source: 'gps'};
}

/** Returns the part of `location` that came from the device: no typed address. */
export function extractDeviceLocation(location: Location): Location {
  const {lat, lng, accuracyM, source} = location;
  if (lat === undefined || lng === undefined) {
    return EMPTY_LOCATION;
  }
  return source === 'gps' ? location : {lat, lng, accuracyM, source: 'gps'};
}

/** A typed address takes precedence over a delivery address, and that over a looked-up one. */
export function composeLocation(
  deviceLocation: Location,
  typedAddress: string | undefined,
  deliveryLocations: readonly Location[],
): Location {
  if (typedAddress === undefined) {
    return applyDeliveryAddress(deviceLocation, deliveryLocations);
  }
  const address = typedAddress.trim() || undefined;
  return {
    ...deviceLocation,
    address,
    isApproximate: undefined,
    source: address ? 'manual' : deviceLocation.source,
  };
}

export function formatCoordinates({lat, lng}: Location): string | undefined {
  return lat === undefined || lng === undefined
    ? undefined
    : [lat, lng]
        .map(degrees => degrees.toFixed(COORDINATE_FRACTION_DIGITS))
        .join(', ');
}

/** Returns the address, else the coordinates, else undefined. */
export function formatLocation(
  location: Location | undefined,
  t: TFunction,
): string | undefined {
  if (!location?.address) {
    return location && formatCoordinates(location);
  }
  return location.isApproximate
    ? t('location.approximateAddress', {address: location.address})
    : location.address;
}

/** Lists the distinct street addresses of `locations`, in their order. */
export function listDistinctAddresses(
  locations: readonly Location[],
): string[] {
  const addressesByKey = new Map<string, string>();
  for (const {address, isApproximate} of locations) {
    const key = normalizeName(address ?? '');
    if (address && !isApproximate && !addressesByKey.has(key)) {
      addressesByKey.set(key, address);
    }
  }
  return [...addressesByKey.values()];
}
