import {test} from 'node:test';
import {LIMITS} from '@frondlet/core/limits';
import {formatClockValue, parseClockValue} from '@frondlet/core/sync';
import {expect} from 'expect';
import {
  buildCareEntry,
  buildDeletionRequest,
  buildHandover,
  buildMasterData,
  buildReturn,
  buildSpecies,
  createDeleteItem,
  createRentalItems,
  createUpsertItem,
  pullAllPages,
  pullPage,
  pushItems,
} from '../../support/documents';
import type {OrganisationFactory} from './contract.types';

function listIds(documents: {id: string}[]): string[] {
  return documents.map(document => document.id).sort();
}

export function definePullContract(createOrganisation: OrganisationFactory) {
  test('pages of any size give each document once, and then nothing', async () => {
    const {client} = (await createOrganisation()).staff;
    const {items, parties} = buildMasterData();
    await pushItems(client, [
      ...items,
      ...createRentalItems(buildHandover(parties)),
    ]);
    const {changes, nextSince} = await pullPage(client, {
      since: '0001-01-01T00:00:00Z',
    });
    expect(Object.values(changes).flat()).toHaveLength(8);
    expect(nextSince).toMatch(/\.\d{6}Z$/);
    for (const limit of [1, 3, 8]) {
      expect(await pullAllPages(client, {limit})).toMatchObject({
        changes,
        nextSince,
      });
    }
    for (const since of [nextSince, '9999-01-01T00:00:00Z']) {
      const emptyPage = await pullPage(client, {since});
      expect(Object.values(emptyPage.changes).flat()).toEqual([]);
      expect(emptyPage).toMatchObject({nextSince, hasMore: false});
    }
    const filteredPage = await pullPage(client, {
      collections: 'species,plants',
    });
    expect(Object.values(filteredPage.changes).flat()).toEqual([
      ...changes.species,
      ...changes.plants,
    ]);
    expect(filteredPage.nextSince).toBe(nextSince);
  });

  test("historySince omits old history except each plant's latest entries", async () => {
    const {client} = (await createOrganisation()).staff;
    const {items, parties, plant} = buildMasterData();
    const closed = buildHandover(parties);
    const active = buildHandover({
      ...parties,
      signedAt: '2026-03-20T10:00:00.000Z',
    });
    const [latestEntry, olderEntry] = ['2026-03-03', '2026-03-02'].map(date =>
      buildCareEntry({plantId: plant.id, capturedAt: `${date}T10:00:00.000Z`}),
    );
    await pushItems(client, [
      ...items,
      ...[closed, buildReturn(closed.rental), active].flatMap(
        createRentalItems,
      ),
      createUpsertItem('careEntries', latestEntry!),
      createUpsertItem('careEntries', olderEntry!),
    ]);
    const historySince = '2026-04-01T00:00:00.000Z';
    const {changes, nextSince} = await pullAllPages(client, {
      historySince,
      limit: 2,
    });
    expect(changes).toMatchObject({
      plants: [{id: plant.id}],
      rentals: [{id: active.rental.id}],
      conditionEntries: [{id: active.condition.id}],
      careEntries: [{id: latestEntry!.id}],
    });

    // A change between two pages arrives even when its client time is old.
    await pushItems(client, [
      ...createRentalItems(
        buildReturn(active.rental, {returnedAt: '2026-03-21T10:00:00.000Z'}),
      ),
      createDeleteItem('careEntries', latestEntry!.id),
    ]);
    expect(
      (await pullPage(client, {historySince, since: nextSince})).changes,
    ).toMatchObject({
      rentals: [{state: 'returned'}],
      careEntries: [{deleted: true}],
    });
  });

  test('staff receive only their own deletion requests', async () => {
    const {admin, staff} = await createOrganisation();
    const requests = [];
    for (const user of [admin, staff]) {
      const request = buildDeletionRequest({
        subjectType: 'user',
        subjectId: user.id,
      });
      await pushItems(user.client, [
        createUpsertItem('deletionRequests', request),
      ]);
      requests.push(request);
    }
    expect(
      listIds((await pullPage(admin.client)).changes.deletionRequests),
    ).toEqual(listIds(requests));
    expect(
      listIds((await pullPage(staff.client)).changes.deletionRequests),
    ).toEqual(listIds(requests.slice(1)));
  });

  test('a lastServerUpdatedAt that was never issued gets history_diverged', async () => {
    const {client} = (await createOrganisation()).staff;
    const [result] = await pushItems(client, buildMasterData().items);
    const {nextSince} = await pullPage(client, {
      lastServerUpdatedAt: result!.serverUpdatedAt,
    });
    const items = [createUpsertItem('species', buildSpecies())];
    const expectedResponse = {
      status: 409,
      data: {error: {code: 'history_diverged'}},
    };
    for (const offset of [1, -3_600e6]) {
      const lastServerUpdatedAt = formatClockValue(
        parseClockValue(nextSince) + offset,
      );
      expect(
        await client.get('/sync/pull', {params: {lastServerUpdatedAt}}),
      ).toMatchObject(expectedResponse);
      expect(
        await client.post('/sync/push', {items, lastServerUpdatedAt}),
      ).toMatchObject(expectedResponse);
    }
    expect(
      await pullPage(client, {lastServerUpdatedAt: nextSince}),
    ).toMatchObject({nextSince});
  });

  test('a page may hold 5,000 documents, and a bad query is refused', async () => {
    const {client} = (await createOrganisation()).staff;
    const limit = LIMITS.pullDocumentCount;
    for (const length of [2_000, 2_000, 1_000]) {
      await pushItems(
        client,
        Array.from({length}, () => createUpsertItem('species', buildSpecies())),
      );
    }
    const page = await pullPage(client, {limit});
    expect(Object.values(page.changes).flat()).toHaveLength(limit);
    expect(page.hasMore).toBe(true);
    expect(
      (await client.get('/sync/pull', {params: {limit: limit + 1}})).data.error
        .code,
    ).toBe('limit_exceeded');
    for (const params of [
      {limit: 0},
      {since: 'yesterday'},
      {collections: 'sessions'},
    ]) {
      expect((await client.get('/sync/pull', {params})).status).toBe(400);
    }
  });
}
