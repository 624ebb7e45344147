import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { DeviceGuard } from './device.guard';
import { MAX_REQUESTS_PER_MINUTE, RateLimitGuard } from './rate-limit.guard';

@Module({
  imports: [ThrottlerModule.forRoot([{ ttl: minutes(1), limit: MAX_REQUESTS_PER_MINUTE }])],
  // Guards run in this order; the rate limit keys on the device that the first one parsed.
  providers: [
    { provide: APP_GUARD, useClass: DeviceGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class DevicesModule {}
