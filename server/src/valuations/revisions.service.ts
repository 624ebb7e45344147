import { Injectable } from '@nestjs/common';
import { MAX_CLOSE_UPS_PER_SCAN, type RepriceRequest, type Valuation } from '@tagworth/contract';
import { DataSource, type EntityManager } from 'typeorm';
import { Catalog } from '../catalog/catalog';
import type { Device } from '../devices/device';
import { runWithDeviceLock } from '../devices/device-lock';
import { ApiException } from '../errors/api.exception';
import { type Identification, PhotoIdentifier } from '../identification/identification';
import { decodePhoto } from '../media/decode-photo';
import { applySellerEdits } from './apply-seller-edits';
import { updatePhotoAssessment } from './photo-assessment';
import type { PhotoUpload } from './photo-upload';
import { requireIdentification } from './require-identification';
import { ScanQueue } from './scan-queue';
import { ScanEntity } from './scan.entity';
import { ValuationFactory } from './valuation-factory';
import { findValuation, getOwnedValuation } from './valuation-queries';
import { ValuationEntity } from './valuation.entity';

/** Derives further valuations of a scan, from the seller's edits or a close-up. Neither counts a scan. */
@Injectable()
export class RevisionsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly catalog: Catalog,
    private readonly scanQueue: ScanQueue,
    private readonly photoIdentifier: PhotoIdentifier,
    private readonly valuationFactory: ValuationFactory,
  ) {}

  async repriceValuation(device: Device, request: RepriceRequest): Promise<Valuation> {
    const previous = await getOwnedValuation(this.dataSource.manager, device, request.valuationId);
    const identification = this.replaceRemovedTypes(
      applySellerEdits(this.catalog, previous.identification, request),
      previous,
    );
    const snapshot = await this.valuationFactory.createSnapshot(
      identification,
      request.quantity ?? previous.snapshot.quantity,
    );

    const valuation = {
      ...previous,
      id: snapshot.id,
      idempotencyKey: null,
      identification,
      snapshot,
    };
    try {
      await this.dataSource.manager.insert(ValuationEntity, valuation);
    } catch (error) {
      // Responds 404 when the cause is that the scan was deleted since it was read.
      await getOwnedValuation(this.dataSource.manager, device, previous.id);
      throw error;
    }
    return this.valuationFactory.createResponse(valuation);
  }

  /** The close-up is read and discarded; only the scan's own photo is stored. */
  async addCloseUp(device: Device, valuationId: string, upload: PhotoUpload): Promise<Valuation> {
    const { fileContent, idempotencyKey, signal } = upload;
    const previous = await getOwnedValuation(this.dataSource.manager, device, valuationId);
    const replayedValuation = await findReplayOrAssertLimit(
      this.dataSource.manager,
      previous.scan,
      idempotencyKey,
    );
    if (replayedValuation) {
      return this.valuationFactory.createResponse(replayedValuation);
    }

    const identification = await this.scanQueue.enqueueTask(async () => {
      const image = await decodePhoto(fileContent);
      const current = this.replaceRemovedTypes(previous.identification, previous);
      return requireIdentification(
        await this.photoIdentifier.refineFromCloseUp(image, current, signal),
      );
    }, signal);
    const snapshot = await this.valuationFactory.createSnapshot(
      identification,
      previous.snapshot.quantity,
    );
    const photoAssessment = updatePhotoAssessment(previous.photoAssessment, snapshot);

    const valuation = await runWithDeviceLock(this.dataSource, device, async manager => {
      const { scan } = await getOwnedValuation(manager, device, valuationId);
      return (
        (await findReplayOrAssertLimit(manager, scan, idempotencyKey)) ??
        storeCloseUp(manager, {
          id: snapshot.id,
          scan,
          idempotencyKey,
          identification,
          snapshot,
          photoAssessment,
        })
      );
    });
    return this.valuationFactory.createResponse(valuation);
  }

  /** A stored identification can name types that a later catalog dropped. */
  private replaceRemovedTypes(
    identification: Identification,
    { snapshot }: ValuationEntity,
  ): Identification {
    return {
      ...identification,
      itemType: this.catalog.resolveType(identification.itemType, snapshot.category).id,
      alternatives: identification.alternatives.filter(({ itemType }) =>
        this.catalog.findType(itemType),
      ),
    };
  }
}

async function findReplayOrAssertLimit(
  manager: EntityManager,
  scan: ScanEntity,
  idempotencyKey: string | null,
): Promise<ValuationEntity | undefined> {
  const replayedValuation = idempotencyKey
    ? await findValuation(manager, { scan: { id: scan.id }, idempotencyKey })
    : undefined;
  if (!replayedValuation && scan.closeUpCount >= MAX_CLOSE_UPS_PER_SCAN) {
    throw new ApiException(
      'invalid_request',
      `A scan takes at most ${MAX_CLOSE_UPS_PER_SCAN} close-ups.`,
    );
  }
  return replayedValuation;
}

async function storeCloseUp(
  manager: EntityManager,
  valuation: ValuationEntity,
): Promise<ValuationEntity> {
  const closeUpCount = valuation.scan.closeUpCount + 1;
  await manager.update(ScanEntity, { id: valuation.scan.id }, { closeUpCount });
  await manager.insert(ValuationEntity, valuation);
  return { ...valuation, scan: { ...valuation.scan, closeUpCount } };
}
