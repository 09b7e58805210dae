import {useTranslation} from 'react-i18next';
import type {StatementRow} from '@frondlet/core/billing';
import {StatusChip} from '../../../shared/components';
import type {TableColumn} from '../../../shared/components/table';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {MAIL_STATE_TONES} from '../../mail/components/MailStatusBanner';
import {StatementStatusChip} from '../components/StatementStatusChip';
import {useTitledColumns} from './useTitledColumns';

export function useStatementColumns(): TableColumn<StatementRow>[] {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const isDesktop = useIsDesktop();
  return useTitledColumns<StatementRow>([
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
}
