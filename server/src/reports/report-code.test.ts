import { expect, it } from 'vitest';
import { parseReportCode } from './report-code';

it.each([
  ['abcde23456', 'ABCDE23456'],
  [' ABCDE-23456 ', 'ABCDE23456'],
  ['B00K1NG234', 'BOOKING234'],
  ['A8CDE23456', 'ABCDE23456'],
])('parses "%s" as %s', (input, expectedCode) => {
  expect(parseReportCode(input)).toBe(expectedCode);
});

it.each(['', 'ABCDE2345', 'ABCDE234567', 'ABCDE23459'])('rejects "%s"', input => {
  expect(parseReportCode(input)).toBeUndefined();
});
