import {createContext} from 'react';
import type {Language} from '@frondlet/core/documents';
import {useRequiredContext} from './useRequiredContext';

export interface LanguageState {
  language: Language;
  /** Rejects and changes nothing when the texts of `language` cannot be loaded. */
  changeLanguage: (language: Language) => Promise<void>;
}

export const LanguageContext = createContext<LanguageState | null>(null);

export function useLanguage(): LanguageState {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}
