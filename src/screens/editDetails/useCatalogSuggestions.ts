import { type CatalogQuery, catalogQuerySchema, type CatalogSuggestions } from '@tagworth/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';

const DEBOUNCE_DELAY_MS = 120;

/** Returns undefined until the first response, and after a failure: suggestions are optional. */
export function useCatalogSuggestions(query: CatalogQuery): CatalogSuggestions | undefined {
  const { api } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [debouncedText, setDebouncedText] = useState(query.q);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(query.q), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query.q]);

  const debouncedQuery = { ...query, q: debouncedText };
  return useQuery({
    queryKey: ['catalog', debouncedQuery],
    queryFn: () => api.searchCatalog(catalogQuerySchema.parse(debouncedQuery)),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  }).data;
}
