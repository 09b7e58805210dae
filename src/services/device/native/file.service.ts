import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';
import type {FileService} from '../device.types';
import {
  convertToFileUri,
  createUploadFile,
  deletePath,
  writeBase64File,
} from './fileSystem.utils';

const LOCAL_COPY_NAME = 'import';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Android providers report the type of a CSV file as csv, plainText or xls.
    const [document] = await pick({
      type: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
    });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const fileService: FileService = {
  async pickSpreadsheet() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }
    // The picked URI can expire between the preview and the confirmed import.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: LOCAL_COPY_NAME}],
      destination: 'cachesDirectory',
    });
    const fileName = document.name ?? LOCAL_COPY_NAME;
    if (copy.status === 'error') {
      throw new Error(`Cannot copy fileName=${fileName}: ${copy.copyError}`);
    }
    return {
      fileName,
      byteCount: document.size ?? undefined,
      ...createUploadFile({
        uri: copy.localUri,
        name: fileName,
        type: document.type ?? 'application/octet-stream',
      }),
    };
  },

  async shareFile({fileName, mimeType, bytes}) {
    // On Android, the library's FileProvider exposes the cache directory only. The receiving
    // app reads the file after open resolves, so it is deleted by the next call.
    const directoryPath = `${CachesDirectoryPath}/shared`;
    const filePath = `${directoryPath}/${fileName.replace(/\//g, '-')}`;
    await deletePath(directoryPath);
    await writeBase64File(filePath, fromByteArray(new Uint8Array(bytes)));
    await Share.open({
      url: convertToFileUri(filePath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
