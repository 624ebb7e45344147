import { useNavigation } from '@react-navigation/native';
import type { RepriceRequest, Valuation } from '@tagworth/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { itemValued, selectPricedItemById, useAppStore } from '../store';
import { useServices } from './useServices';

/** Omitted fields keep the item's current values. `facts` replaces all of the item's facts. */
export type ItemChanges = Partial<Omit<RepriceRequest, 'valuationId'>>;

type RepriceMutation = UseMutationResult<Valuation, Error, ItemChanges>;

/** Re-prices an item at no scan and stores the result. A failure leaves the item unchanged. */
export function useReprice(itemId: string): RepriceMutation {
  const { api } = useServices();
  const store = useAppStore();
  const navigation = useNavigation();

  const mutation = useMutation({
    // Mutations in one scope run in sequence, so each starts from the result of the previous one.
    scope: { id: itemId },
    async mutationFn(changes: ItemChanges) {
      const item = selectPricedItemById(store.getState(), itemId);
      if (!item) {
        throw new Error(`Item ${itemId} has no valuation to re-price`);
      }
      const { id: valuationId, brand, model, condition } = item.valuation;
      const request = { valuationId, brand, model, condition, facts: item.facts, ...changes };
      const valuation = await api.repriceValuation(request);
      store.dispatch(itemValued({ itemId, valuation, facts: changes.facts }));
      return valuation;
    },
  });

  // An error is obsolete once the user returns to the screen, possibly with a new valuation.
  const { isError, reset } = mutation;
  useEffect(
    () => (isError ? navigation.addListener('focus', reset) : undefined),
    [isError, navigation, reset],
  );

  return mutation;
}
