import {
  statementDetailSchema,
  statementFilterSchema,
  statementMailRequestSchema,
  statementPageSchema,
  statementQuerySchema,
  voidRequestSchema,
} from '@frondlet/core/billing';
import {spreadsheetFormatSchema} from '@frondlet/core/exports';
import {mailStatusSchema} from '@frondlet/core/mail';
import type {ApiInstance} from '../http/http.types';
import {idParamsSchema} from '../http/schemas';
import {PDF_RESPONSE, sendPdfFile} from '../pdf';
import {sendSpreadsheet, SPREADSHEET_RESPONSE} from '../spreadsheets';
import {createStatementSpreadsheet} from './statementExport';
import {createStatementFile, mailStatement} from './statementFiles.service';
import {selectStatementPage} from './statements.repository';
import {
  anonymizeStatements,
  loadStatement,
  voidStatement,
} from './statements.service';

export default async function registerStatementRoutes(
  app: ApiInstance,
): Promise<void> {
  const {database} = app;
  const config = {permission: 'billing.manage'} as const;
  app.erasureHandlers.push(anonymizeStatements);

  app.get(
    '/billing/statements',
    {
      config,
      schema: {
        summary: 'List statements',
        querystring: statementQuerySchema,
        response: {200: statementPageSchema},
      },
    },
    ({auth, query}) => selectStatementPage(database, auth.orgId, query),
  );

  app.get(
    '/billing/export',
    {
      config,
      schema: {
        summary: 'Export the matching statements, one row per line',
        querystring: statementFilterSchema.extend({
          format: spreadsheetFormatSchema,
        }),
        response: SPREADSHEET_RESPONSE,
      },
    },
    async ({auth, query}, reply) =>
      sendSpreadsheet(
        reply,
        query.format,
        createStatementSpreadsheet(database, auth, query),
      ),
  );

  app.get(
    '/billing/statements/:id',
    {
      config,
      schema: {
        summary: 'Read a statement with its lines',
        params: idParamsSchema,
        response: {200: statementDetailSchema},
      },
    },
    ({auth, params}) => loadStatement(database, auth.orgId, params.id),
  );

  app.get(
    '/billing/statements/:id/pdf',
    {
      config,
      schema: {
        summary: 'Download a statement',
        params: idParamsSchema,
        response: PDF_RESPONSE,
      },
    },
    async ({auth, params}, reply) => {
      const statement = await loadStatement(database, auth.orgId, params.id);
      return sendPdfFile(reply, await createStatementFile(auth, statement));
    },
  );

  app.post(
    '/billing/statements/:id/mails',
    {
      config,
      schema: {
        summary: 'Mail a statement to `recipient`, by default the customer',
        params: idParamsSchema,
        body: statementMailRequestSchema,
        response: {200: mailStatusSchema},
      },
    },
    ({auth, params, body}) => mailStatement(app, auth, params.id, body),
  );

  app.post(
    '/billing/statements/:id/void',
    {
      config,
      schema: {
        summary: "Void a customer's latest statement",
        params: idParamsSchema,
        body: voidRequestSchema,
        response: {200: statementDetailSchema},
      },
    },
    ({auth, params, body}) =>
      voidStatement(database, auth, params.id, body.reason),
  );
}
