import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calendarDateSchema} from '@frondlet/core/documents';
import {
  listImportFields,
  type ImportCollection,
  type ImportField,
  type ImportRow,
} from '@frondlet/core/imports';
import {AppText, Row, Stack, StatusChip} from '../../../shared/components';
import {
  DataTable,
  TableBar,
  TableText,
  useLocalPaging,
  type TableColumn,
} from '../../../shared/components/table';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors, tones} from '../../../theme';
import {ROW_STATUS_TONES} from '../imports.utils';

interface ImportRowTableProps {
  step: 'preview' | 'result';
  collection: ImportCollection;
  rows: readonly ImportRow[];
}

export function ImportRowTable({
  step,
  collection,
  rows,
}: ImportRowTableProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isDesktop = useIsDesktop();
  const {pageRows, paging} = useLocalPaging(rows);
  const fields = listImportFields(collection);

  /** A spelled month shows whether day and month were read in the right order. */
  function formatValue({fieldValues}: ImportRow, field: ImportField): string {
    const value = fieldValues[field] ?? '';
    return field === 'purchaseDate' &&
      calendarDateSchema.safeParse(value).success
      ? formatDate(value)
      : value;
  }

  function renderChip({status}: ImportRow): ReactNode {
    return (
      <StatusChip
        label={t(`imports.${step}.statuses.${status}`)}
        tone={ROW_STATUS_TONES[status]}
      />
    );
  }

  function renderReason({status, reasonText}: ImportRow): ReactNode {
    return reasonText ? (
      <TableText
        numberOfLines={undefined}
        color={tones[ROW_STATUS_TONES[status]].text}>
        {reasonText}
      </TableText>
    ) : null;
  }

  function renderSummary(row: ImportRow): ReactNode {
    const [name, ...otherValues] = fields.map(field => formatValue(row, field));
    const rowName = t('imports.rows.numbered', {rowNumber: row.rowNumber});
    return (
      <Stack gap="xs" isFlexible>
        <Row>
          <Stack isFlexible>
            <AppText variant="itemTitle" numberOfLines={2}>
              {name || rowName}
            </AppText>
          </Stack>
          {renderChip(row)}
        </Row>
        <AppText variant="metadata" color={colors.textOnTint} numberOfLines={4}>
          {joinMetadata([name && rowName, ...otherValues])}
        </AppText>
        {renderReason(row)}
      </Stack>
    );
  }

  const rowColumn = {key: 'row', title: t('imports.rows.number'), width: 68};
  const columns: TableColumn<ImportRow>[] = isDesktop
    ? [
        {...rowColumn, flexGrow: 0, renderCell: row => row.rowNumber},
        ...fields.map(field => ({
          key: field,
          title: t(`imports.fields.${field}`),
          width: 125,
          renderCell: (row: ImportRow) => formatValue(row, field),
        })),
        {
          key: 'status',
          title: t('imports.rows.status'),
          width: 120,
          flexGrow: 0,
          renderCell: renderChip,
        },
        {
          key: 'reason',
          title: t('imports.rows.reason'),
          width: 230,
          renderCell: renderReason,
        },
      ]
    : [{...rowColumn, renderCell: renderSummary}];

  return (
    <DataTable
      label={t('imports.rows.label')}
      columns={columns}
      rows={pageRows}
      getRowKey={row => String(row.rowNumber)}
      bar={
        <TableBar
          summary={t('imports.rows.count', {count: rows.length})}
          paging={paging}
        />
      }
    />
  );
}
