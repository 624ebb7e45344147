import type { Language } from '@tagworth/contract';
import { isPriced, type SavedItem } from './item';
import { createSearchMatcher } from './search';

export const STATUS_FILTERS = ['all', 'unsold', 'sold', 'drafts'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

const STATUS_PREDICATES: Record<StatusFilter, (item: SavedItem) => boolean> = {
  all: () => true,
  unsold: item => isPriced(item) && item.sale === null,
  sold: item => item.sale !== null,
  drafts: item => !isPriced(item),
};

interface ItemFilter {
  /** Matched against the brand, the model and the type's name in `language`. */
  query: string;
  status: StatusFilter;
  language: Language;
}

export function filterItems(
  items: SavedItem[],
  { query, status, language }: ItemFilter,
): SavedItem[] {
  const itemsWithStatus = items.filter(STATUS_PREDICATES[status]);
  if (!query.trim()) {
    return itemsWithStatus;
  }
  const matchesQuery = createSearchMatcher(query);
  return itemsWithStatus
    .filter(isPriced)
    .filter(({ valuation: { brand, model, typeNames } }) =>
      matchesQuery(`${brand} ${model} ${typeNames[language]}`),
    );
}
