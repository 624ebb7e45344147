import {
  catalogSuggestionsSchema,
  HEADERS,
  listingSchema,
  quotaSchema,
  rankingsSchema,
  rateTableSchema,
  reportSchema,
  valuationSchema,
} from '@tagworth/contract';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { getServerPath } from '../domain/serverPath';
import type { ApiClient, Backend, Caller, UploadOptions } from '../types/api';
import type { PhotoUpload } from '../types/device';
import { createHttpTransport } from './httpTransport';

const HEALTH_TIMEOUT_MS = 5_000;

const ignoredBodySchema = z.unknown().transform(() => undefined);

function createUploadConfig(
  url: string,
  photo: PhotoUpload,
  { idempotencyKey, signal, onProgress }: UploadOptions,
): AxiosRequestConfig {
  const data = new FormData();
  // React Native's FormData accepts a file descriptor where the DOM's type declares a Blob.
  data.append('photo', photo as Blob);
  return {
    method: 'POST',
    url,
    data,
    signal,
    headers: { [HEADERS.idempotencyKey]: idempotencyKey },
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  };
}

/** When the server is mounted under a base path, the paths that it returned already include it. */
function resolveUrl(baseUrl: string, path: string): string {
  const basePath = getServerPath(baseUrl);
  return baseUrl + (path.startsWith(`${basePath}/`) ? path.slice(basePath.length) : path);
}

function createHttpClient(baseUrl: string, getCaller: () => Caller): ApiClient {
  const sendRequest = createHttpTransport(baseUrl, getCaller);
  return {
    createValuation: (photo, options) =>
      sendRequest(createUploadConfig('/valuations', photo, options), valuationSchema),
    createDemoValuation: () =>
      sendRequest({ method: 'POST', url: '/valuations/demo' }, valuationSchema),
    addCloseUp: (valuationId, photo, options) =>
      sendRequest(
        createUploadConfig(`/valuations/${valuationId}/photos`, photo, options),
        valuationSchema,
      ),
    repriceValuation: data =>
      sendRequest({ method: 'POST', url: '/valuations/reprice', data }, valuationSchema),
    deleteScan: id =>
      sendRequest({ method: 'DELETE', url: `/valuations/${id}` }, ignoredBodySchema),
    createListing: data => sendRequest({ method: 'POST', url: '/listings', data }, listingSchema),
    rankMarketplaces: data =>
      sendRequest({ method: 'POST', url: '/rankings', data }, rankingsSchema),
    createReport: data => sendRequest({ method: 'POST', url: '/reports', data }, reportSchema),
    deleteDeviceData: () =>
      sendRequest({ method: 'DELETE', url: '/devices/me/reports' }, ignoredBodySchema),
    getQuota: () => sendRequest({ url: '/devices/me/quota' }, quotaSchema),
    getRates: () => sendRequest({ url: '/rates' }, rateTableSchema),
    searchCatalog: params => sendRequest({ url: '/catalog', params }, catalogSuggestionsSchema),
    checkHealth: () =>
      sendRequest({ url: '/health', timeout: HEALTH_TIMEOUT_MS }, ignoredBodySchema),
    resolveUrl: path => resolveUrl(baseUrl, path),
  };
}

export function createHttpBackend(baseUrl: string): Backend {
  const normalizedUrl = baseUrl.replace(/\/+$/, '');
  return {
    id: 'server',
    name: 'Tagworth server',
    createClient: getCaller => createHttpClient(normalizedUrl, getCaller),
  };
}
