import type {Command} from 'commander';
import {runWithDatabase} from '../cli/cli.utils';
import {StartupError} from '../StartupError';
import {
  importAddresses,
  type AddressImportCounts,
} from './addressImport.service';

/** Redraws one line on a terminal, and otherwise prints a line per percent. */
function createProgressPrinter(): (
  fraction: number,
  counts: AddressImportCounts,
) => void {
  const {stderr} = process;
  let printedPercent: number | undefined;
  return (fraction, {importedCount}) => {
    const percent = Math.floor(fraction * 100);
    if (stderr.isTTY || percent !== printedPercent) {
      printedPercent = percent;
      stderr.write(
        `${percent}% read, ${importedCount} addresses${stderr.isTTY ? '\r' : '\n'}`,
      );
    }
  };
}

export default function registerGeoCommands(program: Command): void {
  program
    .command('import-addresses')
    .description('Load street addresses for POST /geo/reverse')
    .argument(
      '<file>',
      'an OpenAddresses file: GeoJSON lines or .csv, optionally with .gz appended',
    )
    .action((filePath: string) =>
      runWithDatabase(async database => {
        const {importedCount, duplicateCount, invalidCount} =
          await importAddresses(
            database,
            filePath,
            createProgressPrinter(),
          ).catch((error: Error) => {
            throw new StartupError(
              `Cannot import ${filePath}: ${error.message}. Nothing was stored.`,
            );
          });
        if (importedCount + duplicateCount === 0) {
          throw new StartupError(
            `${filePath} holds no address. Expected one GeoJSON point feature per line, or a .csv file with the columns LON, LAT, NUMBER and STREET.`,
          );
        }
        console.log(
          `Imported ${importedCount} addresses; skipped ${duplicateCount} already stored and ${invalidCount} without a valid street or position.`,
        );
      }),
    );
}
