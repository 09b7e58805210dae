import {useMemo, type ReactNode} from 'react';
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
import {useFocusedValue} from '../../../shared/hooks/useFocusedValue';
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

function markUnsentRows<Row extends {id: string}>(
  column: TableColumn<Row>,
  unsentIds: ReadonlySet<string>,
  label: string,
): TableColumn<Row> {
  const renderUnsentCell = (row: Row): ReactNode => (
    <>
      <CellValue column={column} row={row} isPrimary />
      <View role="img" aria-label={label}>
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
      unsentIds.has(row.id) ? renderUnsentCell(row) : column.renderCell(row),
  };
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

  const unsentIds = useFocusedValue(report.unsentIds);
  const markedColumns = useMemo(
    () =>
      columns.map((column, index) =>
        index === 0 && unsentIds?.size
          ? markUnsentRows(column, unsentIds, t('reports.table.unsent'))
          : column,
      ),
    [columns, unsentIds, t],
  );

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
        columns: markedColumns,
        getRowAction,
        getRowTone,
        selection,
        sort: report.sort,
        onSortChange: report.changeSort,
      }}
    />
  );
}
