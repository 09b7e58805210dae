import type {Instant} from '@frondlet/core/dates';
import type {Collection} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import type {DocumentChanges, PullResponse} from '@frondlet/core/sync';
import type {ApiClient} from '../api/api.types';
import {pullPage} from '../api/endpoints/sync.api';
import {splitIntoBatches} from '../collection.utils';
import type {
  ConfirmedDocuments,
  LatestEntriesRow,
} from '../documents/ConfirmedDocuments';
import {
  ENTRY_COLLECTIONS,
  MASTER_COLLECTIONS,
} from '../documents/documents.types';
import {LatestEntriesUpdate} from '../documents/LatestEntriesUpdate';
import {SEGMENTS_PER_READ} from '../documents/LogSnapshot';
import {
  getFirstSyncProgress,
  type Manifest,
  type PullPosition,
} from '../documents/manifest.utils';
import type {LocalStore} from '../storage/LocalStore';
import type {FirstSyncPhase} from './sync.types';
import {getHistoryWindowStart, pickLatest} from './sync.utils';

/** For pages that can hold rentals, which are ten times the size of other documents. */
const MIXED_PAGE_SIZE = 1_000;

const FIRST_SYNC_PHASES: Record<
  FirstSyncPhase,
  {collections: readonly Collection[]; limit: number; next?: FirstSyncPhase}
> = {
  plants: {
    collections: MASTER_COLLECTIONS,
    limit: LIMITS.pullDocumentCount,
    next: 'rentals',
  },
  rentals: {collections: ['rentals'], limit: MIXED_PAGE_SIZE, next: 'history'},
  history: {collections: ENTRY_COLLECTIONS, limit: LIMITS.pullDocumentCount},
};

function countDocuments(changes: DocumentChanges): number {
  return Object.values(changes).reduce((sum, {length}) => sum + length, 0);
}

function advancePosition(
  position: PullPosition,
  {changes, nextSince, hasMore, serverTime}: PullResponse,
): PullPosition {
  const shared = {
    lastServerUpdatedAt: pickLatest([position.lastServerUpdatedAt, nextSince]),
    historySince: position.historySince ?? getHistoryWindowStart(serverTime),
  };
  const firstSync = getFirstSyncProgress(position);
  if (!firstSync) {
    return {...shared, cursor: nextSince};
  }
  const documentCount = firstSync.documentCount + countDocuments(changes);
  if (hasMore) {
    return {
      ...shared,
      firstSync: {...firstSync, documentCount, since: nextSince},
    };
  }
  const phase = FIRST_SYNC_PHASES[firstSync.phase].next;
  const {resumeSince = nextSince} = firstSync;
  return phase
    ? {...shared, firstSync: {phase, documentCount, resumeSince}}
    : {...shared, firstSync: undefined, cursor: resumeSince};
}

/** Reads without the store's lock; the sync lock excludes other writers of documents. */
async function computeLatestEntries(
  documents: ConfirmedDocuments,
  changes: DocumentChanges,
): Promise<LatestEntriesRow[]> {
  const {unindexedSegments} = documents.manifest;
  if (
    !unindexedSegments &&
    ENTRY_COLLECTIONS.every(name => !changes[name][0])
  ) {
    return [];
  }
  const update = new LatestEntriesUpdate(await documents.loadLatestEntries());
  for (const collection of ENTRY_COLLECTIONS) {
    const snapshot = await documents.takeSnapshot(collection);
    const segments = snapshot.segments.filter(
      ({position}) => position >= (unindexedSegments?.[collection] ?? Infinity),
    );
    for (const batch of splitIntoBatches(segments, SEGMENTS_PER_READ)) {
      const entries = (await snapshot.readSegments(batch)).flat();
      update.observeEntries(collection, entries);
    }
    await update.applyEntries(
      collection,
      changes[collection],
      async () => snapshot,
      listVacatedPlantIds(documents.manifest, changes),
    );
  }
  return [...update.changedRows.values()];
}

/** Lists the plants whose entries a conflict resolution has moved to another plant. */
function listVacatedPlantIds(
  {vacatedPlantIds = []}: Manifest,
  {rentals}: DocumentChanges,
): string[] {
  return vacatedPlantIds.concat(
    rentals.flatMap(rental => rental.originalPlantId ?? []),
  );
}

/** The latestEntries table is written once per pull; per page, a first sync would be quadratic. */
async function deferLatestEntries(
  documents: ConfirmedDocuments,
  changes: DocumentChanges,
): Promise<Partial<Manifest>> {
  return {
    vacatedPlantIds: listVacatedPlantIds(documents.manifest, changes),
    unindexedSegments: documents.manifest.unindexedSegments ?? {
      careEntries: (await documents.takeSnapshot('careEntries')).tailPosition,
      conditionEntries: (await documents.takeSnapshot('conditionEntries'))
        .tailPosition,
    },
  };
}

function detectErasures(
  manifest: Manifest,
  {customers, users}: DocumentChanges,
): Partial<Manifest> {
  const {erasedSubjectIds = [], needsCompaction} = manifest;
  const subjectIds = [...customers, ...users]
    .filter(subject => subject.erasedAt)
    .map(subject => subject.id);
  return {
    erasedSubjectIds: [...new Set([...erasedSubjectIds, ...subjectIds])],
    // The logs are empty while a first sync pulls the customers.
    needsCompaction:
      needsCompaction ||
      (manifest.cursor !== undefined && subjectIds.length > 0),
  };
}

/** Pulls until the device has caught up. Returns the server's time. */
export async function pullChanges(
  store: LocalStore,
  api: ApiClient,
): Promise<Instant> {
  const {documents} = store;
  let expectedManifest = await store.runTransaction(() => documents.manifest);
  let position: PullPosition = expectedManifest;

  async function requestPage(): Promise<PullResponse & {offsetMs: number}> {
    const firstSync = getFirstSyncProgress(position);
    const phase = firstSync && FIRST_SYNC_PHASES[firstSync.phase];
    const page = await pullPage(api, {
      since: firstSync ? firstSync.since : position.cursor,
      collections: phase?.collections.join(),
      limit: phase?.limit ?? MIXED_PAGE_SIZE,
      historySince: firstSync && position.historySince,
      lastServerUpdatedAt: pickLatest([
        position.lastServerUpdatedAt,
        store.syncState.lastAcknowledgedAt,
      ]),
    });
    const offsetMs =
      Date.parse(page.serverTime) - store.device.clock.getTimeMs();
    return {...page, offsetMs};
  }

  for (let pageRequest = requestPage(); ;) {
    const page = await pageRequest;
    const {changes} = page;
    const nextPosition = advancePosition(position, page);
    const isLastPage = !page.hasMore && nextPosition.cursor === page.nextSince;
    const isUnchanged =
      isLastPage &&
      nextPosition.cursor === position.cursor &&
      !expectedManifest.unindexedSegments;
    position = nextPosition;
    if (!isLastPage) {
      // The next page downloads while this one is stored; the next iteration handles its failure.
      pageRequest = requestPage();
      pageRequest.catch(() => {});
    }
    const latestEntries = isLastPage
      ? await computeLatestEntries(documents, changes)
      : [];
    const {revision} = expectedManifest;
    expectedManifest = await store.runTransaction(async () => {
      if (documents.manifest.revision !== revision) {
        throw new Error('the documents were cleared during the pull');
      }
      if (!isUnchanged) {
        await documents.storeChanges(changes, latestEntries, {
          ...nextPosition,
          ...detectErasures(documents.manifest, changes),
          ...(isLastPage
            ? {unindexedSegments: undefined, vacatedPlantIds: undefined}
            : await deferLatestEntries(documents, changes)),
        });
      }
      await store.commitWrites(
        store.prepareSyncState({
          serverOffsetMs: page.offsetMs,
          serverTimeMs: Date.parse(page.serverTime),
          ...(isLastPage && {lastSyncAt: store.getDeviceTime()}),
        }),
      );
      return documents.manifest;
    });
    if (isLastPage) {
      return page.serverTime;
    }
  }
}
