import {LANGUAGES, type Language} from '@frondlet/core/documents';
import type {DeviceServices} from '../services/device/device.types';

const DATABASE_NAME = 'frondlet-preferences';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

function parseLanguage(
  locale: string | null | undefined,
): Language | undefined {
  return LANGUAGES.find(language => language === locale?.split('-')[0]);
}

/** Returns the user's choice, else the device's first supported language, else English. */
export async function loadLanguage(device: DeviceServices): Promise<Language> {
  const preferences = await device
    .openDatabase(DATABASE_NAME)
    .getMany(['language'])
    // The session reports unreadable storage, and needs a language to do so.
    .catch(() => undefined);
  return (
    [preferences?.language, ...device.getLocales()]
      .map(parseLanguage)
      .find(Boolean) ?? 'en'
  );
}

export function storeLanguage(
  device: DeviceServices,
  language: Language,
): Promise<void> {
  return device.openDatabase(DATABASE_NAME).setMany({language});
}

/** Returns the device's regional variant of `language` when it has one. */
export function resolveLocale(
  device: DeviceServices,
  language: Language,
): string {
  return (
    device.getLocales().find(locale => parseLanguage(locale) === language) ??
    language
  );
}
