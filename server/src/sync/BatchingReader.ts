import type {
  Collection,
  DocumentOf,
  PushCollection,
  SyncedDocument,
} from '@frondlet/core/documents';
import type {RentalPeriod} from '@frondlet/core/rentals';
import {
  createDocumentKey,
  DocumentMap,
  listReferences,
  type DocumentReader,
  type DocumentReference,
  type ParsedItem,
  type PushResult,
  type RentalHeader,
} from '@frondlet/core/sync';
import type {CollectionWrite, DocumentTransaction} from '../documents';
import {
  findReferrers,
  loadPlantCodes,
  loadRentalPeriods,
  loadResultsAndDocuments,
} from './push.repository';

/** A cache that answers a miss with an empty value and remembers the request. */
class LookupCache<Request, Value> {
  readonly values = new Map<string, Value>();
  readonly misses: Request[] = [];

  get(key: string, request: Request, emptyValue: Value): Value {
    if (!this.values.has(key)) {
      this.values.set(key, emptyValue);
      this.misses.push(request);
    }
    return this.values.get(key) as Value;
  }
}

/**
 * Serves core's synchronous rules from PostgreSQL. The rules run until they ask
 * for nothing new, with one set-based load in between, so that the server needs
 * no list of its own of what each rule reads.
 */
export class BatchingReader implements DocumentReader {
  /** null stands for a document that is absent or not loaded yet. */
  private readonly documents = new DocumentMap<SyncedDocument | null>();
  private readonly documentMisses: DocumentReference<Collection>[] = [];
  private readonly results = new LookupCache<string, PushResult | undefined>();
  private readonly headers = new LookupCache<
    string,
    RentalHeader | undefined
  >();
  private readonly plantIds = new LookupCache<string, string | undefined>();
  private readonly periods = new LookupCache<string, RentalPeriod[]>();
  private readonly referrers = new LookupCache<
    DocumentReference,
    DocumentReference[]
  >();
  private readonly itemTargets: DocumentReference[] = [];

  /**
   * Requests the items' direct references for the first load, and their recorded
   * results and documents unless `assumesNewItems` declares that there are none.
   */
  constructor(
    private readonly transaction: DocumentTransaction,
    items: readonly ParsedItem[],
    private readonly assumesNewItems: boolean,
  ) {
    this.getDocument('organisations', transaction.orgId);
    for (const item of items) {
      if (item.idempotencyKey) {
        this.getRecordedResult(item.idempotencyKey);
      }
      if (item.op !== 'malformed') {
        this.itemTargets.push(item);
        if (assumesNewItems) {
          this.documents.set(item.collection, item.docId, null);
        }
        this.getDocument(item.collection, item.docId);
      }
    }
    for (const item of items) {
      const references =
        item.op === 'upsert'
          ? listReferences(item.collection, item.payload)
          : [];
      for (const {collection, docId} of references) {
        if (collection === 'rentals') {
          this.getRentalHeader(docId);
        } else {
          this.getDocument(collection, docId);
        }
      }
    }
  }

  getDocument<Name extends Collection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined {
    const document = this.documents.get(collection, docId);
    if (document === undefined) {
      this.documents.set(collection, docId, null);
      this.documentMisses.push({collection, docId});
    }
    return (document ?? undefined) as DocumentOf<Name> | undefined;
  }

  getRentalHeader(rentalId: string): RentalHeader | undefined {
    const rental = this.documents.get('rentals', rentalId);
    return rental === undefined
      ? this.headers.get(rentalId, rentalId, undefined)
      : this.getDocument('rentals', rentalId);
  }

  getRecordedResult(idempotencyKey: string): PushResult | undefined {
    return this.assumesNewItems
      ? undefined
      : this.results.get(idempotencyKey, idempotencyKey, undefined);
  }

  findPlantIdByCode(normalizedCode: string): string | undefined {
    return this.plantIds.get(normalizedCode, normalizedCode, undefined);
  }

  listPlantRentals(plantId: string): RentalPeriod[] {
    return this.periods.get(plantId, plantId, []);
  }

  /** Returns each referrer that an item may change, and at most one other. */
  listReferrers(
    collection: PushCollection,
    docId: string,
  ): DocumentReference[] {
    const key = createDocumentKey(collection, docId);
    return this.referrers.get(key, {collection, docId}, []);
  }

  cacheDocuments(writes: readonly CollectionWrite[]): void {
    for (const {collection, document} of writes) {
      this.documents.set(collection, document.id, document);
    }
  }

  /** Returns the result of the first run of the pure function `evaluate` that had no cache miss. */
  async evaluateWithData<Result>(evaluate: () => Result): Promise<Result> {
    const {documentMisses, results, headers, plantIds, periods, referrers} =
      this;
    const caches = [results, headers, plantIds, periods, referrers];
    const missLists = [documentMisses, ...caches.map(cache => cache.misses)];
    let result: Result;
    do {
      await this.loadDocumentMisses();
      await this.loadIndexMisses();
      result = evaluate();
    } while (missLists.some(misses => misses.length > 0));
    return result;
  }

  private async loadDocumentMisses(): Promise<void> {
    const {transaction, documentMisses, results, headers} = this;
    if (
      documentMisses.length + results.misses.length + headers.misses.length ===
      0
    ) {
      return;
    }
    const rows = await loadResultsAndDocuments(
      transaction,
      results.misses.splice(0),
      documentMisses.splice(0),
      headers.misses.splice(0),
    );
    for (const row of rows) {
      if (row.collection === 'pushResults') {
        results.values.set(row.document.id.toLowerCase(), row.document);
      } else if (row.collection === 'rentalHeaders') {
        row.document.customerId ??= undefined;
        headers.values.set(row.document.id, row.document);
      } else {
        this.cacheDocuments([row]);
      }
    }
  }

  private async loadIndexMisses(): Promise<void> {
    const {transaction, plantIds, periods, referrers} = this;
    if (plantIds.misses.length > 0) {
      const rows = await loadPlantCodes(transaction, plantIds.misses.splice(0));
      rows.forEach(row => plantIds.values.set(row.normalizedCode, row.id));
    }
    if (periods.misses.length > 0) {
      const rows = await loadRentalPeriods(
        transaction,
        periods.misses.splice(0),
      );
      rows.forEach(row => periods.values.get(row.plantId)?.push(row));
    }
    if (referrers.misses.length > 0) {
      await this.loadReferrers(referrers.misses.splice(0));
    }
  }

  private async loadReferrers(targets: DocumentReference[]): Promise<void> {
    const {transaction, itemTargets, referrers} = this;
    const itemDocIds = itemTargets.map(item => item.docId);
    for (const row of await findReferrers(transaction, targets, itemDocIds)) {
      const key = createDocumentKey(row.targetCollection, row.targetId);
      referrers.values.get(key)?.push(row);
    }
    for (const item of itemTargets) {
      const stored = this.getDocument(item.collection, item.docId);
      const references =
        stored && !stored.deleted
          ? listReferences(item.collection, stored)
          : [];
      for (const {collection, docId} of references) {
        referrers.values.get(createDocumentKey(collection, docId))?.push(item);
      }
    }
  }
}
