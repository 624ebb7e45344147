import {
  FACT_OPTIONS,
  type Facts,
  type PriceQuestion,
  type PriceQuestionKey,
} from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';
import { FACT_PROFILES } from '../catalog/type-groups';
import { listStorageSizesGb, parseChoiceFacts } from '../market/titles/title-facts';
import { getCatalogLogPrice } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import {
  formatStorageSize,
  getCatalogStorageGb,
  listStorageOptionsGb,
  parseStorageFact,
} from './storage-sizes';

/** The facts that have a price effect of their own. */
export type PriceFacts = Required<Pick<Facts, 'working' | 'carrierLock' | 'battery' | 'metal'>> & {
  storageGb: number;
};

const QUANTITY_OPTIONS = [1, 2, 3, 4, 6, 8];

// A maker's jewelry is priced in its usual metal, which these catalog prices in USD imply.
const MIN_SILVER_PRICE = 30;
const MIN_GOLD_PRICE = 500;

/** The facts that the catalog's price for `item` presumes. */
export function getCatalogFacts(item: ResolvedItem): PriceFacts {
  return {
    working: 'yes',
    carrierLock: 'unlocked',
    battery: 'included',
    metal: getCatalogMetal(item),
    storageGb: getCatalogStorageGb(item),
  };
}

function getCatalogMetal(item: ResolvedItem): PriceFacts['metal'] {
  if (item.type.id === 'bullion_bar') {
    return 'silver';
  }
  const catalogPrice = Math.exp(getCatalogLogPrice(item));
  if (item.type.group !== 'jewelry' || !item.brandPosition || catalogPrice < MIN_SILVER_PRICE) {
    return 'base_metal';
  }
  return catalogPrice < MIN_GOLD_PRICE ? 'silver' : 'gold';
}

/** The seller's `facts`, then what the tokenized `text` states, where they apply to `type`. */
export function collectKnownFacts(
  type: CatalogType,
  facts: Facts,
  text: string,
): Partial<PriceFacts> {
  const appliesToType = (key: Exclude<PriceQuestionKey, 'quantity'>) =>
    type.questions.includes(key) || FACT_PROFILES[type.group].factKeys.some(name => name === key);
  const statedFacts = type.flags.includes('titled') ? {} : parseChoiceFacts(text);

  const knownFacts: Partial<PriceFacts> = Object.fromEntries(
    (['working', 'carrierLock', 'battery', 'metal'] as const)
      .filter(appliesToType)
      .map(key => [key, facts[key] ?? statedFacts[key]])
      .filter(([, value]) => value !== undefined),
  );
  const storageGb =
    appliesToType('storage') &&
    (parseStorageFact(facts.storage ?? '') ?? findStatedStorageGb(text));
  return storageGb ? { ...knownFacts, storageGb } : knownFacts;
}

/** Of several sizes the small ones are RAM, and a listing with a choice shows its cheapest price. */
function findStatedStorageGb(text: string): number | undefined {
  const sizesGb = listStorageSizesGb(text).sort((first, second) => first - second);
  return sizesGb.find(sizeGb => sizeGb > 32) ?? sizesGb.findLast(sizeGb => sizeGb > 16);
}

/** One question for each of the type's price facts, showing the value that the price presumes. */
export function buildPriceQuestions(
  type: CatalogType,
  facts: PriceFacts,
  knownFacts: Partial<PriceFacts>,
  quantity: number,
): PriceQuestion[] {
  return type.questions.map(key => {
    switch (key) {
      case 'quantity':
        return {
          key,
          options: addSortedOption(QUANTITY_OPTIONS, quantity).map(String),
          value: String(quantity),
          isAssumed: quantity === 1,
        };
      case 'storage':
        return {
          key,
          options: addSortedOption(listStorageOptionsGb(type), facts.storageGb).map(
            formatStorageSize,
          ),
          value: formatStorageSize(facts.storageGb),
          isAssumed: knownFacts.storageGb === undefined,
        };
      default:
        return {
          key,
          options: [...FACT_OPTIONS[key]],
          value: facts[key],
          isAssumed: knownFacts[key] === undefined,
        };
    }
  });
}

function addSortedOption(options: number[], value: number): number[] {
  return [...new Set([...options, value])].sort((first, second) => first - second);
}
