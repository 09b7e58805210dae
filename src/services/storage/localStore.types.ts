import type {Instant} from '@frondlet/core/dates';
import type {
  HistoryCollection,
  LatestEntriesByPlantId,
  ResidentCollections,
} from '../documents/documents.types';
import type {Photo} from '../media/media.types';
import type {OutboxAction} from '../outbox/outbox.types';
import type {FirstSyncProgress} from '../sync/sync.types';

export interface FormDraftKey {
  kind: string;
  key: string;
}

export interface FormDraft<Values = unknown> extends FormDraftKey {
  id: string;
  values: Values;
  mediaIds: readonly string[];
  updatedAt: Instant;
}

export interface FormDraftService {
  getDraft(draftKey: FormDraftKey): FormDraft | undefined;
  /** Resolves false when the write failed. */
  saveDraft(
    draftKey: FormDraftKey,
    values: unknown,
    mediaIds: readonly string[],
  ): Promise<boolean>;
  clearDraft(draftKey: FormDraftKey): Promise<boolean>;
}

/** Outlives the confirmed documents, which a sign-out removes. */
export interface SyncState {
  /** The highest serverUpdatedAt among the push results. */
  lastAcknowledgedAt?: string;
  lastSequenceNumber?: number;
  /** Server time minus device time. */
  serverOffsetMs?: number;
  /** The server's time at the latest pull. */
  serverTimeMs?: number;
  /** Device time. */
  lastSyncAt?: Instant;
  /** Server time of the latest garbage collection. */
  collectedAt?: Instant;
}

/** What the screens read. Each member keeps its identity until it changes. */
export interface LocalState {
  collections: ResidentCollections;
  latestEntries?: LatestEntriesByPlantId;
  historyRevisions: Record<HistoryCollection, number>;
  /** In the order of saving. */
  actions: readonly OutboxAction[];
  /** The pull cursor; absent until the first sync completes. */
  cursor?: string;
  photos: ReadonlyMap<string, Photo>;
  formDrafts: ReadonlyMap<string, FormDraft>;
  lastSyncAt?: Instant;
  firstSync?: FirstSyncProgress;
}
