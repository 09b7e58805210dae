import type {CalendarDate, Instant} from '@frondlet/core/dates';
import type {Language} from '@frondlet/core/documents';
import type {Money} from '@frondlet/core/money';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
};
const DATE_FIELDS = {day: 'numeric', month: 'short', year: 'numeric'} as const;

export interface PdfLocale {
  language: Language;
  timeZone: string;
  currency: string;
}

export interface PdfFormatters {
  formatDate(date: CalendarDate): string;
  /** In `timeZone`, which the text names. */
  formatDateTime(time: Instant): string;
  formatNumber(value: number): string;
  formatMoney(amount: Money): string;
}

export function createPdfFormatters({
  language,
  timeZone,
  currency,
}: PdfLocale): PdfFormatters {
  const locale = LOCALES[language];
  const dateFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_FIELDS,
    timeZone: 'UTC',
  });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_FIELDS,
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
    timeZoneName: 'short',
  });
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  return {
    formatDate: date => dateFormat.format(new Date(date)),
    formatDateTime: time => dateTimeFormat.format(new Date(time)),
    formatNumber: new Intl.NumberFormat(locale).format,
    formatMoney: amount => moneyFormat.format(Number(amount)),
  };
}
