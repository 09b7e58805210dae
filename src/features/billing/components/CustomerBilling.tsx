import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  ListCard,
  SkeletonList,
  Stack,
  StatTile,
} from '../../../shared/components';
import {useDocument, usePermission, useToday} from '../../../shared/hooks/data';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {
  useRefreshBilling,
  useRunPreview,
  useStatementPage,
} from '../hooks/useBillingQueries';
import {StatementStatusChip} from './StatementStatusChip';

const RECENT_STATEMENT_COUNT = 3;

interface CustomerBillingProps {
  customerId: string;
}

function CustomerStatements({customerId}: CustomerBillingProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const getErrorText = useErrorText();
  const refreshBilling = useRefreshBilling();
  const scope = {customerId, periodEndDate: useToday()};
  const preview = useRunPreview(scope);
  const page = useStatementPage({
    customerId,
    order: 'desc',
    limit: RECENT_STATEMENT_COUNT,
  });
  if (preview.isError || page.isError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        message={getErrorText(preview.error ?? page.error)}
        actions={[{label: t('common.retry'), onPress: refreshBilling}]}
      />
    );
  }
  if (preview.isPending || page.isPending) {
    return <SkeletonList rowCount={2} />;
  }
  const {rows, totalCount} = page.data;
  return (
    <>
      <StatTile
        icon="cash-clock"
        tone={preview.data.customers.length > 0 ? 'warning' : 'neutral'}
        label={t('billing.tiles.unbilled')}
        value={formatMoney(preview.data.totalAmount, preview.data.currency)}
        link={{name: 'BillingRun', params: scope}}
      />
      {rows.map(row => (
        <ListCard
          key={row.id}
          title={t('billing.statementTitle', row)}
          metadata={[
            t('billing.throughDate', {date: formatDate(row.periodEndDate)}),
          ]}
          trailing={
            row.status === 'voided' ? (
              <StatementStatusChip status={row.status} />
            ) : (
              <AppText variant="bodyStrong">
                {formatMoney(row.totalAmount, row.currency)}
              </AppText>
            )
          }
          link={{name: 'StatementDetail', params: {statementId: row.id}}}
        />
      ))}
      {totalCount === 0 && (
        <AppText variant="hint">{t('billing.list.emptyTitle')}</AppText>
      )}
      {totalCount > rows.length && (
        <Button
          variant="text"
          size="compact"
          label={t('billing.allStatements', {count: totalCount})}
          link={{name: 'Billing', params: {customerId}}}
        />
      )}
    </>
  );
}

/** A customer's unbilled amount and recent statements. Renders nothing for staff, or before the customer syncs. */
export function CustomerBilling(props: CustomerBillingProps): ReactNode {
  const {t} = useTranslation();
  const customer = useDocument('customers', props.customerId);
  const isSynced = Boolean(customer?.serverUpdatedAt);
  return (
    usePermission('billing.manage') &&
    isSynced && (
      <Stack gap="sm">
        <AppText variant="sectionLabel" headingLevel={2}>
          {t('billing.title')}
        </AppText>
        <CustomerStatements {...props} />
      </Stack>
    )
  );
}
