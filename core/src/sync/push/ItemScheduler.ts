import type {Collection, Payload} from '../../documents';
import type {PushOutcome} from '../protocol.types';
import type {
  DocumentReference,
  ParsedItem,
  UpsertItem,
} from '../pushBatch.types';
import {appendToGroup} from './groups';
import type {PendingItems} from './pushContext.types';
import {createDocumentKey} from './references';

/** Bounds the recursion; a longer chain of forward references gets missing_reference. */
const MAX_REFERENCE_DEPTH = 100;

/** Applies each item once: in item order, or earlier when another item depends on it. */
export class ItemScheduler implements PendingItems {
  private readonly outcomes = new Map<ParsedItem, PushOutcome>();
  private readonly runningItems = new Set<ParsedItem>();
  private upsertsByKey?: Map<string, UpsertItem[]>;

  constructor(
    private readonly items: readonly ParsedItem[],
    private readonly applyItem: (item: ParsedItem) => PushOutcome,
  ) {}

  resolveOutcome(item: ParsedItem): PushOutcome {
    let outcome = this.outcomes.get(item);
    if (!outcome) {
      this.runningItems.add(item);
      outcome = this.applyItem(item);
      this.runningItems.delete(item);
      this.outcomes.set(item, outcome);
    }
    return outcome;
  }

  applyUpserts(
    {collection, docId}: DocumentReference<Collection>,
    isDone: () => boolean,
  ): void {
    for (const item of this.listPendingUpserts(collection, docId)) {
      if (
        isDone() ||
        this.runningItems.has(item) ||
        this.runningItems.size >= MAX_REFERENCE_DEPTH
      ) {
        return;
      }
      this.resolveOutcome(item);
    }
  }

  peekConditionEntry(docId: string): Payload<'conditionEntries'> | undefined {
    const [item] = this.listPendingUpserts('conditionEntries', docId);
    return item?.collection === 'conditionEntries' ? item.payload : undefined;
  }

  private listPendingUpserts(
    collection: Collection,
    docId: string,
  ): UpsertItem[] {
    this.upsertsByKey ??= this.indexUpserts();
    const upserts = this.upsertsByKey.get(createDocumentKey(collection, docId));
    return upserts?.filter(item => !this.outcomes.has(item)) ?? [];
  }

  private indexUpserts(): Map<string, UpsertItem[]> {
    const upsertsByKey = new Map<string, UpsertItem[]>();
    for (const item of this.items) {
      if (item.op === 'upsert') {
        const key = createDocumentKey(item.collection, item.docId);
        appendToGroup(upsertsByKey, key, item);
      }
    }
    return upsertsByKey;
  }
}
