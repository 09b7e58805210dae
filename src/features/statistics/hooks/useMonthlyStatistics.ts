import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {CalendarDate} from '@frondlet/core/dates';
import {
  listMonthRanges,
  MAX_YEAR_OFFSET,
  monthlyStatisticsQuerySchema,
  type MonthlyStatistics,
} from '@frondlet/core/statistics';
import {useApi, useToday} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {fetchMonthlyStatistics} from '../statistics.api';

export interface MonthlyStatisticsState {
  query: UseQueryResult<MonthlyStatistics>;
  fromDate: CalendarDate;
  toDate: CalendarDate;
  showEarlierMonths?: () => void;
  showLaterMonths?: () => void;
}

export function useMonthlyStatistics(): MonthlyStatisticsState {
  const api = useApi();
  const today = useToday();
  const [params, setParams] = useRouteParams<'Statistics'>();
  const yearOffset =
    monthlyStatisticsQuerySchema.shape.yearOffset.safeParse(params.yearOffset)
      .data ?? 0;
  const query = useQuery({
    queryKey: ['statistics', today, yearOffset],
    queryFn: ({signal}) => fetchMonthlyStatistics(api, yearOffset, signal),
    enabled: useIsFocused(),
  });
  const months = query.data?.months ?? listMonthRanges(today, yearOffset);
  const changeYearOffset = (step: number): void =>
    setParams({yearOffset: String(yearOffset + step)});

  return {
    query,
    fromDate: months[0]!.fromDate,
    toDate: months.at(-1)!.toDate,
    showEarlierMonths:
      query.data?.hasEarlierRentals && yearOffset < MAX_YEAR_OFFSET
        ? () => changeYearOffset(1)
        : undefined,
    showLaterMonths: yearOffset > 0 ? () => changeYearOffset(-1) : undefined,
  };
}
