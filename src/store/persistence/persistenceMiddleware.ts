import type { Middleware } from '@reduxjs/toolkit';
import { recordsLoaded } from '../actions';
import type { RootState } from '../rootReducer';
import type { AppDispatch, AppThunk, ThunkContext } from '../types';
import { saveStatusChanged } from '../storageSlice';
import { getRecordKey, SINGLETON_ID } from './recordKeys';
import type { TableName } from './tables';

type RecordsById = Record<string, object>;

function wrapSingleton(record: object | null): RecordsById {
  return record ? { [SINGLETON_ID]: record } : {};
}

const TABLE_SELECTORS: [TableName, (state: RootState) => RecordsById][] = [
  ['profile', state => wrapSingleton(state.profile)],
  ['entitlement', state => wrapSingleton(state.account.entitlement)],
  ['quota', state => wrapSingleton(state.account.quota)],
  ['rates', state => wrapSingleton(state.rates)],
  ['collections', state => state.collections.entities],
  ['deletions', state => state.deletions.entities],
  ['items', state => state.items.entities],
  ['listings', state => state.listings.entities],
  ['rankings', state => state.rankings.entities],
  ['reports', state => state.reports.entities],
];

/** Compares by reference. A removed record is returned as null. */
function findChangedRecords(previous: RecordsById, next: RecordsById): [string, object | null][] {
  if (previous === next) {
    return [];
  }
  const changedIds = Object.keys(next).filter(id => next[id] !== previous[id]);
  const removedIds = Object.keys(previous).filter(id => !(id in next));
  return [...changedIds, ...removedIds].map(id => [id, next[id] ?? null]);
}

/** Resolves to false when the storage rejects the changes; they stay queued for the next attempt. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { recordStorage }) => {
    const isSaved = await recordStorage.flushWrites().then(
      () => true,
      () => false,
    );
    const hasSaveFailed = !isSaved;
    if (getState().storage.hasSaveFailed !== hasSaveFailed) {
      dispatch(saveStatusChanged({ hasSaveFailed }));
    }
    return isSaved;
  };
}

/** Stores every record that an action adds, changes or removes. */
export function createPersistenceMiddleware({
  backendId,
  recordStorage,
}: ThunkContext): Middleware<object, RootState, AppDispatch> {
  return store => next => action => {
    if (recordsLoaded.match(action)) {
      return next(action);
    }
    const previousState = store.getState();
    const result = next(action);
    const nextState = store.getState();

    let hasChanges = false;
    for (const [table, selectRecords] of TABLE_SELECTORS) {
      const changes = findChangedRecords(selectRecords(previousState), selectRecords(nextState));
      for (const [recordId, record] of changes) {
        recordStorage.queueWrite(getRecordKey(backendId, table, recordId), record);
        hasChanges = true;
      }
    }
    if (hasChanges) {
      void store.dispatch(saveChanges());
    }
    return result;
  };
}
