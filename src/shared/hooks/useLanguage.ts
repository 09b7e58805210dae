import {useTranslation} from 'react-i18next';
import type {Language} from '@frondlet/core/documents';
import {storeLanguage} from '../../i18n/language.service';
import {useDeviceServices} from './useDeviceServices';

interface LanguageState {
  language: Language;
  changeLanguage: (language: Language) => Promise<void>;
}

export function useLanguage(): LanguageState {
  const {i18n} = useTranslation();
  const deviceServices = useDeviceServices();
  return {
    language: i18n.language as Language,
    changeLanguage: async language => {
      await i18n.changeLanguage(language);
      await storeLanguage(deviceServices, language);
    },
  };
}
