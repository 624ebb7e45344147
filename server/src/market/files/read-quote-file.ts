import { CATEGORIES, CONDITIONS } from '@tagworth/contract';
import { openCsvTable, readTableRows } from './csv-table';
import type { FileLayout } from './file-layouts';
import type { MarketRecord } from './market-record';
import { parseEnum } from './parse-enum';

export type QuoteRow = Pick<MarketRecord, 'title' | 'condition' | 'brand' | 'model' | 'category'>;

const QUOTE_LAYOUT: FileLayout = {
  headers: {
    title: 'title',
    condition: 'condition',
    brand: 'brand',
    model: 'model',
    category: 'category',
  },
  requiredFields: ['title'],
};

/** Yields every non-empty row, even one without a title, so that output lines align with input rows. */
export async function* readQuoteFile(filePath: string): AsyncGenerator<QuoteRow> {
  const table = await openCsvTable(filePath, [QUOTE_LAYOUT]);
  if (!table) {
    throw new Error('No header row found. Expected a column named "title".');
  }
  for await (const { fields, hasTooManyCells, lineNumber } of readTableRows(table)) {
    if (hasTooManyCells) {
      throw new Error(
        `Line ${lineNumber} has more cells than the header. Quote titles that contain "${table.delimiter}".`,
      );
    }
    const condition = parseEnum(CONDITIONS, fields.condition);
    if (fields.condition && !condition) {
      throw new Error(
        `Line ${lineNumber}: condition "${fields.condition}" is not one of ${CONDITIONS.join(', ')}.`,
      );
    }
    const { title = '', brand = '', model = '' } = fields;
    yield { title, brand, model, condition, category: parseEnum(CATEGORIES, fields.category) };
  }
}
