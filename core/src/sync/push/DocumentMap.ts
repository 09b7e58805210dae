import type {Collection} from '../../documents';

/** A map by collection and id. A combined string key would be built and hashed on every lookup. */
export class DocumentMap<Value> {
  private readonly valuesByCollection = new Map<
    Collection,
    Map<string, Value>
  >();

  get(collection: Collection, docId: string): Value | undefined {
    return this.valuesByCollection.get(collection)?.get(docId);
  }

  set(collection: Collection, docId: string, value: Value): void {
    const values = this.valuesByCollection.get(collection) ?? new Map();
    this.valuesByCollection.set(collection, values.set(docId, value));
  }
}
