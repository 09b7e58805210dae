import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {computeUtilisation} from '@frondlet/core/statistics';
import {
  AppText,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  SkeletonList,
  Stack,
} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {
  useMonthlyStatistics,
  type MonthlyStatisticsState,
} from '../hooks/useMonthlyStatistics';
import {computeAxisMaximum} from '../statistics.utils';
import {MonthChart} from './MonthChart';

function MonthCharts({
  query,
}: Pick<MonthlyStatisticsState, 'query'>): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatNumber, formatPercentage} = useFormatters();
  const {currency} = useSession().organisation;
  if (query.isError) {
    return (
      <Card>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Card>
    );
  }
  if (query.isPending) {
    return <SkeletonList />;
  }
  const {months} = query.data;
  if (months.every(month => month.rentalDayCount === 0)) {
    return (
      <Card>
        <EmptyState
          icon="chart-bar"
          title={t('statistics.months.empty')}
          hint={t('statistics.months.emptyHint')}
        />
      </Card>
    );
  }
  const incomePoints = months.map(({fromDate, income}) => ({
    date: fromDate,
    value: Number(income),
    valueText: formatMoney(income, currency),
  }));
  return (
    <Stack>
      <MonthChart
        title={t('statistics.utilisation.title')}
        definition={t('statistics.utilisation.definition')}
        tone="info"
        points={months.map(month => {
          const utilisation = computeUtilisation(month);
          return {
            date: month.fromDate,
            value: utilisation ?? 0,
            valueText:
              utilisation === undefined
                ? t('statistics.utilisation.noStock')
                : formatPercentage(utilisation),
          };
        })}
        axisMaximum={1}
        formatAxisValue={formatPercentage}
      />
      <MonthChart
        title={t('statistics.income.title')}
        definition={t('statistics.income.definition')}
        tone="primary"
        points={incomePoints}
        axisMaximum={computeAxisMaximum(incomePoints.map(point => point.value))}
        formatAxisValue={formatNumber}
      />
    </Stack>
  );
}

export function MonthlySection(): ReactNode {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const {query, fromDate, toDate, showEarlierMonths, showLaterMonths} =
    useMonthlyStatistics();
  return (
    <Stack gap="sm">
      <Row gap="xs">
        <Row isFlexible isWrapping align="baseline">
          <AppText variant="sectionLabel" headingLevel={2}>
            {t('statistics.months.period', {
              first: formatMonth(fromDate),
              last: formatMonth(toDate),
            })}
          </AppText>
          {!showLaterMonths && (
            <AppText variant="metadata">
              {t('statistics.months.upToToday')}
            </AppText>
          )}
        </Row>
        <IconButton
          icon="chevron-left"
          label={t('statistics.months.earlier')}
          isDisabled={!showEarlierMonths}
          onPress={showEarlierMonths}
        />
        <IconButton
          icon="chevron-right"
          label={t('statistics.months.later')}
          isDisabled={!showLaterMonths}
          onPress={showLaterMonths}
        />
      </Row>
      <MonthCharts query={query} />
    </Stack>
  );
}
