import type {Instant} from '@frondlet/core/dates';
import type {ApiErrorCode} from '../api/ApiError';
import type {CapturedImage} from '../device/device.types';

export type UploadState = 'pending' | 'uploaded' | 'failed';
export type ImageSize = 'thumbnail' | 'full';

/** A photo or signature image that was captured on this device. */
export interface Photo {
  id: string;
  takenAt: Instant;
  uploadState: UploadState;
  remoteUrl?: string;
  attempts: number;
  lastError?: ApiErrorCode;
  /** When garbage collection first found no reference to it. */
  unreferencedSince?: Instant;
}

export type StoreMediaResult =
  {status: 'stored'; mediaId: string} | {status: 'failed'};

export interface MediaService {
  storePhoto(image: CapturedImage): Promise<StoreMediaResult>;
  storeSignature(base64Png: string): Promise<StoreMediaResult>;
  /** Resolves null while the server lacks the image. */
  loadImageUri(mediaId: string, size: ImageSize): Promise<string | null>;
}
