import { createHash } from 'node:crypto';
import { HEADERS } from '@tagworth/contract';
import type { Request } from 'express';
import { z } from 'zod';
import { ApiException } from '../errors/api.exception';

/** The caller of a request. */
export interface Device {
  /** SHA-256 of the device ID. The ID is the only credential, so it is never stored or logged. */
  hash: string;
  /** The device's own claim; the server does not verify store receipts. */
  isPro: boolean;
  timeZone: string;
}

const deviceIdSchema = z.guid().toLowerCase();

export function parseDevice(request: Request): Device {
  const deviceId = deviceIdSchema.safeParse(request.get(HEADERS.deviceId));
  if (!deviceId.success) {
    throw new ApiException('invalid_request', `Header ${HEADERS.deviceId} must be a UUID.`);
  }
  return {
    hash: createHash('sha256').update(deviceId.data).digest('hex'),
    isPro: request.get(HEADERS.isPro) === 'true',
    timeZone: parseTimeZone(request.get(HEADERS.timeZone) || 'UTC'),
  };
}

function parseTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    // A phone can know a newer zone than this server does, and must still be able to scan.
    return 'UTC';
  }
}
