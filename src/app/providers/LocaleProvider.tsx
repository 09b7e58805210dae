import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';
import type {Language} from '@frondlet/core/documents';
import {loadLanguage, storeLanguage} from '../../i18n/language.service';
import {useDeviceServices} from '../../shared/hooks/useDeviceServices';
import {FormattersContext} from '../../shared/hooks/useFormatters';
import {
  LanguageContext,
  type LanguageState,
} from '../../shared/hooks/useLanguage';
import {loadLocale, type LoadedLocale} from './loadLocale';

export function LocaleProvider({children}: {children: ReactNode}): ReactNode {
  const device = useDeviceServices();
  const [locale, setLocale] = useState<LoadedLocale>();
  const requestedLanguageRef = useRef<Language>(undefined);
  const language = locale?.language ?? 'en';

  const languageState = useMemo<LanguageState>(
    () => ({
      language,
      changeLanguage: async requestedLanguage => {
        requestedLanguageRef.current = requestedLanguage;
        const nextLocale = await loadLocale(
          requestedLanguage,
          device.getLocales(),
        );
        // The chunk of an earlier choice can arrive after that of a later one.
        if (requestedLanguageRef.current === requestedLanguage) {
          await storeLanguage(device, requestedLanguage);
          setLocale(nextLocale);
        }
      },
    }),
    [device, language],
  );

  useEffect(() => {
    void loadLanguage(device)
      .then(preferredLanguage =>
        loadLocale(preferredLanguage, device.getLocales()),
      )
      .catch(() => loadLocale('en', device.getLocales()))
      .then(setLocale);
  }, [device]);

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
    }
  }, [language]);

  return (
    locale && (
      <LanguageContext value={languageState}>
        <I18nextProvider i18n={locale.i18n}>
          <FormattersContext value={locale.formatters}>
            {children}
          </FormattersContext>
        </I18nextProvider>
      </LanguageContext>
    )
  );
}
