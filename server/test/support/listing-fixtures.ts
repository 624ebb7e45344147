import { type Listing, listingRequestSchema } from '@tagworth/contract';
import type { z } from 'zod';
import { Catalog } from '../../src/catalog/catalog';
import { readCatalog } from '../../src/catalog/read-catalog';
import { writeListing } from '../../src/listings/write-listing';

type RequestInput = z.input<typeof listingRequestSchema>;
type TestItem = Partial<RequestInput['item']> & { itemType: string };
type TestOptions = Partial<RequestInput> & { rate?: number };

export const catalog = new Catalog(readCatalog());

const PRICES = { resaleLow: 30, quickSale: 35, resaleHigh: 55, listPrice: 60 };

/** Defaults to an item in good condition, listed on eBay in the SEO style at $60. */
export function writeTestListing(
  item: TestItem,
  { rate = 1, ...options }: TestOptions = {},
): Listing {
  const { category } = catalog.getType(item.itemType);
  const request = listingRequestSchema.parse({
    item: { category, condition: 'good', ...PRICES, ...item },
    marketplace: 'ebay',
    style: 'seo',
    ...options,
  });
  return writeListing(request, catalog, rate);
}

export function joinListingText({ title, description, tags }: Listing): string {
  return [title, description, ...tags].join('\n');
}
