import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {StatementDetail} from '@frondlet/core/billing';
import {
  AppText,
  Banner,
  Card,
  Columns,
  DetailRow,
  Row,
  Stack,
  TextLink,
} from '../../../shared/components';
import {useCollection} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {StatementStatusChip} from './StatementStatusChip';

export function StatementSummaryCard({
  statement,
}: {
  statement: StatementDetail;
}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatDateTime, formatMoney} = useFormatters();
  const users = useCollection('users');
  const {customerId, status, voidedAt, voidedBy} = statement;
  return (
    <>
      {voidedAt && voidedBy ? (
        <Banner
          tone="neutral"
          icon="cancel"
          title={t('billing.statement.voidedTitle', {
            name: users.get(voidedBy)?.displayName ?? '',
            time: formatDateTime(voidedAt),
          })}
          message={statement.voidReason ?? t('billing.statement.voidedHint')}
        />
      ) : null}
      <Card>
        <Columns gap="xl">
          <Stack gap="xs">
            <Row gap="md" isWrapping>
              <AppText
                variant="figure"
                style={status === 'voided' && styles.voidedAmount}>
                {formatMoney(statement.totalAmount, statement.currency)}
              </AppText>
              <StatementStatusChip status={status} />
            </Row>
            <TextLink
              label={statement.customerName}
              link={{name: 'CustomerDetail', params: {customerId}}}
            />
            {statement.billingAddress ? (
              <AppText variant="hint">{statement.billingAddress}</AppText>
            ) : null}
          </Stack>
          <Stack>
            <DetailRow
              label={t('billing.columns.periodEndDate')}
              value={formatDate(statement.periodEndDate)}
            />
            <DetailRow
              label={t('billing.columns.issueDate')}
              value={formatDate(statement.issueDate)}
            />
            <DetailRow
              label={t('billing.statement.issuedBy')}
              value={users.get(statement.issuedBy)?.displayName}
            />
          </Stack>
        </Columns>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  voidedAmount: {textDecorationLine: 'line-through'},
});
