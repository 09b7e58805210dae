import type {Instant} from '@frondlet/core/dates';
import type {SyncedDocument} from '@frondlet/core/documents';
import {compareKeys, createSortKey} from '@frondlet/core/text';
import {DAY_MS, RETENTION_MS} from '../../config';
import {splitIntoBatches} from '../collection.utils';
import type {LogName} from '../documents/ConfirmedDocuments';
import {SEGMENTS_PER_READ} from '../documents/LogSnapshot';
import {deletePhotos} from '../media/media.service';
import type {LocalStore} from '../storage/LocalStore';
import {
  getHistoryWindowStart,
  pickLatest,
  subtractDuration,
} from './sync.utils';

const PRUNING_INTERVAL_MS = 7 * DAY_MS;
const MAX_UNSORTED_PLANT_COUNT = 1_000;

/** Removes the superseded versions, and the latest ones that fail `shouldRetain`. */
async function compactLog(
  store: LocalStore,
  name: LogName,
  shouldRetain: (document: SyncedDocument) => boolean,
): Promise<void> {
  const {documents} = store;
  const {epoch} = documents.manifest;
  const snapshot = await store.runTransaction(() =>
    documents.takeSnapshot(name),
  );
  const visitedIds = new Set<string>();
  const isLatest = ({id}: SyncedDocument): boolean =>
    !visitedIds.has(id) && visitedIds.add(id).has(id);
  const newestFirst = [...snapshot.segments].reverse();
  for (const segments of splitIntoBatches(newestFirst, SEGMENTS_PER_READ)) {
    const contents: SyncedDocument[][] = await snapshot.readSegments(segments);
    const changedContents = new Map<number, SyncedDocument[]>();
    segments.forEach(({position}, index) => {
      const versions = contents[index]?.reverse() ?? [];
      const retainedVersions = versions.filter(isLatest).filter(shouldRetain);
      if (retainedVersions.length < versions.length) {
        changedContents.set(position, retainedVersions.reverse());
      }
    });
    if (changedContents.size > 0) {
      await store.runTransaction(() => {
        if (documents.manifest.epoch !== epoch) {
          throw new Error('the documents were cleared during the compaction');
        }
        return documents.replaceSegments(name, changedContents);
      });
    }
  }
}

/** Moves the history window once a week, and drops superseded versions at once after an erasure. */
export async function pruneHistory(
  store: LocalStore,
  serverTime: Instant,
): Promise<void> {
  const {documents} = store;
  const historySince = getHistoryWindowStart(serverTime);
  const {needsCompaction, historySince: previousSince = ''} =
    documents.manifest;
  if (
    !needsCompaction &&
    previousSince > subtractDuration(historySince, PRUNING_INTERVAL_MS)
  ) {
    return;
  }
  const pinnedIds = await store.runTransaction(async () => {
    await documents.commitChanges({
      historySince: pickLatest([previousSince, historySince]),
      needsCompaction: true,
    });
    const latestEntries = await documents.loadLatestEntries();
    const openRentals = documents.tables.resident.openRentals.rows;
    return new Set([
      ...[...latestEntries.values()].flatMap(row => [
        row.careEntry?.id,
        row.conditionEntry?.id,
      ]),
      ...[...openRentals.values()].flatMap(rental => [
        rental.id,
        rental.outConditionId,
        rental.returnConditionId,
      ]),
      ...store
        .listActions()
        .flatMap(action => action.items)
        .flatMap(item => [item.docId, item.payload?.rentalId]),
    ]);
  });
  for (const name of Object.keys(documents.tables.logs) as LogName[]) {
    await compactLog(
      store,
      name,
      ({id, serverUpdatedAt = ''}) =>
        serverUpdatedAt >= historySince || pinnedIds.has(id),
    );
  }
  await store.runTransaction(() =>
    documents.commitChanges({needsCompaction: undefined}),
  );
}

/** Stores the plants in the order of their codes, which nearly halves the time to index them at start. */
export async function sortStoredPlants(store: LocalStore): Promise<void> {
  const {documents} = store;
  const {sortedPlantCount = 0} = documents.manifest;
  const plantCount = documents.tables.resident.plants.rows.size;
  if (plantCount - sortedPlantCount <= MAX_UNSORTED_PLANT_COUNT) {
    return;
  }
  await store.runTransaction(async () => {
    const {plants} = documents.tables.resident;
    const sortedPlants = [...plants.rows.values()]
      .map(plant => ({plant, sortKey: createSortKey(plant.code)}))
      .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
      .map(({plant}) => plant);
    // A sign-out may have cleared the documents.
    if (sortedPlants.length > 0) {
      await documents.commitChanges(
        {sortedPlantCount: sortedPlants.length},
        async (...staging) => plants.stageOrder(...staging, sortedPlants),
      );
    }
  });
}

/** Once a day, removes the expired retained actions and the image files that nothing references. */
export async function collectGarbage(
  store: LocalStore,
  serverTime: Instant,
): Promise<void> {
  const {collectedAt = ''} = store.syncState;
  if (collectedAt > subtractDuration(serverTime, DAY_MS)) {
    return;
  }
  const expiryTime = subtractDuration(serverTime, RETENTION_MS);
  await store.runTransaction(async () => {
    const retained = store.openRetainedActions();
    const expiredIds = [...(await retained.loadRecords()).values()]
      .filter(({completedAt = ''}) => completedAt < expiryTime)
      .map(action => action.id);
    await store.commitWrites(retained.prepareWrite([], expiredIds));

    const referencedIds = new Set(
      [retained, store.outbox, store.formDrafts].flatMap(({records}) =>
        [...records.values()].flatMap(record => record.mediaIds),
      ),
    );
    const fileIds = await store.mediaDirectory.listMediaIds();
    await store.mediaDirectory.deleteFiles(
      fileIds.filter(
        id => !store.photos.records.has(id) && !referencedIds.has(id),
      ),
    );
    // An image that was never uploaded may belong to an open form, so it gets RETENTION_MS too.
    await deletePhotos(
      store,
      [...store.photos.records.values()]
        .filter(
          ({id, uploadState, unreferencedSince = serverTime}) =>
            !referencedIds.has(id) &&
            (uploadState === 'uploaded' || unreferencedSince < expiryTime),
        )
        .map(photo => photo.id),
    );
    await store.commitWrites(
      store.photos.prepareWrite(
        [...store.photos.records.values()].flatMap(photo => {
          const unreferencedSince = referencedIds.has(photo.id)
            ? undefined
            : (photo.unreferencedSince ?? serverTime);
          return unreferencedSince === photo.unreferencedSince
            ? []
            : {...photo, unreferencedSince};
        }),
      ),
      store.prepareSyncState({collectedAt: serverTime}),
    );
  });
}
