import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import type {Role} from '@frondlet/core/documents';
import type {AxiosRequestConfig} from 'axios';
import {expect} from 'expect';
import {
  buildCareEntry,
  buildCustomer,
  buildDeletionRequest,
  buildHandover,
  buildPlant,
  buildReturn,
  buildSpecies,
  createRentalItems,
  createUpsertItem,
  listOutcomes,
  pushItems,
} from '../../support/documents';
import type {TestOrganisation} from '../../support/server';

/** Part of every name in the owning organisation. No response to another organisation may contain it. */
export const OWNER_MARKER = 'Qzxowner';

/** One request to one route. Each area lists its rows as ROUTE_ROWS in <area>.rows.ts; a route may have several. */
export interface RouteRow {
  /** The method and the registered pattern, such as "GET /media/:id". */
  route: string;
  minimumRole: Role | 'public';
  /** The status for another organisation's admin. By default, the status that the owner gets. */
  foreignStatus?: number;
  /** Returns a request that succeeds for the owner. `url` defaults to the pattern. */
  createRequest?(
    fixture: OwnerFixture,
  ): AxiosRequestConfig | Promise<AxiosRequestConfig>;
}

export type OwnerFixture = Awaited<ReturnType<typeof createOwnerFixture>>;

/** Adds a document to each collection of `owner`. The rental ran from 1 to 10 March 2026. */
export async function createOwnerFixture(owner: TestOrganisation) {
  const name = `${OWNER_MARKER}-${randomUUID().slice(-8)}`;
  const species = buildSpecies({commonName: name});
  const plant = buildPlant({speciesId: species.id, code: name});
  const customer = buildCustomer({name, email: `${name}@example.test`});
  const handover = buildHandover({plantId: plant.id, customerId: customer.id});
  const {rental, condition} = buildReturn(handover.rental);
  const careEntry = buildCareEntry({plantId: plant.id, note: name});
  const deletionRequest = buildDeletionRequest({subjectId: customer.id});
  const items = [
    createUpsertItem('species', species),
    createUpsertItem('plants', plant),
    createUpsertItem('customers', customer),
    ...createRentalItems(handover),
    ...createRentalItems({rental, condition}),
    createUpsertItem('careEntries', careEntry),
    createUpsertItem('deletionRequests', deletionRequest),
  ];
  expect(listOutcomes(await pushItems(owner.admin.client, items))).toEqual(
    items.map(() => 'ok'),
  );
  return {
    ...owner,
    species,
    plant,
    customer,
    rental,
    condition,
    careEntry,
    deletionRequest,
    items,
  };
}

export function loadRouteRows(): RouteRow[] {
  return readdirSync(__dirname)
    .filter(fileName => fileName.endsWith('.rows.ts'))
    .flatMap(fileName => require(join(__dirname, fileName)).ROUTE_ROWS);
}
