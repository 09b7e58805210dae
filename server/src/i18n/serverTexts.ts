import type {Language} from '@frondlet/core/documents';
import {de} from './locales/de';
import {en, type ServerTexts} from './locales/en';
import {es} from './locales/es';
import {fr} from './locales/fr';

export type {ServerTexts};

const TEXTS_BY_LANGUAGE: Record<Language, ServerTexts> = {en, es, fr, de};

/** Returns the texts of mails, PDFs and spreadsheets for an organisation's `language`. */
export function getServerTexts(language: Language = 'en'): ServerTexts {
  return TEXTS_BY_LANGUAGE[language];
}
