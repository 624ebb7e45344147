import {
  type MarketplaceRank,
  type RankingRequest,
  rankingRequestSchema,
} from '@tagworth/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createItemSnapshot, type PricedItem } from '../../domain';
import { useServices } from '../../hooks';
import {
  rankingSaved,
  selectIsOnline,
  selectItemRanking,
  selectLanguage,
  selectSellerProfile,
  useAppDispatch,
  useAppSelector,
} from '../../store';

interface RankingsState {
  /** The server's response, or until there is one, the item's saved ranking. */
  rankings: MarketplaceRank[] | undefined;
  error: Error | null;
  refetchRankings(): void;
}

export function useRankings(item: PricedItem): RankingsState {
  const { api, device } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const profile = useAppSelector(selectSellerProfile);
  const language = useAppSelector(selectLanguage);
  const savedRanking = useAppSelector(state => selectItemRanking(state, item.id));

  // A device can report a numeric region, such as "419", which the API rejects.
  const region = rankingRequestSchema.shape.region.safeParse(device.getLocale().region).data;
  const request: RankingRequest = { item: createItemSnapshot(item), profile, language, region };
  const { data, error, refetch } = useQuery({
    queryKey: ['rankings', request],
    queryFn: () => api.rankMarketplaces(request),
    enabled: isOnline,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (data) {
      dispatch(rankingSaved({ id: item.id, itemId: item.id, rankings: data.rankings }));
    }
  }, [data, dispatch, item.id]);

  return { rankings: (data ?? savedRanking)?.rankings, error, refetchRankings: refetch };
}
