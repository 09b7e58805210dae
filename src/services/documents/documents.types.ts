import type {
  CareEntry,
  ConditionEntry,
  DocumentsByCollection,
  Plant,
  Rental,
  Signature,
} from '@frondlet/core/documents';

export type SignatureSummary = Omit<Signature, 'svgPath' | 'snapshot'>;

export interface RentalSummary extends Omit<
  Rental,
  'outSignature' | 'returnSignature'
> {
  outSignature?: SignatureSummary;
  returnSignature?: SignatureSummary;
}

export const MASTER_COLLECTIONS = [
  'organisations',
  'users',
  'species',
  'plants',
  'customers',
  'deletionRequests',
] as const;
type MasterCollection = (typeof MASTER_COLLECTIONS)[number];

export const ENTRY_COLLECTIONS = ['careEntries', 'conditionEntries'] as const;
export type EntryCollection = (typeof ENTRY_COLLECTIONS)[number];

export const HISTORY_COLLECTIONS = ['rentals', ...ENTRY_COLLECTIONS] as const;
export type HistoryCollection = (typeof HISTORY_COLLECTIONS)[number];

/** The collections that are loaded at start and stay in memory. */
export interface ResidentDocuments extends Pick<
  DocumentsByCollection,
  MasterCollection
> {
  /** Draft and active rentals. */
  openRentals: RentalSummary;
}
export const RESIDENT_COLLECTIONS = [
  ...MASTER_COLLECTIONS,
  'openRentals',
] as const;
export type ResidentCollection = keyof ResidentDocuments;
export type ResidentCollections = {
  [Name in ResidentCollection]: ReadonlyMap<string, ResidentDocuments[Name]>;
};

export type EntrySummary = Pick<CareEntry, 'id' | 'capturedAt'>;
export type ConditionSummary = EntrySummary &
  Pick<ConditionEntry, 'plantRating' | 'potRating'>;

export interface LatestEntries {
  careEntry?: EntrySummary;
  conditionEntry?: ConditionSummary;
}

export type LatestEntriesByPlantId = Pick<
  ReadonlyMap<string, LatestEntries>,
  'get'
>;

/** The element type of each history list. */
export interface HistoryRows extends Pick<
  DocumentsByCollection,
  EntryCollection
> {
  rentals: RentalSummary;
}

export interface HistoryFilter {
  plantId?: string;
  /** Rentals only. */
  customerId?: string;
  /** Entries only. */
  rentalId?: string;
  /** Entries only. */
  visitId?: string;
}

export interface DeviceHistory<Row> {
  documents: Row[];
  /** False when the server may hold matching documents that the device lacks. */
  isComplete: boolean;
  /** Documents that a stale report must not bring back. */
  deletedIds: ReadonlySet<string>;
  /** True when the device holds older documents that were not read. */
  isTruncated?: boolean;
}

/** Reads confirmed documents with pending items applied on top. */
export interface DataReader {
  getCollection<Name extends ResidentCollection>(
    collection: Name,
  ): ResidentCollections[Name];
  findPlantByCode(code: string): Plant | undefined;
  /** Omits documents that are deleted or not on the device. */
  readDocuments<Name extends HistoryCollection>(
    collection: Name,
    docIds: readonly string[],
    options?: {includeDeleted: boolean},
  ): Promise<DocumentsByCollection[Name][]>;
  /** The returned function caches what it has parsed, so that a repeated call reads only the changes. */
  createHistoryReader<Name extends HistoryCollection>(
    collection: Name,
    filter: HistoryFilter,
  ): () => Promise<DeviceHistory<HistoryRows[Name]>>;
  /** The returned function reads the most recent matches, at least `minCount` if there are as many. */
  createRecentEntryReader<Name extends EntryCollection>(
    collection: Name,
    isMatch: (entry: HistoryRows[Name]) => boolean,
  ): (
    minCount: number,
    signal?: AbortSignal,
  ) => Promise<DeviceHistory<HistoryRows[Name]>>;
  /** Fills LocalState.latestEntries and keeps it current. */
  loadLatestEntries(): Promise<void>;
}
