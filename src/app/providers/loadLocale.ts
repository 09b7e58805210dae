import type {i18n as I18n} from 'i18next';
import type {Language} from '@frondlet/core/documents';
import {createI18n} from '../../i18n/createI18n';
import {resolveLocale} from '../../i18n/language.service';
import {loadLanguageResources} from '../../i18n/languageResources';
import {
  createFormatters,
  type Formatters,
} from '../../shared/utils/format.utils';

export interface LoadedLocale {
  language: Language;
  i18n: I18n;
  formatters: Formatters;
}

export async function loadLocale(
  language: Language,
  deviceLocales: readonly string[],
): Promise<LoadedLocale> {
  const locale = resolveLocale(language, deviceLocales);
  const {translation, ...conventions} = await loadLanguageResources(
    language,
    locale,
  );
  const formatters = createFormatters(locale, conventions);
  const i18n = await createI18n(language, translation, formatters.formatNumber);
  return {language, i18n, formatters};
}
