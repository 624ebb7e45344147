import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { ItemPricer } from '../../pricing/item-pricer';
import { MarketEvidence } from '../../pricing/market-evidence';
import { resolveUserPath } from '../../server-paths';
import { createCatalogMatchers } from '../catalog-matchers';
import { readQuoteFile } from '../files/read-quote-file';
import { readGuide } from '../guide/guide-file';
import { formatMonth } from '../guide/price-guide';
import { quoteTitle } from '../quote-title';
import { addImportedSources } from '../store/imported-sources';
import { runWithDatabase } from './run-with-database';

export const quoteCommand = new Command('quote')
  .description('Prints one JSON valuation for each row, or null if its title names no known item.')
  .argument('<file>', 'a CSV file with the columns title and condition', resolveUserPath)
  .action((filePath: string) => pipeline(generateQuoteLines(filePath), process.stdout));

async function* generateQuoteLines(filePath: string): AsyncGenerator<string> {
  const guide = await runWithDatabase(({ manager }) => addImportedSources(manager, readGuide()));
  const matchers = createCatalogMatchers(new Catalog(readCatalog()));
  const pricer = new ItemPricer(matchers.itemResolver, new MarketEvidence(guide));
  const currentMonth = formatMonth(new Date());

  for await (const row of readQuoteFile(filePath)) {
    yield `${JSON.stringify(quoteTitle(row, matchers, pricer, currentMonth))}\n`;
  }
}
