import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StatementLine} from '@frondlet/core/billing';
import {StatusChip} from '../../../shared/components';
import {
  DataTable,
  TableBar,
  useLocalPaging,
} from '../../../shared/components/table';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {useTitledColumns} from '../hooks/useTitledColumns';

export const LINE_TYPE_TONES = {
  charge: 'neutral',
  credit: 'success',
  adjustment: 'warning',
} as const;

interface LineTableProps {
  /** Undefined while loading. */
  lines: readonly StatementLine[] | undefined;
  currency: string;
}

export function LineTable({lines, currency}: LineTableProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatNumber, formatPeriod} = useFormatters();
  const {pageRows, paging} = useLocalPaging(lines ?? []);
  const columns = useTitledColumns<StatementLine>([
    {
      key: 'plant',
      width: 180,
      flexGrow: 4,
      renderCell: line => joinMetadata([line.plantCode, line.speciesName]),
    },
    {
      key: 'lineType',
      width: 125,
      renderCell: ({lineType}) => (
        <StatusChip
          label={t(`billing.lineType.${lineType}`)}
          tone={LINE_TYPE_TONES[lineType]}
        />
      ),
    },
    {
      key: 'period',
      width: 210,
      renderCell: line => formatPeriod(line.fromDate, line.toDate),
    },
    {
      key: 'dayCount',
      width: 76,
      align: 'right',
      renderCell: line => formatNumber(line.dayCount),
    },
    ...(['unitPrice', 'amount'] as const).map(key => ({
      key,
      width: 110,
      align: 'right' as const,
      renderCell: (line: StatementLine) => formatMoney(line[key], currency),
    })),
  ]);
  return (
    <DataTable
      label={t('billing.statement.lines')}
      columns={columns}
      rows={pageRows}
      getRowKey={line => line.rentalId + line.fromDate}
      getRowAction={({rentalId}) => ({
        link: {name: 'RentalDetail', params: {rentalId}},
      })}
      isLoading={!lines}
      bar={
        lines && (
          <TableBar
            summary={t('billing.lineCount', {count: lines.length})}
            paging={paging}
          />
        )
      }
    />
  );
}
