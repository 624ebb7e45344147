import type { Valuation } from '@tagworth/contract';
import { createLocalBilling } from '../../dev/billing/createLocalBilling';
import { createRuntime } from '../../src/bootstrap/createRuntime';
import { createDraft, createSavedValuation, type PricedItem } from '../../src/domain';
import type { ApiClient, Caller } from '../../src/types/api';
import type { DeviceLocale } from '../../src/types/device';
import type { AppServices } from '../../src/types/services';
import { createStandInBackend } from '../stand-in-backend';
import { VALUATION } from '../stand-in-backend/responses';
import { createFakeDevice } from './createFakeDevice';

/** The fake device, local billing, and `api`: the stand-in backend's client with every method mocked. */
export function createTestServices(locale?: Partial<DeviceLocale>) {
  const device = createFakeDevice(locale);
  const standInClient = createStandInBackend().createClient(jest.fn());
  const api = Object.fromEntries(
    Object.entries(standInClient).map(([name, method]) => [name, jest.fn(method)]),
  ) as jest.Mocked<ApiClient>;
  const createClient = jest.fn<ApiClient, [() => Caller]>(() => api);

  return {
    api,
    device,
    billing: createLocalBilling(device.storage),
    backends: [{ id: 'test', name: 'Test', createClient }] as AppServices['backends'],
    /** Returns the header values of the most recently started app. */
    getCaller: () => createClient.mock.lastCall![0](),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Starts the store and the API client without rendering. Call it again to simulate a restart. */
export async function startRuntime(services: AppServices) {
  const runtime = await createRuntime(services, jest.fn());
  await runtime.loadOlderItems();
  return runtime;
}

export function createPricedItem(
  valuation: Partial<Valuation> = {},
  item: Partial<PricedItem> = {},
): PricedItem {
  const savedValuation = createSavedValuation({ ...VALUATION, ...valuation });
  return { ...createDraft(), valuation: savedValuation, facts: savedValuation.facts, ...item };
}
