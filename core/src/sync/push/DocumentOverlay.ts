import type {Collection, DocumentOf, PushCollection} from '../../documents';
import {getRentalPeriod, type RentalPeriod} from '../../rentals';
import {normalizePlantCode} from '../../text';
import type {
  DocumentReader,
  DocumentReference,
  DocumentWrite,
  RentalHeader,
} from '../pushBatch.types';
import {DocumentMap} from './DocumentMap';
import {appendToGroup} from './groups';
import {hasReference, listReferences} from './references';

/** The stored documents with the batch's writes on top. */
export class DocumentOverlay {
  private readonly writes: DocumentWrite[] = [];
  private readonly writeIndexes = new DocumentMap<number>();
  private readonly plantIdsByCode = new Map<string, string>();
  private readonly periodsByPlantId = new Map<string, RentalPeriod[]>();
  private readonly referrers = new DocumentMap<DocumentReference[]>();

  constructor(private readonly reader: DocumentReader) {}

  get<Name extends Collection>(
    collection: Name,
    docId: string | undefined,
  ): DocumentOf<Name> | undefined {
    if (docId === undefined) {
      return undefined;
    }
    return (
      this.getWritten(collection, docId) ??
      this.reader.getDocument(collection, docId)
    );
  }

  getRentalHeader(rentalId: string | undefined): RentalHeader | undefined {
    return rentalId !== undefined && this.reader.getRentalHeader
      ? (this.getWritten('rentals', rentalId) ??
          this.reader.getRentalHeader(rentalId))
      : this.get('rentals', rentalId);
  }

  /** True for a tombstone too. */
  has(collection: Collection, docId: string): boolean {
    return this.getHeader(collection, docId) !== undefined;
  }

  getTombstone<Name extends Collection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined {
    return this.getHeader(collection, docId)?.deleted
      ? this.get(collection, docId)
      : undefined;
  }

  set<Name extends PushCollection>(
    collection: Name,
    document: DocumentOf<Name>,
  ): void {
    const write = {collection, document} as DocumentWrite;
    const writeIndex =
      this.writeIndexes.get(collection, document.id) ?? this.writes.length;
    this.writeIndexes.set(collection, document.id, writeIndex);
    this.writes[writeIndex] = write;
    if (write.collection === 'plants' && !write.document.deleted) {
      this.plantIdsByCode.set(
        normalizePlantCode(write.document.code),
        document.id,
      );
    }
    if (write.collection === 'rentals' && write.document.state === 'returned') {
      const period = getRentalPeriod(write.document);
      appendToGroup(this.periodsByPlantId, write.document.plantId, period);
    }
    for (const target of listReferences(collection, document)) {
      const referrers =
        this.referrers.get(target.collection, target.docId) ?? [];
      referrers.push({collection, docId: document.id});
      this.referrers.set(target.collection, target.docId, referrers);
    }
  }

  listWrites(): DocumentWrite[] {
    return [...this.writes];
  }

  /** True when a plant other than `plantId` holds `code`. */
  isCodeTaken(code: string, plantId: string): boolean {
    const normalizedCode = normalizePlantCode(code);
    const holderId =
      this.plantIdsByCode.get(normalizedCode) ??
      this.reader.findPlantIdByCode(normalizedCode);
    if (holderId === undefined || holderId === plantId) {
      return false;
    }
    const holder = this.getWritten('plants', holderId);
    return (
      !holder ||
      (!holder.deleted && normalizePlantCode(holder.code) === normalizedCode)
    );
  }

  listRentalPeriods(plantId: string): RentalPeriod[] {
    return [
      ...(this.reader.listPlantRentals?.(plantId) ?? []),
      ...(this.periodsByPlantId.get(plantId) ?? []),
    ];
  }

  isReferenced(target: DocumentReference): boolean {
    return [
      ...(this.reader.listReferrers?.(target.collection, target.docId) ?? []),
      ...(this.referrers.get(target.collection, target.docId) ?? []),
    ].some(({collection, docId}) => {
      const written = this.getWritten(collection, docId);
      return (
        !written ||
        (!written.deleted && hasReference(collection, written, target))
      );
    });
  }

  private getHeader(
    collection: Collection,
    docId: string,
  ): {deleted?: boolean} | undefined {
    return collection === 'rentals'
      ? this.getRentalHeader(docId)
      : this.get(collection, docId);
  }

  private getWritten<Name extends Collection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined {
    const writeIndex = this.writeIndexes.get(collection, docId);
    return writeIndex === undefined
      ? undefined
      : (this.writes[writeIndex]!.document as DocumentOf<Name>);
  }
}
