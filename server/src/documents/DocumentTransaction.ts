import type {AuditEvent} from '@frondlet/core/audit';
import type {Instant} from '@frondlet/core/dates';
import type {Collection, DocumentOf} from '@frondlet/core/documents';
import {
  formatClockValue,
  getNextClockValue,
  parseClockValue,
  WRITE_ORDER,
} from '@frondlet/core/sync';
import {insertAuditEvents} from '../audit/audit.repository';
import type {Database, DatabaseTransaction} from '../database/database.types';
import {
  enqueuePrepared,
  queryPrepared,
  runPipelinedTransaction,
  type PreparedStatement,
} from '../database/statements';
import {advanceClock, lockClock, type ClockRange} from './clock.repository';
import {
  bindWriteStatement,
  loadDocument,
  loadDocuments,
  type WriteMode,
} from './documents.repository';
import {enqueueWrite} from './writeQueue';

/** Bounds the time for which serialising one statement blocks the event loop. */
const ROWS_PER_STATEMENT = 2_000;

export type CollectionWrite = {
  [Name in Collection]: {collection: Name; document: DocumentOf<Name>};
}[Collection];

function isActiveRental({document}: CollectionWrite): boolean {
  return 'state' in document && document.state === 'active';
}

/** Orders `writes` and splits them into the parts that one statement stores. */
function splitIntoChunks(
  writes: readonly CollectionWrite[],
): CollectionWrite[][] {
  const chunks: CollectionWrite[][] = [];
  for (const collection of WRITE_ORDER) {
    const group = writes.filter(write => write.collection === collection);
    // rentals_active_plant_key is checked row by row, so a return precedes the next activation.
    const orderedWrites = [
      ...group.filter(write => !isActiveRental(write)),
      ...group.filter(isActiveRental),
    ];
    while (orderedWrites.length > 0) {
      chunks.push(orderedWrites.splice(0, ROWS_PER_STATEMENT));
    }
  }
  return chunks;
}

/** A database transaction that holds one organisation's clock lock. */
export class DocumentTransaction {
  /** The first clock value that this transaction issues. */
  readonly firstClockValue: number;
  writeCount = 0;
  private takenCount = 0;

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
  ): Promise<DocumentOf<Name>[]> {
    const storedWrites = await this.applyWrites(
      documents.map(document => ({collection, document}) as CollectionWrite),
    );
    return storedWrites.map(write => write.document as DocumentOf<Name>);
  }

  async writeDocument<Name extends Collection>(
    collection: Name,
    document: DocumentOf<Name>,
  ): Promise<DocumentOf<Name>> {
    const [storedDocument] = await this.writeDocuments(collection, [document]);
    return storedDocument as DocumentOf<Name>;
  }

  /** writeDocuments for documents of several collections. */
  async applyWrites(
    writes: readonly CollectionWrite[],
  ): Promise<CollectionWrite[]> {
    const storedWrites: CollectionWrite[] = [];
    for (const chunk of splitIntoChunks(writes)) {
      const stagedChunk = this.assignClockValues(chunk);
      await queryPrepared(
        this.database,
        ...this.bindChunk(stagedChunk, 'upsert'),
      );
      storedWrites.push(...stagedChunk);
    }
    return storedWrites;
  }

  /** The first half of applyWrites: assigns serverUpdatedAt. The result must go to enqueueChunks. */
  stageWrites(writes: readonly CollectionWrite[]): CollectionWrite[][] {
    return splitIntoChunks(writes).map(chunk => this.assignClockValues(chunk));
  }

  /** Sends the chunks with enqueuePrepared. `isNew` permits the faster insert. */
  async enqueueChunks(
    stagedChunks: readonly CollectionWrite[][],
    isNew: (write: CollectionWrite) => boolean,
  ): Promise<void> {
    for (const chunk of stagedChunks) {
      const writeMode = chunk.every(isNew) ? 'insert' : 'upsert';
      await enqueuePrepared(this.database, ...this.bindChunk(chunk, writeMode));
    }
  }

  /** Returns the clock values issued since the previous call. The caller advances the clock over them. */
  takeClockRange(): ClockRange {
    const {firstClockValue, takenCount, writeCount} = this;
    this.takenCount = writeCount;
    return [firstClockValue + takenCount, firstClockValue + writeCount - 1];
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

  private bindChunk(
    stagedChunk: CollectionWrite[],
    writeMode: WriteMode,
  ): PreparedStatement {
    const {collection, document} = stagedChunk[0]!;
    return bindWriteStatement(
      this.orgId,
      collection,
      stagedChunk.map(write => write.document),
      parseClockValue(document.serverUpdatedAt!),
      writeMode,
    );
  }

  private assignClockValues(chunk: CollectionWrite[]): CollectionWrite[] {
    return chunk.map(({collection, document}) => {
      const serverUpdatedAt = formatClockValue(
        this.firstClockValue + this.writeCount++,
      );
      return {
        collection,
        document: {...document, serverUpdatedAt},
      } as CollectionWrite;
    });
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
    runPipelinedTransaction(database, async databaseTransaction => {
      const clock = await lockClock(databaseTransaction, orgId);
      const transaction = new DocumentTransaction(
        databaseTransaction,
        orgId,
        options.currentTime ?? new Date().toISOString(),
        clock,
      );
      const result = await operation(transaction);
      await advanceClock(
        databaseTransaction,
        orgId,
        transaction.takeClockRange(),
      );
      return result;
    }),
  );
}
