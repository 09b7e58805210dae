import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getDefaultPeriodEndDate, type RunPreview} from '@frondlet/core/billing';
import {Columns, StatTile} from '../../../shared/components';
import {useToday} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useReadyTotal, useRuns} from '../hooks/useBillingQueries';

export function BillingTiles(): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();
  const periodEndDate = getDefaultPeriodEndDate(useToday());
  const preview = useReadyTotal(periodEndDate).data;
  const lastRun = useRuns().data?.find(run => run.statementCount > 0);

  function formatTotal(
    total?: Pick<RunPreview, 'totalAmount' | 'currency'>,
  ): string {
    return total ? formatMoney(total.totalAmount, total.currency) : '–';
  }

  return (
    <Columns minColumnWidth={280} gap="md">
      <StatTile
        icon="cash-clock"
        tone={preview?.customers.length ? 'warning' : 'neutral'}
        value={formatTotal(preview)}
        label={t('billing.tiles.readyToBill', {
          date: formatDate(periodEndDate),
        })}
        link={{name: 'BillingRun'}}
      />
      {lastRun && (
        <StatTile
          icon="receipt-text-check-outline"
          value={formatTotal(lastRun)}
          label={t('billing.tiles.lastRun', {
            date: formatDate(lastRun.periodEndDate),
          })}
          link={{name: 'Billing', params: {runId: lastRun.runId}}}
        />
      )}
    </Columns>
  );
}
