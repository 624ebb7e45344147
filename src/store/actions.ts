import type { Facts, Valuation } from '@tagworth/contract';
import { createAction } from '@reduxjs/toolkit';
import { v7 as createSortableUuid } from 'uuid';
import type { Profile, SavedItem } from '../domain';
import type { ReadResult } from './persistence/RecordStorage';

// Actions that several slices handle.

export const recordsLoaded = createAction<ReadResult & { isComplete: boolean }>('recordsLoaded');

/** Pass `facts` to replace the item's facts; otherwise the newly detected ones are merged in. */
export const itemValued = createAction<{ itemId: string; valuation: Valuation; facts?: Facts }>(
  'itemValued',
);

/** Dispatched by the `deleteItem` thunk, which also deletes the photo. */
export const itemDeleted = createAction('itemDeleted', (item: SavedItem) => ({
  payload: { item, deletionId: createSortableUuid() },
}));

/** Dispatched by the `deleteAllData` thunk, which also deletes photos and unloaded records. */
export const allDataDeleted = createAction('allDataDeleted', (initialProfile: Profile) => ({
  payload: { initialProfile, deletionId: createSortableUuid() },
}));
