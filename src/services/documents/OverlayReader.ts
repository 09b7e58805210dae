import {
  COLLECTIONS,
  PUSH_COLLECTIONS,
  type Collection,
  type DocumentOf,
  type Plant,
  type PushCollection,
  type SyncedDocument,
} from '@frondlet/core/documents';
import {
  createDocumentKey,
  hasReference,
  listReferences,
  type DocumentReader,
  type DocumentReference,
  type DocumentWrite,
} from '@frondlet/core/sync';
import {normalizePlantCode} from '@frondlet/core/text';
import {createRecord} from '../collection.utils';
import type {OutboxItem} from '../outbox/outbox.types';
import type {ConfirmedDocuments, LogName} from './ConfirmedDocuments';
import {HISTORY_COLLECTIONS} from './documents.types';
import type {PlantCodeIndex} from './PlantCodeIndex';

const LOG_NAMES = [...HISTORY_COLLECTIONS, 'wholeRentals'] as const;

type DocumentMaps = {[Name in Collection]: Map<string, DocumentOf<Name>>};
type Source = ReadonlyMap<string, SyncedDocument | undefined>;

/** Gives applyPushBatch the pending writes over one revision of the confirmed documents. */
export class OverlayReader implements DocumentReader {
  /** The result of the pending items, tombstones included. */
  readonly writes: DocumentMaps = createRecord(COLLECTIONS, () => new Map());
  private readonly writtenPlantIdsByCode = new Map<string, string>();
  /** Documents read from the logs; undefined records a miss. */
  private readonly loaded = createRecord(
    LOG_NAMES,
    () => new Map<string, SyncedDocument | undefined>(),
  );

  constructor(
    private readonly confirmed: ConfirmedDocuments,
    private readonly confirmedCodes: PlantCodeIndex,
  ) {}

  /** Loads the history documents that applying `items` will ask for. */
  async preloadDocuments(items: readonly OutboxItem[]): Promise<void> {
    if (items.length === 0) {
      return;
    }
    const {manifest, tables} = this.confirmed;
    await tables.tombstones.loadRows(manifest);
    const ids = createRecord(LOG_NAMES, () => new Set<string>());
    const itemDocIds = new Set(items.map(item => item.docId));
    const deletedIds: string[] = [];
    for (const {collection, docId, op, payload = {}} of items) {
      if (collection === 'rentals') {
        ids.wholeRentals.add(docId);
      } else if (op === 'delete' && collection in ids) {
        // An upserted entry is not looked up: it would equal its stored version.
        ids[collection as LogName].add(docId);
      }
      if (op === 'delete' && collection !== 'careEntries') {
        deletedIds.push(docId);
      }
      for (const reference of listReferences(collection, payload)) {
        if (
          reference.collection in ids &&
          !itemDocIds.has(reference.docId) &&
          !this.getDocument(reference.collection, reference.docId)
        ) {
          ids[reference.collection as LogName].add(reference.docId);
        }
      }
    }
    for (const name of LOG_NAMES) {
      const loaded = this.loaded[name];
      const missingIds = [...ids[name]].filter(id => !loaded.has(id));
      const referencedIds = name === 'wholeRentals' ? [] : deletedIds;
      if (missingIds.length > 0 || referencedIds.length > 0) {
        const snapshot = await this.confirmed.takeSnapshot(name);
        const documents = await snapshot.readByIds(missingIds);
        const referrers = await snapshot.readReferrers(referencedIds);
        missingIds.forEach(id => loaded.set(id, documents.get(id)));
        referrers.forEach((referrer, id) => loaded.set(id, referrer));
      }
    }
  }

  addWrite({collection, document}: DocumentWrite): void {
    const writes: Map<string, SyncedDocument> = this.writes[collection];
    writes.set(document.id, document);
    if (collection === 'plants' && !document.deleted) {
      this.writtenPlantIdsByCode.set(
        normalizePlantCode(document.code),
        document.id,
      );
    }
  }

  /** A rental that no item writes is a summary; no rule reads its signature paths. */
  getDocument<Name extends Collection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined {
    for (const source of this.listSources(collection)) {
      const document = source.get(docId);
      if (document) {
        return document as DocumentOf<Name>;
      }
    }
    return this.confirmed.tables.tombstones.rows.get(
      createDocumentKey(collection, docId),
    )?.document as DocumentOf<Name> | undefined;
  }

  findPlantIdByCode(normalizedCode: string): string | undefined {
    const {plants} = this.confirmed.tables.resident;
    return [
      this.writtenPlantIdsByCode.get(normalizedCode),
      this.confirmedCodes.findPlant(plants.rows, normalizedCode)?.id,
    ].find(plantId => {
      const plant: Plant | undefined = this.getDocument(
        'plants',
        plantId ?? '',
      );
      return (
        plant &&
        !plant.deleted &&
        normalizePlantCode(plant.code) === normalizedCode
      );
    });
  }

  listReferrers(
    targetCollection: PushCollection,
    targetId: string,
  ): DocumentReference[] {
    // Nothing references a care entry, and deleting a visit asks for each of its entries.
    if (targetCollection === 'careEntries') {
      return [];
    }
    const target = {collection: targetCollection, docId: targetId};
    // preloadDocuments has read every referrer from the logs, open rentals included.
    return PUSH_COLLECTIONS.flatMap(collection =>
      (collection === 'plants' && targetCollection === 'species'
        ? this.listSources(collection)
        : [this.writes[collection], this.loaded[collection as LogName]]
      )
        .flatMap(source => [...(source?.keys() ?? [])])
        .filter(docId => {
          const document = this.getDocument(collection, docId);
          return (
            document &&
            !document.deleted &&
            hasReference(collection, document, target)
          );
        })
        .map(docId => ({collection, docId})),
    );
  }

  private listSources(collection: Collection): Source[] {
    const {resident} = this.confirmed.tables;
    const writes = this.writes[collection];
    switch (collection) {
      case 'rentals':
        return [
          writes,
          this.loaded.wholeRentals,
          resident.openRentals.rows,
          this.loaded.rentals,
        ];
      case 'careEntries':
      case 'conditionEntries':
        return [writes, this.loaded[collection]];
      default:
        return [writes, resident[collection].rows];
    }
  }
}
