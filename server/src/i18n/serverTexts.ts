import type {Language} from '@frondlet/core/documents';
import {en} from './locales/en';

/** The shape of every locale. A text with variable parts is a function. */
export type ServerTexts = typeof en;

const TEXTS_BY_LANGUAGE: Partial<Record<Language, ServerTexts>> = {en};

/** Returns the texts of mails, PDFs and spreadsheets for an organisation's `language`. */
export function getServerTexts(language: Language = 'en'): ServerTexts {
  return TEXTS_BY_LANGUAGE[language] ?? en;
}
