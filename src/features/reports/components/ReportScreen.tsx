import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportCollection, ReportRow} from '@frondlet/core/reports';
import {Button, Icon} from '../../../shared/components';
import {
  CellValue,
  type DataTableProps,
  type TableColumn,
} from '../../../shared/components/table';
import {usePermission} from '../../../shared/hooks/data';
import {tones} from '../../../theme';
import {ExportButton} from '../../exports/components/ExportButton';
import type {Report} from '../hooks/useReport';
import {useReportColumns, type ColumnLayout} from '../hooks/useReportColumns';
import {TableScreen, type TableScreenProps} from './TableScreen';

interface ReportScreenProps<Name extends ReportCollection>
  extends
    Omit<TableScreenProps<ReportRow<Name>>, 'state' | 'table' | 'title'>,
    Pick<
      DataTableProps<ReportRow<Name>>,
      'getRowAction' | 'getRowTone' | 'selection'
    > {
  report: Report<Name>;
  columns: readonly ColumnLayout<Name>[];
  /** Defaults to the collection's name. */
  title?: string;
  isImportable?: boolean;
}

/** The table of one report, with its import and export buttons. */
export function ReportScreen<Name extends ReportCollection>({
  report,
  columns: layouts,
  isImportable,
  getRowAction,
  getRowTone,
  selection,
  action,
  accessory,
  emptyState,
  ...screenProps
}: ReportScreenProps<Name>): ReactNode {
  const {t} = useTranslation();
  const collection: ReportCollection = report.collection;
  const columns = useReportColumns(report.collection, layouts);
  const canImport = usePermission('data.import');
  const label = t(`domain.collection.${collection}`);

  function markUnsentRows(column: TableColumn<ReportRow<Name>>): typeof column {
    const renderUnsentCell = (row: ReportRow<Name>): ReactNode => (
      <>
        <CellValue column={column} row={row} isPrimary />
        <View role="img" aria-label={t('reports.table.unsent')}>
          <Icon
            name="cloud-upload-outline"
            size={16}
            color={tones.warning.text}
          />
        </View>
      </>
    );
    return {
      ...column,
      renderCell: row =>
        report.unsentIds?.has(row.id)
          ? renderUnsentCell(row)
          : column.renderCell(row),
    };
  }

  return (
    <TableScreen
      title={label}
      isTopLevel
      {...screenProps}
      state={report}
      action={report.isEmpty ? undefined : action}
      emptyState={{action, ...emptyState}}
      accessory={
        <>
          {accessory}
          {isImportable && canImport && (
            <Button
              variant="secondary"
              size="compact"
              icon="tray-arrow-up"
              label={t('navigation.items.Import.label')}
              link={{name: 'Import', params: {collection}}}
            />
          )}
          {!report.isEmpty && (
            <ExportButton
              path={`/exports/${collection}`}
              query={report.query}
              isDisabled={report.page?.totalCount === 0}
            />
          )}
        </>
      }
      table={{
        label,
        columns: columns.map((column, index) =>
          index === 0 ? markUnsentRows(column) : column,
        ),
        getRowAction,
        getRowTone,
        selection,
        sort: report.sort,
        onSortChange: report.changeSort,
      }}
    />
  );
}
