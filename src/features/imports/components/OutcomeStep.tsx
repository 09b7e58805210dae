import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportResult, ImportRowStatus} from '@frondlet/core/imports';
import {
  AppText,
  Banner,
  EmptyState,
  ErrorBanner,
  IconTile,
  Row,
  Stack,
} from '../../../shared/components';
import {joinTruncatedList} from '../../../shared/utils/metadata.utils';
import {useRefusedRowsDownload} from '../hooks/useImportDownloads';
import type {ImportUpload} from '../imports.api';
import {ImportRowTable} from './ImportRowTable';
import {StatusFilter} from './StatusFilter';

interface OutcomeStepProps {
  step: 'preview' | 'result';
  upload: ImportUpload;
  result: ImportResult;
}

/** What an import will do, or what it did. */
export function OutcomeStep({
  step,
  upload,
  result,
}: OutcomeStepProps): ReactNode {
  const {t} = useTranslation();
  const [status, setStatus] = useState<ImportRowStatus>();
  const download = useRefusedRowsDownload(upload);
  const {collection} = upload;
  const {createdCount, invalidCount, newSpeciesNames} = result;
  const rows = useMemo(
    () => result.rows.filter(row => !status || row.status === status),
    [result, status],
  );

  if (result.rows.length === 0) {
    return (
      <EmptyState
        icon="file-table-outline"
        title={t('imports.preview.noRows')}
        hint={t('imports.preview.noRowsHint')}
      />
    );
  }
  return (
    <>
      <Row gap="md">
        {step === 'result' && <IconTile icon="check" tone="success" isRound />}
        <Stack gap="xs" isFlexible>
          <AppText variant="heading" headingLevel={2} aria-live="polite">
            {step === 'result'
              ? t(`imports.result.${collection}`, {count: createdCount})
              : t(
                  createdCount > 0
                    ? 'imports.preview.title'
                    : 'imports.preview.nothingNew',
                )}
          </AppText>
          <AppText variant="hint">{t(`imports.${step}.hint`)}</AppText>
        </Stack>
      </Row>
      <StatusFilter
        step={step}
        result={result}
        value={status}
        onChange={setStatus}
      />
      {newSpeciesNames.length > 0 && !status && (
        <Banner
          tone="info"
          icon="leaf"
          message={t(`imports.${step}.newSpecies`, {
            count: newSpeciesNames.length,
            names: joinTruncatedList(newSpeciesNames),
          })}
        />
      )}
      {invalidCount > 0 &&
        (status
          ? status === 'invalid'
          : step === 'result' || createdCount === 0) && (
          <Banner
            tone="warning"
            message={t('imports.refused.hint', {count: invalidCount})}
            actions={[
              {
                label: t('imports.refused.download'),
                icon: 'tray-arrow-down',
                isLoading: download.isRunning,
                onPress: download.runAction,
              },
            ]}
          />
        )}
      <ErrorBanner message={download.errorText} />
      <ImportRowTable
        key={status}
        step={step}
        collection={collection}
        rows={rows}
      />
    </>
  );
}
