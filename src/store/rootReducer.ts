import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './accountSlice';
import { collectionsSlice } from './collectionsSlice';
import { connectivitySlice } from './connectivitySlice';
import { deletionsSlice } from './deletionsSlice';
import { listingsSlice, rankingsSlice, reportsSlice } from './itemRecordSlices';
import { itemsSlice } from './itemsSlice';
import { profileSlice } from './profileSlice';
import { ratesSlice } from './ratesSlice';
import { storageSlice } from './storageSlice';

export const rootReducer = combineSlices(
  accountSlice,
  collectionsSlice,
  connectivitySlice,
  deletionsSlice,
  itemsSlice,
  listingsSlice,
  profileSlice,
  rankingsSlice,
  ratesSlice,
  reportsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
