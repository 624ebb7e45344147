import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { createInitialProfile } from '../domain';
import { createPersistenceMiddleware } from './persistence/persistenceMiddleware';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch, ThunkContext } from './types';

export function createAppStore(context: ThunkContext) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { profile: createInitialProfile(context.device.getLocale()) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks traverse the whole state, thousands of items, on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(context)),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
