import {Readable} from 'node:stream';
import {getDateInTimeZone} from '@frondlet/core/dates';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import {create as createContentDisposition} from 'content-disposition';
import type {FastifyReply} from 'fastify';
import {filePartSchema} from '../http/multipart';
import {generateCsv} from './csvWriter';
import type {Spreadsheet} from './spreadsheet.types';
import {createWorkbookStream} from './workbookWriter';

const STALL_TIMEOUT_MS = 60_000;

const CONTENT_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const SPREADSHEET_RESPONSE = {
  200: {
    content: {
      'text/csv': {schema: filePartSchema},
      [CONTENT_TYPES.xlsx]: {schema: filePartSchema},
    },
  },
};

/** Sends `spreadsheet` as a download. `baseName` defaults to its title and today's date. */
export async function sendSpreadsheet<Row>(
  reply: FastifyReply,
  format: SpreadsheetFormat,
  spreadsheet: Spreadsheet<Row>,
  baseName = `${spreadsheet.title} ${getDateInTimeZone(Date.now(), spreadsheet.timeZone)}`,
): Promise<FastifyReply> {
  const content = {
    ...spreadsheet,
    columns: spreadsheet.columns.map(column =>
      column.type === 'dateTime'
        ? {...column, header: `${column.header} (${spreadsheet.timeZone})`}
        : column,
    ),
  };
  // A client that stops reading would hold the rows' database connection.
  reply.raw.setTimeout(STALL_TIMEOUT_MS, () => {
    if (reply.raw.writableNeedDrain) {
      reply.raw.destroy();
    }
  });
  const body =
    format === 'csv'
      ? Readable.from(generateCsv(content), {objectMode: false})
      : createWorkbookStream(content);
  const fileName = baseName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return reply
    .type(CONTENT_TYPES[format])
    .header(
      'content-disposition',
      createContentDisposition(`${fileName}.${format}`),
    )
    .send(body);
}
