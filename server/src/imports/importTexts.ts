import type {ImportField} from '@frondlet/core/imports';
import type {ServerTexts} from '../i18n/serverTexts';

export type SpreadsheetTexts = ServerTexts['spreadsheets'];

/** Returns the header that templates and exports give `field`. */
export function getFieldHeader(
  texts: SpreadsheetTexts,
  field: ImportField,
): string {
  return texts.columns[field === 'species' ? 'speciesName' : field];
}
