import type {Collection, DocumentOf, PushCollection} from '../../documents';
import {getRentalPeriod, type RentalPeriod} from '../../rentals';
import {normalizePlantCode} from '../../text';
import type {
  DocumentReader,
  DocumentReference,
  DocumentWrite,
} from '../pushBatch.types';
import {createDocumentKey, hasReference} from './references';

/** The stored documents with the batch's writes on top. */
export class DocumentOverlay {
  private readonly writesByKey = new Map<string, DocumentWrite>();
  private readonly plantIdsByCode = new Map<string, string>();
  private readonly periodsByPlantId = new Map<string, RentalPeriod[]>();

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

  set<Name extends PushCollection>(
    collection: Name,
    document: DocumentOf<Name>,
  ): void {
    const write = {collection, document} as DocumentWrite;
    this.writesByKey.set(createDocumentKey(collection, document.id), write);
    if (write.collection === 'plants' && !write.document.deleted) {
      this.plantIdsByCode.set(
        normalizePlantCode(write.document.code),
        document.id,
      );
    }
    if (write.collection === 'rentals' && write.document.state === 'returned') {
      const periods = this.periodsByPlantId.get(write.document.plantId) ?? [];
      periods.push(getRentalPeriod(write.document));
      this.periodsByPlantId.set(write.document.plantId, periods);
    }
  }

  listWrites(): DocumentWrite[] {
    return [...this.writesByKey.values()];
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
    const storedReferrers =
      this.reader.listReferrers?.(target.collection, target.docId) ?? [];
    return (
      storedReferrers.some(
        ({collection, docId}) => !this.getWritten(collection, docId),
      ) ||
      this.listWrites().some(
        ({collection, document}) =>
          !document.deleted && hasReference(collection, document, target),
      )
    );
  }

  private getWritten<Name extends Collection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined {
    return this.writesByKey.get(createDocumentKey(collection, docId))
      ?.document as DocumentOf<Name> | undefined;
  }
}
