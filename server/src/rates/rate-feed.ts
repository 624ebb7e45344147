import bundledFeed from '@fawazahmed0/currency-api/v1/currencies/usd.json';
import { CURRENCIES, type RateTable } from '@tagworth/contract';
import { z } from 'zod';

const rateFeedSchema = z.object({
  date: z.iso.date(),
  usd: z.object({ usd: z.literal(1) }).catchall(z.number()),
});

/** Parses the `usd.json` format of currency-api, keeping the currencies that the app offers. */
export function parseRateFeed(feed: unknown): RateTable {
  const { date, usd } = rateFeedSchema.parse(feed);
  const rateEntries = CURRENCIES.map(
    currency => [currency, usd[currency.toLowerCase()] ?? 0] as const,
  );
  return { date, rates: Object.fromEntries(rateEntries.filter(([, rate]) => rate > 0)) };
}

export const BUNDLED_RATE_TABLE = parseRateFeed(bundledFeed);
