import { parseISO } from 'date-fns/parseISO';

// Unlike `new Date`, `parseISO` reads a date without a time as local midnight, so a calendar date
// is displayed as the same day in every time zone.

/** `isoDate` is a timestamp or a calendar date (`yyyy-MM-dd`). */
export function formatDate(isoDate: string, locale: string): string {
  return parseISO(isoDate).toLocaleDateString(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

/** `isoMonth` has the format `yyyy-MM`. */
export function formatMonth(isoMonth: string, locale: string): string {
  return parseISO(isoMonth).toLocaleDateString(locale, { year: 'numeric', month: 'long' });
}
