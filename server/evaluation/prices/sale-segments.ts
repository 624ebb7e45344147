import type { StoredRecord } from '../../src/market/record-matcher';
import type { Split } from './quote-held-out-sales';

export interface SaleSegment {
  name: string;
  split: Split;
  includesRecord: (record: StoredRecord) => boolean;
}

const SPORTSWEAR_BRAND_PATTERN =
  /\b(nike|adidas|under armou?r|puma|reebok|champion|new balance|lululemon|asics|fila|jordan)\b/i;

/** The segments that have accuracy targets, by the source names of the bundled guide. */
export const SALE_SEGMENTS: SaleSegment[] = [
  {
    name: 'Phones',
    split: 'title',
    includesRecord: ({ source }) => /^ebay_sold_i?phones/.test(source),
  },
  {
    name: 'Menswear and media',
    split: 'title',
    includesRecord: ({ source }) => source.startsWith('ebay_sold_menswear_media'),
  },
  {
    name: 'Household and vintage',
    split: 'title',
    includesRecord: ({ source }) => source.startsWith('ebay_sold_household'),
  },
  {
    name: 'Sportswear (proxy)',
    split: 'source',
    includesRecord: ({ source, title }) =>
      /^(ebay_sold_menswear_media|fashion_brands_sold)/.test(source) &&
      SPORTSWEAR_BRAND_PATTERN.test(title),
  },
  {
    name: 'General goods (proxy)',
    split: 'source',
    includesRecord: ({ source }) => source.startsWith('mercari_sold'),
  },
  {
    name: 'General goods of one reseller (proxy)',
    split: 'source',
    includesRecord: ({ source }) => source.startsWith('mercari_reseller'),
  },
];
