import { createDraft, createInitialProfile, getCloseUpPhotoName, type SavedItem } from '../domain';
import { allDataDeleted, itemDeleted } from './actions';
import { itemAdded, selectItemById } from './itemsSlice';
import { saveChanges } from './persistence/persistenceMiddleware';
import { isBackupKey, parseRecordKeys } from './persistence/recordKeys';
import type { AppThunk } from './types';

/** Copies the photo at `sourceUri` into the app's directory. Rejects when the copy fails. */
export function saveDraft(sourceUri: string): AppThunk<Promise<SavedItem>> {
  return async (dispatch, _getState, { device }) => {
    const draft = createDraft();
    await device.photoStore.savePhoto(sourceUri, draft.photoName);
    dispatch(itemAdded(draft));
    await dispatch(saveChanges());
    return draft;
  };
}

/** Deletes an item or a draft with its photo, and queues the deletion of its scan on the server. */
export function deleteItem(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const item = selectItemById(getState(), itemId);
    if (!item) {
      return;
    }
    dispatch(itemDeleted(item));
    // A record that is still stored reappears on the next launch, and then needs its photo.
    if (await dispatch(saveChanges())) {
      await device.photoStore.deletePhoto(item.photoName);
      await device.photoStore.deletePhoto(getCloseUpPhotoName(itemId));
    }
  };
}

/**
 * Resets the app to onboarding and queues the deletion of the device's data on the server.
 * The device ID, the quota, the entitlement and the rate table are kept.
 */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backendId, device, recordStorage }) => {
    // The stored keys include the records that are unreadable or not loaded yet.
    const addresses = parseRecordKeys(await device.storage.getAllKeys(), backendId);
    addresses
      .filter(({ table, itemId }) => itemId !== null || table === 'collections')
      .forEach(({ key }) => recordStorage.queueWrite(key, null));
    dispatch(allDataDeleted(createInitialProfile(device.getLocale())));
    await dispatch(saveChanges());

    // Listed after the save, because resetting an unreadable profile creates a backup.
    const backupKeys = (await device.storage.getAllKeys()).filter(isBackupKey);
    backupKeys.forEach(key => recordStorage.queueWrite(key, null));
    await Promise.all([
      dispatch(saveChanges()),
      device.fileCache.deleteAllFiles(),
      device.photoStore.deleteAllPhotos(),
    ]);
  };
}
