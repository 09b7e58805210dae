import type {Instant} from '../dates';
import type {
  Collection,
  ConflictReason,
  DocumentOf,
  InvalidReason,
  PushCollection,
} from '../documents';

export interface PushItem {
  /** Idempotency key. */
  id: string;
  collection: PushCollection;
  docId: string;
  op: 'upsert' | 'delete';
  payload?: unknown;
}

export type PushOutcome =
  | {status: 'ok'}
  | {status: 'conflict'; reason: ConflictReason; message: string}
  | {status: 'invalid'; reason: InvalidReason; message: string};

export type PushResult = PushOutcome & {
  id: string;
  /** A pull cursor at or past this value has received every write of the item. */
  serverUpdatedAt?: string;
};

export interface PushRequest {
  items: PushItem[];
  lastServerUpdatedAt?: string;
}

export interface PushResponse {
  results: PushResult[];
}

export interface PullQuery {
  since?: string;
  limit?: number;
  historySince?: Instant;
  /** Comma-separated collection names; all when absent. */
  collections?: string;
  lastServerUpdatedAt?: string;
}

export type DocumentChanges = {[Name in Collection]: DocumentOf<Name>[]};

export interface PullResponse {
  changes: DocumentChanges;
  nextSince: string;
  hasMore: boolean;
  serverTime: Instant;
}
