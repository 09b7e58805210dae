import {setImmediate} from 'node:timers/promises';
import {spreadsheetFormatSchema} from '@frondlet/core/exports';
import {
  createReportQuerySchema,
  REPORT_COLLECTIONS,
} from '@frondlet/core/reports';
import {createDatabase, createPool} from '../database/database';
import type {ApiInstance} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import {streamReportRows} from '../reports';
import {sendSpreadsheet, SPREADSHEET_RESPONSE} from '../spreadsheets';
import {listExportColumns} from './exportColumns';

const EXPORT_POOL_SIZE = 4;
const ROWS_PER_BATCH = 200;

async function* collectBatches<Row>(
  rows: AsyncIterable<Row>,
): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of rows) {
    if (batch.push(row) === ROWS_PER_BATCH) {
      yield batch;
      batch = [];
      await setImmediate();
    }
  }
  yield batch;
}

export default async function registerExportRoutes(
  app: ApiInstance,
): Promise<void> {
  // An export holds its connection at the client's pace, so it must not use the pool of other requests.
  const database = createDatabase(
    createPool(app.settings.databaseUrl, EXPORT_POOL_SIZE),
  );
  app.addHook('onClose', () => database.destroy());

  for (const collection of REPORT_COLLECTIONS) {
    app.get(
      `/exports/${collection}`,
      {
        config: {permission: 'data.export'},
        exposeHeadRoute: false,
        schema: {
          summary: `Download the matching ${collection} as CSV or .xlsx`,
          querystring: createReportQuerySchema(collection).extend({
            format: spreadsheetFormatSchema,
          }),
          response: SPREADSHEET_RESPONSE,
        },
      },
      async ({auth, query: {format, ...query}}, reply) => {
        const texts = getServerTexts(auth.language).spreadsheets;
        return sendSpreadsheet(reply, format, {
          title: texts.titles[collection],
          timeZone: auth.timeZone,
          columns: listExportColumns(collection, texts, auth.currency),
          rowBatches: collectBatches(
            streamReportRows(database, auth, collection, query),
          ),
        });
      },
    );
  }
}
