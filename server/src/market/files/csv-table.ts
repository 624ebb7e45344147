import { createNameKey } from '../../catalog/normalize-text';
import type { Field, FileLayout } from './file-layouts';
import { type CsvRow, readCsvRows } from './read-csv-rows';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 50;

/** A file whose header row has been found and matched to a layout. */
export interface CsvTable {
  filePath: string;
  layout: FileLayout;
  delimiter: string;
  headerRow: CsvRow;
  columnIndexes: [Field, number][];
}

export interface TableRow {
  /** Trimmed and in Unicode NFC. An empty cell is absent. */
  fields: Partial<Record<Field, string>>;
  hasTooManyCells: boolean;
  lineNumber: number;
  bytesRead: number;
}

export async function openCsvTable(
  filePath: string,
  layouts: FileLayout[],
): Promise<CsvTable | undefined> {
  for (const delimiter of DELIMITERS) {
    for await (const headerRow of readCsvRows(filePath, delimiter)) {
      if (headerRow.lineNumber > MAX_HEADER_LINE_NUMBER) {
        break;
      }
      for (const layout of layouts) {
        const columnIndexes = findColumnIndexes(headerRow, layout);
        if (layout.requiredFields.every(field => columnIndexes.has(field))) {
          return { filePath, layout, delimiter, headerRow, columnIndexes: [...columnIndexes] };
        }
      }
    }
  }
  return undefined;
}

function findColumnIndexes(row: CsvRow, layout: FileLayout): Map<Field, number> {
  const headerKeys = row.cells.map(createNameKey);
  const entries = Object.entries(layout.headers).map(
    ([field, header]) => [field as Field, headerKeys.indexOf(createNameKey(header))] as const,
  );
  return new Map(entries.filter(([, columnIndex]) => columnIndex >= 0));
}

/** Yields the rows below the header, except empty ones and repeats of the header. */
export async function* readTableRows(table: CsvTable): AsyncGenerator<TableRow> {
  const { layout, headerRow, columnIndexes } = table;
  for await (const row of readCsvRows(table.filePath, table.delimiter)) {
    const cells = layout.hasUnescapedQuotes ? splitQuotedRow(row, table) : row.cells;
    const isHeader =
      row.lineNumber <= headerRow.lineNumber ||
      columnIndexes.every(([, index]) => cells[index] === headerRow.cells[index]);
    if (isHeader || !cells.some(hasText)) {
      continue;
    }

    const fields: TableRow['fields'] = {};
    for (const [field, columnIndex] of columnIndexes) {
      // PostgreSQL cannot store NUL.
      fields[field] = cells[columnIndex]?.replaceAll('\0', '').trim().normalize() || undefined;
    }
    const hasTooManyCells =
      !layout.hasExtraCells && cells.slice(headerRow.cells.length).some(hasText);
    yield { fields, hasTooManyCells, lineNumber: row.lineNumber, bytesRead: row.bytesRead };
  }
}

/** Splits at `","`. A copy saved by a spreadsheet is valid CSV again, and keeps the parser's cells. */
function splitQuotedRow(row: CsvRow, { delimiter, headerRow }: CsvTable): string[] {
  const cells = row.rawText.trim().slice(1, -1).split(`"${delimiter}"`);
  return cells.length === headerRow.cells.length
    ? cells.map(cell => cell.replaceAll('""', '"'))
    : row.cells;
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}
