import type {ImageCache} from '../device.types';
import {ObjectUrlRegistry} from './ObjectUrlRegistry';

/** Lasts as long as the tab, so downloads never use the storage quota of unsent records. */
export function createImageCache(): ImageCache {
  const objectUrls = new ObjectUrlRegistry();
  return {
    getDisplayUri: async cacheKey => objectUrls.getUrl(cacheKey),
    writeImage: async (cacheKey, bytes, mimeType) =>
      objectUrls.getOrCreateUrl(cacheKey, new Blob([bytes], {type: mimeType})),
    clearImages: async () => objectUrls.revokeAllUrls(),
  };
}
