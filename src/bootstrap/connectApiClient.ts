import { getApiErrorCode } from '../services';
import { type AppStore, serverReachabilityChanged } from '../store';
import type { ApiClient } from '../types/api';
import { createDeletionSender } from './createDeletionSender';

export interface ConnectedApiClient extends Omit<ApiClient, 'deleteScan' | 'deleteDeviceData'> {
  sendPendingDeletions(): Promise<void>;
}

/** Reports the server's reachability to `store`, and sends queued deletions before every write. */
export function connectApiClient(client: ApiClient, store: AppStore): ConnectedApiClient {
  const sendPendingDeletions = createDeletionSender(client, store);

  function reportFailure(error: unknown): never {
    if (getApiErrorCode(error) === 'unreachable') {
      store.dispatch(serverReachabilityChanged(false));
    }
    throw error;
  }

  async function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    const result = await request.catch(reportFailure);
    store.dispatch(serverReachabilityChanged(true));
    return result;
  }

  function sendWrite<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return trackRequest(sendPendingDeletions().then(sendRequest));
  }

  return {
    createValuation: (...args) => sendWrite(() => client.createValuation(...args)),
    addCloseUp: (...args) => sendWrite(() => client.addCloseUp(...args)),
    repriceValuation: request => sendWrite(() => client.repriceValuation(request)),
    createReport: request => sendWrite(() => client.createReport(request)),
    createDemoValuation: () => trackRequest(client.createDemoValuation()),
    createListing: request => trackRequest(client.createListing(request)),
    rankMarketplaces: request => trackRequest(client.rankMarketplaces(request)),
    getQuota: () => trackRequest(client.getQuota()),
    getRates: () => trackRequest(client.getRates()),
    searchCatalog: query => trackRequest(client.searchCatalog(query)),
    checkHealth: () => trackRequest(client.checkHealth()),
    resolveUrl: path => client.resolveUrl(path),
    sendPendingDeletions: () => sendPendingDeletions().catch(reportFailure),
  };
}
