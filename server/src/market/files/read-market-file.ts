import { type CsvTable, openCsvTable, readTableRows } from './csv-table';
import { MARKET_FILE_LAYOUTS } from './file-layouts';
import {
  DEFAULT_NOTATION,
  dependsOnNotation,
  type FileNotation,
  resolveFileNotation,
} from './file-notation';
import type { MarketFileRow } from './market-record';
import { MarketRowParser } from './market-row-parser';
import { summarizeOrders } from './order-summaries';

export interface MarketFileOptions extends Partial<FileNotation> {
  /** Receives the number of the file's bytes read so far. */
  onProgress?: (bytesRead: number) => void;
}

/** Streams a records file or a marketplace's sales export. Throws when the file is unreadable or ambiguous. */
export async function* readMarketFile(
  filePath: string,
  options: MarketFileOptions = {},
): AsyncGenerator<MarketFileRow> {
  const table = await openCsvTable(filePath, MARKET_FILE_LAYOUTS);
  if (!table) {
    throw new Error(
      'No header row found. Expected the columns source, kind, observed_on, title, price and currency, or a sales export from eBay, Poshmark, Mercari, Depop or Etsy.',
    );
  }

  // Resolving the notation costs a second pass, which most files never need.
  const defaultParser = await createRowParser(table, DEFAULT_NOTATION);
  let resolvedParser: MarketRowParser | undefined;
  let reportedBytes = 0;
  for await (const row of readTableRows(table)) {
    const { fields, lineNumber, bytesRead } = row;
    if (bytesRead > reportedBytes) {
      reportedBytes = bytesRead;
      options.onProgress?.(bytesRead);
    }
    const isFooter = !fields.title && !fields.date;
    if (isFooter) {
      continue;
    }
    if (!resolvedParser && dependsOnNotation(fields)) {
      resolvedParser = await createRowParser(table, await resolveFileNotation(table, options));
    }
    const result = (resolvedParser ?? defaultParser).parseRow(row);
    yield typeof result === 'string'
      ? { status: 'skipped', lineNumber, cause: result }
      : { status: 'parsed', lineNumber, record: result };
  }
}

async function createRowParser(table: CsvTable, notation: FileNotation): Promise<MarketRowParser> {
  const ordersById = await summarizeOrders(table, notation.decimalSeparator);
  return new MarketRowParser(table.layout, notation, ordersById);
}
