import {splitIntoBatches} from '../collection.utils';
import type {Entries, RecordDatabase} from '../storage/RecordDatabase';
import {
  DOCUMENT_KEY_PREFIX,
  MANIFEST_KEY,
  type Manifest,
} from './manifest.utils';
import {createJsonCodec, type RowCodec} from './rowCodec.utils';

/** Bounds the time for which parsing blocks the thread, and the text in memory. */
const CHUNKS_PER_READ = 10;

/**
 * Rows that are loaded whole and stored in chunks. A new row goes to the first
 * chunk with room, so that a first sync writes each chunk about once.
 */
export class ChunkedTable<Row extends {id: string}> {
  /** Replaced, never mutated. */
  rows: ReadonlyMap<string, Row> = new Map();
  private chunks: Row[][] = [];
  private loadedVersions: readonly number[] = [];
  private chunkIndexesById?: Map<string, number>;

  constructor(
    private readonly database: RecordDatabase,
    readonly name: string,
    private readonly rowsPerChunk: number,
    private readonly codec: RowCodec<Row> = createJsonCodec(),
  ) {}

  /** Reads the chunks that differ from those in memory. */
  async loadRows(manifest: Manifest): Promise<ReadonlyMap<string, Row>> {
    const versions = manifest.chunkVersions[this.name] ?? this.loadedVersions;
    if (versions === this.loadedVersions) {
      return this.rows;
    }
    const staleIndexes = [...versions.keys()].filter(
      index => versions[index] !== this.loadedVersions[index],
    );
    if (staleIndexes.length > 0) {
      for (const batch of splitIntoBatches(staleIndexes, CHUNKS_PER_READ)) {
        const texts = await this.database.readRequiredValues(
          batch.map(index => this.getChunkKey(index)),
        );
        batch.forEach((chunkIndex, index) => {
          this.chunks[chunkIndex] = this.codec.decodeRows(texts[index] ?? '');
        });
      }
      const rows = new Map<string, Row>();
      this.chunks.forEach(chunk => chunk.forEach(row => rows.set(row.id, row)));
      this.rows = rows;
      this.chunkIndexesById = undefined;
    }
    this.loadedVersions = versions;
    return this.rows;
  }

  /** Changes the rows in memory and `manifest`, and adds the changed chunks to `entries`. */
  async stageRows(
    manifest: Manifest,
    entries: Entries,
    upserts: readonly Row[],
    removedIds: readonly string[] = [],
  ): Promise<void> {
    if (upserts.length === 0 && removedIds.length === 0) {
      return;
    }
    const storedRows = await this.loadRows(manifest);
    const storedIds = removedIds.filter(id => storedRows.has(id));
    if (upserts.length === 0 && storedIds.length === 0) {
      return;
    }
    const rows = new Map(storedRows);
    storedIds.forEach(id => rows.delete(id));
    upserts.forEach(row => rows.set(row.id, row));

    const changedIndexes = this.assignChunks(upserts, storedIds);
    const versions = [...this.loadedVersions];
    for (const index of changedIndexes) {
      const chunk =
        this.chunks[index]?.flatMap(({id}) => rows.get(id) ?? []) ?? [];
      this.chunks[index] = chunk;
      versions[index] = (versions[index] ?? 0) + 1;
      entries[this.getChunkKey(index)] = this.codec.encodeRows(chunk);
    }
    this.rows = rows;
    this.loadedVersions = versions;
    manifest.chunkVersions[this.name] = versions;
  }

  /**
   * Stages the chunks with the table's rows in the order of `sortedRows`. It stages nothing if
   * they exceed one transaction, because an interruption would then lose the rows that move.
   */
  stageOrder(
    manifest: Manifest,
    entries: Entries,
    sortedRows: readonly Row[],
  ): void {
    const batches = splitIntoBatches(sortedRows, this.rowsPerChunk);
    const chunks = this.loadedVersions.map(
      (_version, index) => batches[index] ?? [],
    );
    const chunkEntries = Object.fromEntries(
      chunks.map((chunk, index) => [
        this.getChunkKey(index),
        this.codec.encodeRows(chunk),
      ]),
    );
    if (
      this.database.fitsOneTransaction({
        ...entries,
        ...chunkEntries,
        [MANIFEST_KEY]: '',
      })
    ) {
      Object.assign(entries, chunkEntries);
      this.chunks = chunks;
      this.chunkIndexesById = undefined;
      this.loadedVersions = this.loadedVersions.map(version => version + 1);
      manifest.chunkVersions[this.name] = [...this.loadedVersions];
    }
  }

  /** Places the new rows, and returns the indexes of the chunks that change. */
  private assignChunks(
    upserts: readonly Row[],
    removedIds: readonly string[],
  ): Set<number> {
    const chunkIndexesById = (this.chunkIndexesById ??= this.indexChunks());
    const changedIndexes = new Set<number>();
    let freeIndex = 0;
    for (const row of upserts) {
      if (!chunkIndexesById.has(row.id)) {
        while ((this.chunks[freeIndex]?.length ?? 0) >= this.rowsPerChunk) {
          freeIndex += 1;
        }
        (this.chunks[freeIndex] ??= []).push(row);
        chunkIndexesById.set(row.id, freeIndex);
      }
      changedIndexes.add(chunkIndexesById.get(row.id) ?? freeIndex);
    }
    for (const id of removedIds) {
      changedIndexes.add(chunkIndexesById.get(id) ?? freeIndex);
      chunkIndexesById.delete(id);
    }
    return changedIndexes;
  }

  private indexChunks(): Map<string, number> {
    const chunkIndexesById = new Map<string, number>();
    this.chunks.forEach((chunk, index) =>
      chunk.forEach(row => chunkIndexesById.set(row.id, index)),
    );
    return chunkIndexesById;
  }

  private getChunkKey(index: number): string {
    return `${DOCUMENT_KEY_PREFIX}${this.name}/${index}`;
  }
}
