import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LINE_TYPES, type RunPreview} from '@frondlet/core/billing';
import {sumMoney} from '@frondlet/core/money';
import {
  Columns,
  EmptyState,
  ErrorState,
  SkeletonList,
  StatTile,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useIsDesktop} from '../../../shared/hooks/useIsDesktop';
import {usePreviewLines} from '../hooks/useBillingQueries';
import {LINE_TYPE_TONES, LineTable} from './LineTable';
import {PreviewTable} from './PreviewTable';
import {PreviewWarnings} from './PreviewWarnings';

const LINE_TYPE_ICONS = {
  charge: 'cash-plus',
  credit: 'cash-refund',
  adjustment: 'plus-minus-variant',
} as const;

interface RunPreviewSectionProps {
  query: UseQueryResult<RunPreview>;
  customerId?: string;
}

interface CustomerLinesProps {
  preview: RunPreview;
  customerId: string;
}

function CustomerLines({
  preview: {periodEndDate, currency},
  customerId,
}: CustomerLinesProps): ReactNode {
  const query = usePreviewLines({periodEndDate, customerId});
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LineTable lines={query.data} currency={currency} />
  );
}

function PreviewTiles({preview}: {preview: RunPreview}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {customers, totalAmount, currency} = preview;
  const lineTypes = useIsDesktop() ? LINE_TYPES : [];
  return (
    <Columns minColumnWidth={200} gap="md">
      {lineTypes.map(lineType => (
        <StatTile
          key={lineType}
          icon={LINE_TYPE_ICONS[lineType]}
          tone={LINE_TYPE_TONES[lineType]}
          label={t(`billing.columns.${lineType}Amount`)}
          value={formatMoney(
            sumMoney(customers.map(customer => customer[`${lineType}Amount`])),
            currency,
          )}
        />
      ))}
      <StatTile
        icon="receipt-text-outline"
        label={t('billing.run.total')}
        value={formatMoney(totalAmount, currency)}
      />
    </Columns>
  );
}

/** Shows one row per customer, or the lines when the run is for one customer. */
export function RunPreviewSection({
  query,
  customerId,
}: RunPreviewSectionProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <SkeletonList rowCount={4} />;
  }
  const preview = query.data;
  if (preview.customers.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title={t('billing.run.emptyTitle')}
        hint={
          preview.skippedCustomerCount > 0
            ? t('billing.run.skipped', {count: preview.skippedCustomerCount})
            : t('billing.run.emptyHint', {
                date: formatDate(preview.periodEndDate),
              })
        }
        action={{
          label: t('billing.run.showStatements'),
          link: {name: 'Billing', params: {customerId}},
        }}
      />
    );
  }
  return (
    <>
      <PreviewWarnings preview={preview} />
      <PreviewTiles preview={preview} />
      {customerId ? (
        <CustomerLines preview={preview} customerId={customerId} />
      ) : (
        <PreviewTable preview={preview} />
      )}
    </>
  );
}
