import type {RentalSide} from '@frondlet/core/documents';
import {sumMoney} from '@frondlet/core/money';
import {countRentalDays} from '@frondlet/core/rentals';
import type {Content} from 'pdfmake/interfaces';
import type {ServerTexts} from '../i18n/serverTexts';
import {
  collapseWhitespace,
  createHint,
  createSection,
  createTable,
  createTotal,
  type PdfColumn,
} from '../pdf/pdfContent';
import type {PdfFormatters} from '../pdf/pdfFormatters';
import type {Receipt, ReceiptLine} from './receipt.types';

type ReceiptTexts = ServerTexts['receipts'];
type ColumnName = keyof ReceiptTexts['columns'];

export interface ReceiptContext extends Receipt, PdfFormatters {
  texts: ReceiptTexts;
}

const COLUMN_NAMES: Record<RentalSide, ColumnName[]> = {
  out: ['plant', 'condition', 'startDate', 'plannedReturnDate', 'dailyRate'],
  return: [
    'plant',
    'condition',
    'startDate',
    'returnDate',
    'dayCount',
    'dailyRate',
    'amountDue',
  ],
};

const TOTAL_FIELDS = {out: 'dailyRate', return: 'amountDue'} as const;

function defineColumns({
  texts,
  lines: [firstLine],
  formatDate,
  formatMoney,
  formatNumber,
}: ReceiptContext): Record<ColumnName, Omit<PdfColumn<ReceiptLine>, 'title'>> {
  return {
    plant: {
      weight: 23,
      getLines: ({plantCode, speciesName, placement, address}) => [
        {
          text: [
            {text: collapseWhitespace(plantCode), bold: true},
            ` ${collapseWhitespace(speciesName)}`,
          ],
        },
        address !== firstLine?.address &&
          createHint(collapseWhitespace(address)),
        createHint(collapseWhitespace(placement)),
      ],
    },
    condition: {
      weight: 19,
      getLines: ({plantRating, potRating, conditionNote}) => [
        [
          plantRating && texts.plantRating[plantRating],
          potRating && texts.potRating[potRating],
        ]
          .filter(Boolean)
          .join(', '),
        createHint(collapseWhitespace(conditionNote)),
      ],
    },
    startDate: {
      weight: 16,
      getLines: ({startDate}) => [startDate && formatDate(startDate)],
    },
    plannedReturnDate: {
      weight: 16,
      getLines: ({plannedReturnDate}) => [
        plannedReturnDate && formatDate(plannedReturnDate),
      ],
    },
    returnDate: {
      weight: 16,
      getLines: ({returnDate}) => [returnDate && formatDate(returnDate)],
    },
    dayCount: {
      weight: 8,
      alignment: 'right',
      getLines: ({startDate, returnDate}) => [
        startDate &&
          returnDate &&
          formatNumber(countRentalDays(startDate, returnDate)),
      ],
    },
    dailyRate: {
      weight: 12,
      alignment: 'right',
      getLines: ({dailyRate}) => [dailyRate && formatMoney(dailyRate)],
    },
    amountDue: {
      weight: 15,
      alignment: 'right',
      getLines: ({amountDue}) => [amountDue && formatMoney(amountDue)],
    },
  };
}

/** Returns the table and total of the lines of `side`, or nothing when it has none. */
export function createSideSection(
  context: ReceiptContext,
  side: RentalSide,
): Content {
  const {texts, formatMoney} = context;
  const lines = context.lines.filter(line => line.side === side);
  if (lines.length === 0) {
    return [];
  }
  const columns = defineColumns(context);
  const total = sumMoney(lines.flatMap(line => line[TOTAL_FIELDS[side]] ?? []));
  return createSection(texts.section[side](lines.length), [
    createTable(
      COLUMN_NAMES[side].map(name => ({
        ...columns[name],
        title: texts.columns[name],
      })),
      lines,
    ),
    createTotal(texts.total[side], formatMoney(total)),
  ]);
}
