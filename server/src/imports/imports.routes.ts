import {spreadsheetFormatSchema} from '@frondlet/core/exports';
import {
  IMPORT_COLLECTIONS,
  importProgressSchema,
  importQuerySchema,
  importResultSchema,
} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import * as z from 'zod';
import type {ApiInstance} from '../http/http.types';
import {createMultipartParser, filePartSchema} from '../http/multipart';
import {getServerTexts} from '../i18n/serverTexts';
import {sendSpreadsheet, SPREADSHEET_RESPONSE} from '../spreadsheets';
import {ImportFileParser} from './ImportFileParser';
import {runImport} from './imports.service';
import {
  createRefusedRowsSpreadsheet,
  createTemplate,
} from './importSpreadsheets';

const ROUTE_CONFIG = {permission: 'data.import'} as const;
const paramsSchema = z.object({collection: z.enum(IMPORT_COLLECTIONS)});
const UPLOAD_SCHEMA = {
  consumes: ['multipart/form-data'],
  params: paramsSchema,
  body: z.strictObject({file: filePartSchema}),
};

export default async function registerImportRoutes(
  app: ApiInstance,
): Promise<void> {
  const parser = new ImportFileParser();
  const parseUpload = createMultipartParser(LIMITS.importByteCount);
  const storedCountsByUser = new Map<string, number>();
  app.addHook('onClose', () => parser.close());

  app.post(
    '/imports/:collection',
    {
      config: ROUTE_CONFIG,
      preValidation: parseUpload,
      schema: {
        summary: 'Import a CSV or .xlsx file, or preview its result',
        ...UPLOAD_SCHEMA,
        querystring: importQuerySchema.extend({
          dryRun: z.stringbool().default(false),
        }),
        response: {200: importResultSchema},
      },
    },
    async ({auth, body, params: {collection}, query}) => {
      const options = {language: auth.language, ...query};
      const parsedFile = await parser.parseFile({
        bytes: body.file,
        collection,
        options,
      });
      return runImport(app.database, {
        ...auth,
        collection,
        parsedFile,
        texts: getServerTexts(options.language).spreadsheets,
        isDryRun: query.dryRun,
        onProgress: count => storedCountsByUser.set(auth.userId, count),
      }).finally(() => storedCountsByUser.delete(auth.userId));
    },
  );

  app.get(
    '/imports/progress',
    {
      config: ROUTE_CONFIG,
      schema: {
        summary: "Count the rows that the user's running import has written",
        response: {200: importProgressSchema},
      },
    },
    async ({auth}) => ({storedCount: storedCountsByUser.get(auth.userId) ?? 0}),
  );

  app.post(
    '/imports/:collection/refused-rows',
    {
      config: ROUTE_CONFIG,
      preValidation: parseUpload,
      schema: {
        summary: 'Download the invalid rows of a file with their reasons',
        ...UPLOAD_SCHEMA,
        querystring: importQuerySchema.extend({
          format: spreadsheetFormatSchema,
        }),
        response: SPREADSHEET_RESPONSE,
      },
    },
    async ({auth, body, params: {collection}, query}, reply) => {
      const options = {language: auth.language, ...query};
      return sendSpreadsheet(reply, query.format, {
        timeZone: auth.timeZone,
        ...createRefusedRowsSpreadsheet(
          collection,
          await parser.parseFile({bytes: body.file, collection, options}),
          getServerTexts(options.language).spreadsheets,
        ),
      });
    },
  );

  app.get(
    '/imports/:collection/template',
    {
      config: ROUTE_CONFIG,
      schema: {
        summary: 'Download an empty file with the columns of an import',
        params: paramsSchema,
        querystring: importQuerySchema
          .pick({language: true})
          .extend({format: spreadsheetFormatSchema}),
        response: SPREADSHEET_RESPONSE,
      },
    },
    async ({auth, params, query}, reply) => {
      const template = createTemplate(
        params.collection,
        getServerTexts(query.language ?? auth.language).spreadsheets,
      );
      return sendSpreadsheet(
        reply,
        query.format,
        {...template, timeZone: auth.timeZone},
        template.title,
      );
    },
  );
}
