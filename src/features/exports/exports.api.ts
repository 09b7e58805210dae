import type {SpreadsheetFormat} from '@frondlet/core/exports';
import type {SharedFile} from '../../services/device/device.types';
import type {ApiClient, QueryParameters} from '../../shared/hooks/data';

// A workbook of several years' entries takes minutes to write.
const EXPORT_TIMEOUT_MS = 20 * 60_000;

/** A GET route that takes `format` and answers with a spreadsheet. */
export interface ExportSource {
  path: string;
  query?: QueryParameters;
}

export function downloadExport(
  api: ApiClient,
  {path, query}: ExportSource,
  format: SpreadsheetFormat,
  signal: AbortSignal,
): Promise<SharedFile> {
  return api.downloadFile({
    path,
    query: {...query, format},
    timeoutMs: EXPORT_TIMEOUT_MS,
    signal,
  });
}
