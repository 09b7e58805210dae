import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  ButtonBar,
  type Action,
} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {ExportButton} from '../../exports/components/ExportButton';
import {TableScreen} from '../../reports/components/TableScreen';
import {useTableParams} from '../../reports/hooks/useTableParams';
import {BillingTiles} from '../components/BillingTiles';
import {RunMailSheet} from '../components/RunMailSheet';
import {StatementFilters} from '../components/StatementFilters';
import {useStatementColumns} from '../hooks/useStatementColumns';
import {useStatementList} from '../hooks/useStatementList';

export function BillingScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {currency} = useSession().organisation;
  const isDesktop = useIsDesktop();
  const mailSheet = useDisclosure();
  const columns = useStatementColumns();
  const [, changeParams] = useTableParams();
  const list = useStatementList();
  const {filter, page} = list;
  const {runId, customerId, status} = filter;
  const runAction: Action = {
    label: t('billing.newRun'),
    icon: 'plus',
    link: {name: 'BillingRun', params: {customerId}},
  };
  const mailAction: Action = {
    label: t('billing.runMail.open'),
    icon: 'email-outline',
    onPress: mailSheet.onOpen,
  };

  return (
    <TableScreen
      title={t('billing.title')}
      isTopLevel
      accessory={
        <>
          {runId && isDesktop ? (
            <Button variant="secondary" size="compact" {...mailAction} />
          ) : null}
          <ExportButton
            path="/billing/export"
            query={filter}
            label={runId && t('billing.list.exportRun')}
            description={t(
              status === 'voided'
                ? 'billing.list.voidedExportHint'
                : 'billing.list.exportHint',
            )}
            isDisabled={!page?.totalCount}
          />
        </>
      }
      action={isDesktop ? runAction : undefined}
      footer={
        !isDesktop && <ButtonBar buttons={[runId ? mailAction : runAction]} />
      }
      state={list}
      tiles={<BillingTiles />}
      search={{label: t('billing.list.search')}}
      filters={<StatementFilters />}
      table={{
        label: t('billing.list.label'),
        columns,
        getRowAction: row => ({
          accessibilityLabel: isDesktop
            ? t('billing.statementTitle', row)
            : undefined,
          link: {name: 'StatementDetail', params: {statementId: row.id}},
        }),
        sort: {key: filter.sort, order: filter.order},
        onSortChange: ({key, order}) => changeParams({sort: key, order}),
      }}
      formatCount={count => t('billing.statementCount', {count})}
      summary={
        page &&
        status !== 'voided' && (
          <AppText variant="hint">
            {t('billing.list.billedAmount', {
              amount: formatMoney(page.totalAmount, currency),
            })}
          </AppText>
        )
      }
      emptyState={{
        icon: 'receipt-text-outline',
        title: t('billing.list.emptyTitle'),
        hint: t('billing.list.emptyHint'),
      }}>
      {runId && mailSheet.isOpen ? (
        <RunMailSheet runId={runId} onClose={mailSheet.onClose} />
      ) : null}
    </TableScreen>
  );
}
