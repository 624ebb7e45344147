import { finished } from 'node:stream';
import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiHeader } from '@nestjs/swagger';
import { HEADERS } from '@tagworth/contract';
import type { Request, Response } from 'express';
import { ApiException } from '../errors/api.exception';
import { PhotoUploadInterceptor } from './photo-upload.interceptor';

export const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

export interface PhotoUpload {
  fileContent: Buffer;
  idempotencyKey: string | null;
  /** Aborts when the client disconnects before the response is sent. */
  signal: AbortSignal;
}

export function AcceptsPhoto(): MethodDecorator {
  return applyDecorators(
    UseInterceptors(PhotoUploadInterceptor),
    ApiConsumes('multipart/form-data'),
    ApiHeader({ name: HEADERS.idempotencyKey, required: false }),
    ApiBody({
      schema: {
        type: 'object',
        required: ['photo'],
        properties: { photo: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

export const UploadedPhoto = createParamDecorator(
  (_data: unknown, context: ExecutionContext): PhotoUpload => {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    if (!request.file) {
      throw new ApiException('invalid_request', 'Expected a multipart file part named "photo".');
    }
    const idempotencyKey = request.get(HEADERS.idempotencyKey) || null;
    if (idempotencyKey && idempotencyKey.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
      throw new ApiException(
        'invalid_request',
        `Header ${HEADERS.idempotencyKey} exceeds ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`,
      );
    }
    return {
      fileContent: request.file.buffer,
      idempotencyKey,
      signal: createDisconnectSignal(http.getResponse()),
    };
  },
);

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  finished(response, prematureCloseError => {
    if (prematureCloseError) {
      controller.abort();
    }
  });
  return controller.signal;
}
