import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { allDataDeleted, recordsLoaded } from './actions';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLoadComplete: false,
    unreadableCount: 0,
    hasSaveFailed: false,
    isDeviceIdReplaced: false,
  },
  reducers: {
    saveStatusChanged(state, { payload }: PayloadAction<{ hasSaveFailed: boolean }>) {
      state.hasSaveFailed = payload.hasSaveFailed;
    },
    unreadableRecordsAcknowledged(state) {
      state.unreadableCount = 0;
    },
    deviceIdReplaced(state) {
      state.isDeviceIdReplaced = true;
    },
    deviceIdReplacementAcknowledged(state) {
      state.isDeviceIdReplaced = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordsLoaded, (state, { payload }) => {
        state.isLoadComplete = payload.isComplete;
        state.unreadableCount += payload.unreadableCount;
      })
      .addCase(allDataDeleted, state => {
        state.isLoadComplete = true;
        state.unreadableCount = 0;
      }),
  selectors: {
    /** False while older items are still loading; totals are partial until then. */
    selectIsLoadComplete: state => state.isLoadComplete,
    selectUnreadableCount: state => state.unreadableCount,
    selectHasSaveFailed: state => state.hasSaveFailed,
    selectIsDeviceIdReplaced: state => state.isDeviceIdReplaced,
  },
});

export const {
  saveStatusChanged,
  unreadableRecordsAcknowledged,
  deviceIdReplaced,
  deviceIdReplacementAcknowledged,
} = storageSlice.actions;
export const {
  selectIsLoadComplete,
  selectUnreadableCount,
  selectHasSaveFailed,
  selectIsDeviceIdReplaced,
} = storageSlice.selectors;
