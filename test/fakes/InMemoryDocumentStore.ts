import type {AuditEvent} from '@frondlet/core/audit';
import type {Instant} from '@frondlet/core/dates';
import {
  COLLECTIONS,
  PUSH_COLLECTIONS,
  type Collection,
  type DocumentOf,
  type Organisation,
  type PushCollection,
} from '@frondlet/core/documents';
import {hasPermission} from '@frondlet/core/permissions';
import {getRentalPeriod} from '@frondlet/core/rentals';
import {
  applyParsedItems,
  createDocumentKey,
  DEFAULT_PULL_LIMIT,
  finalizePushResults,
  formatClockValue,
  getNextClockValue,
  hasReference,
  WRITE_ORDER,
  type DocumentChanges,
  type DocumentReader,
  type ParsedItem,
  type ParsedPullQuery,
  type PullResponse,
  type PushBatchInput,
  type PushResult,
} from '@frondlet/core/sync';
import {normalizePlantCode} from '@frondlet/core/text';

type Actor = PushBatchInput['actor'];

interface StoredRow {
  collection: Collection;
  document: DocumentOf<Collection>;
  clockValue: number;
  /** updatedAt for a document written once, otherwise the server time. */
  changedAt: Instant;
}

/** One organisation's synced data, under the same core rules as the server. */
export class InMemoryDocumentStore implements DocumentReader {
  readonly orgId: string;
  readonly auditEvents: AuditEvent[] = [];
  readonly erasedMediaIds = new Set<string>();
  readonly issuedClockValues = new Set<number>();
  /** In clock order. */
  private readonly rows = new Map<string, StoredRow>();
  private readonly recordedResults = new Map<string, PushResult>();
  private clock = 0;

  constructor(
    organisation: Organisation,
    private readonly getTimeMs: () => number = () => Date.now(),
  ) {
    this.orgId = organisation.id;
    this.writeDocument('organisations', organisation);
  }

  getCurrentTime(): Instant {
    return new Date(this.getTimeMs()).toISOString();
  }

  getOrganisation(): Organisation {
    return this.getDocument('organisations', this.orgId)!;
  }

  getDocument<Name extends Collection>(collection: Name, docId: string) {
    const row = this.rows.get(createDocumentKey(collection, docId));
    return row?.document as DocumentOf<Name> | undefined;
  }

  listDocuments<Name extends Collection>(collection: Name) {
    return [...this.rows.values()]
      .filter(row => row.collection === collection)
      .map(row => row.document as DocumentOf<Name>);
  }

  findPlantIdByCode(normalizedCode: string) {
    return this.listDocuments('plants').find(
      plant =>
        !plant.deleted && normalizePlantCode(plant.code) === normalizedCode,
    )?.id;
  }

  listPlantRentals(plantId: string) {
    return this.listDocuments('rentals')
      .filter(rental => rental.plantId === plantId)
      .filter(({state}) => state === 'active' || state === 'returned')
      .map(getRentalPeriod);
  }

  listReferrers(targetCollection: PushCollection, docId: string) {
    const target = {collection: targetCollection, docId};
    return PUSH_COLLECTIONS.flatMap(collection =>
      this.listDocuments(collection)
        .filter(document => !document.deleted)
        .filter(document => hasReference(collection, document, target))
        .map(document => ({collection, docId: document.id})),
    );
  }

  getRecordedResult(idempotencyKey: string) {
    return this.recordedResults.get(idempotencyKey);
  }

  /** Stores `version` without applying any rule. */
  writeDocument<Name extends Collection>(
    collection: Name,
    version: DocumentOf<Name>,
  ): DocumentOf<Name> {
    const key = createDocumentKey(collection, version.id);
    const clockValue = getNextClockValue(this.clock, this.getTimeMs());
    const document = {
      ...version,
      ...('orgId' in version && {orgId: this.orgId}),
      serverUpdatedAt: formatClockValue(clockValue),
    };
    const isRewrite = this.rows.delete(key);
    const changedAt = isRewrite ? this.getCurrentTime() : version.updatedAt;
    this.rows.set(key, {collection, document, clockValue, changedAt});
    this.clock = clockValue;
    this.issuedClockValues.add(clockValue);
    return document;
  }

  pushItems(actor: Actor, items: readonly ParsedItem[]): PushResult[] {
    const output = applyParsedItems({
      items,
      actor,
      reader: this,
      organisation: this.getOrganisation(),
      currentTime: this.getCurrentTime(),
    });
    for (const collection of WRITE_ORDER) {
      output.writes
        .filter(write => write.collection === collection)
        .forEach(write => this.writeDocument(collection, write.document));
    }
    this.auditEvents.push(...output.auditEvents);
    output.erasedMediaIds.forEach(mediaId => this.erasedMediaIds.add(mediaId));
    const {results, newResultsByKey} = finalizePushResults(
      items,
      output.results,
      this,
    );
    newResultsByKey.forEach((result, key) =>
      this.recordedResults.set(key, result),
    );
    return results;
  }

  pullChanges(actor: Actor, query: ParsedPullQuery): PullResponse {
    const {since = 0, limit = DEFAULT_PULL_LIMIT, historySince} = query;
    const page = [...this.rows.values()]
      .filter(
        ({clockValue, collection, document}) =>
          clockValue > since &&
          (query.collections?.includes(collection) ?? true) &&
          (!('requestedBy' in document) ||
            document.requestedBy === actor.userId ||
            hasPermission(actor.role, 'deletionRequests.resolve')),
      )
      .filter(historySince ? this.createHistoryFilter(historySince) : Boolean)
      .slice(0, limit);
    const nextSince = page[limit - 1]?.clockValue ?? this.clock;
    const changes = COLLECTIONS.map(collection => [
      collection,
      page
        .filter(row => row.collection === collection)
        .map(row => row.document),
    ]);
    return {
      changes: Object.fromEntries(changes) as DocumentChanges,
      nextSince: formatClockValue(nextSince),
      hasMore: nextSince < this.clock,
      serverTime: this.getCurrentTime(),
    };
  }

  private createHistoryFilter(historySince: Instant) {
    const latestTimes = new Map<string, Instant>();
    for (const {collection, document} of this.rows.values()) {
      if ('capturedAt' in document && !document.deleted) {
        const key = createDocumentKey(collection, document.plantId);
        if (document.capturedAt > (latestTimes.get(key) ?? '')) {
          latestTimes.set(key, document.capturedAt);
        }
      }
    }
    return ({collection, document, changedAt}: StoredRow): boolean => {
      if (changedAt >= historySince || !('plantId' in document)) {
        return true;
      }
      return 'capturedAt' in document
        ? document.capturedAt ===
            latestTimes.get(createDocumentKey(collection, document.plantId))
        : document.state === 'draft' || document.state === 'active';
    };
  }
}
