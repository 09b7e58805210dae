import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import {
  REPORT_COLLECTIONS,
  type ReportCollection,
} from '@frondlet/core/reports';
import {
  AppText,
  Card,
  ChoiceField,
  Screen,
  Stack,
} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {ExportFooter} from '../components/ExportFooter';
import {FormatField} from '../components/FormatField';

export function ExportScreen(): ReactNode {
  const {t} = useTranslation();
  const {timeZone} = useSession().organisation;
  const [collection, setCollection] = useState<ReportCollection>('plants');
  const [format, setFormat] = useState<SpreadsheetFormat>('csv');
  return (
    <Screen
      title={t('dataExports.title')}
      width="form"
      footer={
        <ExportFooter
          source={{path: `/exports/${collection}`}}
          format={format}
        />
      }>
      <Card>
        <Stack gap="xl">
          <ChoiceField
            label={t('dataExports.records')}
            hint={t(`dataExports.contents.${collection}`)}
            options={REPORT_COLLECTIONS.map(value => ({
              value,
              label: t(`domain.collection.${value}`),
            }))}
            value={collection}
            onSelect={setCollection}
          />
          <FormatField value={format} onSelect={setFormat} />
        </Stack>
      </Card>
      <AppText variant="hint">{t('dataExports.scope', {timeZone})}</AppText>
    </Screen>
  );
}
