import { SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { resolveUserPath } from '../../server-paths';
import { createCatalogMatchers } from '../catalog-matchers';
import type { FileNotation } from '../files/file-notation';
import { DECIMAL_SEPARATORS } from '../files/parse-amount';
import { DATE_ORDERS } from '../files/parse-date';
import { readGuide } from '../guide/guide-file';
import { countImportedRows, importFiles, type ImportReport } from '../import-files';
import { formatCount, formatTable } from './format-table';
import { runWithDatabase } from './run-with-database';

export const importCommand = new Command('import')
  .description('Adds market records. Either every file is imported, or none.')
  .argument(
    '<files...>',
    'record files, or sales exports of eBay, Poshmark, Mercari, Depop or Etsy',
  )
  .addOption(new Option('--date-order <order>', 'how to read 01/02/2026').choices(DATE_ORDERS))
  .addOption(
    new Option('--decimal-separator <character>', 'how to read 1,234').choices(DECIMAL_SEPARATORS),
  )
  .action(runImport);

async function runImport(files: string[], notation: Partial<FileNotation>): Promise<void> {
  const { recordMatcher } = createCatalogMatchers(new Catalog(readCatalog()));
  const progressBar = new SingleBar({
    format: '{stage} [{bar}] {percentage}%',
    noTTYOutput: true,
    notTTYSchedule: 5_000,
  });

  progressBar.start(100, 0, { stage: 'Reading' });
  const report = await runWithDatabase(dataSource =>
    importFiles(dataSource, files.map(resolveUserPath), {
      recordMatcher,
      coefficients: readGuide().coefficients,
      notation,
      onProgress: (stage, share) => progressBar.update(Math.floor(100 * share), { stage }),
    }),
  )
    .catch((error: Error) => {
      throw new Error(`${error.message}\nNothing was imported.`, { cause: error });
    })
    .finally(() => progressBar.stop());
  printReport(report);
}

function printReport(report: ImportReport): void {
  const importedCount = countImportedRows(report);
  console.log(`Imported ${formatCount(importedCount)} of ${formatCount(report.rowCount)} rows.`);
  if (report.skippedRows.size > 0) {
    const rows = [...report.skippedRows]
      .sort(([, first], [, second]) => second.count - first.count)
      .map(([cause, { count, example }]) => [cause, count, example]);
    console.log(formatTable([['Skipped', 'Rows', 'First example'], ...rows]));
  }
}
