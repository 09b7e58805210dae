import {addCalendarDays} from '@frondlet/core/dates';
import type {SeededRandom} from '../../../dev/SeededRandom';
import {createId} from '../../../src/services/id.utils';
import type {
  ActionKind,
  DocumentChange,
  UserAction,
} from '../../../src/services/outbox/outbox.types';
import type {UserServices} from '../../../src/services/session/session.types';
import {
  captureImage,
  createCareAction,
  createSignedAction,
  createUpsert,
} from '../../support/sync';

const ACTION_WEIGHTS: Partial<Record<ActionKind, number>> = {
  rentOut: 6,
  returnRental: 6,
  recordCare: 5,
  savePlant: 3,
  saveRentalDraft: 2,
  deleteEntries: 2,
  extendRental: 1,
  cancelRental: 1,
  saveCustomer: 1,
  deleteCustomer: 1,
  retirePlant: 1,
};
const WEIGHTED_KINDS = Object.entries(ACTION_WEIGHTS).flatMap(
  ([kind, weight]) => Array<ActionKind>(weight).fill(kind as ActionKind),
);

/** Returns an action that the screens would offer for what the device shows, if there is one. */
export async function createRandomAction(
  services: UserServices,
  random: SeededRandom,
  deviceTime: string,
): Promise<UserAction | undefined> {
  const {reader} = services;
  const kind = random.pickItem(WEIGHTED_KINDS);
  const pickOptional = <Item>(items: Item[]) =>
    items.length > 0 ? random.pickItem(items) : undefined;
  const createAction = (change: DocumentChange | undefined) =>
    change && {kind, changes: [change]};
  const plants = [...reader.getCollection('plants').values()];
  const rentals = [...reader.getCollection('openRentals').values()];
  const plant = pickOptional(plants);
  const customer = pickOptional([
    ...reader.getCollection('customers').values(),
  ]);
  if (!plant || !customer) {
    return {
      kind: 'saveCustomer',
      changes: [createUpsert('customers', {name: 'Walk-in'})],
    };
  }
  const customerId = customer.id;
  const availablePlants = plants.filter(({status}) => status === 'available');
  const activeRental = pickOptional(
    rentals.filter(({state}) => state === 'active'),
  );
  const draft = pickOptional(rentals.filter(({state}) => state === 'draft'));
  const text = `text ${random.nextUint32()}`;

  switch (kind) {
    case 'rentOut': {
      const handovers =
        draft && !draft.conflictReason
          ? [{id: draft.id, plantId: draft.plantId, customerId}]
          : availablePlants
              .filter(() => random.nextBoolean(0.3))
              .map(({id}) => ({id: createId(), plantId: id, customerId}));
      return handovers.length > 0
        ? createSignedAction(services, 'out', handovers, deviceTime)
        : undefined;
    }
    case 'returnRental':
      return (
        activeRental &&
        createSignedAction(
          services,
          'return',
          [{id: activeRental.id, plantId: activeRental.plantId}],
          deviceTime,
        )
      );
    case 'recordCare':
      return createCareAction(
        plant.id,
        {
          rentalId: plant.currentRentalId,
          capturedAt: deviceTime,
          inCare: random.nextBoolean(0.15),
          photoIds: random.nextBoolean(0.3)
            ? [await captureImage(services)]
            : [],
        },
        random.nextBoolean(0.3)
          ? Promise.resolve({source: 'manual', address: text})
          : undefined,
      );
    case 'savePlant':
      return createAction(
        random.nextBoolean()
          ? createUpsert('plants', {notes: text}, plant.id)
          : createUpsert('plants', {
              code: `N-${random.nextInteger(1, 3)}`,
              speciesId: plant.speciesId,
            }),
      );
    case 'saveRentalDraft':
      return createAction(createUpsert('rentals', {plantId: plant.id}));
    case 'cancelRental':
      return createAction(
        draft && createUpsert('rentals', {state: 'cancelled'}, draft.id),
      );
    case 'extendRental':
      return createAction(
        activeRental &&
          createUpsert(
            'rentals',
            {
              plannedReturnDate: addCalendarDays(
                activeRental.plannedReturnDate!,
                7,
              ),
            },
            activeRental.id,
          ),
      );
    case 'deleteEntries': {
      const {documents} = await reader.createHistoryReader('careEntries', {})();
      const entry = pickOptional(documents);
      return createAction(
        entry && {op: 'delete', collection: 'careEntries', docId: entry.id},
      );
    }
    case 'saveCustomer':
      return createAction(
        createUpsert(
          'customers',
          {name: text},
          random.nextBoolean() ? customerId : createId(),
        ),
      );
    case 'deleteCustomer':
      return createAction({
        op: 'delete',
        collection: 'customers',
        docId: customerId,
      });
    default:
      return createAction(
        createUpsert('plants', {status: 'retired'}, plant.id),
      );
  }
}
