import type {Locale as DateLocale} from 'date-fns/locale';
import {enGB} from 'date-fns/locale/en-GB';
import {enUS} from 'date-fns/locale/en-US';
import type {Language} from '@frondlet/core/documents';
import {en, type Translation} from './locales/en';

export interface FormatConventions {
  dateLocale: DateLocale;
  /** A date-fns pattern of day and month. */
  shortDatePattern: string;
  /** Precedes the last item of a list. */
  conjunction: string;
}

export interface LanguageResources extends FormatConventions {
  translation: Translation;
}

// webpack makes a chunk of each import(); Metro includes them all in the phone bundle.
const IMPORTERS: Record<
  Exclude<Language, 'en'>,
  () => Promise<{resources: LanguageResources}>
> = {
  es: () => import(/* webpackChunkName: "language-es" */ './locales/es'),
  fr: () => import(/* webpackChunkName: "language-fr" */ './locales/fr'),
  de: () => import(/* webpackChunkName: "language-de" */ './locales/de'),
};

/** Rejects when a browser cannot fetch the chunk of `language`. English needs no chunk. */
export async function loadLanguageResources(
  language: Language,
  locale: string = language,
): Promise<LanguageResources> {
  if (language !== 'en') {
    return (await IMPORTERS[language]()).resources;
  }
  const isAmerican = locale === 'en-US';
  return {
    dateLocale: isAmerican ? enUS : enGB,
    shortDatePattern: isAmerican ? 'MMM d' : 'd MMM',
    conjunction: 'and',
    translation: en,
  };
}
