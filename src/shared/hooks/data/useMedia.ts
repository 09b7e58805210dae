import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';
import {SECOND_MS} from '../../../config';
import type {
  ImageSize,
  MediaService,
  UploadState,
} from '../../../services/media/media.types';
import {useUserServices} from './useSession';

const MISSING_IMAGE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export type MediaActions = Pick<MediaService, 'storePhoto' | 'storeSignature'>;

/** "awaited": the capturing device has not uploaded it yet. "unavailable": the download failed. */
export type MediaSource = {
  /** Present for an image that was captured on this device. */
  uploadState?: UploadState;
} & (
  | {status: 'ready'; uri: string}
  | {status: 'loading' | 'awaited' | 'unavailable'; uri?: undefined}
);

export function useMediaActions(): MediaActions {
  return useUserServices().media;
}

export function useMediaSource(
  mediaId: string | undefined,
  size: ImageSize,
): MediaSource {
  const {media, state} = useUserServices();
  const uploadState = useStore(
    state,
    ({photos}) => photos.get(mediaId ?? '')?.uploadState,
  );
  const {data: uri, isError} = useQuery({
    // The URI changes when the local file is collected.
    queryKey: ['media', mediaId, size, uploadState !== undefined],
    queryFn: () => media.loadImageUri(mediaId ?? '', size),
    enabled: mediaId !== undefined,
    refetchInterval: query =>
      !query.state.data && MISSING_IMAGE_POLL_INTERVAL_MS,
    meta: {isImmutable: true},
  });
  if (uri) {
    return {status: 'ready', uri, uploadState};
  }
  if (isError || mediaId === undefined) {
    return {status: 'unavailable', uploadState};
  }
  return {status: uri === null ? 'awaited' : 'loading', uploadState};
}
