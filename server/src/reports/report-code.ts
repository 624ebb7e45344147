import { randomInt } from 'node:crypto';
import { reportCodeSchema } from '@tagworth/contract';

const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const CODE_LENGTH = 10;

export function createReportCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    BASE32_ALPHABET.charAt(randomInt(BASE32_ALPHABET.length)),
  ).join('');
}

/** Parses a code as a buyer may type it. Base32 has no 0, 1 or 8, so they are read as O, I and B. */
export function parseReportCode(input: string): string | undefined {
  const code = input
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I')
    .replaceAll('8', 'B');
  return reportCodeSchema.safeParse(code).data;
}
