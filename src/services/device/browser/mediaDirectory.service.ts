import {LIMITS} from '@frondlet/core/limits';
import {toByteArray} from 'base64-js';
import {createStore, delMany, get, keys, set} from 'idb-keyval';
import {computeScaledSize} from '../common/image.utils';
import type {MediaDirectory} from '../device.types';
import {decodeImage, encodeJpeg} from './canvas.utils';
import {ObjectUrlRegistry} from './ObjectUrlRegistry';

export function openMediaDirectory(directoryName: string): MediaDirectory {
  const store = createStore(`media:${directoryName}`, 'files');
  const objectUrls = new ObjectUrlRegistry();

  async function writeBlob(mediaId: string, blob: Blob): Promise<void> {
    await set(mediaId, blob, store);
    objectUrls.revokeUrl(mediaId);
  }

  return {
    async writePhoto(mediaId, {uri}) {
      const image = await decodeImage(uri);
      const size = computeScaledSize(image, LIMITS.photoLongEdgePx);
      await writeBlob(mediaId, await encodeJpeg(image, size));
    },
    async writePng(mediaId, base64Data) {
      const bytes = new Uint8Array(toByteArray(base64Data));
      await writeBlob(mediaId, new Blob([bytes], {type: 'image/png'}));
    },
    async getDisplayUri(mediaId) {
      // Read on every call, because another tab may have deleted the file.
      const blob = await get<Blob>(mediaId, store);
      if (!blob) {
        objectUrls.revokeUrl(mediaId);
        return null;
      }
      return objectUrls.getOrCreateUrl(mediaId, blob);
    },
    async getUploadFile(mediaId) {
      const blob = await get<Blob>(mediaId, store);
      return blob
        ? {
            appendToForm: (form, fieldName) =>
              form.append(fieldName, blob, mediaId),
          }
        : null;
    },
    listMediaIds: () => keys<string>(store),
    async deleteFiles(mediaIds) {
      await delMany(mediaIds, store);
      mediaIds.forEach(mediaId => objectUrls.revokeUrl(mediaId));
    },
  };
}
