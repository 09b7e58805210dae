import {randomUUID} from 'node:crypto';
import type {
  PushCollection,
  Rental,
  RentalSide,
  User,
} from '@frondlet/core/documents';
import type {PushItem} from '@frondlet/core/sync';
import type {Database} from '../server/src/database/database.types';
import {pushItems} from '../server/src/sync/push.service';
import type {LoadedDataset} from './dataset';

const HOUR_MS = 3_600_000;

function createUpsertItem<Payload extends {id: string}>(
  collection: PushCollection,
  payload: Payload,
): PushItem {
  return {
    id: randomUUID(),
    collection,
    docId: payload.id,
    op: 'upsert',
    payload,
  };
}

/** Returns the items of a device that had `side` of `rental` signed again an hour later. */
function createSigningItems(rental: Rental, side: RentalSide): PushItem[] {
  const signature = rental[`${side}Signature`]!;
  const time = new Date(Date.parse(signature.signedAt) + HOUR_MS).toISOString();
  const conditionId = randomUUID();
  return [
    createUpsertItem('conditionEntries', {
      id: conditionId,
      updatedAt: time,
      capturedAt: time,
      plantId: rental.plantId,
      rentalId: rental.id,
      plantRating: 'good',
      potRating: 'intact',
      photoIds: [],
      location: rental.deliveryLocation,
    }),
    createUpsertItem('rentals', {
      ...rental,
      updatedAt: time,
      [`${side}ConditionId`]: conditionId,
      [`${side}Signature`]: {...signature, signedAt: time, snapshot: undefined},
      [`${side}SignatureGroupId`]: undefined,
    }),
  ];
}

/** Pushes an outdated edit, a repeated return and a second handover of a rented plant, which stays unresolved. */
export async function seedDemoConflicts(
  database: Database,
  {organisation: {id: orgId}, users}: LoadedDataset,
): Promise<void> {
  // These users have no test login, so no demo session opens with an alert.
  const [firstUser, secondUser] = users.slice(2) as [User, User];

  function pushAsUser(user: User, items: PushItem[]): Promise<unknown> {
    return pushItems(
      database,
      {orgId, userId: user.id, role: user.role},
      items,
    );
  }

  const rows = await database
    .selectFrom('rentals')
    .innerJoin('customers', join =>
      join
        .onRef('customers.orgId', '=', 'rentals.orgId')
        .onRef('customers.id', '=', 'rentals.customerId'),
    )
    .select(['rentals.document as rental', 'customers.document as customer'])
    .where('rentals.orgId', '=', orgId)
    .orderBy('rentals.startDate', 'desc')
    .orderBy('rentals.id')
    .execute();
  const activeRows = rows.filter(({rental}) => rental.state === 'active');
  const {rental: latestRental, customer} = activeRows[0]!;
  const otherRow = activeRows.find(row => row.customer.id !== customer.id)!;
  const returnedRow = rows.find(({rental}) => rental.state === 'returned')!;

  for (const [user, contactNote, ageMs] of [
    [firstUser, 'mornings only', 0],
    [secondUser, 'ask at reception', HOUR_MS],
  ] as const) {
    await pushAsUser(user, [
      createUpsertItem('customers', {
        ...customer,
        contact: `${customer.contact} (${contactNote})`,
        updatedAt: new Date(Date.now() - ageMs).toISOString(),
      }),
    ]);
  }
  await pushAsUser(
    secondUser,
    createSigningItems(returnedRow.rental, 'return'),
  );
  await pushAsUser(
    firstUser,
    createSigningItems(
      {...latestRental, id: randomUUID(), plantId: otherRow.rental.plantId},
      'out',
    ),
  );
}
