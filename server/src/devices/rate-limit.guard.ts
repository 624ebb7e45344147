import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { ApiException } from '../errors/api.exception';
import type { DeviceRequest } from './device.guard';

/** Per route and per device, or per IP address on public routes. */
export const MAX_REQUESTS_PER_MINUTE = 3_000;

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(request: DeviceRequest): Promise<string> {
    return request.device?.hash ?? super.getTracker(request);
  }

  /** Responds with 503 instead of 429, which would open the app's paywall. */
  protected override async throwThrottlingException(): Promise<void> {
    throw new ApiException(
      'busy',
      `Rate limit of ${MAX_REQUESTS_PER_MINUTE} requests per minute exceeded.`,
    );
  }
}
