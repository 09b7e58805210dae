import type {Instant} from '../dates';
import {
  EMPTY_LOCATION,
  type Collection,
  type Customer,
  type Rental,
  type Signature,
  type User,
} from '../documents';

/** Replaces an erased name. Screens may show their own text when `erasedAt` is set. */
export const ERASED_NAME = '[erased]';

type FieldAnonymizer = (value: never) => unknown;

const removeValue = (): undefined => undefined;
const replaceName = (): string => ERASED_NAME;
const removePhotoIds = (): string[] => [];
const removeLocation = (): typeof EMPTY_LOCATION => EMPTY_LOCATION;

function anonymizeSignature({signedAt, snapshot}: Signature): Signature {
  return {
    signerName: ERASED_NAME,
    svgPath: '',
    signedAt,
    snapshot: snapshot && {
      ...snapshot,
      customerName: ERASED_NAME,
      address: undefined,
      placement: undefined,
      conditionNote: undefined,
    },
  };
}

const ENTRY_ANONYMIZERS = {
  note: removeValue,
  photoIds: removePhotoIds,
  location: removeLocation,
};

const ANONYMIZERS: Partial<
  Record<Collection, Record<string, FieldAnonymizer>>
> = {
  users: {
    displayName: replaceName,
    email: removeValue,
    lastSignInAt: removeValue,
  },
  customers: {
    name: replaceName,
    contact: removeValue,
    email: removeValue,
    billingAddress: removeValue,
  },
  rentals: {
    placement: removeValue,
    deliveryLocation: removeLocation,
    returnLocation: removeLocation,
    outPhotoIds: removePhotoIds,
    returnPhotoIds: removePhotoIds,
    outSignature: anonymizeSignature,
    returnSignature: anonymizeSignature,
  },
  careEntries: ENTRY_ANONYMIZERS,
  conditionEntries: ENTRY_ANONYMIZERS,
  deletionRequests: {note: removeValue},
};

/**
 * Removes the personal data from a document, or from the subset of its fields
 * that an audit event holds. Numbers, dates, ratings and amounts remain.
 */
export function anonymizeValues<Values extends object>(
  collection: Collection,
  values: Values,
): Values {
  const anonymizers = ANONYMIZERS[collection] ?? {};
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const anonymizeField = anonymizers[field];
      return [
        field,
        anonymizeField && value ? anonymizeField(value as never) : value,
      ];
    }),
  ) as Values;
}

export function anonymizeCustomer(
  customer: Customer,
  erasedAt: Instant,
): Customer {
  return {...anonymizeValues('customers', customer), erasedAt};
}

export function anonymizeUser(user: User, erasedAt: Instant): User {
  return {
    ...anonymizeValues('users', user),
    email: `${user.id}@erased.invalid`,
    active: false,
    erasedAt,
  };
}

/** Lists the photos and signature images of a document or of an audit event's values. */
export function listMediaIds(values: object): string[] {
  const fields: Partial<Rental> & {photoIds?: string[]} = values;
  return [
    fields.photoIds,
    fields.outPhotoIds,
    fields.returnPhotoIds,
    fields.outSignature?.imageId,
    fields.returnSignature?.imageId,
  ].flatMap(mediaIds => mediaIds ?? []);
}
