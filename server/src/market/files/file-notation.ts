import { type CsvTable, readTableRows, type TableRow } from './csv-table';
import { type DecimalSeparator, inferDecimalSeparator } from './parse-amount';
import { type DateOrder, inferDateOrder } from './parse-date';

/** How a file writes values that can be read two ways. */
export interface FileNotation {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
}

export const DEFAULT_NOTATION: FileNotation = { dateOrder: 'month-first', decimalSeparator: '.' };

export function dependsOnNotation({
  date = '',
  price = '',
  newPrice = '',
}: TableRow['fields']): boolean {
  return (
    inferDateOrder(date) !== null ||
    [price, newPrice].some(text => inferDecimalSeparator(text) === 'ambiguous')
  );
}

/** Collects what one column's values prove about its notation. */
class NotationEvidence<Notation extends string> {
  private readonly provenNotations = new Set<Notation>();
  private firstAmbiguity?: string;

  constructor(private readonly inferNotation: (text: string) => Notation | 'ambiguous' | null) {}

  addValue(text: string, lineNumber: number): void {
    const notation = this.inferNotation(text);
    if (notation === 'ambiguous') {
      this.firstAmbiguity ??= `Line ${lineNumber}: "${text}" is ambiguous.`;
    } else if (notation) {
      this.provenNotations.add(notation);
    }
  }

  /** Returns undefined when no value depends on the notation. Throws when one does and the file cannot settle it. */
  resolveNotation(remedy: string, documentedNotation?: Notation): Notation | undefined {
    const [notation = documentedNotation, conflictingNotation] = this.provenNotations;
    if (this.firstAmbiguity && (!notation || conflictingNotation)) {
      throw new Error(`${this.firstAmbiguity} ${remedy}`);
    }
    return notation;
  }
}

/** Reads the whole file, since its last row can be the one that settles the first. */
export async function resolveFileNotation(
  table: CsvTable,
  options: Partial<FileNotation>,
): Promise<FileNotation> {
  const dateEvidence = new NotationEvidence<DateOrder>(inferDateOrder);
  const priceEvidence = new NotationEvidence<DecimalSeparator>(inferDecimalSeparator);
  for await (const { fields, lineNumber } of readTableRows(table)) {
    dateEvidence.addValue(fields.date ?? '', lineNumber);
    priceEvidence.addValue(fields.price ?? '', lineNumber);
    priceEvidence.addValue(fields.newPrice ?? '', lineNumber);
  }

  const documentedDateOrder = table.layout.hasMonthFirstDates ? 'month-first' : undefined;
  return {
    dateOrder:
      options.dateOrder ??
      dateEvidence.resolveNotation(
        'Pass --date-order month-first or --date-order day-first.',
        documentedDateOrder,
      ) ??
      DEFAULT_NOTATION.dateOrder,
    decimalSeparator:
      options.decimalSeparator ??
      priceEvidence.resolveNotation('Pass --decimal-separator "." or --decimal-separator ",".') ??
      DEFAULT_NOTATION.decimalSeparator,
  };
}
