import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from '@frondlet/core/documents';
import {en} from './locales/en';

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}},
    // React renders text nodes, so HTML escaping would show entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
