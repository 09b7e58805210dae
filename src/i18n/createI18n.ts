import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '@frondlet/core/documents';
import type {Translation} from './locales/en';

/** `formatNumber` formats `{{value, number}}`, which i18next would format without the device's region. */
export async function createI18n(
  language: Language,
  translation: Translation,
  formatNumber: (value: number) => string,
): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {[language]: {translation}},
    // React renders text nodes, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
  });
  i18n.services.formatter?.add('number', formatNumber);
  return i18n;
}
