import type {StoreApi} from 'zustand/vanilla';
import type {Instant} from '@frondlet/core/dates';
import type {ApiErrorCode} from '../api/ApiError';

export type FirstSyncPhase = 'plants' | 'rentals' | 'history';

export interface FirstSyncProgress {
  phase: FirstSyncPhase;
  documentCount: number;
}

export type SyncErrorCode = ApiErrorCode | 'storage';

export interface SyncStatus {
  /** User actions whose items or images the server lacks. */
  pendingCount: number;
  /** Failures and conflicts that wait for the user. */
  attentionCount: number;
  lastSyncAt?: Instant;
  isRunning: boolean;
  isOnline: boolean;
  /** Why the latest run failed. */
  lastErrorCode?: SyncErrorCode;
  firstSync?: FirstSyncProgress;
}

export interface SyncService {
  status: StoreApi<SyncStatus>;
  /** Resolves after a run that started after the call. Never rejects. */
  syncNow(): Promise<void>;
  retryAction(actionId: string): Promise<void>;
  /** Removes the items and images of the action that the server refused. */
  discardAction(actionId: string): Promise<void>;
  dismissConflicts(actionId: string): Promise<void>;
}
