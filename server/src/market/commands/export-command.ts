import { Command } from 'commander';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { resolveUserPath } from '../../server-paths';
import { buildGuide } from '../build-guide';
import { BUNDLED_GUIDE_PATH, readGuide, writeGuide } from '../guide/guide-file';
import { formatCount } from './format-table';
import { runWithDatabase } from './run-with-database';

export const exportCommand = new Command('export')
  .description('Rebuilds the bundled price guide with the imported records.')
  .option('--output <file>', 'where to write the guide', resolveUserPath, BUNDLED_GUIDE_PATH)
  .action(runExport);

async function runExport({ output }: { output: string }): Promise<void> {
  console.error('Building the guide. With all of its sources imported, this takes minutes.');
  const { guide, missingSources } = await runWithDatabase(dataSource =>
    buildGuide(dataSource, new Catalog(readCatalog()), readGuide()),
  );
  writeGuide(guide, output);

  const statisticCount = guide.sources.flatMap(source => source.statistics).length;
  console.log(
    `Wrote ${formatCount(statisticCount)} statistics from ${guide.sources.length} sources to ${output}.`,
  );
  console.log(
    missingSources.length === 0
      ? `Refitted ${formatCount([...guide.coefficients].length)} coefficients.`
      : `Kept the coefficients, and the statistics of ${missingSources.length} sources that the database lacks.`,
  );
}
