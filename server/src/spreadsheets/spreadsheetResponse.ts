import {randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {open, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {getDateInTimeZone} from '@frondlet/core/dates';
import type {SpreadsheetFormat} from '@frondlet/core/exports';
import {create as createContentDisposition} from 'content-disposition';
import type {FastifyReply} from 'fastify';
import {ApiError} from '../http/ApiError';
import {filePartSchema} from '../http/multipart';
import {generateCsv} from './csvWriter';
import type {Spreadsheet} from './spreadsheet.types';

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

/** Buffers the workbook in a temporary file, so that a slow client costs no memory. */
async function createWorkbookStream<Row>(
  spreadsheet: Spreadsheet<Row>,
  signal: AbortSignal,
): Promise<Readable> {
  // exceljs is loaded on first use, since it would slow every server start.
  const {writeWorkbook} =
    require('./workbookWriter') as typeof import('./workbookWriter');
  const filePath = join(tmpdir(), `frondlet-${randomUUID()}.xlsx`);
  const output = createWriteStream(filePath, {
    fd: await open(filePath, 'wx', 0o600),
  });
  try {
    await Promise.all([
      finished(output),
      writeWorkbook(spreadsheet, output, {signal}),
    ]);
    return (await open(filePath)).createReadStream();
  } finally {
    output.destroy();
    // The open descriptor keeps the content readable.
    await rm(filePath);
  }
}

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
  const connection = new AbortController();
  reply.raw.once('close', () =>
    connection.abort(
      new ApiError('invalid_request', 'the client closed the connection'),
    ),
  );
  // A client that stops reading would hold the rows' database connection.
  reply.raw.setTimeout(STALL_TIMEOUT_MS, () => {
    if (reply.raw.writableNeedDrain) {
      reply.raw.destroy();
    }
  });
  const body =
    format === 'csv'
      ? Readable.from(generateCsv(content), {objectMode: false})
      : await createWorkbookStream(content, connection.signal);
  const fileName = baseName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return reply
    .type(CONTENT_TYPES[format])
    .header(
      'content-disposition',
      createContentDisposition(`${fileName}.${format}`),
    )
    .send(body);
}
