import type { Facts } from '@tagworth/contract';
import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createSavedValuation, mergeDetectedFacts, type Sale, type SavedItem } from '../domain';
import { allDataDeleted, itemDeleted, itemValued, recordsLoaded } from './actions';
import { collectionDeleted } from './collectionsSlice';
import { compareNewestFirst } from './compareNewestFirst';

const adapter = createEntityAdapter<SavedItem>({ sortComparer: compareNewestFirst });

const initialState = adapter.getInitialState();

function updateItem<Changes extends Partial<SavedItem>>(
  state: typeof initialState,
  { payload: { itemId, ...changes } }: PayloadAction<{ itemId: string } & Changes>,
): void {
  const item = state.entities[itemId];
  if (item) {
    Object.assign(item, changes);
  }
}

export const itemsSlice = createSlice({
  name: 'items',
  initialState,
  reducers: {
    itemAdded: (state, { payload }: PayloadAction<SavedItem>) => adapter.addOne(state, payload),
    itemFactsChanged: updateItem<{ facts: Facts }>,
    itemCollectionChanged: updateItem<{ collectionId: string | null }>,
    /** Records, corrects or (with null) undoes the sale. */
    itemSaleChanged: updateItem<{ sale: Sale | null }>,
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) =>
        adapter.addMany(state, payload.records.items ?? []),
      )
      .addCase(itemValued, (state, { payload: { itemId, valuation, facts } }) => {
        const item = state.entities[itemId];
        if (item) {
          item.facts = facts ?? mergeDetectedFacts(item, valuation.facts);
          item.valuation = createSavedValuation(valuation);
        }
      })
      .addCase(collectionDeleted, (state, { payload: collectionId }) => {
        for (const item of Object.values(state.entities)) {
          if (item.collectionId === collectionId) {
            item.collectionId = null;
          }
        }
      })
      .addCase(itemDeleted, (state, { payload }) => adapter.removeOne(state, payload.item.id))
      .addCase(allDataDeleted, () => initialState),
});

export const { itemAdded, itemFactsChanged, itemCollectionChanged, itemSaleChanged } =
  itemsSlice.actions;
export const { selectAll: selectItems, selectById: selectItemById } = adapter.getSelectors(
  itemsSlice.selectSlice,
);
