import type { ErrorCode, NotIdentifiedCause } from '@tagworth/contract';

/** The server's error codes, and the failures that produce no response. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'unreachable' | 'canceled';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Set for `not_identified`, when the server knows the cause. */
  readonly notIdentifiedCause: NotIdentifiedCause | undefined;

  constructor(code: ApiErrorCode, message: string = code, notIdentifiedCause?: NotIdentifiedCause) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.notIdentifiedCause = notIdentifiedCause;
  }
}

/** Maps any error that is not an `ApiError` to `internal_error`. */
export function getApiErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
