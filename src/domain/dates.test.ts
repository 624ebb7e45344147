import { formatDate, formatMonth } from './dates';

// jest.config.js sets the time zone to Honolulu (UTC-10).

test('formats a calendar date without shifting it', () => {
  expect(formatDate('2027-03-23', 'en')).toBe('Mar 23, 2027');
});

test('formats a timestamp in the local time zone', () => {
  expect(formatDate('2027-03-23T05:00:00.000Z', 'en')).toBe('Mar 22, 2027');
});

test('formats a month without shifting it', () => {
  expect(formatMonth('2026-04', 'en')).toBe('April 2026');
});
