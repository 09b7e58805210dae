import {addCalendarDays, type CalendarDate} from '@frondlet/core/dates';
import {calendarDateSchema, LANGUAGES} from '@frondlet/core/documents';
import type {DateOrder} from '@frondlet/core/imports';
import {createSearchKey} from '@frondlet/core/text';

const MAX_DATE_LENGTH = 80;
const MIN_ABBREVIATION_LENGTH = 3;
/** A two-digit year is at most this far in the future. */
const FUTURE_YEAR_COUNT = 10;
const SERIAL_EPOCH = '1899-12-30';

const TIME_PATTERN =
  /(?:t|,?\s+)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?\s?m\.?|uhr)?\s*(?:z|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d\d|\d{4})\.?$/;
// A date cell that lost its format shows its day number: 20000 is in 1954, 69999 in 2091.
const SERIAL_PATTERN = /^([2-6]\d{4})(?:[.,]\d+)?$/;

const FILLER_WORDS = new Set(
  'st nd rd th of the de del el er le den am º'.split(' '),
);

/** The date that a text means under each order; absent when there is no such date. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

function listNames(
  options: Intl.DateTimeFormatOptions,
  month: number,
  day: number,
): string[] {
  return LANGUAGES.map(language =>
    createSearchKey(
      new Date(2000, month, day).toLocaleDateString(language, options),
    ),
  );
}

const REGIONAL_MONTH_NAMES: Record<number, string[]> = {
  0: ['janner'],
  2: ['mrz', 'maerz'],
  8: ['setiembre'],
};
const NAMES_BY_MONTH = Array.from({length: 12}, (_, month) => [
  ...listNames({month: 'long'}, month, 1),
  ...(REGIONAL_MONTH_NAMES[month] ?? []),
]);
const WEEKDAY_NAMES = Array.from({length: 7}, (_, day) =>
  listNames({weekday: 'long'}, 0, day + 1),
).flat();

function createDate(
  yearText = '',
  month: string | number = '',
  day = '',
): CalendarDate | undefined {
  let year = Number(yearText);
  if (yearText.length === 2) {
    const latestYear = new Date().getFullYear() + FUTURE_YEAR_COUNT;
    year = latestYear - ((latestYear - year) % 100);
  }
  return calendarDateSchema.safeParse(
    `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

/** Returns 1 to 12 for a month's name or an abbreviation that fits only one month. */
function findMonthNumber(word: string): number | undefined {
  const monthNumbers = NAMES_BY_MONTH.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? index + 1 : [],
  );
  return word.length >= MIN_ABBREVIATION_LENGTH && monthNumbers.length === 1
    ? monthNumbers[0]
    : undefined;
}

function parseNamedMonthDate(text: string): CalendarDate | undefined {
  const words = text.match(/\p{L}+/gu) ?? [];
  const [first = '', second, third] = text.match(/\d+/g) ?? [];
  // "mar" is also Tuesday in Spanish and French, and the weekday comes first.
  const monthWord = words.findLast(findMonthNumber);
  const hasOnlyDateWords = words.every(
    word =>
      word === monthWord ||
      FILLER_WORDS.has(word) ||
      WEEKDAY_NAMES.some(name => name.startsWith(word)),
  );
  if (!monthWord || !hasOnlyDateWords || !second || third) {
    return undefined;
  }
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createDate(year, findMonthNumber(monthWord), day);
}

function parseUnambiguousDate(text: string): CalendarDate | undefined {
  const [, year, month, day] =
    YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text) ?? [];
  if (year) {
    return createDate(year, month, day);
  }
  const [, serialNumber] = SERIAL_PATTERN.exec(text) ?? [];
  return serialNumber
    ? addCalendarDays(SERIAL_EPOCH, Number(serialNumber))
    : parseNamedMonthDate(text);
}

/** Reads a date as people type it. A time of day is ignored. */
export function parseDateText(cellText: string): DateReadings {
  if (cellText.length > MAX_DATE_LENGTH) {
    return {};
  }
  const text = createSearchKey(cellText)
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s/g, ' ')
    .replace(TIME_PATTERN, '');
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (year) {
    return {
      dmy: createDate(year, second, first),
      mdy: createDate(year, first, second),
    };
  }
  const date = parseUnambiguousDate(text);
  return {dmy: date, mdy: date};
}

/** Decides the order of a whole column, or returns a text that shows why it cannot. */
export function inferDateOrder(
  readingsByText: ReadonlyMap<string, DateReadings>,
): {dateOrder?: DateOrder; ambiguousDate?: string} {
  const dependentDates = [...readingsByText].filter(
    ([, {dmy, mdy}]) => dmy !== mdy,
  );
  const fitsDayFirst = dependentDates.every(([, {dmy}]) => dmy);
  const fitsMonthFirst = dependentDates.every(([, {mdy}]) => mdy);
  const [ambiguousDate] =
    dependentDates.find(([, {dmy, mdy}]) => dmy && mdy) ??
    dependentDates[0] ??
    [];
  return ambiguousDate && fitsDayFirst === fitsMonthFirst
    ? {ambiguousDate}
    : {dateOrder: fitsDayFirst ? 'dmy' : 'mdy'};
}
