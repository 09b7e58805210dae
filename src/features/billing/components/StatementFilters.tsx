import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {STATEMENT_STATUSES} from '@frondlet/core/billing';
import {OptionPicker} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {DateRangeFilter} from '../../reports/components/filters/DateRangeFilter';
import {FilterMenu} from '../../reports/components/filters/FilterMenu';
import {OptionFilter} from '../../reports/components/filters/OptionFilter';
import {RecordFilter} from '../../reports/components/filters/RecordFilter';
import {useTableParams} from '../../reports/hooks/useTableParams';
import {useRuns} from '../hooks/useBillingQueries';

function RunFilter(): ReactNode {
  const {t} = useTranslation();
  const [{runId}, changeParams] = useTableParams();
  const {formatDate, formatDateTime, formatMoney} = useFormatters();
  const options = (useRuns().data ?? []).map(run => ({
    value: run.runId,
    label: t('billing.throughDate', {date: formatDate(run.periodEndDate)}),
    description: joinMetadata([
      formatMoney(run.totalAmount, run.currency),
      formatDateTime(run.issuedAt),
    ]),
  }));
  const selectedOption = options.find(({value}) => value === runId);
  return (
    <FilterMenu
      label={t('billing.list.run')}
      valueText={runId && (selectedOption?.label ?? '…')}
      width={340}
      height={420}
      renderContent={closeMenu => (
        <OptionPicker
          options={[{value: '', label: t('common.all')}, ...options]}
          value={runId ?? ''}
          onSelect={value => {
            changeParams({runId: value || undefined});
            closeMenu();
          }}
        />
      )}
    />
  );
}

export function StatementFilters(): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <RunFilter />
      <RecordFilter name="customerId" />
      <OptionFilter
        name="status"
        label={t('billing.columns.status')}
        values={STATEMENT_STATUSES}
        getLabel={status => t(`billing.status.${status}`)}
      />
      <DateRangeFilter label={t('billing.columns.periodEndDate')} />
    </>
  );
}
