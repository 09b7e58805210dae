import type {ApiClient} from '../api/api.types';
import {getErrorCode} from '../api/ApiError';
import {downloadImage} from '../api/endpoints/media.api';
import {createId} from '../id.utils';
import type {LocalStore} from '../storage/LocalStore';
import type {MediaService, StoreMediaResult} from './media.types';

export function createMediaService(
  store: LocalStore,
  api: ApiClient,
): MediaService {
  const {mediaDirectory} = store;
  const {imageCache} = store.device;

  /** The record precedes the file, because garbage collection deletes a file without one. */
  async function storeImage(
    writeFile: (mediaId: string) => Promise<void>,
  ): Promise<StoreMediaResult> {
    const id = createId();
    const takenAt = store.getDeviceTime();
    try {
      await store.runTransaction(() =>
        store.commitWrites(
          store.photos.prepareWrite([
            {id, takenAt, uploadState: 'pending', attempts: 0},
          ]),
        ),
      );
      await writeFile(id);
      return {status: 'stored', mediaId: id};
    } catch {
      return {status: 'failed'};
    }
  }

  return {
    storePhoto: image => storeImage(id => mediaDirectory.writePhoto(id, image)),
    storeSignature: base64Png =>
      storeImage(id => mediaDirectory.writePng(id, base64Png)),
    loadImageUri: async (mediaId, size) => {
      const cacheKey = `${store.name}-${mediaId}-${size}`;
      const localUri = store.photos.records.has(mediaId)
        ? await mediaDirectory.getDisplayUri(mediaId)
        : null;
      const storedUri = localUri ?? (await imageCache.getDisplayUri(cacheKey));
      if (storedUri) {
        return storedUri;
      }
      try {
        const {bytes, mimeType} = await downloadImage(api, mediaId, size);
        return await imageCache.writeImage(cacheKey, bytes, mimeType);
      } catch (error) {
        if (getErrorCode(error) === 'not_found') {
          return null;
        }
        throw error;
      }
    },
  };
}

/** Call inside a transaction. */
export async function deletePhotos(
  store: LocalStore,
  mediaIds: readonly string[],
): Promise<void> {
  if (mediaIds.length > 0) {
    await store.mediaDirectory.deleteFiles([...mediaIds]);
    await store.commitWrites(store.photos.prepareWrite([], mediaIds));
  }
}
