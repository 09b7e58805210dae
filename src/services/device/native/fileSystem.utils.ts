import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';
import type {UploadFile} from '../device.types';

/** Maps distinct names to distinct path segments that need no escaping in a URI. */
export function encodeFileName(name: string): string {
  return name.replace(
    /[^A-Za-z0-9-]/g,
    character => `_${character.charCodeAt(0).toString(16)}_`,
  );
}

export function convertToFileUri(filePath: string): string {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** Deletes a file or a directory tree. A missing `filePath` is not an error. */
export async function deletePath(filePath: string): Promise<void> {
  if (await exists(filePath)) {
    await unlink(filePath);
  }
}

export async function replaceFile(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')));
  // On iOS, moveFile fails when targetPath exists.
  await deletePath(targetPath);
  await moveFile(sourcePath, targetPath);
}

/** Writes through a temporary file, so that `filePath` never holds partial content. */
export async function writeBase64File(
  filePath: string,
  base64Data: string,
): Promise<void> {
  const temporaryPath = `${CachesDirectoryPath}/${generateUuid()}.tmp`;
  await writeFile(temporaryPath, base64Data, 'base64');
  await replaceFile(temporaryPath, filePath);
}

/** React Native's FormData streams a `{uri, name, type}` part from disk in place of a Blob. */
export function createUploadFile(part: {
  uri: string;
  name: string;
  type: string;
}): UploadFile {
  return {
    appendToForm: (form, fieldName) =>
      form.append(fieldName, part as unknown as Blob),
  };
}
