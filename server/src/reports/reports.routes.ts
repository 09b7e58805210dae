import {
  createReportQuerySchema,
  REPORT_COLLECTIONS,
  REPORT_PAGING_SHAPE,
  REPORTS,
} from '@frondlet/core/reports';
import {formatClockValue} from '@frondlet/core/sync';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {selectReportPage} from './reports.repository';

const reportPageSchema = z.object({
  rows: z.array(z.unknown()),
  totalCount: z.int(),
  totalAmount: z.string().optional(),
  totalAmountDue: z.string().optional(),
  nextCursor: z.string().nullable(),
  previousCursor: z.string().nullable(),
  lastServerUpdatedAt: z.string(),
});

export default async function registerReportRoutes(
  app: ApiInstance,
): Promise<void> {
  for (const collection of REPORT_COLLECTIONS) {
    app.get(
      `/reports/${collection}`,
      {
        config: {permission: REPORTS[collection].permission},
        schema: {
          summary: `Filter, sort and page through ${collection}`,
          querystring:
            createReportQuerySchema(collection).extend(REPORT_PAGING_SHAPE),
          response: {200: reportPageSchema},
        },
      },
      async ({auth, query}) => ({
        ...(await selectReportPage(app.database, auth, collection, query)),
        lastServerUpdatedAt: formatClockValue(auth.clock),
      }),
    );
  }
}
