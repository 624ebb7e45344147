import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `unreachable`: the device has a network connection, but the server does not respond. */
type Connectivity = 'online' | 'offline' | 'unreachable';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isNetworkConnected = isConnected;
    },
    serverReachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isReachable;
    },
  },
  selectors: {
    selectConnectivity(state): Connectivity {
      if (!state.isNetworkConnected) {
        return 'offline';
      }
      return state.isServerReachable ? 'online' : 'unreachable';
    },
    selectIsOnline: state => state.isNetworkConnected && state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectConnectivity, selectIsOnline } = connectivitySlice.selectors;
