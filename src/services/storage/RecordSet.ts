import {createId} from '../id.utils';
import type {Entries, RecordDatabase} from './RecordDatabase';
import {parseStoredJson} from './StorageError';

const TOMBSTONE = 'null';

/** A change that can share one storage transaction with others. */
export interface PreparedWrite {
  entries: Entries;
  /** Keys whose tombstones are in `entries`. */
  obsoleteKeys: string[];
  applyToMemory(): void;
}

/** Records that are stored one to a key and mirrored in memory. */
export class RecordSet<Value extends {id: string}> {
  records: ReadonlyMap<string, Value> = new Map();
  /** Holds a new id after each write, by which other instances detect it. */
  readonly revisionKey: string;
  private loadedRevision?: string;

  constructor(
    private readonly database: RecordDatabase,
    private readonly name: string,
  ) {
    this.revisionKey = `revision/${name}`;
  }

  async loadRecords(
    revision = '',
    listKeys = (): Promise<string[]> => this.database.listKeys(),
  ): Promise<ReadonlyMap<string, Value>> {
    if (revision !== this.loadedRevision) {
      const prefix = this.getKey('');
      const keys = (await listKeys()).filter(key => key.startsWith(prefix));
      const records = new Map<string, Value>();
      for (const text of await this.database.readValues(keys)) {
        const record = parseStoredJson<Value | null>(text ?? TOMBSTONE);
        if (record) {
          records.set(record.id, record);
        }
      }
      this.records = records;
      this.loadedRevision = revision;
    }
    return this.records;
  }

  prepareWrite(
    upserts: readonly Value[],
    removedIds: readonly string[] = [],
  ): PreparedWrite | undefined {
    if (upserts.length === 0 && removedIds.length === 0) {
      return undefined;
    }
    const revision = createId();
    const entries: Entries = {[this.revisionKey]: revision};
    const obsoleteKeys = removedIds.map(id => this.getKey(id));
    for (const record of upserts) {
      entries[this.getKey(record.id)] = JSON.stringify(record);
    }
    // No AsyncStorage call both sets and removes, so a removal starts as a tombstone.
    for (const key of obsoleteKeys) {
      entries[key] = TOMBSTONE;
    }
    return {
      entries,
      obsoleteKeys,
      applyToMemory: () => {
        const records = new Map(this.records);
        upserts.forEach(record => records.set(record.id, record));
        removedIds.forEach(id => records.delete(id));
        this.records = records;
        this.loadedRevision = revision;
      },
    };
  }

  private getKey(id: string): string {
    return `${this.name}/${encodeURIComponent(id)}`;
  }
}
