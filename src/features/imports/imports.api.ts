import type {Language} from '@frondlet/core/documents';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import type {
  FileLayout,
  ImportCollection,
  ImportOptions,
  ImportProgress,
  ImportResult,
} from '@frondlet/core/imports';
import type {ApiRequest} from '../../services/api/api.types';
import type {PickedFile, SharedFile} from '../../services/device/device.types';
import {ApiError, type ApiClient} from '../../shared/hooks/data';

// Covers 20 MB on a slow connection, and the import itself.
const IMPORT_TIMEOUT_MS = 10 * 60_000;

export interface ImportUpload {
  collection: ImportCollection;
  file: PickedFile;
  options: ImportOptions;
}

export interface FileAnalysis {
  layout: FileLayout;
  /** Absent while a column or the date order is undecided. */
  preview?: ImportResult;
}

function createUploadRequest(
  {collection, file, options}: ImportUpload,
  query: ApiRequest['query'],
  pathSuffix = '',
): ApiRequest {
  const body = new FormData();
  file.appendToForm(body, 'file');
  return {
    method: 'POST',
    path: `/imports/${collection}${pathSuffix}`,
    query: {
      ...options,
      columnMapping: JSON.stringify(options.columnMapping),
      ...query,
    },
    body,
    timeoutMs: IMPORT_TIMEOUT_MS,
  };
}

export async function analyzeFile(
  api: ApiClient,
  upload: ImportUpload,
): Promise<FileAnalysis> {
  try {
    const preview = await api.requestJson<ImportResult>(
      createUploadRequest(upload, {dryRun: true}),
    );
    return {layout: preview.layout, preview};
  } catch (error) {
    if (error instanceof ApiError && error.details?.layout) {
      return {layout: error.details.layout as FileLayout};
    }
    throw error;
  }
}

export function importFile(
  api: ApiClient,
  upload: ImportUpload,
): Promise<ImportResult> {
  return api.requestJson(createUploadRequest(upload, {}));
}

export function fetchImportProgress(api: ApiClient): Promise<ImportProgress> {
  return api.requestJson({path: '/imports/progress'});
}

/** The download has the format of the user's file. */
export function downloadRefusedRows(
  api: ApiClient,
  upload: ImportUpload,
): Promise<SharedFile> {
  const format = /\.xlsx$/i.test(upload.file.fileName) ? 'xlsx' : 'csv';
  return api.downloadFile(
    createUploadRequest(upload, {format}, '/refused-rows'),
  );
}

export function downloadTemplate(
  api: ApiClient,
  collection: ImportCollection,
  query: {format: SpreadsheetFormat; language: Language},
): Promise<SharedFile> {
  return api.downloadFile({path: `/imports/${collection}/template`, query});
}
