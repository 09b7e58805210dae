import {
  RENTAL_SIDES,
  type Rental,
  type RentalSide,
  type Signature,
} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import type {Database} from '../database/database.types';
import {loadDocument} from '../documents';
import {ApiError, createNotFoundError} from '../http/ApiError';

/** The signed handover or return of one rental. */
export interface SignedSide {
  rental: Rental;
  side: RentalSide;
  signature: Signature;
}

export async function loadSignedSide(
  database: Database,
  orgId: string,
  rentalId: string,
  side: RentalSide,
): Promise<SignedSide> {
  const rental = await loadDocument(database, orgId, 'rentals', rentalId);
  if (!rental || rental.deleted) {
    throw createNotFoundError('rental', rentalId);
  }
  const signature = rental[`${side}Signature`];
  if (!signature) {
    throw new ApiError(
      'not_found',
      `rental id=${rentalId} has no signature for receiptType=${side}`,
    );
  }
  return {rental, side, signature};
}

/** Identifies the receipt. A side that was signed alone may lack a group id, but never a condition entry. */
export function getReceiptId({rental, side}: SignedSide): string {
  return rental[`${side}SignatureGroupId`] ?? rental[`${side}ConditionId`]!;
}

function getSortKey({rental, signature}: SignedSide): string {
  return `${createSortKey(signature.snapshot?.plantCode ?? '')}\0${rental.id}`;
}

/** Loads every side that was signed together with `signedSide`, itself included, in plant code order. */
export async function loadSignatureGroup(
  database: Database,
  signedSide: SignedSide,
): Promise<SignedSide[]> {
  const {orgId, customerId} = signedSide.rental;
  const groupId = signedSide.rental[`${signedSide.side}SignatureGroupId`];
  if (!groupId) {
    return [signedSide];
  }
  const rows = await database
    .selectFrom('rentals')
    .select('document')
    // Clients choose group ids, and a receipt must never show another customer's rental.
    .where(({and}) => and({orgId, customerId, deleted: false}))
    .where(({or}) =>
      or({outSignatureGroupId: groupId, returnSignatureGroupId: groupId}),
    )
    .execute();
  return rows
    .flatMap(({document: rental}) =>
      RENTAL_SIDES.flatMap(side => {
        const signature = rental[`${side}Signature`];
        return signature && rental[`${side}SignatureGroupId`] === groupId
          ? {rental, side, signature}
          : [];
      }),
    )
    .sort((left, right) => compareKeys(getSortKey(left), getSortKey(right)));
}
