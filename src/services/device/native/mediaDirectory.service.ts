import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  readdir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {LIMITS} from '@frondlet/core/limits';
import {JPEG_QUALITY_PERCENT} from '../common/image.utils';
import type {CapturedImage, MediaDirectory} from '../device.types';
import {
  convertToFileUri,
  createUploadFile,
  deletePath,
  encodeFileName,
  replaceFile,
  writeBase64File,
} from './fileSystem.utils';

const MIME_TYPES_BY_EXTENSION = {jpg: 'image/jpeg', png: 'image/png'};
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

interface MediaFile {
  filePath: string;
  mimeType: string;
}

/** Deletes the full-size original, provided that it is the app's own temporary copy. */
async function deleteCapturedImage({uri}: CapturedImage): Promise<void> {
  const filePath = uri.replace('file://', '');
  if (
    [CachesDirectoryPath, TemporaryDirectoryPath].some(directory =>
      filePath.startsWith(directory),
    )
  ) {
    await deletePath(filePath);
  }
}

/** Paths derive from the media id and are never stored: an iOS app update moves the container. */
export function openMediaDirectory(directoryName: string): MediaDirectory {
  const directoryPath = `${DocumentDirectoryPath}/media/${encodeFileName(directoryName)}`;

  function getFilePath(mediaId: string, extension: string): string {
    return `${directoryPath}/${encodeFileName(mediaId)}.${extension}`;
  }

  async function findFile(mediaId: string): Promise<MediaFile | null> {
    for (const [extension, mimeType] of Object.entries(
      MIME_TYPES_BY_EXTENSION,
    )) {
      const filePath = getFilePath(mediaId, extension);
      if (await exists(filePath)) {
        return {filePath, mimeType};
      }
    }
    return null;
  }

  return {
    async writePhoto(mediaId, image) {
      const resizedImage = await ImageResizer.createResizedImage(
        image.uri,
        LIMITS.photoLongEdgePx,
        LIMITS.photoLongEdgePx,
        'JPEG',
        JPEG_QUALITY_PERCENT,
        ROTATION_DEGREES,
        null,
        KEEPS_METADATA,
        {mode: 'contain', onlyScaleDown: true},
      );
      // The resizer writes to the cache directory, which the system may clear.
      await replaceFile(resizedImage.path, getFilePath(mediaId, 'jpg'));
      await deleteCapturedImage(image);
    },
    writePng: (mediaId, base64Data) =>
      writeBase64File(getFilePath(mediaId, 'png'), base64Data),
    async getDisplayUri(mediaId) {
      const file = await findFile(mediaId);
      return file && convertToFileUri(file.filePath);
    },
    async getUploadFile(mediaId) {
      const file = await findFile(mediaId);
      return (
        file &&
        createUploadFile({
          uri: convertToFileUri(file.filePath),
          name: mediaId,
          type: file.mimeType,
        })
      );
    },
    async listMediaIds() {
      const fileNames = (await exists(directoryPath))
        ? await readdir(directoryPath)
        : [];
      // A media id is a UUID, which encodeFileName leaves unchanged.
      return fileNames.map(fileName => fileName.replace(/\.\w+$/, ''));
    },
    async deleteFiles(mediaIds) {
      for (const mediaId of mediaIds) {
        for (const extension of Object.keys(MIME_TYPES_BY_EXTENSION)) {
          await deletePath(getFilePath(mediaId, extension));
        }
      }
    },
  };
}
