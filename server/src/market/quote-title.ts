import type { Valuation } from '@tagworth/contract';
import type { ItemIdentity } from '../identification/identification';
import type { ItemPricer } from '../pricing/item-pricer';
import type { PriceEstimate, PriceQuery } from '../pricing/price-estimate';
import type { CatalogMatchers } from './catalog-matchers';
import type { QuoteRow } from './files/read-quote-file';
import type { TitleExclusionCause } from './titles/find-exclusion-cause';

export type Quote = PriceEstimate &
  Pick<Valuation, 'category' | 'itemType' | 'brand' | 'model' | 'condition' | 'quantity'>;

const UNCLEAR_ITEM_CAUSES: TitleExclusionCause[] = ['type_unclear', 'accessory', 'part'];
const UNCLEAR_ITEM_PROBABILITY = 0.85;

/** The identification of a scan whose details the seller has confirmed. */
export function createCertainIdentification(
  { itemType, brand, model }: ItemIdentity,
  condition: Valuation['condition'],
): PriceQuery['identification'] {
  return {
    itemType,
    brand,
    model,
    condition,
    probabilities: { itemType: 1, brand: 1, model: 1 },
    sources: { itemType: 'seller', brand: 'seller', model: 'seller', condition: 'seller' },
    alternatives: [],
  };
}

/** Prices the item that the row's title offers. Returns null when the title names no known item. */
export function quoteTitle(
  row: QuoteRow,
  { catalog, titleMatcher }: CatalogMatchers,
  pricer: ItemPricer,
  currentMonth: string,
): Quote | null {
  const match = titleMatcher.matchTitle(row);
  if (!match) {
    return null;
  }
  const { itemType, brand, model, quantity } = match;
  const condition = row.condition ?? match.condition ?? 'good';
  const identification = createCertainIdentification(match, condition);
  if (match.exclusionCause && UNCLEAR_ITEM_CAUSES.includes(match.exclusionCause)) {
    identification.probabilities.itemType = UNCLEAR_ITEM_PROBABILITY;
  }
  return {
    category: catalog.getType(itemType).category,
    itemType,
    brand,
    model,
    condition,
    quantity,
    ...pricer.priceItem(
      { identification, quantity, facts: {}, description: row.title },
      currentMonth,
    ),
  };
}
