import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {sql} from 'kysely';
import type {Database} from '../database/database.types';
import {readAddressFile} from './addressFile';
import {insertAddresses, type AddressPoint} from './addresses.repository';

const BATCH_SIZE = 5_000;

export interface AddressImportCounts {
  importedCount: number;
  duplicateCount: number;
  invalidCount: number;
}

/** Imports an OpenAddresses file in one transaction. onProgress receives the fraction of bytes read. */
export async function importAddresses(
  database: Database,
  filePath: string,
  onProgress: (fraction: number, counts: AddressImportCounts) => void,
): Promise<AddressImportCounts> {
  const {size: byteCount} = await stat(filePath);
  const counts = {importedCount: 0, duplicateCount: 0, invalidCount: 0};
  await database.transaction().execute(async transaction => {
    const bytes = createReadStream(filePath);
    const batch: AddressPoint[] = [];
    const flushBatch = async (): Promise<void> => {
      const insertedCount = await insertAddresses(transaction, batch);
      counts.importedCount += insertedCount;
      counts.duplicateCount += batch.splice(0).length - insertedCount;
      onProgress(bytes.bytesRead / Math.max(byteCount, 1), counts);
    };
    for await (const address of readAddressFile(bytes, filePath)) {
      if (!address) {
        counts.invalidCount += 1;
      } else if (batch.push(address) === BATCH_SIZE) {
        await flushBatch();
      }
    }
    await flushBatch();
    await sql`ANALYZE addresses`.execute(transaction);
  });
  return counts;
}
