import type {Statement, StatementLine} from '@frondlet/core/billing';
import {getDateInTimeZone} from '@frondlet/core/dates';
import {ERASED_NAME} from '@frondlet/core/erasure';
import {convertToHundredths} from '@frondlet/core/money';
import {getServerTexts, type ServerTexts} from '../i18n/serverTexts';
import {
  collapseWhitespace,
  createFieldRow,
  createHint,
  createLetterhead,
  createPageLayout,
  createTable,
  createTotal,
  type PdfColumn,
} from '../pdf/pdfContent';
import {createPdfBytes} from '../pdf/pdfDocument';
import {
  createPdfFormatters,
  type PdfFormatters,
  type PdfLocale,
} from '../pdf/pdfFormatters';

export interface StatementPdfData {
  statement: Statement;
  locale: PdfLocale;
}

function listLineColumns(
  {columns, lineDescription}: ServerTexts['statements'],
  {formatDate, formatMoney, formatNumber}: PdfFormatters,
): PdfColumn<StatementLine>[] {
  return [
    {
      title: columns.plantCode,
      weight: 35,
      getLines: ({plantCode, speciesName, lineType}) => [
        {
          text: [
            {text: collapseWhitespace(plantCode), bold: true},
            ` · ${collapseWhitespace(speciesName)}`,
          ],
        },
        lineType !== 'charge' && createHint(lineDescription[lineType]),
      ],
    },
    ...(['fromDate', 'toDate'] as const).map(field => ({
      title: columns[field],
      weight: 15,
      getLines: (line: StatementLine) => [formatDate(line[field])],
    })),
    {
      title: columns.dayCount,
      weight: 8,
      alignment: 'right',
      getLines: line => [formatNumber(line.dayCount)],
    },
    {
      title: columns.dailyPrice,
      weight: 13,
      alignment: 'right',
      getLines: line => [formatMoney(line.unitPrice)],
    },
    {
      title: columns.amount,
      weight: 16,
      alignment: 'right',
      getLines: line => [formatMoney(line.amount)],
    },
  ];
}

export default function renderStatement({
  statement,
  locale,
}: StatementPdfData): Promise<Uint8Array> {
  const {statementNumber, customerName, totalAmount, voidedAt} = statement;
  const texts = getServerTexts(locale.language).statements;
  const formatters = createPdfFormatters(locale);
  const {formatDate, formatMoney} = formatters;
  const title = texts[voidedAt ? 'voidedTitle' : 'title'](statementNumber);
  const addressLines = [
    customerName === ERASED_NAME ? texts.erased : customerName,
    statement.billingAddress,
  ];
  return createPdfBytes({
    ...createPageLayout(title),
    language: locale.language,
    // With a fixed creationDate, every copy has the same bytes.
    info: {title, creationDate: new Date(statement.issuedAt)},
    ...(voidedAt && {watermark: {text: texts.status.voided, opacity: 0.08}}),
    content: [
      createLetterhead(
        {
          name: statement.organisationName,
          address: statement.organisationAddress ?? undefined,
        },
        title,
        formatDate(statement.issueDate),
      ),
      voidedAt
        ? {
            text: texts.voidedNotice(
              formatDate(getDateInTimeZone(voidedAt, locale.timeZone)),
            ),
            style: 'heading',
            marginBottom: 16,
          }
        : [],
      createFieldRow([
        [texts.columns.customerName, addressLines.filter(Boolean).join('\n')],
        [texts.columns.periodEndDate, formatDate(statement.periodEndDate)],
      ]),
      createTable(listLineColumns(texts, formatters), statement.lines),
      createTotal(
        convertToHundredths(totalAmount) < 0 ? texts.creditTotal : texts.total,
        formatMoney(totalAmount),
      ),
      {text: texts.footnote, style: 'hint', marginTop: 24},
    ],
  });
}
