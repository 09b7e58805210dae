import {createFileError} from './fileErrors';
import type {SheetSource} from './spreadsheet.types';

const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const PDF_SIGNATURE = '%PDF';

/** Reads a file by its content, whatever its name. A worksheet past `rowLimit` is refused unparsed. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  rowLimit: number,
): Promise<SheetSource[]> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  // Each reader is loaded on first use, since its libraries take longer to load than a file to parse.
  switch (buffer.toString('latin1', 0, 4)) {
    case ZIP_SIGNATURE:
      return (
        require('./workbookReader') as typeof import('./workbookReader')
      ).readWorkbook(bytes, rowLimit);
    case COMPOUND_FILE_SIGNATURE:
      throw createFileError(
        buffer.includes('EncryptedPackage', 0, 'utf16le')
          ? 'encrypted_workbook'
          : 'legacy_workbook',
      );
    case PDF_SIGNATURE:
      throw createFileError('pdf');
    default:
      return (
        require('./csvReader') as typeof import('./csvReader')
      ).readDelimitedText(bytes);
  }
}
