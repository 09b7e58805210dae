import type {AuditEvent} from '../audit';
import type {Instant} from '../dates';
import type {
  Collection,
  DocumentOf,
  Organisation,
  Payload,
  PushCollection,
  Rental,
  Role,
} from '../documents';
import type {RentalPeriod} from '../rentals';
import type {PushItem, PushOutcome, PushResult} from './protocol.types';

export interface DocumentReference<Name extends Collection = PushCollection> {
  collection: Name;
  docId: string;
}

/** What the rules for an entry read of its rental, whose signatures make it 20 times as large. */
export type RentalHeader = Pick<
  Rental,
  'id' | 'plantId' | 'customerId' | 'state' | 'deleted'
>;

/**
 * Synchronous access to the documents as they were before the batch. A device
 * may omit the optional methods; only the server then applies their rules.
 */
export interface DocumentReader {
  /** Returns tombstones too. */
  getDocument<Name extends Collection>(
    collection: Name,
    docId: string,
  ): DocumentOf<Name> | undefined;
  /** Ignores deleted plants. `normalizedCode` is a result of normalizePlantCode. */
  findPlantIdByCode(normalizedCode: string): string | undefined;
  /** A cheaper getDocument for rentals. */
  getRentalHeader?(rentalId: string): RentalHeader | undefined;
  listPlantRentals?(plantId: string): readonly RentalPeriod[];
  /** Lists the documents, tombstones excepted, that reference the given one. */
  listReferrers?(
    collection: PushCollection,
    docId: string,
  ): readonly DocumentReference[];
  getRecordedResult?(idempotencyKey: string): PushResult | undefined;
}

interface ItemIdentity {
  /** The id as it was sent. */
  id: string;
  /** The lower-case id; absent when the id is not a UUID. */
  idempotencyKey?: string;
}

export type UpsertItem<Names extends PushCollection = PushCollection> = {
  [Name in Names]: ItemIdentity &
    DocumentReference<Name> & {op: 'upsert'; payload: Payload<Name>};
}[Names];

export interface DeleteItem extends ItemIdentity, DocumentReference {
  op: 'delete';
  updatedAt?: Instant;
}

export interface MalformedItem extends ItemIdentity {
  op: 'malformed';
  outcome: PushOutcome;
}

export type ParsedItem = UpsertItem | DeleteItem | MalformedItem;

export interface PushBatchInput<Item = PushItem> {
  items: readonly Item[];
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
  auditEvents: AuditEvent[];
  /** Photos and signatures that arrived for an erased customer; their upload must be refused. */
  erasedMediaIds: string[];
}
