import type {Instant} from '@frondlet/core/dates';
import type {
  ConflictReason,
  InvalidReason,
  Location,
  Payload,
  PushCollection,
} from '@frondlet/core/documents';
import type {PushItem, PushResult} from '@frondlet/core/sync';
import type {ApiErrorCode} from '../api/ApiError';
import type {StorageErrorCode} from '../storage/StorageError';

/** What the user did; the Sync status screen names the action by it. */
export type ActionKind =
  | 'savePlant'
  | 'retirePlant'
  | 'deletePlant'
  | 'saveSpecies'
  | 'deleteSpecies'
  | 'saveCustomer'
  | 'deleteCustomer'
  | 'saveRentalDraft'
  | 'cancelRental'
  | 'rentOut'
  | 'returnRental'
  | 'extendRental'
  | 'replacePlant'
  | 'recordCare'
  | 'logCondition'
  | 'deleteEntries'
  | 'requestDeletion';

export type UpsertChange = {
  [Name in PushCollection]: {
    op: 'upsert';
    collection: Name;
    docId: string;
    /** Merged over the current document; an explicit undefined clears a field. */
    fields: Partial<Omit<Payload<Name>, 'createdAt' | 'updatedAt'>>;
    /** Replaces the document's location if it resolves within LOCATION_TIMEOUT_MS. */
    pendingLocation?: Promise<Location>;
  };
}[PushCollection];

interface DeleteChange {
  op: 'delete';
  collection: PushCollection;
  docId: string;
}

export type DocumentChange = UpsertChange | DeleteChange;

export interface UserAction {
  kind: ActionKind;
  changes: readonly DocumentChange[];
}

type RefusalReason = ConflictReason | InvalidReason | 'limit_exceeded';

export type SaveFailure =
  | {status: 'failed'; reason: StorageErrorCode | 'unknown'; message: string}
  | {status: 'refused'; reason: RefusalReason; docId?: string; message: string};

export type SaveResult =
  | {status: 'saved'; conflicts: {docId: string; reason: ConflictReason}[]}
  | SaveFailure;

export interface OutboxItem extends PushItem {
  payload?: Record<string, unknown>;
  /** The server's latest answer. */
  result?: PushResult;
  /** True when a conflict result needs no further notice. */
  isDismissed?: boolean;
}

/** One user action. Its items are always sent in one batch, so they share `attempts` and `lastError`. */
export interface OutboxAction {
  id: string;
  /** Ascending in the order of saving. */
  sequenceNumber: number;
  kind: ActionKind;
  /** Estimated server time; not earlier than any item's updatedAt. */
  savedAt: Instant;
  items: OutboxItem[];
  /** The images of the items that were captured on this device. */
  mediaIds: string[];
  attempts: number;
  lastError?: ApiErrorCode;
  isAwaitingLocation?: boolean;
  /** Set when the action leaves the outbox; RETENTION_MS counts from it. */
  completedAt?: Instant;
}
