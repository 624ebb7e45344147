import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { z } from 'zod';
import type { Device } from '../devices/device';
import { runWithDeviceLock } from '../devices/device-lock';
import { MediaStorage } from '../media/media-storage';
import { ScanEntity } from './scan.entity';
import { findValuation } from './valuation-queries';

/** Deletes scans with their valuations and photos. Deleting a missing scan succeeds, so that a retry is safe. */
@Injectable()
export class ScanDeletionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly mediaStorage: MediaStorage,
  ) {}

  deleteScan(device: Device, valuationIdOrKey: string): Promise<void> {
    return runWithDeviceLock(this.dataSource, device, async manager => {
      const isUuid = z.guid().safeParse(valuationIdOrKey).success;
      const valuation = isUuid ? await findValuation(manager, { id: valuationIdOrKey }) : undefined;
      const filter = valuation ? { id: valuation.scan.id } : { idempotencyKey: valuationIdOrKey };
      await this.deleteDeviceScans(manager, device, filter);
    });
  }

  /** `manager` must hold the device's lock. Without `filter`, deletes all of the device's scans. */
  async deleteDeviceScans(
    manager: EntityManager,
    device: Device,
    filter: FindOptionsWhere<ScanEntity> = {},
  ): Promise<void> {
    const where = { ...filter, deviceHash: device.hash };
    const scans = await manager.findBy(ScanEntity, where);
    await manager.delete(ScanEntity, where);
    await this.mediaStorage.deleteFiles(scans.map(scan => scan.photoPath));
  }
}
