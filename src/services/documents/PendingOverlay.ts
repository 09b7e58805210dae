import type {Instant} from '@frondlet/core/dates';
import {
  COLLECTIONS,
  type Collection,
  type SyncedDocument,
} from '@frondlet/core/documents';
import {
  applyParsedItems,
  parsePushItem,
  type ParsedItem,
  type PushBatchOutput,
} from '@frondlet/core/sync';
import type {OutboxAction, OutboxItem} from '../outbox/outbox.types';
import {isItemConfirmed} from '../outbox/outbox.utils';
import type {Session} from '../session/session.types';
import {reuseIfEqual} from '../collection.utils';
import type {ConfirmedDocuments} from './ConfirmedDocuments';
import {DocumentViewBuilder, type DocumentView} from './DocumentViewBuilder';
import type {Manifest} from './manifest.utils';
import {OverlayReader} from './OverlayReader';
import {PlantCodeIndex} from './PlantCodeIndex';

/** Applies the unconfirmed items to the confirmed documents with the server's rules. */
export class PendingOverlay {
  reader: OverlayReader;
  private readonly confirmedCodes = new PlantCodeIndex();
  private readonly viewBuilder: DocumentViewBuilder;
  /** By payload. Every pull applies the pending items again, and validation is most of that work. */
  private readonly parsedItems = new WeakMap<object, ParsedItem>();
  /** A save evaluates its items, and applies them next. */
  private lastEvaluation?: {
    items: readonly OutboxItem[];
    output: PushBatchOutput;
  };
  private applied?: {
    manifest: Manifest;
    actions: readonly OutboxAction[];
    items: readonly OutboxItem[];
  };

  constructor(
    private readonly confirmed: ConfirmedDocuments,
    private readonly getSession: () => Session,
  ) {
    this.reader = new OverlayReader(confirmed, this.confirmedCodes);
    this.viewBuilder = new DocumentViewBuilder(confirmed);
  }

  get view(): DocumentView {
    return this.viewBuilder.view;
  }

  async loadLatestEntries(): Promise<void> {
    await this.viewBuilder.updateView(this.reader, new Set(), true);
  }

  /** Returns a valid upsert with the payload that its schema yields, and any other item unchanged. */
  normalizeItem(item: OutboxItem): OutboxItem {
    const parsedItem = this.parseItem(item);
    if (parsedItem.op !== 'upsert') {
      return item;
    }
    this.parsedItems.set(parsedItem.payload, parsedItem);
    return {...item, payload: parsedItem.payload};
  }

  /** Returns what `items` would do, and changes no document. Preload their documents first. */
  evaluateItems(
    items: readonly OutboxItem[],
    savedAt: Instant,
  ): PushBatchOutput {
    const output = this.applyRules(items, savedAt, this.reader);
    this.lastEvaluation = {items, output};
    return output;
  }

  /** Updates `view`. After a save it applies only the new items; after any other change, all. */
  async applyActions(actions: readonly OutboxAction[]): Promise<void> {
    const {manifest} = this.confirmed;
    const {applied, reader: previousReader} = this;
    if (applied?.manifest === manifest && applied.actions === actions) {
      return;
    }
    const {lastEvaluation} = this;
    this.lastEvaluation = undefined;
    // A save allocates little per pending action, so that it rarely triggers a garbage collection.
    const items = actions
      .flatMap(action => action.items)
      .filter(item => !isItemConfirmed(item, manifest.cursor));
    const isAppended =
      applied?.manifest === manifest &&
      applied.items.every(
        ({id, payload}, index) =>
          items[index]?.id === id && items[index].payload === payload,
      );
    const reader = isAppended
      ? previousReader
      : new OverlayReader(this.confirmed, this.confirmedCodes);
    const newItems = new Set(
      items.slice(isAppended ? applied.items.length : 0),
    );
    await reader.preloadDocuments([...newItems]);

    this.applied = undefined;
    // After a failed call, the view may lag behind previousReader.
    const changedCollections = new Set<Collection>(applied ? [] : COLLECTIONS);
    const isNew = (item: OutboxItem): boolean => newItems.has(item);
    const newActions = actions.filter(action => action.items.some(isNew));
    for (const action of newActions) {
      const batch = action.items.filter(isNew);
      const {writes} =
        isAppended && lastEvaluation?.items === action.items
          ? lastEvaluation.output
          : this.applyRules(batch, action.savedAt, reader);
      writes.forEach(write => {
        reader.addWrite(write);
        if (isAppended) {
          changedCollections.add(write.collection);
        }
      });
    }
    for (const collection of isAppended ? [] : COLLECTIONS) {
      if (
        reuseDocuments(
          previousReader.writes[collection],
          reader.writes[collection],
        )
      ) {
        changedCollections.add(collection);
      }
    }
    this.reader = reader;
    await this.viewBuilder.updateView(reader, changedCollections);
    this.applied = {manifest, actions, items};
  }

  private parseItem(item: OutboxItem): ParsedItem {
    const key = item.payload ?? item;
    let parsedItem = this.parsedItems.get(key);
    if (parsedItem?.id !== item.id) {
      parsedItem = parsePushItem(item);
      this.parsedItems.set(key, parsedItem);
    }
    return parsedItem;
  }

  private applyRules(
    items: readonly OutboxItem[],
    currentTime: Instant,
    reader: OverlayReader,
  ): PushBatchOutput {
    const {user, organisation} = this.getSession();
    return applyParsedItems({
      items: items.map(item => this.parseItem(item)),
      reader,
      actor: {userId: user.id, role: user.role},
      organisation,
      currentTime,
    });
  }
}

/** Puts the unchanged documents of `previous` into `next`. Returns true when the maps differ. */
function reuseDocuments(
  previous: ReadonlyMap<string, SyncedDocument>,
  next: Map<string, SyncedDocument>,
): boolean {
  let isChanged = previous.size !== next.size;
  next.forEach((document, id) => {
    next.set(id, reuseIfEqual(previous.get(id), document));
    isChanged ||= next.get(id) !== previous.get(id);
  });
  return isChanged;
}
