import {
  monthlyStatisticsQuerySchema,
  monthlyStatisticsSchema,
} from '@frondlet/core/statistics';
import type {ApiInstance} from '../http/http.types';
import {selectMonthlyStatistics} from './statistics.repository';

export default async function registerStatisticsRoutes(
  app: ApiInstance,
): Promise<void> {
  app.get(
    '/statistics/months',
    {
      config: {permission: 'statistics.read'},
      schema: {
        summary: 'Get rental days, stock days and rental income for 12 months',
        querystring: monthlyStatisticsQuerySchema,
        response: {200: monthlyStatisticsSchema},
      },
    },
    ({auth, query}) =>
      selectMonthlyStatistics(app.database, auth, query.yearOffset, Date.now()),
  );
}
