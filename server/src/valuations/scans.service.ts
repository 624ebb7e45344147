import { Injectable } from '@nestjs/common';
import { MAX_CLOSE_UPS_PER_SCAN, type Valuation } from '@tagworth/contract';
import { DataSource, type EntityManager } from 'typeorm';
import type { Device } from '../devices/device';
import { runWithDeviceLock } from '../devices/device-lock';
import { PhotoIdentifier } from '../identification/identification';
import { decodePhoto, encodeJpeg } from '../media/decode-photo';
import { DEMO_PHOTO_PATH, readDemoPhoto } from '../media/demo-photo';
import { MediaStorage } from '../media/media-storage';
import { QuotaService } from '../quota/quota.service';
import { createPhotoAssessment } from './photo-assessment';
import type { PhotoUpload } from './photo-upload';
import { requireIdentification } from './require-identification';
import { ScanQueue } from './scan-queue';
import { ScanEntity } from './scan.entity';
import { ValuationFactory } from './valuation-factory';
import { findValuation } from './valuation-queries';
import { ValuationEntity } from './valuation.entity';

type AnalyzedPhoto = Pick<ValuationEntity, 'identification' | 'snapshot'> & { jpeg: Buffer };

/** Turns a photo into its first valuation. */
@Injectable()
export class ScansService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly scanQueue: ScanQueue,
    private readonly photoIdentifier: PhotoIdentifier,
    private readonly valuationFactory: ValuationFactory,
    private readonly quotaService: QuotaService,
    private readonly mediaStorage: MediaStorage,
  ) {}

  async scanPhoto(device: Device, upload: PhotoUpload): Promise<Valuation> {
    // Checked here to skip needless inference, and again before storing, since nothing is reserved.
    const replayedValuation = await runWithDeviceLock(this.dataSource, device, manager =>
      this.findReplayOrAssertQuota(manager, device, upload),
    );
    if (replayedValuation) {
      return this.valuationFactory.createResponse(replayedValuation);
    }

    const analyzedPhoto = await this.analyzePhoto(upload.fileContent, upload.signal);
    const valuation = await runWithDeviceLock(this.dataSource, device, async manager => {
      upload.signal.throwIfAborted();
      return (
        (await this.findReplayOrAssertQuota(manager, device, upload)) ??
        this.storeScan(manager, device, upload, analyzedPhoto)
      );
    });
    return this.valuationFactory.createResponse(valuation);
  }

  async scanDemoPhoto(): Promise<Valuation> {
    const { snapshot } = await this.analyzePhoto(await readDemoPhoto());
    // The demo is not stored, so it cannot take close-ups.
    const scan = { photoPath: DEMO_PHOTO_PATH, closeUpCount: MAX_CLOSE_UPS_PER_SCAN };
    return this.valuationFactory.createResponse({ snapshot, scan });
  }

  private analyzePhoto(fileContent: Buffer, signal?: AbortSignal): Promise<AnalyzedPhoto> {
    return this.scanQueue.enqueueTask(async () => {
      const image = await decodePhoto(fileContent);
      const [result, jpeg] = await Promise.all([
        this.photoIdentifier.identifyItem(image, signal),
        encodeJpeg(image),
      ]);
      const identification = requireIdentification(result);
      return {
        identification,
        jpeg,
        snapshot: await this.valuationFactory.createSnapshot(identification),
      };
    }, signal);
  }

  /** A replay is free, so the quota applies only when the idempotency key is new. */
  private async findReplayOrAssertQuota(
    manager: EntityManager,
    device: Device,
    { idempotencyKey }: PhotoUpload,
  ): Promise<ValuationEntity | undefined> {
    const scan =
      idempotencyKey &&
      (await manager.findOneBy(ScanEntity, { deviceHash: device.hash, idempotencyKey }));
    if (scan) {
      return findValuation(manager, { id: scan.id });
    }
    await this.quotaService.assertScanAvailable(manager, device);
    return undefined;
  }

  private async storeScan(
    manager: EntityManager,
    device: Device,
    { idempotencyKey }: PhotoUpload,
    { identification, snapshot, jpeg }: AnalyzedPhoto,
  ): Promise<ValuationEntity> {
    const photoPath = this.mediaStorage.createPath('jpg');
    const scan: ScanEntity = {
      id: snapshot.id,
      deviceHash: device.hash,
      idempotencyKey,
      photoPath,
      closeUpCount: 0,
    };
    const valuation: ValuationEntity = {
      id: snapshot.id,
      scan,
      idempotencyKey: null,
      identification,
      snapshot,
      photoAssessment: createPhotoAssessment(snapshot),
    };
    await this.quotaService.countScan(manager, device);
    await manager.insert(ScanEntity, scan);
    await manager.insert(ValuationEntity, valuation);
    // Written last: a failed write rolls back the count, and a failed insert leaves no file.
    await this.mediaStorage.writeFile(photoPath, jpeg);
    return valuation;
  }
}
