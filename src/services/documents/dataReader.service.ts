import type {DocumentOf, SyncedDocument} from '@frondlet/core/documents';
import {normalizePlantCode} from '@frondlet/core/text';
import type {LocalStore} from '../storage/LocalStore';
import type {LogName} from './ConfirmedDocuments';
import type {
  DataReader,
  DeviceHistory,
  EntryCollection,
  HistoryCollection,
  HistoryFilter,
  HistoryRows,
  ResidentCollections,
} from './documents.types';
import type {LogSnapshot, SegmentCache} from './LogSnapshot';
import {PlantCodeIndex} from './PlantCodeIndex';
import {RecentEntryScanner} from './RecentEntryScanner';

interface HistorySnapshot {
  log: LogSnapshot<SyncedDocument>;
  writes: ReadonlyMap<string, SyncedDocument>;
}

/** No document predates the plant, customer or rental that it references. */
function isHistoryComplete(store: LocalStore, filter: HistoryFilter): boolean {
  const {cursor, historySince = ''} = store.documents.manifest;
  const {plants, customers, openRentals} = store.overlay.view.collections;
  const owner =
    plants.get(filter.plantId ?? '') ??
    customers.get(filter.customerId ?? '') ??
    openRentals.get(filter.rentalId ?? '');
  return (
    cursor !== undefined &&
    (owner ? [owner] : [...plants.values()]).every(
      document => document.createdAt >= historySince,
    )
  );
}

/** A visit's entries are saved together, so the window holds all of them or none. */
function isVisitComplete(
  store: LocalStore,
  entries: readonly SyncedDocument[],
): boolean {
  const {cursor, historySince = ''} = store.documents.manifest;
  return (
    cursor !== undefined &&
    entries.some(entry => entry.updatedAt >= historySince)
  );
}

export function createDataReader(store: LocalStore): DataReader {
  const codeIndex = new PlantCodeIndex();

  /** Call inside a transaction. Reading the result needs no lock, and so delays no save. */
  async function takeSnapshot(name: LogName): Promise<HistorySnapshot> {
    const {collection} = store.documents.tables.logs[name];
    return {
      log: await store.documents.takeSnapshot(name),
      writes: new Map<string, SyncedDocument>(
        store.overlay.reader.writes[collection],
      ),
    };
  }

  function takeHistorySnapshot(
    collection: HistoryCollection,
    filter: HistoryFilter = {},
  ): Promise<
    HistorySnapshot & {
      isComplete: boolean;
      openRentals: ResidentCollections['openRentals'];
    }
  > {
    return store.runTransaction(async () => ({
      ...(await takeSnapshot(collection)),
      isComplete: isHistoryComplete(store, filter),
      openRentals: store.overlay.view.collections.openRentals,
    }));
  }

  return {
    getCollection: collection => store.state.getState().collections[collection],

    findPlantByCode: code =>
      codeIndex.findPlant(
        store.state.getState().collections.plants,
        normalizePlantCode(code),
      ),

    async readDocuments<Name extends HistoryCollection>(
      collection: Name,
      docIds: readonly string[],
      options?: {includeDeleted: boolean},
    ) {
      const {log, writes} = await store.runTransaction(() =>
        takeSnapshot(collection === 'rentals' ? 'wholeRentals' : collection),
      );
      const confirmed = await log.readByIds(
        docIds.filter(id => !writes.has(id)),
      );
      return docIds
        .flatMap(id => writes.get(id) ?? confirmed.get(id) ?? [])
        .filter(
          document => options?.includeDeleted || !document.deleted,
        ) as DocumentOf<Name>[];
    },

    createHistoryReader<Name extends HistoryCollection>(
      collection: Name,
      filter: HistoryFilter,
    ) {
      const cache: SegmentCache<SyncedDocument> = new WeakMap();
      const conditions = Object.entries(filter).filter(([, docId]) => docId);
      return async () => {
        const {log, writes, isComplete, openRentals} =
          await takeHistorySnapshot(collection, filter);
        const documentsById = await (conditions[0]
          ? log.readReferrers([conditions[0][1]], cache)
          : log.readAll(cache));
        writes.forEach((document, id) => documentsById.set(id, document));
        if (collection === 'rentals' && conditions.length === 0) {
          // The list shows these objects while it loads, and their cards need not render again.
          openRentals.forEach((rental, id) => documentsById.set(id, rental));
        }

        const documents: SyncedDocument[] = [];
        const deletedIds = new Set<string>();
        documentsById.forEach((document, id) => {
          if (document.deleted) {
            deletedIds.add(id);
          } else if (
            conditions.every(
              ([field, docId]) => Reflect.get(document, field) === docId,
            )
          ) {
            documents.push(document);
          }
        });
        return {
          documents,
          deletedIds,
          isComplete:
            isComplete ||
            (filter.visitId !== undefined && isVisitComplete(store, documents)),
        } as DeviceHistory<SyncedDocument> as DeviceHistory<HistoryRows[Name]>;
      };
    },

    createRecentEntryReader<Name extends EntryCollection>(
      collection: Name,
      isMatch: (entry: HistoryRows[Name]) => boolean,
    ) {
      const scanner = new RecentEntryScanner(isMatch);
      return async (minCount: number, signal?: AbortSignal) => {
        const {log, writes, isComplete} = await takeHistorySnapshot(collection);
        const history = await scanner.readEntries(
          log as LogSnapshot<HistoryRows[Name]>,
          [...writes.values()] as HistoryRows[Name][],
          minCount,
          signal,
        );
        return {...history, isComplete};
      };
    },

    loadLatestEntries: () =>
      store.runTransaction(() => store.overlay.loadLatestEntries()),
  };
}
