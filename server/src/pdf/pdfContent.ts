import {BRAND_COLOR, renderBrandSvg} from '@frondlet/core/brand';
import type {
  Content,
  CustomTableLayout,
  StyleDictionary,
  TableCell,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';

const PAGE_MARGIN_PT = 40;
const MARK_SIZE_PT = 12;
const CELL_PADDING_PT = 6;
// pdfmake drops an unbreakable row that is taller than a page.
const MAX_UNBREAKABLE_ROW_JSON_LENGTH = 900;

/** The width between the margins of the A4 page that createPageLayout defines. */
export const CONTENT_WIDTH_PT = 515;

export const PDF_COLORS = {
  text: '#1f2937',
  textSecondary: '#4b5563',
  border: '#d1d5db',
  inset: '#f1f5f9',
} as const;

export const PDF_STYLES = {
  title: {fontSize: 18, bold: true, color: BRAND_COLOR},
  heading: {fontSize: 12, bold: true},
  label: {fontSize: 8, bold: true, color: PDF_COLORS.textSecondary},
  hint: {fontSize: 8, color: PDF_COLORS.textSecondary},
} satisfies StyleDictionary;

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: lineIndex => (lineIndex > 1 ? 0.5 : 0),
  vLineWidth: () => 0,
  hLineColor: PDF_COLORS.border,
  fillColor: rowIndex => (rowIndex === 0 ? PDF_COLORS.inset : null),
  paddingLeft: () => CELL_PADDING_PT,
  paddingRight: () => CELL_PADDING_PT,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

export interface PdfColumn<Row> {
  title: string;
  /** The column's share of the table's width. */
  weight: number;
  alignment?: 'right';
  /** Returns the cell's lines. */
  getLines: (row: Row) => OptionalContent[];
}

type OptionalContent = Content | false | undefined;

function removeEmptyContent(items: OptionalContent[]): Content[] {
  return items.filter((item): item is Content => Boolean(item));
}

export function collapseWhitespace(text = ''): string {
  return text.replace(/\s+/g, ' ');
}

export function createHint(text: string | undefined): OptionalContent {
  return text && {text, style: 'hint'};
}

/** A4 pages whose footer holds the brand mark, `footerText` and the page number. */
export function createPageLayout(
  footerText: string,
): Partial<TDocumentDefinitions> {
  return {
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN_PT, PAGE_MARGIN_PT, PAGE_MARGIN_PT, 60],
    footer: (pageNumber, pageCount) => ({
      margin: [PAGE_MARGIN_PT, 18],
      columnGap: 6,
      style: 'hint',
      columns: [
        {svg: renderBrandSvg({sizePx: MARK_SIZE_PT}), width: MARK_SIZE_PT},
        {text: `Frondlet · ${footerText}`, width: 420},
        {text: `${pageNumber} / ${pageCount}`, alignment: 'right'},
      ],
    }),
  };
}

export function createLetterhead(
  sender: {name?: string; address?: string},
  title: string,
  subtitle: string,
): Content {
  return {
    columnGap: 15,
    marginBottom: 24,
    columns: [
      {
        width: 250,
        stack: [
          {text: sender.name ?? '', style: 'heading', marginTop: 6},
          {text: sender.address ?? '', color: PDF_COLORS.textSecondary},
        ],
      },
      {
        width: 250,
        alignment: 'right',
        stack: [
          {text: title, style: 'title'},
          {text: subtitle, color: PDF_COLORS.textSecondary},
        ],
      },
    ],
  };
}

/** Labelled values side by side; those without a value are omitted. */
export function createFieldRow(
  fields: [label: string, value: string | undefined][],
): Content {
  const columnGap = 15;
  return {
    columnGap,
    marginBottom: 16,
    columns: fields
      .filter(([, value]) => value)
      .map(([label, value = '']) => ({
        width: (CONTENT_WIDTH_PT + columnGap) / fields.length - columnGap,
        stack: [
          {text: label, style: 'label'},
          {text: value, fontSize: 11},
        ],
      })),
  };
}

/** A table whose header repeats on every page. Its fixed widths make long words wrap. */
export function createTable<Row>(
  columns: readonly PdfColumn<Row>[],
  rows: readonly Row[],
): Content {
  const totalWeight = columns.reduce((total, {weight}) => total + weight, 0);
  const body = rows.map(row =>
    columns.map(({getLines, alignment}): TableCell => ({
      stack: removeEmptyContent(getLines(row)),
      alignment,
    })),
  );
  return {
    layout: TABLE_LAYOUT,
    table: {
      headerRows: 1,
      dontBreakRows: body.every(
        cells => JSON.stringify(cells).length < MAX_UNBREAKABLE_ROW_JSON_LENGTH,
      ),
      widths: columns.map(
        ({weight}) =>
          (CONTENT_WIDTH_PT * weight) / totalWeight - 2 * CELL_PADDING_PT,
      ),
      body: [
        columns.map(({title, alignment}) => ({
          text: title,
          style: 'label',
          alignment,
        })),
        ...body,
      ],
    },
  };
}

export function createTotal(label: string, amountText: string): Content {
  return {
    alignment: 'right',
    margin: [0, 8, CELL_PADDING_PT, 0],
    text: [`${label}   `, {text: amountText, style: 'heading'}],
  };
}

export function createSection(
  title: string,
  items: OptionalContent[],
): Content {
  return {
    marginTop: 16,
    stack: [
      {text: title, style: 'label', marginBottom: 4},
      ...removeEmptyContent(items),
    ],
  };
}
