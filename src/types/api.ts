import type {
  CatalogQuery,
  CatalogSuggestions,
  Listing,
  ListingRequest,
  Quota,
  RankingRequest,
  Rankings,
  RateTable,
  Report,
  ReportRequest,
  RepriceRequest,
  Valuation,
} from '@tagworth/contract';
import type { PhotoUpload } from './device';

/** Sent as headers with every request. */
export interface Caller {
  deviceId: string;
  isPro: boolean;
  timeZone: string;
}

export interface UploadOptions {
  /** A retry with the same key returns the stored valuation and counts no scan. */
  idempotencyKey: string;
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Every method that calls the backend rejects with an `ApiError`. */
export interface ApiClient {
  createValuation(photo: PhotoUpload, options: UploadOptions): Promise<Valuation>;
  createDemoValuation(): Promise<Valuation>;
  addCloseUp(valuationId: string, photo: PhotoUpload, options: UploadOptions): Promise<Valuation>;
  repriceValuation(request: RepriceRequest): Promise<Valuation>;
  /** Accepts the ID of any valuation of the scan, or its draft's idempotency key. */
  deleteScan(valuationIdOrKey: string): Promise<void>;
  createListing(request: ListingRequest): Promise<Listing>;
  rankMarketplaces(request: RankingRequest): Promise<Rankings>;
  createReport(request: ReportRequest): Promise<Report>;
  deleteDeviceData(): Promise<void>;
  getQuota(): Promise<Quota>;
  getRates(): Promise<RateTable>;
  searchCatalog(query: CatalogQuery): Promise<CatalogSuggestions>;
  checkHealth(): Promise<void>;
  /** Records store server paths, so that they survive a change of the server's address. */
  resolveUrl(path: string): string;
}

export interface Backend {
  /** Namespaces this backend's records in device storage. */
  id: string;
  /** Shown in Settings when an entry point injects more than one backend. */
  name: string;
  createClient(getCaller: () => Caller): ApiClient;
}
