import { finished } from 'node:stream';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  PayloadTooLargeException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_PHOTO_BYTES } from '@tagworth/contract';
import type { Request, Response } from 'express';
import type { Observable } from 'rxjs';
import { ApiException } from '../errors/api.exception';

const MEBIBYTE = 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_BUFFERED_BYTES = 512 * MEBIBYTE;

const MulterInterceptor = FileInterceptor('photo', {
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 },
});

/** Buffers the `photo` part in memory, within a limit per request and one across all requests. */
@Injectable()
export class PhotoUploadInterceptor extends MulterInterceptor {
  private bufferedBytes = 0;

  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    this.reserveMemory(http.getRequest(), http.getResponse());
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException ? createPhotoTooLargeException() : error;
    }
  }

  private reserveMemory(request: Request, response: Response): void {
    const contentLength = Number(request.get('Content-Length') ?? MAX_PHOTO_BYTES);
    if (contentLength > MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES) {
      throw createPhotoTooLargeException();
    }
    if (this.bufferedBytes + contentLength > MAX_BUFFERED_BYTES) {
      throw new ApiException('busy', 'Too many uploads are in progress. Retry later.');
    }
    this.bufferedBytes += contentLength;
    finished(response, () => {
      this.bufferedBytes -= contentLength;
    });
  }
}

function createPhotoTooLargeException(): ApiException {
  return new ApiException(
    'photo_too_large',
    `The photo exceeds the limit of ${MAX_PHOTO_BYTES / MEBIBYTE} MB.`,
  );
}
