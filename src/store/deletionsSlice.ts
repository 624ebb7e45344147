import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted, itemDeleted, recordsLoaded } from './actions';
import type { PendingDeletion } from './persistence/tables';

const adapter = createEntityAdapter<PendingDeletion>();

/** The deletions that the server has not acknowledged yet. */
export const deletionsSlice = createSlice({
  name: 'deletions',
  initialState: adapter.getInitialState(),
  reducers: {
    deletionAcknowledged: (state, { payload: id }: PayloadAction<string>) =>
      adapter.removeOne(state, id),
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) =>
        adapter.addMany(state, payload.records.deletions ?? []),
      )
      .addCase(itemDeleted, (state, { payload: { item, deletionId } }) =>
        adapter.addOne(state, {
          id: deletionId,
          kind: 'scan',
          // The server may hold a draft's scan, if the response to its upload was lost.
          valuationIdOrKey: item.valuation?.id ?? item.idempotencyKey,
        }),
      )
      .addCase(allDataDeleted, (state, { payload }) =>
        adapter.setAll(state, [{ id: payload.deletionId, kind: 'deviceData' }]),
      ),
});

export const { deletionAcknowledged } = deletionsSlice.actions;
export const { selectAll: selectPendingDeletions } = adapter.getSelectors(
  deletionsSlice.selectSlice,
);
