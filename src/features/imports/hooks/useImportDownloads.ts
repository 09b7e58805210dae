import type {SpreadsheetFormat} from '@frondlet/core/exports';
import type {ImportCollection} from '@frondlet/core/imports';
import {useApi} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useLanguage} from '../../../shared/hooks/useLanguage';
import {
  downloadRefusedRows,
  downloadTemplate,
  type ImportUpload,
} from '../imports.api';

export function useTemplateDownload(
  collection: ImportCollection,
): AsyncAction<[SpreadsheetFormat]> {
  const api = useApi();
  const {files} = useDeviceServices();
  const {language} = useLanguage();
  return useAsyncAction(async format =>
    files.shareFile(
      await downloadTemplate(api, collection, {format, language}),
    ),
  );
}

export function useRefusedRowsDownload(upload: ImportUpload): AsyncAction {
  const api = useApi();
  const {files} = useDeviceServices();
  return useAsyncAction(async () =>
    files.shareFile(await downloadRefusedRows(api, upload)),
  );
}
