import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { DeviceServices } from '../types/device';
import type { RecordStorage } from './persistence/RecordStorage';
import type { RootState } from './rootReducer';

export interface ThunkContext {
  backendId: string;
  device: DeviceServices;
  recordStorage: RecordStorage;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
