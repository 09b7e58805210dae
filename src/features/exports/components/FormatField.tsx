import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  SPREADSHEET_FORMATS,
  type SpreadsheetFormat,
} from '@frondlet/core/exports';
import {ChoiceField} from '../../../shared/components';

const FORMAT_ICONS = {
  csv: 'file-delimited-outline',
  xlsx: 'file-excel-outline',
} as const;

interface FormatFieldProps {
  value: SpreadsheetFormat;
  onSelect: (format: SpreadsheetFormat) => void;
}

export function FormatField({value, onSelect}: FormatFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ChoiceField
      label={t('dataExports.format')}
      hint={t(`dataExports.formatHints.${value}`)}
      options={SPREADSHEET_FORMATS.map(format => ({
        value: format,
        label: t(`dataExports.formats.${format}`),
        icon: FORMAT_ICONS[format],
      }))}
      value={value}
      onSelect={onSelect}
    />
  );
}
