import type {SyncedDocument} from '@frondlet/core/documents';
import {listReferences} from '@frondlet/core/sync';
import {splitIntoBatches} from '../collection.utils';
import type {RecordDatabase} from '../storage/RecordDatabase';
import type {HistoryCollection} from './documents.types';
import type {RowCodec} from './rowCodec.utils';

/** A token is the end of an id. A collision only causes a needless segment read. */
const TOKEN_LENGTH = 6;
/** Up to this many tokens, a native substring search for each beats splitting the lists. */
const MAX_SUBSTRING_SEARCH_COUNT = 30;
export const SEGMENTS_PER_READ = 20;

export interface Segment {
  /** The storage key. */
  id: string;
  position: number;
  idTokens: string;
  referenceTokens: string;
}

/** Parsed segments. A changed segment has a new Segment object, so no entry goes stale. */
export type SegmentCache<Document> = WeakMap<Segment, Document[]>;

function createTokens(ids: Iterable<string>): Set<string> {
  return new Set(Array.from(ids, id => id.slice(-TOKEN_LENGTH)));
}

/** Lists the ids by which readReferrers finds `document`. */
export function listReferencedIds(
  collection: HistoryCollection,
  document: SyncedDocument & {visitId?: string},
): string[] {
  return listReferences(collection, document)
    .map(reference => reference.docId)
    .concat(document.visitId ?? []);
}

export function createTokenList(ids: readonly string[]): string {
  return [...createTokens(ids)].join(' ');
}

/** Reads a DocumentLog without the store's lock. Results hold the latest versions, tombstones included. */
export class LogSnapshot<Document extends SyncedDocument> {
  readonly tailPosition: number;

  constructor(
    private readonly database: RecordDatabase,
    private readonly collection: HistoryCollection,
    private readonly codec: RowCodec<Document>,
    readonly segments: readonly Segment[],
  ) {
    this.tailPosition = segments[segments.length - 1]?.position ?? 0;
  }

  async readSegments(
    segments: readonly Segment[],
    cache: SegmentCache<Document> = new WeakMap(),
  ): Promise<Document[][]> {
    const uncachedSegments = segments.filter(segment => !cache.has(segment));
    for (const batch of splitIntoBatches(uncachedSegments, SEGMENTS_PER_READ)) {
      const texts = await this.database.readRequiredValues(
        batch.map(segment => segment.id),
      );
      batch.forEach((segment, index) =>
        cache.set(segment, this.codec.decodeRows(texts[index] ?? '')),
      );
    }
    return segments.map(segment => cache.get(segment) ?? []);
  }

  readAll(cache?: SegmentCache<Document>): Promise<Map<string, Document>> {
    return this.collectDocuments(this.segments, () => true, cache);
  }

  readByIds(
    docIds: Iterable<string>,
    cache?: SegmentCache<Document>,
  ): Promise<Map<string, Document>> {
    const ids = new Set(docIds);
    return this.collectDocuments(
      this.findSegments('idTokens', ids),
      document => ids.has(document.id),
      cache,
    );
  }

  /** Reads the documents that reference one of `docIds`, or did so in an earlier version. */
  async readReferrers(
    docIds: Iterable<string>,
    cache: SegmentCache<Document> = new WeakMap(),
  ): Promise<Map<string, Document>> {
    const ids = new Set(docIds);
    const candidates = await this.collectDocuments(
      this.findSegments('referenceTokens', ids),
      document =>
        listReferencedIds(this.collection, document).some(id => ids.has(id)),
      cache,
    );
    return this.readByIds(candidates.keys(), cache);
  }

  private findSegments(
    field: 'idTokens' | 'referenceTokens',
    ids: ReadonlySet<string>,
  ): Segment[] {
    if (ids.size === 0) {
      return [];
    }
    const tokens = createTokens(ids);
    const tokenList = [...tokens];
    return this.segments.filter(segment =>
      tokens.size <= MAX_SUBSTRING_SEARCH_COUNT
        ? tokenList.some(token => segment[field].includes(token))
        : segment[field].split(' ').some(token => tokens.has(token)),
    );
  }

  private async collectDocuments(
    segments: readonly Segment[],
    isMatch: (document: Document) => boolean,
    cache?: SegmentCache<Document>,
  ): Promise<Map<string, Document>> {
    const documentsById = new Map<string, Document>();
    for (const documents of await this.readSegments(segments, cache)) {
      for (const document of documents) {
        if (isMatch(document)) {
          documentsById.set(document.id, document);
        }
      }
    }
    return documentsById;
  }
}
