import {randomUUID} from 'node:crypto';
import type {Rental} from '@frondlet/core/documents';
import {parsePushItem, type PushBatchInput} from '@frondlet/core/sync';
import {InMemoryDocumentStore} from '../fakes/InMemoryDocumentStore';
import {
  buildHandover,
  buildMasterData,
  buildOrganisation,
  buildUser,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
} from '../support/documents';

type Actor = PushBatchInput['actor'];

export const CURRENT_TIME = '2026-06-01T12:00:00.000Z';
export const STAFF: Actor = {userId: randomUUID(), role: 'staff'};
export const OTHER_STAFF: Actor = {userId: randomUUID(), role: 'staff'};
export const ADMIN: Actor = {userId: randomUUID(), role: 'admin'};

/** An in-memory organisation with three users, a species, a plant and a customer. */
export function createPushTestContext() {
  const store = new InMemoryDocumentStore(buildOrganisation(), () =>
    Date.parse(CURRENT_TIME),
  );
  for (const {userId, role} of [STAFF, OTHER_STAFF, ADMIN]) {
    store.writeDocument('users', buildUser({id: userId, role}));
  }
  const pushBatch = (items: readonly unknown[], actor = STAFF) =>
    listOutcomes(store.pushItems(actor, items.map(parsePushItem)));
  const masterData = buildMasterData();
  pushBatch(masterData.items);
  return {
    ...masterData,
    store,
    pushBatch,
    getPlant: (id = masterData.plant.id) => store.getDocument('plants', id)!,
    getRental: (id: string) => store.getDocument('rentals', id)!,
    getLastAuditEvent: () => store.auditEvents.at(-1),
  };
}

export function createEditItem(rental: Rental, changes: Partial<Rental>) {
  return createUpsertItem('rentals', {
    ...rental,
    updatedAt: CURRENT_TIME,
    ...changes,
  });
}

export function createActiveRentalContext() {
  const context = createPushTestContext();
  const handover = buildHandover(context.parties);
  context.pushBatch(createRentalItems(handover));
  return {...context, ...handover};
}

export const getAprilTime = (day: number) => `2026-04-0${day}T00:00:00.000Z`;
