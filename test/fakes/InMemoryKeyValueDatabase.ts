import type {KeyValueDatabase} from '../../src/services/device/device.types';

// Below Android's SQLite limits on bound variables and cursor window size.
const MAX_KEY_COUNT = 500;
const MAX_VALUE_BYTE_COUNT = 500 * 1024;

export type DatabaseOperation = keyof KeyValueDatabase;

/** Runs before an operation. It can delay it, or throw to fail it with nothing changed. */
export type DatabaseInterceptor = (
  operation: DatabaseOperation,
  keys: string[],
) => void | Promise<void>;

export class InMemoryKeyValueDatabase implements KeyValueDatabase {
  readonly entries = new Map<string, string>();
  interceptOperation: DatabaseInterceptor | undefined;
  private readonly pendingFailures = new Map<DatabaseOperation, Error>();

  failNextOperation(
    operation: DatabaseOperation,
    error = new Error(`Injected failure of operation=${operation}`),
  ): void {
    this.pendingFailures.set(operation, error);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.startOperation('getMany', keys);
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const pairs = Object.entries(entries);
    await this.startOperation('setMany', Object.keys(entries));
    for (const [key, value] of pairs) {
      const byteCount = Buffer.byteLength(value);
      if (byteCount > MAX_VALUE_BYTE_COUNT) {
        throw new Error(
          `byteCount=${byteCount} of key=${key} exceeds ${MAX_VALUE_BYTE_COUNT}`,
        );
      }
    }
    pairs.forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.startOperation('removeMany', keys);
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    await this.startOperation('getAllKeys', []);
    return [...this.entries.keys()];
  }

  private async startOperation(
    operation: DatabaseOperation,
    keys: string[],
  ): Promise<void> {
    await this.interceptOperation?.(operation, keys);
    const failure = this.pendingFailures.get(operation);
    if (failure) {
      this.pendingFailures.delete(operation);
      throw failure;
    }
    if (keys.length > MAX_KEY_COUNT) {
      throw new Error(
        `keyCount=${keys.length} of operation=${operation} exceeds ${MAX_KEY_COUNT}`,
      );
    }
  }
}
