import type {CalendarDate, Instant} from '@frondlet/core/dates';
import type {Organisation} from '@frondlet/core/documents';
import type {DocumentWrite} from '@frondlet/core/sync';

export interface DatasetSize {
  plantCount: number;
  customerCount: number;
  rentalCount: number;
  /** Care and condition entries. The last visit is completed, so the total can be slightly higher. */
  entryCount: number;
  maxPlantsPerSignature: number;
  maxCareTypesPerVisit: number;
}

export const DATASET_SIZES = {
  small: {
    plantCount: 60,
    customerCount: 12,
    rentalCount: 150,
    entryCount: 600,
    maxPlantsPerSignature: 4,
    maxCareTypesPerVisit: 1,
  },
  typical: {
    plantCount: 3_000,
    customerCount: 250,
    rentalCount: 15_000,
    entryCount: 150_000,
    maxPlantsPerSignature: 10,
    maxCareTypesPerVisit: 4,
  },
  large: {
    plantCount: 30_000,
    customerCount: 2_500,
    rentalCount: 150_000,
    entryCount: 1_500_000,
    maxPlantsPerSignature: 10,
    maxCareTypesPerVisit: 4,
  },
} satisfies Record<string, DatasetSize>;
export type DatasetSizeName = keyof typeof DATASET_SIZES;

export const HISTORY_DAY_COUNT = 365;

export interface DatasetOptions {
  size: DatasetSizeName;
  seed: number;
  /** The history ends on the last working day before this date. */
  today: CalendarDate;
  organisation: Organisation;
  /** Existing users of `organisation`, who become the authors. */
  userIds: readonly string[];
  /** Records reference a pool of 36 images instead of having their own. */
  sharesImages: boolean;
}

export interface DatasetImage {
  id: string;
  format: 'jpeg' | 'png';
  svg: string;
}

/** The changes of one day. References point into this batch or an earlier one. */
export interface DatasetBatch {
  /** No document of the batch was changed after this time. */
  syncedAt: Instant;
  writes: DocumentWrite[];
  images: DatasetImage[];
}
