import { errorBodySchema, HEADERS } from '@tagworth/contract';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Caller } from '../types/api';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Statuses that a reverse proxy returns while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

type SendRequest = <Body>(
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Body>,
) => Promise<Body>;

function convertToApiError(error: unknown): ApiError {
  if (axios.isCancel(error)) {
    return new ApiError('canceled');
  }
  if (!axios.isAxiosError(error)) {
    return new ApiError('internal_error', `Response violates the API contract: ${String(error)}`);
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', error.message);
  }
  const { data: body } = errorBodySchema.safeParse(error.response?.data);
  if (body) {
    return new ApiError(body.code, body.message, body.cause);
  }
  const isUnreachable = !error.response?.status || GATEWAY_STATUSES.includes(error.response.status);
  return new ApiError(isUnreachable ? 'unreachable' : 'internal_error', error.message);
}

/** The returned function adds the caller's headers, validates the response and rejects with an `ApiError`. */
export function createHttpTransport(baseUrl: string, getCaller: () => Caller): SendRequest {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async (config, responseSchema) => {
    const { deviceId, isPro, timeZone } = getCaller();
    const headers = {
      [HEADERS.deviceId]: deviceId,
      [HEADERS.timeZone]: timeZone,
      ...(isPro && { [HEADERS.isPro]: 'true' }),
      ...config.headers,
    };
    try {
      const response = await http.request<unknown>({ ...config, headers });
      return responseSchema.parse(response.data);
    } catch (error) {
      throw convertToApiError(error);
    }
  };
}
