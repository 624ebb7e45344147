export * from './ApiError';
export * from './httpBackend';
export { REQUEST_TIMEOUT_MS } from './httpTransport';
