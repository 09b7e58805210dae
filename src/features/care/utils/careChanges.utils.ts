import {applyDeliveryAddress} from '@frondlet/core/care';
import type {Instant} from '@frondlet/core/dates';
import {CARE_TYPES, type Location} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {isPlantEventAllowed} from '@frondlet/core/plants';
import type {ResidentCollections} from '../../../services/documents/documents.types';
import {createId} from '../../../services/id.utils';
import type {UpsertChange} from '../../../services/outbox/outbox.types';
import type {CareFormValues, PlantDetails} from '../care.types';

/** The time and location of a save. */
export interface EntryCapture {
  capturedAt: Instant;
  location: Location;
  pendingLocation?: Promise<Location>;
}

export function hasPlantDetails({
  plantRating,
  note,
  photoIds,
}: PlantDetails = {}): boolean {
  return Boolean(plantRating || note?.trim() || photoIds?.length);
}

export function listCareMediaIds(values: CareFormValues): string[] {
  return [values, ...Object.values(values.detailsByPlantId)].flatMap(
    ({photoIds = []}) => photoIds,
  );
}

/** A plant's care entries carry its own note and photos, then the visit's. */
function mergeAttachments(
  values: CareFormValues,
  plantId: string,
): {note: string; photoIds: string[]} {
  const {note = '', photoIds = []} = values.detailsByPlantId[plantId] ?? {};
  return {
    note: `${note.trim()}\n${values.note.trim()}`.trim(),
    photoIds: [...photoIds, ...values.photoIds],
  };
}

/** Finds a plant whose merged note or photos exceed the limits of an entry. */
export function findExceededLimit(
  values: CareFormValues,
): {plantId: string; field: 'note' | 'photoIds'; limit: number} | undefined {
  for (const {plantId} of values.targets) {
    const {note, photoIds} = mergeAttachments(values, plantId);
    if (photoIds.length > LIMITS.photosPerRecord) {
      return {plantId, field: 'photoIds', limit: LIMITS.photosPerRecord};
    }
    if (note.length > LIMITS.freeTextLength) {
      return {plantId, field: 'note', limit: LIMITS.freeTextLength};
    }
  }
  return undefined;
}

/** Returns one care entry per plant and care type, and one condition entry per rated plant. */
export function createCareChanges(
  values: CareFormValues,
  {capturedAt, ...capture}: EntryCapture,
  {plants, openRentals}: Pick<ResidentCollections, 'plants' | 'openRentals'>,
): UpsertChange[] {
  const visitId = createId();
  const careTypes = CARE_TYPES.filter(type => values.careTypes.includes(type));
  return values.targets.flatMap(({plantId, rentalId}) => {
    const rental = openRentals.get(rentalId ?? '');
    const applyOwnAddress = (location: Location): Location =>
      applyDeliveryAddress(location, rental ? [rental.deliveryLocation] : []);
    const location = applyOwnAddress(capture.location);
    const pendingLocation = capture.pendingLocation?.then(applyOwnAddress);
    const entryFields = {plantId, rentalId, visitId, capturedAt, location};
    const status = plants.get(plantId)?.status ?? 'available';
    const inCare =
      isPlantEventAllowed(status, 'setInCare') &&
      (values.inCare ?? status === 'inCare');
    const attachments = mergeAttachments(values, plantId);
    const changes = careTypes.map((type): UpsertChange => ({
      op: 'upsert',
      collection: 'careEntries',
      docId: createId(),
      fields: {...entryFields, ...attachments, type, inCare},
      pendingLocation,
    }));
    const details = values.detailsByPlantId[plantId];
    if (details?.plantRating) {
      changes.push({
        op: 'upsert',
        collection: 'conditionEntries',
        docId: createId(),
        fields: {...entryFields, ...details},
        pendingLocation,
      });
    }
    return changes;
  });
}
