import type {Rental, SyncedDocument} from '@frondlet/core/documents';
import {createDocumentKey, type DocumentChanges} from '@frondlet/core/sync';
import {createRecord, waitForAll} from '../collection.utils';
import {createId} from '../id.utils';
import type {Entries, RecordDatabase} from '../storage/RecordDatabase';
import {parseStoredJson} from '../storage/StorageError';
import {ChunkedTable} from './ChunkedTable';
import {isRentalOpen, summarizeRental} from './document.utils';
import {
  CARE_ENTRY_CODEC,
  PLANT_CODEC,
  RENTAL_SUMMARY_CODEC,
} from './documentCodecs';
import {DocumentLog} from './DocumentLog';
import {
  MASTER_COLLECTIONS,
  type HistoryCollection,
  type HistoryRows,
  type LatestEntries,
  type ResidentCollection,
  type ResidentDocuments,
} from './documents.types';
import type {LogSnapshot} from './LogSnapshot';
import {
  DOCUMENT_KEY_PREFIX,
  EMPTY_MANIFEST,
  MANIFEST_KEY,
  type Manifest,
} from './manifest.utils';
import type {RowCodec} from './rowCodec.utils';

const ROWS_PER_VALUE = 100;
const WHOLE_RENTALS_PER_VALUE = 16;

/** `id` is the plant's. */
export type LatestEntriesRow = LatestEntries & {id: string};

export interface LoggedDocuments extends HistoryRows {
  /** The `rentals` log holds summaries. */
  wholeRentals: Rental;
}
export type LogName = keyof LoggedDocuments;

interface Tables {
  resident: {
    [Name in ResidentCollection]: ChunkedTable<ResidentDocuments[Name]>;
  };
  /** Deleted master data by document key; a pending reference restores it. */
  tombstones: ChunkedTable<{id: string; document: SyncedDocument}>;
  latestEntries: ChunkedTable<LatestEntriesRow>;
  logs: {[Name in LogName]: DocumentLog<LoggedDocuments[Name]>};
}

function createTables(database: RecordDatabase): Tables {
  const createTable = <Row extends {id: string}>(
    name: string,
    codec?: RowCodec<Row>,
  ): ChunkedTable<Row> =>
    new ChunkedTable(database, name, ROWS_PER_VALUE, codec);
  const createLog = <Name extends HistoryCollection>(
    name: Name,
    codec?: RowCodec<HistoryRows[Name]>,
  ): DocumentLog<HistoryRows[Name]> =>
    new DocumentLog(database, name, name, ROWS_PER_VALUE, codec);
  return {
    resident: {
      ...createRecord(MASTER_COLLECTIONS, name => createTable<never>(name)),
      plants: createTable('plants', PLANT_CODEC),
      openRentals: createTable('openRentals', RENTAL_SUMMARY_CODEC),
    },
    tombstones: createTable('tombstones'),
    latestEntries: createTable('latestEntries'),
    logs: {
      rentals: createLog('rentals', RENTAL_SUMMARY_CODEC),
      careEntries: createLog('careEntries', CARE_ENTRY_CODEC),
      conditionEntries: createLog('conditionEntries'),
      wholeRentals: new DocumentLog(
        database,
        'wholeRentals',
        'rentals',
        WHOLE_RENTALS_PER_VALUE,
      ),
    },
  };
}

/** The server's documents as of the pull cursor. Call its methods inside LocalStore.runTransaction. */
export class ConfirmedDocuments {
  manifest = EMPTY_MANIFEST;
  tables: Tables;
  private manifestText?: string;

  constructor(
    private readonly database: RecordDatabase,
    private readonly onWrite: () => void,
  ) {
    this.tables = createTables(database);
  }

  async loadDocuments(manifestText: string | undefined): Promise<void> {
    if (manifestText === this.manifestText) {
      return;
    }
    const manifest: Manifest = manifestText
      ? parseStoredJson(manifestText)
      : EMPTY_MANIFEST;
    if (manifest.epoch !== this.manifest.epoch) {
      this.resetMemory();
    }
    await waitForAll(
      Object.values(this.tables.resident).map(table =>
        table.loadRows(manifest),
      ),
    );
    this.manifest = manifest;
    this.manifestText = manifestText;
  }

  takeSnapshot<Name extends LogName>(
    name: Name,
  ): Promise<LogSnapshot<LoggedDocuments[Name]>> {
    return this.tables.logs[name].takeSnapshot(this.manifest);
  }

  loadLatestEntries(): Promise<ReadonlyMap<string, LatestEntriesRow>> {
    return this.tables.latestEntries.loadRows(this.manifest);
  }

  storeChanges(
    changes: DocumentChanges,
    latestEntries: readonly LatestEntriesRow[],
    manifestChanges: Partial<Manifest>,
  ): Promise<void> {
    return this.commitChanges(manifestChanges, async (...staging) => {
      const {resident, tombstones, logs} = this.tables;
      for (const name of MASTER_COLLECTIONS) {
        const documents: SyncedDocument[] = changes[name];
        const table: ChunkedTable<SyncedDocument> = resident[name];
        const live = documents.filter(document => !document.deleted);
        const deleted = documents.filter(document => document.deleted);
        await tombstones.stageRows(
          ...staging,
          deleted.map(document => ({
            id: createDocumentKey(name, document.id),
            document,
          })),
          live.map(({id}) => createDocumentKey(name, id)),
        );
        await table.stageRows(
          ...staging,
          live,
          deleted.map(({id}) => id),
        );
      }
      const summaries = changes.rentals.map(summarizeRental);
      await resident.openRentals.stageRows(
        ...staging,
        summaries.filter(isRentalOpen),
        summaries.filter(rental => !isRentalOpen(rental)).map(({id}) => id),
      );
      await logs.rentals.stageAppend(...staging, summaries);
      await logs.wholeRentals.stageAppend(...staging, changes.rentals);
      await logs.careEntries.stageAppend(...staging, changes.careEntries);
      await logs.conditionEntries.stageAppend(
        ...staging,
        changes.conditionEntries,
      );
      await this.tables.latestEntries.stageRows(...staging, latestEntries);
    });
  }

  /** Writes what `stageChanges` stages, and the manifest last. */
  async commitChanges(
    manifestChanges: Partial<Manifest>,
    stageChanges?: (manifest: Manifest, entries: Entries) => Promise<void>,
  ): Promise<void> {
    const previous = this.manifest;
    const manifest: Manifest = {
      ...previous,
      ...manifestChanges,
      epoch: previous.epoch ?? createId(),
      revision: previous.revision + 1,
      chunkVersions: {...previous.chunkVersions},
    };
    try {
      if (previous.epoch === undefined) {
        // Completes an interrupted clearDocuments.
        await this.database.removeByPrefix(DOCUMENT_KEY_PREFIX);
      }
      const entries: Entries = {};
      await stageChanges?.(manifest, entries);
      entries[MANIFEST_KEY] = JSON.stringify(manifest);
      this.onWrite();
      await this.database.writeEntries(entries, {
        [MANIFEST_KEY]: JSON.stringify({
          ...previous,
          epoch: createId(),
          erasedSubjectIds: manifest.erasedSubjectIds,
          needsCompaction: manifest.needsCompaction,
        }),
      });
      this.manifest = manifest;
      this.manifestText = entries[MANIFEST_KEY];
    } catch (error) {
      // Staging has changed the tables; the next transaction reloads them.
      this.resetMemory();
      throw error;
    }
  }

  async replaceSegments(
    name: LogName,
    contents: ReadonlyMap<number, readonly SyncedDocument[]>,
  ): Promise<void> {
    const log: DocumentLog<SyncedDocument> = this.tables.logs[name];
    let emptyKeys: string[] = [];
    await this.commitChanges({}, async (...staging) => {
      emptyKeys = await log.stageSegments(...staging, contents);
    });
    await this.database.removeKeys(emptyKeys);
  }

  /** Reads no document, and so also repairs unreadable ones. */
  async clearDocuments(): Promise<void> {
    this.onWrite();
    await this.database.removeKeys([MANIFEST_KEY]);
    await this.database.removeByPrefix(DOCUMENT_KEY_PREFIX);
    this.resetMemory();
  }

  private resetMemory(): void {
    this.manifest = EMPTY_MANIFEST;
    this.manifestText = undefined;
    this.tables = createTables(this.database);
  }
}
