import {format} from 'date-fns/format';
import {formatDistance} from 'date-fns/formatDistance';
import {
  convertToLocalDate,
  type CalendarDate,
  type Instant,
} from '@frondlet/core/dates';
import {calendarDateSchema} from '@frondlet/core/documents';
import type {Money} from '@frondlet/core/money';
import type {FormatConventions} from '../../i18n/languageResources';

const MONTH_INDEXES = Array.from({length: 12}, (_value, index) => index);

/** Instants are shown in the device's time zone; calendar dates have no zone. */
export interface Formatters {
  formatDate(date: CalendarDate): string;
  formatNumericDate(date: CalendarDate): string;
  /** Reads the output of formatDate or formatNumericDate with any separators, or an ISO date. */
  parseDate(text: string): CalendarDate | undefined;
  /** Day and month without the year. */
  formatShortDate(date: CalendarDate): string;
  /** The month and year of `date`. */
  formatMonth(date: CalendarDate): string;
  /** The abbreviated month of `date`, without the year. */
  formatMonthName(date: CalendarDate): string;
  /** Joins the dates that are present with a dash. */
  formatPeriod(...dates: (CalendarDate | undefined)[]): string;
  formatDateTime(time: Instant | number): string;
  formatRelativeTime(time: Instant | number, currentTimeMs: number): string;
  formatNumber(value: number): string;
  formatPercentage(fraction: number): string;
  formatMoney(amount: Money, currency: string): string;
  /** Joins `items` for a sentence: "a, b and c". */
  formatList(items: readonly string[]): string;
  getDecimalSeparator(): string;
}

/** `locale` is a BCP 47 tag. */
export function createFormatters(
  locale: string,
  {dateLocale, shortDatePattern, conjunction}: FormatConventions,
): Formatters {
  const dateOptions = {locale: dateLocale};
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function getNumberFormat(
    cacheKey: string,
    options?: Intl.NumberFormatOptions,
  ): Intl.NumberFormat {
    const numberFormat =
      numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat;
  }

  function formatDate(date: CalendarDate): string {
    return format(convertToLocalDate(date), 'PP', dateOptions);
  }

  function parseMonth(text: string): string {
    const monthIndex = MONTH_INDEXES.findIndex(index =>
      text.startsWith(
        format(new Date(2000, index), 'MMM', dateOptions)
          .toLowerCase()
          .replace('.', ''),
      ),
    );
    return monthIndex < 0 ? text : String(monthIndex + 1);
  }

  function parseDate(text: string): CalendarDate | undefined {
    const [first = '', second = '', third = '', ...extraParts] =
      text.toLowerCase().match(/[^\s.,/-]+/g) ?? [];
    const localParts = shortDatePattern.startsWith('M')
      ? ([third, first, second] as const)
      : ([third, second, first] as const);
    const [year, month, day] = /^\d{4}$/.test(first)
      ? [first, second, third]
      : localParts;
    return extraParts.length === 0 && /^[1-9]\d{3}$/.test(year)
      ? calendarDateSchema.safeParse(
          `${year}-${parseMonth(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
        ).data
      : undefined;
  }

  return {
    formatDate,
    parseDate,
    formatNumericDate: date =>
      format(convertToLocalDate(date), 'P', dateOptions),
    formatPeriod: (...dates) =>
      dates.flatMap(date => (date ? formatDate(date) : [])).join(' – '),
    formatShortDate: date =>
      format(convertToLocalDate(date), shortDatePattern, dateOptions),
    formatMonth: date => format(convertToLocalDate(date), 'LLL y', dateOptions),
    formatMonthName: date =>
      format(convertToLocalDate(date), 'LLL', dateOptions),
    formatDateTime: time => format(new Date(time), 'PPp', dateOptions),
    // A server time can be later than the device's clock.
    formatRelativeTime: (time, currentTimeMs) =>
      formatDistance(
        Math.min(new Date(time).getTime(), currentTimeMs),
        currentTimeMs,
        {
          ...dateOptions,
          addSuffix: true,
        },
      ),
    formatNumber: value => getNumberFormat('decimal').format(value),
    formatPercentage: fraction =>
      getNumberFormat('percent', {style: 'percent'}).format(fraction),
    formatMoney: (amount, currency) =>
      getNumberFormat(currency, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }).format(Number(amount)),
    // Hermes lacks Intl.ListFormat.
    formatList: items =>
      items.length > 1
        ? `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`
        : items.join(''),
    // Hermes on iOS lacks NumberFormat.formatToParts.
    getDecimalSeparator: () => getNumberFormat('decimal').format(1.5).charAt(1),
  };
}
