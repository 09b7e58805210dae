import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import {AppText, Button, Sheet} from '../../../shared/components';
import {usePermission} from '../../../shared/hooks/data';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import type {ExportSource} from '../exports.api';
import {ExportFooter} from './ExportFooter';
import {FormatField} from './FormatField';

interface ExportButtonProps extends ExportSource {
  label?: string;
  /** Says what the file holds; by default, every row that matches the table's filters. */
  description?: string;
  isDisabled?: boolean;
}

/** Offers the rows of `path` and `query` as CSV or Excel. Renders nothing for staff. */
export function ExportButton({
  label,
  description,
  isDisabled,
  ...source
}: ExportButtonProps): ReactNode {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const [format, setFormat] = useState<SpreadsheetFormat>('csv');
  const title = label ?? t('dataExports.title');
  if (!usePermission('data.export')) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        icon="tray-arrow-down"
        label={title}
        isDisabled={isDisabled}
        onPress={sheet.onOpen}
      />
      <Sheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.onClose}
        footer={
          <ExportFooter
            source={source}
            format={format}
            onShared={sheet.onClose}
          />
        }>
        <AppText>{description ?? t('dataExports.tableDescription')}</AppText>
        <FormatField value={format} onSelect={setFormat} />
      </Sheet>
    </>
  );
}
