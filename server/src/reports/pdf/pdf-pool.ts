import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { ApiException } from '../../errors/api.exception';
import { resolveWorkerPath } from '../../server-paths';
import type { PdfInput } from './render-report-pdf';

export const MAX_QUEUED_PDFS = 50;

/** Renders PDFs in a worker thread, because text layout and font subsetting are synchronous. */
@Injectable()
export class PdfPool implements OnApplicationShutdown {
  // The thread starts with the first report, and then stays alive to keep its fonts loaded.
  private readonly workers = new Piscina<PdfInput, Uint8Array>({
    filename: resolveWorkerPath('pdf-worker'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
  });

  async renderPdf(input: PdfInput): Promise<Uint8Array> {
    if (this.workers.queueSize >= MAX_QUEUED_PDFS) {
      throw new ApiException(
        'busy',
        `The PDF queue is full (${MAX_QUEUED_PDFS} reports). Retry later.`,
      );
    }
    return this.workers.run(input);
  }

  onApplicationShutdown(): Promise<void> {
    return this.workers.close();
  }
}
