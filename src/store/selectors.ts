import type { SellerProfile } from '@tagworth/contract';
import { createSelector } from '@reduxjs/toolkit';
import {
  getDisplayConversion,
  getGoalProgress,
  getItemTotals,
  isPriced,
  type PricedItem,
} from '../domain';
import { selectIsPro, selectScansLeft } from './accountSlice';
import { selectItemById, selectItems } from './itemsSlice';
import { selectGoal, selectPreferredCurrency, selectProfile } from './profileSlice';
import { selectRateTable } from './ratesSlice';
import type { RootState } from './rootReducer';

export const selectDisplayConversion = createSelector(
  [selectPreferredCurrency, selectRateTable],
  getDisplayConversion,
);

/** The `profile` of a listing request or a ranking request. */
export const selectSellerProfile = createSelector(
  [selectProfile],
  ({ marketplaces, categories, terms }): SellerProfile => ({ marketplaces, categories, terms }),
);

export function selectCanScan(state: RootState): boolean {
  return selectIsPro(state) || selectScansLeft(state) > 0;
}

/** Undefined for a draft or a deleted item. */
export function selectPricedItemById(state: RootState, itemId: string): PricedItem | undefined {
  const item = selectItemById(state, itemId);
  return item && isPriced(item) ? item : undefined;
}

export const selectCollectionItems = createSelector(
  [selectItems, (_state: RootState, collectionId: string) => collectionId],
  (items, collectionId) => items.filter(item => item.collectionId === collectionId),
);

/** In the display currency. */
export const selectCollectionTotals = createSelector(
  [selectCollectionItems, selectDisplayConversion],
  getItemTotals,
);

export const selectGoalProgress = createSelector(
  [selectGoal, selectItems, selectRateTable],
  (goal, items, rateTable) => {
    const sales = items.flatMap(item => item.sale ?? []);
    return goal && getGoalProgress(goal, sales, rateTable);
  },
);
