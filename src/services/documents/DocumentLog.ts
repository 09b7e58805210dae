import type {SyncedDocument} from '@frondlet/core/documents';
import type {Entries, RecordDatabase} from '../storage/RecordDatabase';
import {ChunkedTable} from './ChunkedTable';
import type {HistoryCollection} from './documents.types';
import {
  createTokenList,
  listReferencedIds,
  LogSnapshot,
  type Segment,
} from './LogSnapshot';
import {DOCUMENT_KEY_PREFIX, type Manifest} from './manifest.utils';
import {createJsonCodec, type RowCodec} from './rowCodec.utils';

const SEGMENTS_PER_INDEX_CHUNK = 32;

/**
 * An append-only list of document versions, stored in segments and read on
 * demand. A later version supersedes the earlier ones with its id.
 */
export class DocumentLog<Document extends SyncedDocument> {
  private readonly index: ChunkedTable<Segment>;
  private readonly snapshots = new WeakMap<object, LogSnapshot<Document>>();

  constructor(
    private readonly database: RecordDatabase,
    private readonly name: string,
    readonly collection: HistoryCollection,
    private readonly documentsPerSegment: number,
    private readonly codec: RowCodec<Document> = createJsonCodec(),
  ) {
    this.index = new ChunkedTable(
      database,
      `${name}Index`,
      SEGMENTS_PER_INDEX_CHUNK,
    );
  }

  async takeSnapshot(manifest: Manifest): Promise<LogSnapshot<Document>> {
    const rows = await this.index.loadRows(manifest);
    const snapshot =
      this.snapshots.get(rows) ??
      new LogSnapshot<Document>(
        this.database,
        this.collection,
        this.codec,
        [...rows.values()].sort(
          (left, right) => left.position - right.position,
        ),
      );
    this.snapshots.set(rows, snapshot);
    return snapshot;
  }

  async stageAppend(
    manifest: Manifest,
    entries: Entries,
    documents: readonly Document[],
  ): Promise<void> {
    if (documents.length === 0) {
      return;
    }
    const snapshot = await this.takeSnapshot(manifest);
    const tail = snapshot.segments.slice(-1);
    const versions = (await snapshot.readSegments(tail))
      .flat()
      .concat(documents);
    const contents = new Map<number, Document[]>();
    for (let start = 0; start < versions.length;) {
      contents.set(
        snapshot.tailPosition + contents.size,
        versions.slice(start, (start += this.documentsPerSegment)),
      );
    }
    await this.stageSegments(manifest, entries, contents);
  }

  /** Replaces the segments at the positions of `contents`. Returns the keys of the emptied ones. */
  async stageSegments(
    manifest: Manifest,
    entries: Entries,
    contents: ReadonlyMap<number, readonly Document[]>,
  ): Promise<string[]> {
    const segments: Segment[] = [];
    const emptyKeys: string[] = [];
    for (const [position, documents] of contents) {
      const key = `${DOCUMENT_KEY_PREFIX}${this.name}/${position}`;
      entries[key] = this.codec.encodeRows(documents);
      if (documents.length === 0) {
        emptyKeys.push(key);
        continue;
      }
      segments.push({
        id: key,
        position,
        idTokens: createTokenList(documents.map(document => document.id)),
        referenceTokens: createTokenList(
          documents.flatMap(document =>
            listReferencedIds(this.collection, document),
          ),
        ),
      });
    }
    await this.index.stageRows(manifest, entries, segments, emptyKeys);
    return emptyKeys;
  }
}
