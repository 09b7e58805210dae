import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import {useApi, useSyncNow} from '../../../shared/hooks/data';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../../shared/hooks/useAsyncAction';
import {useDeviceServices} from '../../../shared/hooks/useDeviceServices';
import {useToast} from '../../../shared/hooks/useToast';
import {downloadExport, type ExportSource} from '../exports.api';

/** Syncs, downloads and shares an export. Unmounting cancels the download. */
export function useExport(
  source: ExportSource,
  format: SpreadsheetFormat,
  onShared?: () => void,
): AsyncAction {
  const {t} = useTranslation();
  const api = useApi();
  const syncNow = useSyncNow();
  const showToast = useToast();
  const {files} = useDeviceServices();
  const downloadRef = useRef<AbortController>(undefined);

  useEffect(() => () => downloadRef.current?.abort(), []);

  return useAsyncAction(async () => {
    downloadRef.current = new AbortController();
    const {signal} = downloadRef.current;
    await syncNow();
    const file = await downloadExport(api, source, format, signal);
    await files.shareFile(file);
    showToast(t('dataExports.created', {fileName: file.fileName}));
    onShared?.();
  });
}
