import {createAuditEvent} from '@frondlet/core/audit';
import {RENTAL_SIDES} from '@frondlet/core/documents';
import {insertAuditEvents} from '../server/src/audit/audit.repository';
import type {DatabaseTransaction} from '../server/src/database/database.types';

const TRANSITIONS = {
  out: {action: 'activate', previousState: 'draft', state: 'active'},
  return: {action: 'return', previousState: 'active', state: 'returned'},
} as const;

/** Records the handovers and returns of a loaded data set, each at the time of its signature. */
export async function seedDemoAuditLog(
  database: DatabaseTransaction,
  orgId: string,
): Promise<void> {
  const rows = await database
    .selectFrom('rentals')
    .select('document as rental')
    .where('orgId', '=', orgId)
    .execute();
  const signings = rows
    .flatMap(({rental}) =>
      RENTAL_SIDES.flatMap(side => {
        const signature = rental[`${side}Signature`];
        return signature ? {rental, side, signature} : [];
      }),
    )
    .sort((left, right) =>
      left.signature.signedAt.localeCompare(right.signature.signedAt),
    );
  for (const {rental, side, signature} of signings) {
    const {action, previousState, state} = TRANSITIONS[side];
    const {returnDate, amountDue} = rental;
    await insertAuditEvents(database, orgId, signature.signedAt, [
      createAuditEvent({
        action,
        collection: 'rentals',
        docId: rental.id,
        userId: side === 'out' ? rental.lenderUserId : rental.returnUserId,
        previous: {customerId: rental.customerId, state: previousState},
        next: {
          customerId: rental.customerId,
          state,
          [`${side}Signature`]: signature,
          ...(side === 'return' && {returnDate, amountDue}),
        },
      }),
    ]);
  }
}
