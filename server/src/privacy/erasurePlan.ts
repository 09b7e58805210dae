import type {Instant} from '@frondlet/core/dates';
import type {DocumentOf} from '@frondlet/core/documents';
import {
  anonymizeCustomer,
  anonymizeUser,
  anonymizeValues,
  listMediaIds,
} from '@frondlet/core/erasure';
import type {ErasurePreview} from '@frondlet/core/privacy';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {loadDocument, TABLE_NAMES, type CollectionWrite} from '../documents';
import {createNotFoundError} from '../http/ApiError';
import {isLastActiveAdmin} from '../users/users.service';
import type {ErasureSubject} from './privacy.types';

/** The preview and the erasure use the same plan, so they cannot disagree. */
interface ErasurePlan {
  preview: ErasurePreview;
  writes: CollectionWrite[];
  mediaIds: string[];
}

/** Loads the entries that name one of the customer's rentals, document one, or were captured while the plant was out on one. */
async function loadCustomerEntries<
  Name extends 'careEntries' | 'conditionEntries',
>(
  database: Database,
  orgId: string,
  collection: Name,
  customerId: string,
): Promise<DocumentOf<Name>[]> {
  const table = sql.table(TABLE_NAMES[collection]);
  const {rows} = await sql<{document: DocumentOf<Name>}>`
    SELECT DISTINCT ON (entry.id) entry.document
    FROM rentals AS rental
    JOIN ${table} AS entry ON entry.org_id = rental.org_id AND (
      entry.rental_id = rental.id
      OR entry.id IN (rental.out_condition_id, rental.return_condition_id)
      OR (
        entry.plant_id = rental.plant_id AND entry.rental_id IS NULL
        AND entry.captured_at BETWEEN rental.signed_at AND coalesce(rental.returned_at, 'infinity')
        AND rental.state IN ('active', 'returned')
      )
    )
    WHERE rental.org_id = ${orgId} AND rental.customer_id = ${customerId}
  `.execute(database);
  return rows.map(row => row.document);
}

async function planCustomerErasure(
  database: Database,
  orgId: string,
  customerId: string,
  erasedAt: Instant,
): Promise<ErasurePlan> {
  const customer = await loadDocument(database, orgId, 'customers', customerId);
  if (!customer) {
    throw createNotFoundError('customer', customerId);
  }
  const rentalRows = await database
    .selectFrom('rentals')
    .select('document')
    .where(({and}) => and({orgId, customerId}))
    .execute();
  const rentals = rentalRows.map(row => row.document);
  const records: CollectionWrite[] = rentals.map(document => ({
    collection: 'rentals',
    document,
  }));
  for (const collection of ['careEntries', 'conditionEntries'] as const) {
    for (const document of await loadCustomerEntries(
      database,
      orgId,
      collection,
      customerId,
    )) {
      records.push({collection, document} as CollectionWrite);
    }
  }

  const signatures = rentals
    .flatMap(rental => [rental.outSignature, rental.returnSignature])
    .filter(signature => signature?.svgPath);
  const signatureImageIds = new Set(
    signatures.map(signature => signature?.imageId),
  );
  const mediaIds = [
    ...new Set(records.flatMap(({document}) => listMediaIds(document))),
  ];
  const activeRentals = rentals.filter(({state}) => state === 'active');
  return {
    preview: {
      rentalCount: rentals.length,
      activeRentalCount: activeRentals.length,
      entryCount: records.length - rentals.length,
      // Rentals that were signed together share one signature.
      signatureCount: new Set(signatures.map(signature => signature?.signedAt))
        .size,
      photoCount: mediaIds.filter(id => !signatureImageIds.has(id)).length,
      blockedReason: activeRentals.length > 0 ? 'active_rentals' : undefined,
    },
    writes: [
      {
        collection: 'customers',
        document: anonymizeCustomer(customer, erasedAt),
      },
      ...records.map(
        ({collection, document}) =>
          ({
            collection,
            document: anonymizeValues(collection, document),
          }) as CollectionWrite,
      ),
    ],
    mediaIds,
  };
}

async function planUserErasure(
  database: Database,
  orgId: string,
  userId: string,
  erasedAt: Instant,
): Promise<ErasurePlan> {
  const user = await loadDocument(database, orgId, 'users', userId);
  if (!user) {
    throw createNotFoundError('user', userId);
  }
  const isLastAdmin = await isLastActiveAdmin(database, orgId, userId);
  return {
    preview: {
      rentalCount: 0,
      activeRentalCount: 0,
      entryCount: 0,
      signatureCount: 0,
      photoCount: 0,
      blockedReason: isLastAdmin ? 'last_admin' : undefined,
    },
    writes: [{collection: 'users', document: anonymizeUser(user, erasedAt)}],
    mediaIds: [],
  };
}

export function planErasure(
  database: Database,
  {orgId, subjectType, subjectId}: ErasureSubject & {orgId: string},
  erasedAt: Instant,
): Promise<ErasurePlan> {
  return subjectType === 'user'
    ? planUserErasure(database, orgId, subjectId, erasedAt)
    : planCustomerErasure(database, orgId, subjectId, erasedAt);
}
