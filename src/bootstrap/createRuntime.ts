import type { QueryClient } from '@tanstack/react-query';
import { v4 as createRandomUuid } from 'uuid';
import {
  deviceIdReplaced,
  type AppStore,
  createAppStore,
  INSTALLATION_KEY,
  loadDeferredRecords,
  loadInitialRecords,
  RecordStorage,
  selectIsPro,
  type TableRecord,
} from '../store';
import type { AppServices } from '../types/services';
import { connectApiClient, type ConnectedApiClient } from './connectApiClient';
import { createQueryClient } from './createQueryClient';

type Installation = TableRecord<'installation'>;

/** What `useServices` returns. */
export interface RuntimeServices extends AppServices {
  api: ConnectedApiClient;
  activeBackendId: string;
  /** Stores the choice and restarts the app on that backend's records. */
  switchBackend(backendId: string): Promise<void>;
}

/** The state and the clients for one backend. */
export interface Runtime {
  services: RuntimeServices;
  store: AppStore;
  queryClient: QueryClient;
  loadOlderItems(): Promise<void>;
}

async function saveInstallation(
  recordStorage: RecordStorage,
  installation: Installation,
): Promise<void> {
  recordStorage.queueWrite(INSTALLATION_KEY, installation);
  await recordStorage.flushWrites();
}

/** Creates the device ID on first launch, and replaces one that is unreadable. */
async function loadInstallation(
  recordStorage: RecordStorage,
  defaultBackendId: string,
): Promise<Installation & { isDeviceIdReplaced: boolean }> {
  const { records, unreadableCount } = await recordStorage.readRecords([
    { key: INSTALLATION_KEY, table: 'installation' },
  ]);
  const storedInstallation = records.installation?.[0];
  if (storedInstallation) {
    return { ...storedInstallation, isDeviceIdReplaced: false };
  }

  const installation = { deviceId: createRandomUuid(), backendId: defaultBackendId };
  await saveInstallation(recordStorage, installation);
  return { ...installation, isDeviceIdReplaced: unreadableCount > 0 };
}

/** Rejects when the device's storage fails. */
export async function createRuntime(
  services: AppServices,
  restartApp: () => void,
): Promise<Runtime> {
  const { backends, device } = services;
  const recordStorage = new RecordStorage(device.storage);
  const { deviceId, backendId, isDeviceIdReplaced } = await loadInstallation(
    recordStorage,
    backends[0].id,
  );
  const backend = backends.find(({ id }) => id === backendId) ?? backends[0];

  const store = createAppStore({ backendId: backend.id, device, recordStorage });
  const deferredAddresses = await store.dispatch(loadInitialRecords());
  if (isDeviceIdReplaced) {
    store.dispatch(deviceIdReplaced());
  }
  const client = backend.createClient(() => ({
    deviceId,
    isPro: selectIsPro(store.getState()),
    timeZone: device.getLocale().timeZone,
  }));

  return {
    store,
    queryClient: createQueryClient(),
    loadOlderItems: () => store.dispatch(loadDeferredRecords(deferredAddresses)),
    services: {
      ...services,
      api: connectApiClient(client, store),
      activeBackendId: backend.id,
      async switchBackend(nextBackendId) {
        await saveInstallation(recordStorage, { deviceId, backendId: nextBackendId });
        restartApp();
      },
    },
  };
}
