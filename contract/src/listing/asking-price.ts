import type { ListingStyle } from '../enums';
import type { Item } from '../item';

/** The smallest amount that sellers quote in a currency: $1, ¥100, ₩1,000, half a Kuwaiti dinar. */
function getPricingUnit(rate: number): number {
  return rate < 0.5 ? 0.5 : 10 ** Math.max(0, Math.floor(Math.log10(rate)));
}

/** 1 below 50, 5 below 500, 10 below 1,000, 50 below 5,000, 100 below 10,000, and so on. */
function getRoundingStep(unitCount: number): number {
  if (unitCount < 100) {
    return unitCount < 50 ? 1 : 5;
  }
  const magnitude = 10 ** Math.floor(Math.log10(unitCount));
  return unitCount < 5 * magnitude ? magnitude / 20 : magnitude / 10;
}

/** Converts at `rate` (currency units per USD) and rounds as a local seller would: £487.36 to £485. */
export function convertToAskingPrice(usdAmount: number, rate: number): number {
  const unit = getPricingUnit(rate);
  const unitCount = (usdAmount * rate) / unit;
  const step = getRoundingStep(unitCount);
  return Math.max(1, Math.round(unitCount / step) * step) * unit;
}

/** In the currency of `rate`. Null when a photo cannot establish the value: the seller must set a price. */
export function getDefaultAskingPrice(
  item: Pick<Item, 'quickSale' | 'listPrice' | 'cautions'>,
  style: ListingStyle,
  rate: number,
): number | null {
  if (item.cautions.includes('hidden_value')) {
    return null;
  }
  return convertToAskingPrice(style === 'fast_sale' ? item.quickSale : item.listPrice, rate);
}
