import type {Location} from '../../documents';
import type {Coordinates, ReverseGeocodeResponse} from '../../geo';
import type {ParsedItem} from '../pushBatch.types';

function listLocations(item: ParsedItem): (Location | undefined)[] {
  if (item.op !== 'upsert') {
    return [];
  }
  if (item.collection === 'rentals') {
    return [item.payload.deliveryLocation, item.payload.returnLocation];
  }
  return 'location' in item.payload ? [item.payload.location] : [];
}

function lacksAddress(
  location: Location | undefined,
): location is Location & Coordinates {
  return (
    location?.lat !== undefined &&
    location.lng !== undefined &&
    location.address === undefined
  );
}

/** Sets, in place, the address of each location that has coordinates only. */
export async function fillMissingAddresses(
  items: readonly ParsedItem[],
  findAddresses: (points: Coordinates[]) => Promise<ReverseGeocodeResponse[]>,
): Promise<void> {
  const locations = items.flatMap(listLocations).filter(lacksAddress);
  if (locations.length === 0) {
    return;
  }
  const matches = await findAddresses(locations);
  locations.forEach((location, index) => {
    const match = matches[index];
    if (match?.address) {
      location.address = match.address;
      location.isApproximate = match.isApproximate;
    }
  });
}
