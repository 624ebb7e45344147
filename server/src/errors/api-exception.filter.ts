import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionError } from '../database/connection-errors';
import { ApiException } from './api.exception';

const RETRY_AFTER_SECONDS = 5;

/** Converts every failure to the contract's `{ code, message }` body. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (response.closed || response.headersSent) {
      response.destroy();
      return;
    }

    const exception = convertToApiException(error);
    if (exception.status >= HttpStatus.INTERNAL_SERVER_ERROR && exception.cause) {
      this.logger.error(exception.cause);
    }
    if (exception.code === 'busy' && !response.hasHeader('Retry-After')) {
      response.setHeader('Retry-After', RETRY_AFTER_SECONDS);
    }
    response.status(exception.status).type('json').json(exception.createBody());
  }
}

function convertToApiException(error: unknown): ApiException {
  if (error instanceof ApiException) {
    return error;
  }
  if (isConnectionError(error)) {
    return new ApiException('busy', 'The database is unavailable. Retry later.', { cause: error });
  }
  if (!(error instanceof Error) || getHttpStatus(error) >= HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ApiException('internal_error', 'Internal server error.', { cause: error });
  }
  switch (getHttpStatus(error)) {
    case HttpStatus.NOT_FOUND:
      return new ApiException('not_found', 'No resource exists at this path.');
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiException('request_too_large', 'The request body exceeds the size limit.');
    default:
      return new ApiException('invalid_request', error.message);
  }
}

/** Nest throws `HttpException`; Express middleware throws errors with a `status` property. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'status' in error && typeof error.status === 'number'
    ? error.status
    : HttpStatus.INTERNAL_SERVER_ERROR;
}
