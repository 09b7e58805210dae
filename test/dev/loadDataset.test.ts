import {after, before, test} from 'node:test';
import type {PullResponse} from '@frondlet/core/sync';
import {expect} from 'expect';
import {DATASET_SIZES, loadDataset} from '../../dev/dataset';
import {
  generatePassword,
  signInTestUser,
  startTestServer,
  type TestServer,
} from '../support/server';

const HISTORY_SINCE = '2025-03-01T00:00:00.000Z';

let server: TestServer;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function listForeignKeys() {
  const {rows} = await server.pool.query(
    "SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint WHERE contype = 'f' ORDER BY 1",
  );
  return rows;
}

for (const isBulkLoad of [false, true]) {
  test(`loadDataset with isBulkLoad=${isBulkLoad} stores a backdated history and its images`, async () => {
    const expectedForeignKeys = await listForeignKeys();
    const password = generatePassword();
    const emailDomain = `bulk-${isBulkLoad}.example.test`;

    await loadDataset(server, {
      size: 'small',
      today: '2025-06-02',
      emailDomain,
      password,
      isBulkLoad,
    });

    const {client} = await signInTestUser(server, {
      email: `staff@${emailDomain}`,
      password,
    });
    const pullChanges = async (historySince?: string) =>
      (
        await client.get<PullResponse>('/sync/pull', {
          params: {limit: 5_000, historySince},
        })
      ).data.changes;
    const changes = await pullChanges();
    const clockValues = Object.values(changes)
      .flat()
      .map(document => document.serverUpdatedAt);
    expect(changes.rentals).toHaveLength(DATASET_SIZES.small.rentalCount);
    expect(new Set(clockValues).size).toBe(clockValues.length);
    for (const {serverUpdatedAt, capturedAt} of changes.careEntries) {
      expect(serverUpdatedAt).toContain(capturedAt.slice(0, 10));
    }
    const recentRentals = (await pullChanges(HISTORY_SINCE)).rentals;
    const expectedRentals = changes.rentals.filter(
      ({state, updatedAt}) => state === 'active' || updatedAt >= HISTORY_SINCE,
    );
    expect(recentRentals.map(({id}) => id).sort()).toEqual(
      expectedRentals.map(({id}) => id).sort(),
    );
    const photo = await client.get(`/media/${changes.plants[0]!.photoIds[0]}`);
    expect(photo.headers['content-type']).toBe('image/jpeg');
    expect(await listForeignKeys()).toEqual(expectedForeignKeys);
  });
}
