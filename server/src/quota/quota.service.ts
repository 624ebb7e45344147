import { Injectable } from '@nestjs/common';
import { FREE_SCANS_PER_MONTH, type Quota } from '@tagworth/contract';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../config/clock';
import type { Device } from '../devices/device';
import { ApiException } from '../errors/api.exception';
import { type QuotaPeriod, resolveQuotaPeriod } from './quota-period';
import { QuotaPeriodEntity } from './quota-period.entity';

@Injectable()
export class QuotaService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getQuota(device: Device): Promise<Quota> {
    const { scansUsed, endsAt } = await this.getPeriod(this.dataSource.manager, device);
    return {
      scansUsed,
      scansLeft: Math.max(0, FREE_SCANS_PER_MONTH - scansUsed),
      resetsAt: endsAt.toISOString(),
    };
  }

  async assertScanAvailable(manager: EntityManager, device: Device): Promise<void> {
    if (device.isPro) {
      return;
    }
    const { scansUsed, endsAt } = await this.getPeriod(manager, device);
    if (scansUsed >= FREE_SCANS_PER_MONTH) {
      throw new ApiException(
        'quota_exceeded',
        `All ${FREE_SCANS_PER_MONTH} free scans are used until ${endsAt.toISOString()}.`,
      );
    }
  }

  /** `manager` must hold the device's lock, from `runWithDeviceLock`. */
  async countScan(manager: EntityManager, device: Device): Promise<void> {
    if (device.isPro) {
      return;
    }
    const period = await this.getPeriod(manager, device);
    await manager.upsert(
      QuotaPeriodEntity,
      { ...period, deviceHash: device.hash, scansUsed: period.scansUsed + 1 },
      ['deviceHash'],
    );
  }

  private async getPeriod(manager: EntityManager, device: Device): Promise<QuotaPeriod> {
    const storedPeriod = await manager.findOneBy(QuotaPeriodEntity, { deviceHash: device.hash });
    return resolveQuotaPeriod(storedPeriod, this.clock.getCurrentTime(), device.timeZone);
  }
}
