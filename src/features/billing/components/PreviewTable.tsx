import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  LINE_TYPES,
  type CustomerPreview,
  type RunPreview,
} from '@frondlet/core/billing';
import {convertToHundredths} from '@frondlet/core/money';
import {AppText} from '../../../shared/components';
import {
  DataTable,
  TableBar,
  TableText,
  useLocalPaging,
} from '../../../shared/components/table';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useTitledColumns} from '../hooks/useTitledColumns';

export function PreviewTable({preview}: {preview: RunPreview}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney, formatNumber} = useFormatters();
  const {customers, currency, periodEndDate, skippedCustomerCount} = preview;
  const {pageRows, paging} = useLocalPaging(customers);
  const columns = useTitledColumns<CustomerPreview>([
    {
      key: 'customerName',
      width: 163,
      flexGrow: 6,
      renderCell: row => row.customerName,
    },
    {
      key: 'billedThroughDate',
      width: 180,
      isOptional: true,
      renderCell: ({billedThroughDate}) =>
        billedThroughDate && formatDate(billedThroughDate),
    },
    {
      key: 'rentalCount',
      width: 122,
      align: 'right',
      renderCell: row => formatNumber(row.rentalCount),
    },
    ...LINE_TYPES.map(lineType => `${lineType}Amount` as const).map(key => ({
      key,
      width: key === 'adjustmentAmount' ? 130 : 110,
      align: 'right' as const,
      renderCell: (row: CustomerPreview) =>
        convertToHundredths(row[key]) === 0
          ? undefined
          : formatMoney(row[key], currency),
    })),
    {
      key: 'totalAmount',
      width: 120,
      align: 'right',
      renderCell: row => (
        <TableText variant="label">
          {formatMoney(row.totalAmount, currency)}
        </TableText>
      ),
    },
  ]);
  return (
    <DataTable
      label={t('billing.run.previewLabel')}
      columns={columns}
      rows={pageRows}
      getRowKey={row => row.customerId}
      getRowAction={({customerId}) => ({
        link: {name: 'BillingRun', params: {periodEndDate, customerId}},
      })}
      bar={
        <TableBar
          summary={t('billing.run.customerCount', {count: customers.length})}
          paging={paging}>
          {skippedCustomerCount > 0 && (
            <AppText variant="hint">
              {t('billing.run.skipped', {count: skippedCustomerCount})}
            </AppText>
          )}
        </TableBar>
      }
    />
  );
}
