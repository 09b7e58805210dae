import type {
  Statement,
  StatementFilter,
  StatementLine,
} from '@frondlet/core/billing';
import type {Database} from '../database/database.types';
import type {RequestAuth} from '../http/http.types';
import {getServerTexts, type ServerTexts} from '../i18n/serverTexts';
import type {ColumnType, Spreadsheet, SpreadsheetColumn} from '../spreadsheets';
import {readStatementBatches} from './statements.repository';

type StatementTexts = ServerTexts['statements'];

interface ExportRow {
  statement: Statement;
  line: StatementLine;
}

type ColumnDefinition = [
  name: keyof StatementTexts['columns'],
  type: ColumnType,
  getValue: SpreadsheetColumn<ExportRow>['getValue'],
];

function listColumnDefinitions(texts: StatementTexts): ColumnDefinition[] {
  return [
    ['statementNumber', 'number', row => row.statement.statementNumber],
    ['issueDate', 'date', row => row.statement.issueDate],
    ['periodEndDate', 'date', row => row.statement.periodEndDate],
    ['customerName', 'text', row => row.statement.customerName],
    ['billingAddress', 'text', row => row.statement.billingAddress],
    ['customerEmail', 'text', row => row.statement.customerEmail],
    [
      'description',
      'text',
      ({line}) =>
        `${texts.lineDescription[line.lineType]}: ${line.plantCode} ${line.speciesName}, ${line.fromDate} – ${line.toDate}`,
    ],
    ['quantity', 'number', row => row.line.dayCount],
    ['unitPrice', 'money', row => row.line.unitPrice],
    ['amount', 'money', row => row.line.amount],
    ['currency', 'text', row => row.statement.currency],
    ['lineType', 'text', row => texts.lineType[row.line.lineType]],
    ['fromDate', 'date', row => row.line.fromDate],
    ['toDate', 'date', row => row.line.toDate],
    ['plantCode', 'text', row => row.line.plantCode],
    ['status', 'text', row => texts.status[row.statement.status]],
  ];
}

async function* readRowBatches(
  database: Database,
  orgId: string,
  filter: StatementFilter,
): AsyncGenerator<ExportRow[]> {
  for await (const batch of readStatementBatches(database, orgId, filter)) {
    yield batch.flatMap(statement =>
      statement.lines.map(line => ({statement, line})),
    );
  }
}

/** One row per line. Voided statements are exported only by status=voided, so that no day is invoiced twice. */
export function createStatementSpreadsheet(
  database: Database,
  {orgId, language, timeZone}: RequestAuth,
  {status = 'issued', ...filter}: StatementFilter,
): Spreadsheet<ExportRow> {
  const texts = getServerTexts(language).statements;
  return {
    title: texts.exportTitle,
    timeZone,
    columns: listColumnDefinitions(texts).map(([name, type, getValue]) => ({
      header: texts.columns[name],
      type,
      getValue,
    })),
    rowBatches: readRowBatches(database, orgId, {...filter, status}),
  };
}
