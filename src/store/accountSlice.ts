import type { Quota } from '@tagworth/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getScansLeft, isEntitlementActive } from '../domain';
import type { Entitlement } from '../types/billing';
import { recordsLoaded } from './actions';

interface AccountState {
  quota: Quota | null;
  entitlement: Entitlement | null;
}

const initialState: AccountState = { quota: null, entitlement: null };

/** The device's scan quota and subscription. Both survive "Delete all data". */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    quotaReceived(state, { payload }: PayloadAction<Quota>) {
      state.quota = payload;
    },
    entitlementChanged(state, { payload }: PayloadAction<Entitlement | null>) {
      state.entitlement = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsLoaded, (state, { payload: { records } }) => {
      state.quota = records.quota?.[0] ?? state.quota;
      state.entitlement = records.entitlement?.[0] ?? state.entitlement;
    }),
  selectors: {
    selectQuota: state => state.quota,
    selectEntitlement: state => state.entitlement,
    selectIsPro: state => isEntitlementActive(state.entitlement, new Date()),
    selectScansLeft: state => getScansLeft(state.quota, new Date()),
  },
});

export const { quotaReceived, entitlementChanged } = accountSlice.actions;
export const { selectQuota, selectEntitlement, selectIsPro, selectScansLeft } =
  accountSlice.selectors;
