import { type Currency, formatMoney, getFractionDigits, MAX_AMOUNT } from '@tagworth/contract';

type AmountError =
  'empty' | 'invalid' | 'otherCurrency' | 'ambiguous' | 'notPositive' | 'tooPrecise' | 'tooLarge';

type ParsedAmount = { amount: number } | { error: AmountError };

/** Unit names that people type and `Intl.NumberFormat` does not print. */
const TYPED_UNITS: Partial<Record<Currency, string>> = {
  CNY: '元',
  JPY: '円',
  KRW: '원',
  TRY: 'TL',
};

const AMOUNT_PATTERN = /^([^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?)[.,]?([^\d]*)$/;
const CURRENCY_SIGN_PATTERN = /[$£¥\u20A0-\u20BF]/;
const MINUS_SIGN_PATTERN = /[-−–]/;
/** Groups of two digits occur in Indian numbering: 1,23,456. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/;

function getSeparators(locale: string): { group: string; decimal: string } {
  // Hermes on iOS has no `formatToParts`.
  const sample = new Intl.NumberFormat(locale).format(12345.6);
  return { group: sample.charAt(2), decimal: sample.charAt(sample.length - 2) };
}

function isUnitOfCurrency(unit: string, currency: Currency, locale: string): boolean {
  const symbols = [locale, 'en'].map(symbolLocale =>
    formatMoney(1, currency, symbolLocale, { omitZeroFraction: true })
      .normalize('NFKC')
      .replace(/[1\s]/g, ''),
  );
  const names = [currency, TYPED_UNITS[currency], ...symbols];
  return (
    names.some(name => name?.toUpperCase() === unit.toUpperCase()) ||
    // "$" is accepted for a currency that is printed as "CA$".
    (CURRENCY_SIGN_PATTERN.test(unit) && symbols.some(symbol => symbol.includes(unit)))
  );
}

/** Returns null when the separators in `digits` have no single reading in `locale`. */
function splitDigits(digits: string, locale: string): { integer: string; fraction: string } | null {
  const { group, decimal } = getSeparators(locale);
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(digits)?.[1];
  if (groupSeparator && groupSeparator !== decimal) {
    const isGrouping = groupSeparator === group || !'.,'.includes(groupSeparator);
    return isGrouping ? { integer: digits.replace(/\D/g, ''), fraction: '' } : null;
  }
  // Either decimal mark is accepted: the keypad follows the device's region, not the app's language.
  const [, integer = '', mark, fraction = ''] = /^(.*?)(?:([.,])(\d+))?$/.exec(digits) ?? [];
  const integerSeparator = GROUPED_INTEGER_PATTERN.exec(integer)?.[1];
  const isValid = integerSeparator ? integerSeparator !== mark : /^\d*$/.test(integer);
  return isValid ? { integer: integer.replace(/\D/g, ''), fraction } : null;
}

/** Parses an amount of `currency` as a user in `locale` types it. */
export function parseAmount(text: string, currency: Currency, locale: string): ParsedAmount {
  // NFKC converts full-width digits and no-break spaces to ASCII.
  const normalizedText = text.normalize('NFKC').trim();
  if (!normalizedText) {
    return { error: 'empty' };
  }
  const [, prefix = '', digits, suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (!digits) {
    return { error: 'invalid' };
  }
  if (MINUS_SIGN_PATTERN.test(prefix)) {
    return { error: 'notPositive' };
  }
  const unknownUnit = [prefix.trim(), suffix.trim()].find(
    unit => unit && !isUnitOfCurrency(unit, currency, locale),
  );
  if (unknownUnit) {
    return { error: CURRENCY_SIGN_PATTERN.test(unknownUnit) ? 'otherCurrency' : 'invalid' };
  }
  const parts = splitDigits(digits, locale);
  if (!parts) {
    return { error: 'ambiguous' };
  }
  if (parts.fraction.length > getFractionDigits(currency)) {
    return { error: 'tooPrecise' };
  }
  const amount = Number(`${parts.integer}.${parts.fraction}`);
  if (amount > MAX_AMOUNT) {
    return { error: 'tooLarge' };
  }
  return amount > 0 ? { amount } : { error: 'notPositive' };
}

/** Formats `amount` as a field's initial text, which `parseAmount` reads back unchanged. */
export function formatAmountInput(amount: number, currency: Currency, locale: string): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : getFractionDigits(currency);
  return amount.toFixed(fractionDigits).replace('.', getSeparators(locale).decimal);
}
