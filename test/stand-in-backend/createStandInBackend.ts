import { z } from 'zod';
import { ApiError } from '../../src/services/ApiError';
import type { ApiClient, Backend, UploadOptions } from '../../src/types/api';
import type { KeyValueStorage } from '../../src/types/device';
import { MEDIA_DATA_URIS } from './media';
import * as responses from './responses';

export const BACKEND_SCENARIO_KEY = 'dev/stand-in-backend/scenario';

/** `quota_exceeded` is the 429 response. */
export const BACKEND_SCENARIOS = [
  'success',
  'not_identified',
  'quota_exceeded',
  'timeout',
] as const;
export type BackendScenario = (typeof BACKEND_SCENARIOS)[number];

/**
 * A backend with fixed responses and no network access. The value in `storage` under
 * `BACKEND_SCENARIO_KEY` selects the outcome of photo uploads; without `storage` they all succeed.
 */
export function createStandInBackend(storage?: KeyValueStorage): Backend {
  async function readScenario(): Promise<BackendScenario> {
    const entries = await storage?.getMany([BACKEND_SCENARIO_KEY]);
    return z.enum(BACKEND_SCENARIOS).parse(entries?.[BACKEND_SCENARIO_KEY] ?? 'success');
  }

  async function simulateUpload({ signal, onProgress }: UploadOptions): Promise<void> {
    const scenario = await readScenario();
    if (signal.aborted) {
      throw new ApiError('canceled');
    }
    onProgress?.(1);
    if (scenario !== 'success') {
      throw new ApiError(scenario);
    }
  }

  const client: ApiClient = {
    async createValuation(_photo, options) {
      await simulateUpload(options);
      return responses.VALUATION;
    },
    async addCloseUp(_valuationId, _photo, options) {
      await simulateUpload(options);
      return responses.CLOSE_UP_VALUATION;
    },
    createDemoValuation: async () => responses.VALUATION,
    repriceValuation: async request => responses.createRepricedValuation(request),
    deleteScan: async () => {},
    createListing: async () => responses.LISTING,
    rankMarketplaces: async () => responses.RANKINGS,
    createReport: async () => responses.REPORT,
    deleteDeviceData: async () => {},
    getQuota: async () => responses.QUOTA,
    getRates: async () => responses.RATE_TABLE,
    searchCatalog: async () => responses.CATALOG_SUGGESTIONS,
    checkHealth: async () => {},
    resolveUrl: path => MEDIA_DATA_URIS[path] ?? `${responses.BASE_URL}${path}`,
  };

  return { id: 'stand-in', name: 'Stand-in', createClient: () => client };
}
