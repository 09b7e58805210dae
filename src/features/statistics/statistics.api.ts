import type {MonthlyStatistics} from '@frondlet/core/statistics';
import type {ApiClient} from '../../services/api/api.types';

export function fetchMonthlyStatistics(
  api: ApiClient,
  yearOffset: number,
  signal?: AbortSignal,
): Promise<MonthlyStatistics> {
  return api.requestJson({
    path: '/statistics/months',
    query: {yearOffset},
    signal,
  });
}
