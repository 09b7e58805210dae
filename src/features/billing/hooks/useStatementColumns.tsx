import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {StatementRow} from '@frondlet/core/billing';
import {
  AppText,
  EmptyState,
  ErrorState,
  NoMatchState,
  StatusChip,
} from '../../../shared/components';
import {DataTable, TableBar} from '../../../shared/components/table';
import {useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {MAIL_STATE_TONES} from '../../mail/components/MailStatusBanner';
import type {StatementList} from '../hooks/useStatementList';
import {useTitledColumns} from '../hooks/useTitledColumns';
import {StatementStatusChip} from './StatementStatusChip';

function StatementPlaceholder({
  page,
  paging,
  activeFilterNames,
  resetFilter,
}: StatementList): ReactNode {
  const {t} = useTranslation();
  if (page.isError) {
    return <ErrorState error={page.error} onRetry={page.refetch} />;
  }
  return activeFilterNames.length > 0 || paging.offset > 0 ? (
    <NoMatchState onReset={resetFilter} />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t('billing.list.emptyTitle')}
      hint={t('billing.list.emptyHint')}
      action={{
        label: t('billing.list.emptyAction'),
        link: {name: 'BillingRun'},
      }}
    />
  );
}

export function StatementTable(list: StatementList): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const {currency} = useSession().organisation;
  const isDesktop = useIsDesktop();
  const {filter, page, paging, changeFilter} = list;
  const data = page.isError ? undefined : page.data;
  const columns = useTitledColumns<StatementRow>([
    {
      key: 'statementNumber',
      width: 100,
      flexGrow: 0,
      isSortable: true,
      renderCell: row =>
        isDesktop ? row.statementNumber : t('billing.statementTitle', row),
    },
    {
      key: 'customerName',
      width: 180,
      flexGrow: 4,
      isSortable: true,
      renderCell: row => row.customerName,
    },
    {
      key: 'periodEndDate',
      width: 160,
      isSortable: true,
      renderCell: row => formatDate(row.periodEndDate),
    },
    {
      key: 'issueDate',
      width: 120,
      isOptional: true,
      renderCell: row => formatDate(row.issueDate),
    },
    {
      key: 'status',
      width: 105,
      renderCell: row => <StatementStatusChip status={row.status} />,
    },
    {
      key: 'mailState',
      width: 105,
      renderCell: ({mailState}) =>
        mailState && (
          <StatusChip
            label={t(`billing.mailState.${mailState}`)}
            tone={MAIL_STATE_TONES[mailState]}
          />
        ),
    },
    {
      key: 'totalAmount',
      width: 120,
      align: 'right',
      isSortable: true,
      renderCell: row => formatMoney(row.totalAmount, row.currency),
    },
  ]);
  return (
    <DataTable
      label={t('billing.list.label')}
      columns={columns}
      rows={data?.rows ?? []}
      getRowKey={row => row.id}
      getRowAction={row => ({
        accessibilityLabel: isDesktop
          ? t('billing.statementTitle', row)
          : undefined,
        link: {name: 'StatementDetail', params: {statementId: row.id}},
      })}
      sort={{key: filter.sort, order: filter.order}}
      onSortChange={({key, order}) => changeFilter({sort: key, order})}
      isLoading={page.isPending}
      scrollKey={JSON.stringify([filter, paging.offset])}
      placeholder={<StatementPlaceholder {...list} />}
      bar={
        data?.totalCount ? (
          <TableBar
            summary={t('billing.statementCount', {count: data.totalCount})}
            paging={paging}
            isLoading={page.isPlaceholderData}>
            {filter.status !== 'voided' && (
              <AppText variant="hint">
                {t('billing.list.billedAmount', {
                  amount: formatMoney(data.totalAmount, currency),
                })}
              </AppText>
            )}
          </TableBar>
        ) : null
      }
    />
  );
}
