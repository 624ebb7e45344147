import { ApiError, getApiErrorCode } from '../services';
import {
  type AppStore,
  deletionAcknowledged,
  type PendingDeletion,
  saveChanges,
  selectPendingDeletions,
} from '../store';
import type { ApiClient } from '../types/api';

async function sendDeletion(client: ApiClient, deletion: PendingDeletion): Promise<void> {
  try {
    await (deletion.kind === 'scan'
      ? client.deleteScan(deletion.valuationIdOrKey)
      : client.deleteDeviceData());
  } catch (error) {
    if (getApiErrorCode(error) !== 'not_found') {
      throw error;
    }
  }
}

/** The returned function resolves when the deletion queue is empty, in memory and in storage. */
export function createDeletionSender(client: ApiClient, store: AppStore): () => Promise<void> {
  const getNextDeletion = () => selectPendingDeletions(store.getState())[0];

  async function drainQueue(): Promise<void> {
    for (let deletion = getNextDeletion(); deletion; deletion = getNextDeletion()) {
      await sendDeletion(client, deletion);
      store.dispatch(deletionAcknowledged(deletion.id));
    }
    // A deletion left in storage is sent again on the next launch, and would remove newer data.
    if (!(await store.dispatch(saveChanges()))) {
      throw new ApiError('internal_error', 'Device storage rejected the pending writes');
    }
  }

  // Runs are serialized so that no deletion is in flight twice.
  let lastRun = Promise.resolve();
  return () => {
    lastRun = lastRun.then(drainQueue, drainQueue);
    return lastRun;
  };
}
