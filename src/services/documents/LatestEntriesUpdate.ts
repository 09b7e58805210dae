import type {LatestEntriesRow} from './ConfirmedDocuments';
import {
  isEntryEarlier,
  LATEST_ENTRY_FIELDS,
  summarizeEntry,
  type Entry,
} from './document.utils';
import type {EntryCollection} from './documents.types';
import type {LogSnapshot} from './LogSnapshot';

/** Computes the rows of the latestEntries table that new entry versions change. */
export class LatestEntriesUpdate {
  readonly changedRows = new Map<string, LatestEntriesRow>();
  private readonly plantIdsByEntryId = new Map<string, string>();
  private readonly appliedEntries = new Set<Entry>();
  private readonly stalePlantIds = {
    careEntries: new Set<string>(),
    conditionEntries: new Set<string>(),
  };

  constructor(private readonly rows: ReadonlyMap<string, LatestEntriesRow>) {}

  /** Takes versions that are in the log already. Finish with applyEntries. */
  observeEntries(collection: EntryCollection, entries: Iterable<Entry>): void {
    const field = LATEST_ENTRY_FIELDS[collection];
    for (const entry of entries) {
      const earlierPlantId = this.plantIdsByEntryId.get(entry.id);
      if (earlierPlantId && earlierPlantId !== entry.plantId) {
        this.stalePlantIds[collection].add(earlierPlantId);
      }
      const latest = this.getRow(entry.plantId)[field];
      if (entry.deleted && entry.id === latest?.id) {
        this.stalePlantIds[collection].add(entry.plantId);
      } else if (!entry.deleted && !(latest && isEntryEarlier(entry, latest))) {
        this.setEntry(collection, entry.plantId, entry);
        this.plantIdsByEntryId.set(entry.id, entry.plantId);
      }
    }
  }

  /** Takes all versions that are newer than the log, on every call. Recomputes the rows of `vacatedPlantIds`. */
  async applyEntries(
    collection: EntryCollection,
    entries: readonly Entry[],
    takeSnapshot: () => Promise<LogSnapshot<Entry>>,
    vacatedPlantIds: readonly string[] = [],
  ): Promise<void> {
    const newEntries = entries.filter(entry => !this.appliedEntries.has(entry));
    newEntries.forEach(entry => this.appliedEntries.add(entry));
    this.observeEntries(collection, newEntries);
    const plantIds = [...this.stalePlantIds[collection], ...vacatedPlantIds];
    if (plantIds.length > 0) {
      const history = await (await takeSnapshot()).readReferrers(plantIds);
      entries.forEach(entry => history.set(entry.id, entry));
      plantIds.forEach(plantId => this.setEntry(collection, plantId));
      this.observeEntries(collection, history.values());
    }
  }

  private getRow(plantId: string): LatestEntriesRow {
    return (
      this.changedRows.get(plantId) ?? this.rows.get(plantId) ?? {id: plantId}
    );
  }

  private setEntry(
    collection: EntryCollection,
    plantId: string,
    entry?: Entry,
  ): void {
    this.changedRows.set(plantId, {
      ...this.getRow(plantId),
      [LATEST_ENTRY_FIELDS[collection]]: entry && summarizeEntry(entry),
    });
  }
}
