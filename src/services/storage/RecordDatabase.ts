import {splitIntoBatches} from '../collection.utils';
import type {KeyValueDatabase} from '../device/device.types';
import {
  parseStoredJson,
  StorageError,
  throwReadError,
  throwWriteError,
} from './StorageError';

// Android's SQLite limits: 500 keys a call and 500 KB a value, at up to 3 bytes per code unit.
const MAX_KEYS_PER_CALL = 500;
const MAX_PART_LENGTH = 160_000;

/** A long value is stored as "#partCount" under `key`, and its parts under "key#index". */
const PART_MARKER = '#';

export type Entries = Record<string, string>;

function splitIntoParts(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_PART_LENGTH;
    // SQLite would replace each half of a split surrogate pair.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) {
      end -= 1;
    }
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}

function listPartKeys(key: string, partCount = 0): string[] {
  return Array.from(
    {length: partCount},
    (_, index) => `${key}${PART_MARKER}${index}`,
  );
}

/** A KeyValueDatabase without limits on the length of a value or the number of keys. */
export class RecordDatabase {
  /** The highest part count seen for each long value. */
  private readonly partCounts = new Map<string, number>();

  constructor(private readonly database: KeyValueDatabase) {}

  async readValues(keys: readonly string[]): Promise<(string | undefined)[]> {
    const values: (string | undefined)[] = [];
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
      const valuesByKey = await this.database
        .getMany(batch)
        .catch(throwReadError);
      for (const key of batch) {
        const value = valuesByKey[key] ?? undefined;
        values.push(
          value?.startsWith(PART_MARKER) && !key.includes(PART_MARKER)
            ? await this.joinParts(key, Number(value.slice(1)))
            : value,
        );
      }
    }
    return values;
  }

  async readRequiredValues(keys: readonly string[]): Promise<string[]> {
    return (await this.readValues(keys)).map((value, index) => {
      if (value === undefined) {
        throw new StorageError(
          'storage_unreadable',
          `the local store lacks key=${keys[index]}`,
        );
      }
      return value;
    });
  }

  async readJson<Value>(key: string): Promise<Value | undefined> {
    const [value = 'null'] = await this.readValues([key]);
    return parseStoredJson<Value | null>(value) ?? undefined;
  }

  /**
   * Writes `entries` in one transaction if they fit one call. Otherwise it writes
   * them in order, after `interruptionMarker`, which `entries` should overwrite.
   */
  async writeEntries(
    entries: Entries,
    interruptionMarker?: Entries,
  ): Promise<void> {
    const batches = this.createBatches(entries);
    if (batches.length > 1 && interruptionMarker) {
      await this.database.setMany(interruptionMarker).catch(throwWriteError);
    }
    for (const batch of batches) {
      await this.database
        .setMany(Object.fromEntries(batch))
        .catch(throwWriteError);
    }
  }

  /** True when writeEntries would write `entries` in one transaction. */
  fitsOneTransaction(entries: Entries): boolean {
    return this.createBatches(entries).length <= 1;
  }

  async listKeys(): Promise<string[]> {
    return (await this.database.getAllKeys().catch(throwReadError)).filter(
      key => !key.includes(PART_MARKER),
    );
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    const storedKeys = keys.flatMap(key => [
      key,
      ...listPartKeys(key, this.partCounts.get(key)),
    ]);
    for (const batch of splitIntoBatches(storedKeys, MAX_KEYS_PER_CALL)) {
      await this.database.removeMany(batch);
    }
  }

  async removeByPrefix(prefix: string): Promise<void> {
    const keys = await this.database.getAllKeys();
    await this.removeKeys(keys.filter(key => key.startsWith(prefix)));
  }

  private async joinParts(key: string, partCount: number): Promise<string> {
    this.recordPartCount(key, partCount);
    const parts = await this.readRequiredValues(listPartKeys(key, partCount));
    return parts.join('');
  }

  private recordPartCount(key: string, partCount: number): void {
    if (partCount > (this.partCounts.get(key) ?? 0)) {
      this.partCounts.set(key, partCount);
    }
  }

  private createBatches(entries: Entries): string[][][] {
    return splitIntoBatches(
      Object.entries(entries).flatMap(entry => this.encodeEntry(entry)),
      MAX_KEYS_PER_CALL,
    );
  }

  /** Blanks the surplus parts of an earlier, longer value. */
  private encodeEntry([key, value]: [string, string]): string[][] {
    const parts = value.length > MAX_PART_LENGTH ? splitIntoParts(value) : [];
    this.recordPartCount(key, parts.length);
    return [
      ...listPartKeys(key, this.partCounts.get(key)).map((partKey, index) => [
        partKey,
        parts[index] ?? '',
      ]),
      [key, parts.length > 0 ? `${PART_MARKER}${parts.length}` : value],
    ];
  }
}
