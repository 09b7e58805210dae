import type {AuditEvent} from '@frondlet/core/audit';
import type {Instant} from '@frondlet/core/dates';
import type {
  Collection,
  DocumentOf,
  SyncedDocument,
} from '@frondlet/core/documents';
import {
  formatClockValue,
  getNextClockValue,
  WRITE_ORDER,
} from '@frondlet/core/sync';
import {insertAuditEvents} from '../audit/audit.repository';
import type {Database, DatabaseTransaction} from '../database/database.types';
import {advanceClock, lockClock} from './clock.repository';
import {
  loadDocument,
  loadDocuments,
  storeDocuments,
  type WriteMode,
} from './documents.repository';
import {enqueueWrite} from './writeQueue';

/** Bounds the time for which serialising one statement blocks the event loop. */
const ROWS_PER_STATEMENT = 2_000;

export type CollectionWrite = {
  [Name in Collection]: {collection: Name; document: DocumentOf<Name>};
}[Collection];

function isActiveRental(document: SyncedDocument): boolean {
  return 'state' in document && document.state === 'active';
}

/** A database transaction that holds one organisation's clock lock. */
export class DocumentTransaction {
  /** The first clock value that this transaction issues. */
  readonly firstClockValue: number;
  writeCount = 0;

  constructor(
    /** For reads, and for writes to tables that are not synced. */
    readonly database: DatabaseTransaction,
    readonly orgId: string,
    readonly currentTime: Instant,
    readonly initialClock: number,
  ) {
    this.firstClockValue = getNextClockValue(
      initialClock,
      Date.parse(currentTime),
    );
  }

  loadDocuments<Name extends Collection>(
    collection: Name,
    docIds: readonly string[],
  ): Promise<DocumentOf<Name>[]> {
    return loadDocuments(this.database, this.orgId, collection, docIds);
  }

  loadDocument<Name extends Collection>(
    collection: Name,
    docId: string,
  ): Promise<DocumentOf<Name> | undefined> {
    return loadDocument(this.database, this.orgId, collection, docId);
  }

  /** Creates or replaces documents with distinct ids, and returns them with their serverUpdatedAt. */
  async writeDocuments<Name extends Collection>(
    collection: Name,
    documents: readonly DocumentOf<Name>[],
    writeMode: WriteMode = 'upsert',
  ): Promise<DocumentOf<Name>[]> {
    // rentals_active_plant_key is checked row by row, so a return precedes the next activation.
    const orderedDocuments = [
      ...documents.filter(document => !isActiveRental(document)),
      ...documents.filter(isActiveRental),
    ];
    const storedDocuments: DocumentOf<Name>[] = [];
    while (orderedDocuments.length > 0) {
      const firstValue = this.firstClockValue + this.writeCount;
      const chunk = orderedDocuments
        .splice(0, ROWS_PER_STATEMENT)
        .map((document, index) => ({
          ...document,
          serverUpdatedAt: formatClockValue(firstValue + index),
        }));
      this.writeCount += chunk.length;
      await storeDocuments(
        this.database,
        this.orgId,
        collection,
        chunk,
        firstValue,
        writeMode,
      );
      storedDocuments.push(...chunk);
    }
    return storedDocuments;
  }

  async writeDocument<Name extends Collection>(
    collection: Name,
    document: DocumentOf<Name>,
  ): Promise<DocumentOf<Name>> {
    const [storedDocument] = await this.writeDocuments(collection, [document]);
    return storedDocument as DocumentOf<Name>;
  }

  /** writeDocuments for documents of several collections. `isNew` permits the faster insert. */
  async applyWrites(
    writes: readonly CollectionWrite[],
    isNew: (write: CollectionWrite) => boolean = () => false,
  ): Promise<CollectionWrite[]> {
    const storedWrites: CollectionWrite[] = [];
    for (const collection of WRITE_ORDER) {
      const group = writes.filter(write => write.collection === collection);
      if (group.length === 0) {
        continue;
      }
      const storedDocuments = await this.writeDocuments(
        collection,
        group.map(write => write.document),
        group.every(isNew) ? 'insert' : 'upsert',
      );
      for (const document of storedDocuments) {
        storedWrites.push({collection, document} as CollectionWrite);
      }
    }
    return storedWrites;
  }

  async appendAuditEvents(events: readonly AuditEvent[]): Promise<void> {
    if (events.length > 0) {
      await insertAuditEvents(
        this.database,
        this.orgId,
        this.currentTime,
        events,
      );
    }
  }
}

/**
 * The only write path for synced tables. Commits when `operation` resolves and
 * rolls back when it throws. `operation` blocks the organisation's other writers:
 * it must not perform network I/O or start another document transaction.
 * Writing an `organisations` document with a new orgId creates the organisation.
 */
export function runDocumentTransaction<Result>(
  database: Database,
  orgId: string,
  operation: (transaction: DocumentTransaction) => Promise<Result>,
  options: {currentTime?: Instant} = {},
): Promise<Result> {
  return enqueueWrite(database, orgId, () =>
    database.transaction().execute(async databaseTransaction => {
      const clock = await lockClock(databaseTransaction, orgId);
      const transaction = new DocumentTransaction(
        databaseTransaction,
        orgId,
        options.currentTime ?? new Date().toISOString(),
        clock,
      );
      const result = await operation(transaction);
      const {firstClockValue, writeCount} = transaction;
      if (writeCount > 0) {
        await advanceClock(
          databaseTransaction,
          orgId,
          firstClockValue,
          firstClockValue + writeCount - 1,
        );
      }
      return result;
    }),
  );
}
