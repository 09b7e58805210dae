import {LANGUAGES, type Language} from '@frondlet/core/documents';
import type {DeviceServices} from '../services/device/device.types';

const DATABASE_NAME = 'frondlet-preferences';
// Excludes a suffix as in "en-US@posix", for which Intl throws.
const REGIONAL_LOCALE_PATTERN = /^[a-z]+-([A-Z]{2}|\d{3})\b/i;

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

/** When the storage is full, the choice lasts only until the app restarts. */
export async function storeLanguage(
  device: DeviceServices,
  language: Language,
): Promise<void> {
  await device
    .openDatabase(DATABASE_NAME)
    .setMany({language})
    .catch(() => undefined);
}

/** Returns the device's regional variant of `language` when it has one. */
export function resolveLocale(
  language: Language,
  deviceLocales: readonly string[],
): string {
  const deviceLocale = deviceLocales.find(
    locale => parseLanguage(locale) === language,
  );
  return deviceLocale?.match(REGIONAL_LOCALE_PATTERN)?.[0] ?? language;
}
