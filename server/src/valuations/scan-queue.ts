import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { ApiException } from '../errors/api.exception';

// Two at a time: one photo is decoded or stored while another is in inference.
const CONCURRENCY = 2;
/** Sized so that the last scan in the queue finishes within the app's 30-second timeout on two cores. */
export const MAX_QUEUED_SCANS = 24;

@Injectable()
export class ScanQueue {
  private readonly limit = pLimit(CONCURRENCY);

  /** Rejects with `busy` when the queue is full, and skips `task` when `signal` aborted in the meantime. */
  async enqueueTask<Result>(task: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    if (this.limit.activeCount + this.limit.pendingCount >= MAX_QUEUED_SCANS) {
      throw new ApiException(
        'busy',
        `The scan queue is full (${MAX_QUEUED_SCANS} scans). Retry later.`,
      );
    }
    return this.limit(() => {
      signal?.throwIfAborted();
      return task();
    });
  }
}
