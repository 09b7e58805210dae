import type {
  CareEntryFields,
  Location,
  PushCollection,
  RentalFields,
  RentalSide,
} from '@frondlet/core/documents';
import {createId} from '../../../src/services/id.utils';
import type {
  DocumentChange,
  UpsertChange,
  UserAction,
} from '../../../src/services/outbox/outbox.types';
import type {UserServices} from '../../../src/services/session/session.types';
import {buildSignature} from '../documents';

export const CAPTURED_IMAGE_PATH = '/container/1/tmp/capture.jpg';

/** A 1×1 PNG. */
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export function createUpsert<Name extends PushCollection>(
  collection: Name,
  fields: Extract<UpsertChange, {collection: Name}>['fields'],
  docId = createId(),
) {
  return {op: 'upsert', collection, docId, fields} as UpsertChange;
}

export async function captureImage(
  {media}: UserServices,
  type: 'photo' | 'signature' = 'photo',
): Promise<string> {
  const result = await (type === 'photo'
    ? media.storePhoto({uri: `file://${CAPTURED_IMAGE_PATH}`})
    : media.storeSignature(PNG_BASE64));
  if (result.status !== 'stored') {
    throw new Error(`storing an image of type=${type} failed`);
  }
  return result.mediaId;
}

export function createCareAction(
  plantId: string,
  fields: Partial<CareEntryFields> = {},
  pendingLocation?: Promise<Location>,
): UserAction {
  const change = createUpsert('careEntries', {
    plantId,
    type: 'watering',
    capturedAt: new Date().toISOString(),
    ...fields,
  });
  return {kind: 'recordCare', changes: [{...change, pendingLocation}]};
}

export type RentalInput = Partial<RentalFields> & {id: string; plantId: string};

/** Captures one photo and one signature, and returns the handover or return of `rentals`. */
export async function createSignedAction(
  services: UserServices,
  side: RentalSide,
  rentals: readonly RentalInput[],
  signedAt = new Date().toISOString(),
): Promise<UserAction> {
  const photoId = await captureImage(services);
  const imageId = await captureImage(services, 'signature');
  const date = signedAt.slice(0, 10);
  const changes = rentals.flatMap(({id, ...fields}): DocumentChange[] => {
    const condition = createUpsert('conditionEntries', {
      plantId: fields.plantId,
      rentalId: id,
      plantRating: 'good',
      potRating: 'intact',
      capturedAt: signedAt,
    });
    const rental = createUpsert(
      'rentals',
      {
        ...(side === 'out'
          ? {
              state: 'active',
              startDate: date,
              plannedReturnDate: date,
              dailyRate: '2.50',
            }
          : {state: 'returned', returnedAt: signedAt}),
        [`${side}PhotoIds`]: [photoId],
        [`${side}ConditionId`]: condition.docId,
        [`${side}Signature`]: buildSignature({imageId, signedAt}),
        ...fields,
      },
      id,
    );
    return [condition, rental];
  });
  return {kind: side === 'out' ? 'rentOut' : 'returnRental', changes};
}

export async function saveOrThrow(services: UserServices, action: UserAction) {
  const result = await services.saveAction(action);
  if (result.status !== 'saved') {
    throw new Error(`kind=${action.kind} gave ${JSON.stringify(result)}`);
  }
  return result;
}

/** Returns the rental's id. */
export async function signRental(
  services: UserServices,
  side: RentalSide,
  {id = createId(), ...fields}: Omit<RentalInput, 'id'> & {id?: string},
): Promise<string> {
  await saveOrThrow(
    services,
    await createSignedAction(services, side, [{id, ...fields}]),
  );
  return id;
}
