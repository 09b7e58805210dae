import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {LIMITS} from '@frondlet/core/limits';
import {chardet} from 'jschardet';
import {parse} from 'papaparse';
import {createFileError} from './fileErrors';
import {unescapeFormula} from './formulaEscaping';
import type {SheetCell, SheetRow, SheetSource} from './spreadsheet.types';

// The unit separator does not occur in users' files, so it reads each line as one column.
const DELIMITERS = ['\x1f', ',', ';', '\t', '|'];
const DETECTION_OPTIONS = {
  includeEncodings: ['UTF-8', 'windows-1252'],
  // The default of 200 KB would misread a file whose first accent comes later.
  maxBytes: LIMITS.importByteCount,
};

const SEPARATOR_LINE_PATTERN = /^"?sep=([^"\r\n])"?(?:\r\n?|\n)/i;
// Binary data, HTML, XML, RTF or JSON.
const OTHER_FORMAT_PATTERN =
  /^(?:(?:[^\0]{0,64}\0){3}|\s*(?:<(?:[!?]|html|table|meta)|\{\\rtf|\[?\s*\{\s*"))/i;
// Other programs write ="007" to make Excel keep the zeros.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function createCell(value: string): SheetCell | undefined {
  const text = unescapeFormula(
    value.trim().replace(TEXT_FORMULA_PATTERN, '$1').trim(),
  );
  return text ? {text} : undefined;
}

/** papaparse takes one kind of line ending, and no spaces before a quoted value. */
function normalizeSeparators(text: string, delimiter: string): string {
  const boundary = `[\\u{${delimiter.charCodeAt(0).toString(16)}}\\r\\n]`;
  return text.replace(
    new RegExp(
      `(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)|\\r\\n?`,
      'gu',
    ),
    (_match, quotedValue?: string) => quotedValue ?? '\n',
  );
}

function createTextSource(text: string, delimiter: string): SheetSource {
  return {
    readRows(rowLimit) {
      const rows: SheetRow[] = [];
      let rowNumber = 0;
      let malformedRowNumber: number | undefined;
      parse<string[]>(normalizeSeparators(text, delimiter), {
        delimiter,
        newline: '\n',
        // The fast mode splits the whole text before the first step.
        fastMode: false,
        step({data, errors}, parser) {
          rowNumber += 1;
          const cells = data.map(createCell);
          if (errors.length > 0) {
            malformedRowNumber = rowNumber;
          }
          if (cells.some(Boolean)) {
            rows.push({rowNumber, cells});
          }
          if (malformedRowNumber || rows.length >= rowLimit) {
            parser.abort();
          }
        },
      });
      return {rows, malformedRowNumber};
    },
  };
}

/** Returns one source per possible delimiter. Excel does not count a `sep=` line as a row. */
export function readDelimitedText(bytes: Uint8Array): SheetSource[] {
  const text = legacyHookDecode(
    bytes,
    chardet.detect(bytes, DETECTION_OPTIONS).encoding ?? undefined,
  );
  if (OTHER_FORMAT_PATTERN.test(text.slice(0, 1_000))) {
    throw createFileError('unsupported_format');
  }
  const [separatorLine = '', declaredDelimiter] =
    SEPARATOR_LINE_PATTERN.exec(text) ?? [];
  return (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map(delimiter =>
    createTextSource(text.slice(separatorLine.length), delimiter),
  );
}
