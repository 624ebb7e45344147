import { type Currency, currencySchema } from '@tagworth/contract';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

// An unsigned number between optional currency markers: "US $1,250.00", "1 250,00 €".
const AMOUNT = /^([\p{L}\p{Sc}\s]*)([.,]?\d(?:[\d.,'’\s]*\d)?)([\p{L}\p{Sc}\s]*)$/u;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/,
};

// A bare "$" is absent: it names no currency, so the file's default applies.
const CURRENCIES_BY_SYMBOL = new Map<string, Currency>([
  ['US$', 'USD'],
  ['C$', 'CAD'],
  ['CA$', 'CAD'],
  ['A$', 'AUD'],
  ['AU$', 'AUD'],
  ['£', 'GBP'],
  ['€', 'EUR'],
]);

function extractNumber(text: string): string {
  return AMOUNT.exec(text)?.[2]?.replace(/['’\s]/g, '') ?? '';
}

/** Returns the separator that `text` proves, `ambiguous` for a value such as "1.250", and otherwise null. */
export function inferDecimalSeparator(text: string): DecimalSeparator | 'ambiguous' | null {
  const numberText = extractNumber(text);
  if (!/[.,]/.test(numberText)) {
    return null;
  }
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    return 'ambiguous';
  }
  return DECIMAL_SEPARATORS.find(separator => NUMBER_PATTERNS[separator].test(numberText)) ?? null;
}

/** `fileSeparator` decides ambiguous values only. Returns null when `text` is not a non-negative amount. */
export function parseAmount(text: string, fileSeparator: DecimalSeparator): number | null {
  const numberText = extractNumber(text);
  const separator = [fileSeparator, ...DECIMAL_SEPARATORS].find(candidate =>
    NUMBER_PATTERNS[candidate].test(numberText),
  );
  if (!numberText || !separator) {
    return null;
  }
  return Number(numberText.replaceAll(separator === '.' ? ',' : '.', '').replace(',', '.'));
}

/** Reads the currency column, or else the price's own symbol or code, or else `defaultCode`. */
export function parseCurrency(
  columnText: string | undefined,
  priceText: string,
  defaultCode = '',
): Currency | null {
  const [, prefix = '', , suffix = ''] = AMOUNT.exec(priceText) ?? [];
  const marker = (columnText ?? prefix + suffix).replace(/\s/g, '').toUpperCase();
  const code = marker === '' || marker === '$' ? defaultCode : marker;
  return CURRENCIES_BY_SYMBOL.get(code) ?? currencySchema.safeParse(code).data ?? null;
}
