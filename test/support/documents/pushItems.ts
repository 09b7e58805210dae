import {randomUUID} from 'node:crypto';
import type {PushCollection} from '@frondlet/core/documents';
import type {PushItem} from '@frondlet/core/sync';
import {
  buildCustomer,
  buildPlant,
  buildSpecies,
  type SignedRental,
} from './documentBuilders';

export function createUpsertItem<Payload extends {id: string}>(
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

export function createDeleteItem(
  collection: PushCollection,
  docId: string,
): PushItem {
  return {id: randomUUID(), collection, docId, op: 'delete'};
}

/** The items of one handover or return: the condition entry, then the rental. */
export function createRentalItems({
  rental,
  condition,
}: SignedRental): PushItem[] {
  return [
    createUpsertItem('conditionEntries', condition),
    createUpsertItem('rentals', rental),
  ];
}

/** A species, a plant and a customer, with the items that create them. */
export function buildMasterData() {
  const species = buildSpecies();
  const plant = buildPlant({speciesId: species.id});
  const customer = buildCustomer();
  const items = [
    createUpsertItem('species', species),
    createUpsertItem('plants', plant),
    createUpsertItem('customers', customer),
  ];
  /** The argument of buildHandover. */
  const parties = {plantId: plant.id, customerId: customer.id};
  return {species, plant, customer, parties, items};
}
