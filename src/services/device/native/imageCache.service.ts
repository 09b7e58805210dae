import {CachesDirectoryPath, exists} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import type {ImageCache, InstanceCoordinator} from '../device.types';
import {
  convertToFileUri,
  deletePath,
  encodeFileName,
  writeBase64File,
} from './fileSystem.utils';

const LOCK_NAME = 'device:imageCache';

export function createImageCache(coordinator: InstanceCoordinator): ImageCache {
  const directoryPath = `${CachesDirectoryPath}/images`;

  // Decoders detect the format from the content, but iOS appends .png to a path with no extension.
  function getFilePath(cacheKey: string): string {
    return `${directoryPath}/${encodeFileName(cacheKey)}.jpg`;
  }

  return {
    async getDisplayUri(cacheKey) {
      const filePath = getFilePath(cacheKey);
      return (await exists(filePath)) ? convertToFileUri(filePath) : null;
    },
    async writeImage(cacheKey, bytes) {
      const filePath = getFilePath(cacheKey);
      await coordinator.runExclusive(LOCK_NAME, () =>
        writeBase64File(filePath, fromByteArray(new Uint8Array(bytes))),
      );
      return convertToFileUri(filePath);
    },
    clearImages: () =>
      coordinator.runExclusive(LOCK_NAME, () => deletePath(directoryPath)),
  };
}
