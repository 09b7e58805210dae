import type {FileService} from '../device.types';
import {createPickedFile, selectFiles} from './file.utils';
import {FileDropTarget} from './FileDropTarget';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const fileService: FileService = {
  async pickSpreadsheet() {
    const [file] = await selectFiles({
      accept: '.csv,.tsv,.txt,.xlsx',
      multiple: false,
    });
    return file ? createPickedFile(file) : null;
  },
  async shareFile({fileName, mimeType, bytes}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },
  DropTarget: FileDropTarget,
};
