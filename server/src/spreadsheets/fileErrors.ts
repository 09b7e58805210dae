import type {ImportFileProblem} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import {ApiError} from '../http/ApiError';

const REMEDY = 'save it as .xlsx or CSV';

const MESSAGES: Record<Exclude<ImportFileProblem, 'too_many_bytes'>, string> = {
  legacy_workbook: `file is in the Excel 97-2003 format (.xls); ${REMEDY}`,
  encrypted_workbook: 'workbook is encrypted; save it without a password',
  damaged_workbook: `workbook is damaged; open it in a spreadsheet program and ${REMEDY}`,
  pdf: `file is a PDF; open the original spreadsheet and ${REMEDY}`,
  unsupported_format: `file is neither an .xlsx workbook nor delimited text; ${REMEDY}`,
  unclosed_quote:
    'a value starts with a quote and does not end with one; close or remove the quote',
  no_rows: 'file is empty',
  too_many_unpacked_bytes: `workbook exceeds the limit of ${LIMITS.importUnpackedByteCount / 2 ** 20} MB unpacked`,
  too_many_rows: `file exceeds the limit of ${LIMITS.importRowCount} rows`,
  too_complex: 'file exceeds the time or memory limit of the parser',
};

export function createFileError(
  reason: keyof typeof MESSAGES,
  rowNumber?: number,
): ApiError {
  return new ApiError(
    reason.startsWith('too_') ? 'limit_exceeded' : 'invalid_file',
    rowNumber ? `row ${rowNumber}: ${MESSAGES[reason]}` : MESSAGES[reason],
    {reason, rowNumber},
  );
}
