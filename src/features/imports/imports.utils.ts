import type {TFunction} from 'i18next';
import {
  IMPORT_FILE_PROBLEMS,
  type FileLayout,
  type ImportRowStatus,
} from '@frondlet/core/imports';
import {LIMITS} from '@frondlet/core/limits';
import {ApiError} from '../../shared/hooks/data';
import type {Tone} from '../../theme';

const MEGABYTE = 1024 * 1024;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const LIMIT_TEXT_VALUES = {
  megabytes: LIMITS.importByteCount / MEGABYTE,
  unpackedMegabytes: LIMITS.importUnpackedByteCount / MEGABYTE,
  rowLimit: LIMITS.importRowCount,
};

export const ROW_STATUS_TONES: Record<ImportRowStatus, Tone> = {
  created: 'success',
  skipped: 'warning',
  invalid: 'danger',
};

/** Returns the cause and remedy of an unreadable file, and undefined for other errors. */
export function describeFileProblem(
  error: unknown,
  t: TFunction,
): string | undefined {
  const details = error instanceof ApiError ? error.details : undefined;
  const reason = IMPORT_FILE_PROBLEMS.find(value => value === details?.reason);
  const isTooLarge =
    error instanceof ApiError && error.code === 'limit_exceeded';
  return reason || isTooLarge
    ? t(`imports.fileProblems.${reason ?? 'too_many_bytes'}`, {
        ...LIMIT_TEXT_VALUES,
        rowNumber: String(details?.rowNumber),
      })
    : undefined;
}

/** Returns A for index=0 and AA for index=26. */
function formatColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  return (
    (prefixIndex < 0 ? '' : formatColumnLetters(prefixIndex)) +
    ALPHABET.charAt(index % ALPHABET.length)
  );
}

export function formatColumnName(
  {index, header}: FileLayout['columns'][number],
  t: TFunction,
): string {
  const letters = formatColumnLetters(index);
  return header
    ? `${header.replace(/\s+/g, ' ')} (${letters})`
    : t('imports.columns.unnamed', {letters});
}
