import type { RateTable } from '@tagworth/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { itemValued, recordsLoaded } from './actions';

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: null as RateTable | null,
  reducers: {
    rateTableReceived: (_state, { payload }: PayloadAction<RateTable>) => payload,
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) => payload.records.rates?.[0] ?? state)
      // A replayed scan carries the table of its first response, which can be older.
      .addCase(itemValued, (state, { payload: { valuation } }) =>
        state && state.date >= valuation.ratesDate
          ? state
          : { date: valuation.ratesDate, rates: valuation.rates },
      ),
  selectors: {
    selectRateTable: state => state,
  },
});

export const { rateTableReceived } = ratesSlice.actions;
export const { selectRateTable } = ratesSlice.selectors;
