import type {Instant} from '../dates';
import type {
  DocumentOf,
  Organisation,
  PushCollection,
  Role,
} from '../documents';
import type {PushItem, PushResult} from './protocol.types';

/** Synchronous access to the documents as they were before the batch. */
export interface DocumentReader {
  getDocument<Name extends PushCollection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined;
  /** `normalizedCode` is a result of normalizePlantCode. */
  findPlantIdByCode(normalizedCode: string): string | undefined;
}

export interface PushBatchInput {
  items: readonly PushItem[];
  reader: DocumentReader;
  actor: {userId: string; role: Role};
  organisation: Organisation;
  currentTime: Instant;
}

export type DocumentWrite = {
  [Name in PushCollection]: {collection: Name; document: DocumentOf<Name>};
}[PushCollection];

export interface PushBatchOutput {
  /** One result per item, in item order. */
  results: PushResult[];
  /** The final version of each changed document, derived changes included. */
  writes: DocumentWrite[];
}
