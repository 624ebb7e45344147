import { recordsLoaded } from '../actions';
import type { AppThunk } from '../types';
import { parseRecordKeys, type RecordAddress } from './recordKeys';

/** Enough for Home and the first screens of the Items list. */
export const INITIAL_ITEM_COUNT = 30;

function getNewestItemIds(addresses: RecordAddress[]): Set<string | null> {
  const itemIds = addresses.filter(({ table }) => table === 'items').map(({ itemId }) => itemId);
  return new Set(itemIds.sort().slice(-INITIAL_ITEM_COUNT));
}

/**
 * Loads the settings and the newest items, so that start-up time does not depend on the item count.
 * An item is always loaded together with its listings, ranking and reports.
 * Resolves to the addresses to pass to `loadDeferredRecords` after the first render.
 */
export function loadInitialRecords(): AppThunk<Promise<RecordAddress[]>> {
  return async (dispatch, _getState, { backendId, device, recordStorage }) => {
    const addresses = parseRecordKeys(await device.storage.getAllKeys(), backendId);
    const newestItemIds = getNewestItemIds(addresses);
    const isInitial = ({ itemId }: RecordAddress) => itemId === null || newestItemIds.has(itemId);
    const deferredAddresses = addresses.filter(address => !isInitial(address));

    const result = await recordStorage.readRecords(addresses.filter(isInitial));
    dispatch(recordsLoaded({ ...result, isComplete: deferredAddresses.length === 0 }));
    return deferredAddresses;
  };
}

export function loadDeferredRecords(addresses: RecordAddress[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordStorage }) => {
    const result = await recordStorage
      .readRecords(addresses)
      .catch(() => ({ records: {}, unreadableCount: addresses.length }));
    // "Delete all data" during the read completes the load, and the result must then be discarded.
    if (!getState().storage.isLoadComplete) {
      dispatch(recordsLoaded({ ...result, isComplete: true }));
    }
  };
}
