import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IMPORT_COLLECTIONS} from '@frondlet/core/imports';
import {
  AppText,
  Banner,
  Button,
  Card,
  ChoiceField,
  ErrorBanner,
  Row,
  Stack,
} from '../../../shared/components';
import {useTemplateDownload} from '../hooks/useImportDownloads';
import type {FileProblem, ImportFlow} from '../hooks/useImportFlow';
import {FileDropZone} from './FileDropZone';

interface FileStepProps {
  flow: ImportFlow;
  problem?: FileProblem;
}

export function FileStep({flow, problem}: FileStepProps): ReactNode {
  const {t} = useTranslation();
  const {collection, isRunning} = flow;
  const template = useTemplateDownload(collection);
  return (
    <>
      <Card>
        <Stack gap="lg">
          <ChoiceField
            label={t('imports.file.collection')}
            hint={t(`imports.file.requirements.${collection}`)}
            options={IMPORT_COLLECTIONS.map(value => ({
              value,
              label: t(`domain.collection.${value}`),
            }))}
            value={collection}
            onSelect={flow.selectCollection}
          />
          {problem && !isRunning && (
            <Banner
              tone="danger"
              title={t('imports.file.problem', {fileName: problem.fileName})}
              message={problem.message}
            />
          )}
          <FileDropZone isLoading={isRunning} onOpenFile={flow.openFile} />
        </Stack>
      </Card>
      <Card title={t('imports.template.title')}>
        <AppText variant="hint">{t('imports.template.hint')}</AppText>
        <Row isWrapping>
          {(['xlsx', 'csv'] as const).map(format => (
            <Button
              key={format}
              variant="secondary"
              size="compact"
              icon="tray-arrow-down"
              label={t(`imports.template.${format}`)}
              onPress={() => template.runAction(format)}
            />
          ))}
        </Row>
        <ErrorBanner message={template.errorText} />
      </Card>
    </>
  );
}
