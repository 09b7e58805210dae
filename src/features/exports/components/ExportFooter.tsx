import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import {Banner, ButtonBar, ErrorBanner} from '../../../shared/components';
import {useIsOnline, useSyncStatus} from '../../../shared/hooks/data';
import type {ExportSource} from '../exports.api';
import {useExport} from '../hooks/useExport';

interface ExportFooterProps {
  source: ExportSource;
  format: SpreadsheetFormat;
  onShared?: () => void;
}

export function ExportFooter({
  source,
  format,
  onShared,
}: ExportFooterProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const unsentCount = useSyncStatus(status =>
    status.lastErrorCode ? status.pendingCount : 0,
  );
  const {runAction, isRunning, errorText} = useExport(source, format, onShared);
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('dataExports.offline')}
        />
      )}
      {isOnline && unsentCount > 0 && (
        <Banner
          tone="warning"
          message={t('dataExports.unsent', {count: unsentCount})}
        />
      )}
      {isOnline && <ErrorBanner message={errorText} />}
      <ButtonBar
        buttons={[
          {
            label: isRunning
              ? t('dataExports.preparing')
              : t(`dataExports.submit.${format}`),
            icon: 'tray-arrow-down',
            isDisabled: !isOnline,
            isLoading: isRunning,
            onPress: runAction,
          },
        ]}
      />
    </>
  );
}
