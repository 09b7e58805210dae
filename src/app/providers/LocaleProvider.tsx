import type {i18n as I18n} from 'i18next';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';
import {createI18n} from '../../i18n/createI18n';
import {loadLanguage, resolveLocale} from '../../i18n/language.service';
import {useDeviceServices} from '../../shared/hooks/useDeviceServices';
import {FormattersContext} from '../../shared/hooks/useFormatters';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {createFormatters} from '../../shared/utils/format.utils';

interface LocaleProviderProps {
  children: ReactNode;
}

function FormattersProvider({children}: LocaleProviderProps): ReactNode {
  const device = useDeviceServices();
  const {language} = useLanguage();
  const formatters = useMemo(
    () => createFormatters(language, resolveLocale(device, language)),
    [device, language],
  );

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
    }
  }, [language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function LocaleProvider({children}: LocaleProviderProps): ReactNode {
  const device = useDeviceServices();
  const [i18n, setI18n] = useState<I18n>();

  useEffect(() => {
    void loadLanguage(device).then(createI18n).then(setI18n);
  }, [device]);

  return (
    i18n && (
      <I18nextProvider i18n={i18n}>
        <FormattersProvider>{children}</FormattersProvider>
      </I18nextProvider>
    )
  );
}
