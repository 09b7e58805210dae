import {format} from 'date-fns/format';
import {formatDistance} from 'date-fns/formatDistance';
import {de} from 'date-fns/locale/de';
import {enGB} from 'date-fns/locale/en-GB';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {
  convertToLocalDate,
  type CalendarDate,
  type Instant,
} from '@frondlet/core/dates';
import type {Language} from '@frondlet/core/documents';
import type {Money} from '@frondlet/core/money';

const DATE_LOCALES = {en: enGB, es, fr, de};

/** Instants are shown in the device's time zone; calendar dates have no zone. */
export interface Formatters {
  formatDate(date: CalendarDate): string;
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
}

/** `locale` is a BCP 47 tag of `language`, with the device's region when it has one. */
export function createFormatters(
  language: Language,
  locale: string,
): Formatters {
  const dateOptions = {
    locale: locale === 'en-US' ? enUS : DATE_LOCALES[language],
  };
  const shortDatePattern =
    locale === 'en-US' ? 'MMM d' : language === 'de' ? 'd. MMM' : 'd MMM';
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

  return {
    formatDate,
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
  };
}
