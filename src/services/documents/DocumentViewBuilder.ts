import {shallow} from 'zustand/vanilla/shallow';
import type {Collection, SyncedDocument} from '@frondlet/core/documents';
import {createRecord} from '../collection.utils';
import type {LocalState} from '../storage/localStore.types';
import type {ConfirmedDocuments} from './ConfirmedDocuments';
import {isRentalOpen, summarizeRental} from './document.utils';
import {
  ENTRY_COLLECTIONS,
  HISTORY_COLLECTIONS,
  RESIDENT_COLLECTIONS,
  type RentalSummary,
  type ResidentCollection,
  type ResidentCollections,
} from './documents.types';
import {LatestEntriesUpdate} from './LatestEntriesUpdate';
import type {OverlayReader} from './OverlayReader';

export type DocumentView = Pick<
  LocalState,
  'collections' | 'latestEntries' | 'historyRevisions'
>;

/** Merges the overlay's writes into the confirmed documents, and rebuilds only what has changed. */
export class DocumentViewBuilder {
  view: DocumentView = {
    collections: createRecord(RESIDENT_COLLECTIONS, () => new Map()),
    latestEntries: undefined,
    historyRevisions: createRecord(HISTORY_COLLECTIONS, () => 0),
  };
  /** The confirmed input of each part of `view`. */
  private sources: Record<string, unknown> = {};
  private readonly latestEntriesUpdates = new WeakMap<
    OverlayReader,
    LatestEntriesUpdate
  >();
  private readonly summaries = new WeakMap<SyncedDocument, RentalSummary>();

  constructor(private readonly confirmed: ConfirmedDocuments) {}

  async updateView(
    reader: OverlayReader,
    changedWrites: ReadonlySet<Collection>,
    hasLatestEntries = this.view.latestEntries !== undefined,
  ): Promise<void> {
    const {manifest, tables} = this.confirmed;
    const previous = this.view;
    const sources: Record<string, unknown> = {
      ...createRecord(RESIDENT_COLLECTIONS, name => tables.resident[name].rows),
      ...createRecord(
        HISTORY_COLLECTIONS,
        name => `${manifest.epoch}/${manifest.chunkVersions[`${name}Index`]}`,
      ),
      latestEntries:
        hasLatestEntries && (await this.confirmed.loadLatestEntries()),
    };
    const isStale = (source: string, ...written: Collection[]): boolean =>
      sources[source] !== this.sources[source] ||
      written.some(collection => changedWrites.has(collection));

    const collections = createRecord(RESIDENT_COLLECTIONS, name =>
      isStale(name, name === 'openRentals' ? 'rentals' : name)
        ? this.mergeCollection(reader, name)
        : previous.collections[name],
    ) as ResidentCollections;
    this.view = {
      collections: shallow(collections, previous.collections)
        ? previous.collections
        : collections,
      latestEntries:
        hasLatestEntries && isStale('latestEntries', ...ENTRY_COLLECTIONS)
          ? await this.mergeLatestEntries(reader)
          : previous.latestEntries,
      historyRevisions: createRecord(
        HISTORY_COLLECTIONS,
        name => previous.historyRevisions[name] + Number(isStale(name, name)),
      ),
    };
    this.sources = sources;
  }

  private mergeCollection(
    reader: OverlayReader,
    name: ResidentCollection,
  ): ReadonlyMap<string, SyncedDocument> {
    const {rows} = this.confirmed.tables.resident[name];
    const writes = reader.writes[name === 'openRentals' ? 'rentals' : name];
    if (writes.size === 0) {
      return rows;
    }
    const merged = new Map<string, SyncedDocument>(rows);
    writes.forEach((document, id) => {
      const isRental = 'lenderUserId' in document;
      if (isRental ? !isRentalOpen(document) : document.deleted) {
        merged.delete(id);
      } else {
        merged.set(id, isRental ? this.getSummary(document) : document);
      }
    });
    return merged;
  }

  private getSummary(rental: RentalSummary): RentalSummary {
    const summary = this.summaries.get(rental) ?? summarizeRental(rental);
    this.summaries.set(rental, summary);
    return summary;
  }

  private async mergeLatestEntries(
    reader: OverlayReader,
  ): Promise<DocumentView['latestEntries']> {
    const rows = await this.confirmed.loadLatestEntries();
    // A reader belongs to one revision of the rows, and its writes only grow.
    const update =
      this.latestEntriesUpdates.get(reader) ?? new LatestEntriesUpdate(rows);
    this.latestEntriesUpdates.set(reader, update);
    for (const collection of ENTRY_COLLECTIONS) {
      await update.applyEntries(
        collection,
        [...reader.writes[collection].values()],
        () => this.confirmed.takeSnapshot(collection),
      );
    }
    // A copy of the rows would be most of the cost of a save.
    const {changedRows} = update;
    return {get: plantId => changedRows.get(plantId) ?? rows.get(plantId)};
  }
}
