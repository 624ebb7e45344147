import { QueryClient } from '@tanstack/react-query';
import { getApiErrorCode } from '../services';

const MAX_BUSY_RETRIES = 2;

export function createQueryClient(): QueryClient {
  // In the default network mode, react-query pauses a call while offline and sends it on
  // reconnection. That would spend a scan without the user asking.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) =>
          getApiErrorCode(error) === 'busy' && failureCount < MAX_BUSY_RETRIES,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
