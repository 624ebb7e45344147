import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MIN_YEAR = 1990;
const TIME_SUFFIX = /[T\s,]+\d{1,2}:\d{2}.*$/;
const NUMERIC_DATE = /^(\d{1,2})([/.-]) ?(\d{1,2})\2 ?\d{2,4}\b/;

// Patterns apply after every separator has been replaced by a space.
const UNAMBIGUOUS_PATTERNS = [
  'y M d',
  'y M',
  'yyyyMMdd',
  'M y',
  'MMMM d yy',
  'MMMM d y',
  'd MMMM yy',
  'd MMMM y',
  'MMMM y',
];
const NUMERIC_PATTERNS: Record<DateOrder, string[]> = {
  'month-first': ['M d yy', 'M d y'],
  'day-first': ['d M yy', 'd M y'],
};

/** Returns the order that `text` proves, `ambiguous` when the order changes its meaning, and otherwise null. */
export function inferDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const [, first, separator, second] = NUMERIC_DATE.exec(text) ?? [];
  if (!first || Number(first) === Number(second) || Math.min(Number(first), Number(second)) > 12) {
    return null;
  }
  if (Number(second) > 12) {
    return 'month-first';
  }
  // No locale writes dotted dates month first.
  return Number(first) > 12 || separator === '.' ? 'day-first' : 'ambiguous';
}

/** Returns `yyyy-MM-dd`, or null when `text` is not a date. */
export function parseDate(text: string, dateOrder: DateOrder): string | null {
  const dateText = text.replace(TIME_SUFFIX, '').replace(/[\s,./-]+/g, ' ');
  for (const pattern of NUMERIC_DATE.test(text)
    ? NUMERIC_PATTERNS[dateOrder]
    : UNAMBIGUOUS_PATTERNS) {
    const date = parse(dateText, pattern, new Date());
    if (date.getFullYear() >= MIN_YEAR) {
      return format(date, 'yyyy-MM-dd');
    }
  }
  return null;
}
