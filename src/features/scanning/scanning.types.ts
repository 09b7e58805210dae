import type {Plant} from '@frondlet/core/documents';

export interface ScanFeedback {
  tone: 'success' | 'info' | 'warning';
  message: string;
}

/** Acts on a scanned plant and returns the feedback to show, if any. */
export type ScanPlantHandler = (plant: Plant) => ScanFeedback | void;
