import type {Instant} from '@frondlet/core/dates';
import type {FirstSyncProgress} from '../sync/sync.types';
import type {EntryCollection} from './documents.types';

export const DOCUMENT_KEY_PREFIX = 'documents/';
export const MANIFEST_KEY = `${DOCUMENT_KEY_PREFIX}manifest`;

export interface FirstSyncPosition extends FirstSyncProgress {
  /** The cursor within the phase. */
  since?: string;
  /** Where the first phase ended, and where ordinary pulls start. */
  resumeSince?: string;
}

export interface PullPosition {
  /** Absent until the first sync completes. */
  cursor?: string;
  firstSync?: FirstSyncPosition;
  /** The highest nextSince received. */
  lastServerUpdatedAt?: string;
  /** History that last changed before this time may be absent. */
  historySince?: Instant;
}

/** Describes the confirmed documents. It is written last in every change to them. */
export interface Manifest extends PullPosition {
  /** Changes when chunkVersions cannot be compared with earlier ones. */
  epoch?: string;
  revision: number;
  /** For each table, the number of times that each chunk was written. */
  chunkVersions: Record<string, number[]>;
  /** The first segments that the latestEntries table does not cover. */
  unindexedSegments?: Record<EntryCollection, number>;
  /** Plants whose latestEntries rows may hold entries that have moved to another plant. */
  vacatedPlantIds?: string[];
  /** The size of the plants table when it was last sorted by code. */
  sortedPlantCount?: number;
  /** Erased customers and users whose data may remain in actions, drafts and files. */
  erasedSubjectIds?: string[];
  /** True when superseded versions in the logs may hold erased data. */
  needsCompaction?: boolean;
}

export const EMPTY_MANIFEST: Manifest = {revision: 0, chunkVersions: {}};

const FIRST_SYNC_START: FirstSyncPosition = {phase: 'plants', documentCount: 0};

export function getFirstSyncProgress({
  cursor,
  firstSync = FIRST_SYNC_START,
}: PullPosition): FirstSyncPosition | undefined {
  return cursor === undefined ? firstSync : undefined;
}
