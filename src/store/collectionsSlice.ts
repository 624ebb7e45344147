import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v7 as createSortableUuid } from 'uuid';
import type { Collection } from '../domain';
import { allDataDeleted, recordsLoaded } from './actions';
import { compareNewestFirst } from './compareNewestFirst';

const adapter = createEntityAdapter<Collection>({ sortComparer: compareNewestFirst });

export const collectionsSlice = createSlice({
  name: 'collections',
  initialState: adapter.getInitialState(),
  reducers: {
    collectionCreated: {
      prepare: (name: string) => ({
        payload: { id: createSortableUuid(), name, createdAt: new Date().toISOString() },
      }),
      reducer: (state, { payload }: PayloadAction<Collection>) => adapter.addOne(state, payload),
    },
    collectionRenamed: (state, { payload }: PayloadAction<Pick<Collection, 'id' | 'name'>>) =>
      adapter.updateOne(state, { id: payload.id, changes: { name: payload.name } }),
    /** Keeps the collection's items. */
    collectionDeleted: (state, { payload: id }: PayloadAction<string>) =>
      adapter.removeOne(state, id),
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) =>
        adapter.addMany(state, payload.records.collections ?? []),
      )
      .addCase(allDataDeleted, state => adapter.removeAll(state)),
});

export const { collectionCreated, collectionRenamed, collectionDeleted } = collectionsSlice.actions;
export const { selectAll: selectCollections, selectById: selectCollectionById } =
  adapter.getSelectors(collectionsSlice.selectSlice);
