import type {Instant} from '@frondlet/core/dates';
import {
  COLLECTIONS,
  type Collection,
  type SyncedDocument,
} from '@frondlet/core/documents';
import {applyPushBatch, type PushBatchOutput} from '@frondlet/core/sync';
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

  /** Returns what `items` would do, and changes nothing. Preload their documents first. */
  evaluateItems(
    items: readonly OutboxItem[],
    currentTime: Instant,
    reader = this.reader,
  ): PushBatchOutput {
    const {user, organisation} = this.getSession();
    const actor = {userId: user.id, role: user.role};
    return applyPushBatch({items, reader, actor, organisation, currentTime});
  }

  /** Updates `view`. After a save it applies only the new items; after any other change, all. */
  async applyActions(actions: readonly OutboxAction[]): Promise<void> {
    const {manifest} = this.confirmed;
    const {applied, reader: previousReader} = this;
    if (applied?.manifest === manifest && applied.actions === actions) {
      return;
    }
    const isUnconfirmed = (item: OutboxItem): boolean =>
      !isItemConfirmed(item, manifest.cursor);
    const items = actions.flatMap(action => action.items.filter(isUnconfirmed));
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
    for (const action of actions) {
      const batch = action.items.filter(item => newItems.has(item));
      if (batch.length === 0) {
        continue;
      }
      const {writes} = this.evaluateItems(batch, action.savedAt, reader);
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
