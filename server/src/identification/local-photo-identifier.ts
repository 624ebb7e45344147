import type { OnApplicationShutdown } from '@nestjs/common';
import type { Catalog } from '../catalog/catalog';
import { readCoefficients } from './decision/coefficients';
import { identifyFromEvidence } from './decision/identify-from-evidence';
import { refineIdentification } from './decision/refine-identification';
import { EvidenceCollector, type PhotoEvidence } from './evidence/evidence-collector';
import {
  type Identification,
  type IdentificationResult,
  PhotoIdentifier,
  type RgbImage,
} from './identification';
import type { InferencePool } from './inference-pool';

/** Identifies items with the models that run inside this process. */
export class LocalPhotoIdentifier extends PhotoIdentifier implements OnApplicationShutdown {
  private readonly coefficients = readCoefficients();
  private readonly collector: EvidenceCollector;

  constructor(
    private readonly pool: InferencePool,
    catalog: Catalog,
  ) {
    super();
    this.collector = new EvidenceCollector(catalog);
  }

  async identifyItem(image: RgbImage, signal?: AbortSignal): Promise<IdentificationResult> {
    return identifyFromEvidence(await this.collectEvidence(image, signal), this.coefficients);
  }

  async refineFromCloseUp(
    image: RgbImage,
    previous: Identification,
    signal?: AbortSignal,
  ): Promise<IdentificationResult> {
    const evidence = await this.collectEvidence(image, signal);
    return refineIdentification(previous, evidence, this.coefficients);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.close();
  }

  // The signal is not passed to the pool: Piscina aborts a task by terminating its worker.
  private async collectEvidence(image: RgbImage, signal?: AbortSignal): Promise<PhotoEvidence> {
    signal?.throwIfAborted();
    const observation = await this.pool.observePhoto(image);
    signal?.throwIfAborted();
    return this.collector.collectEvidence(observation);
  }
}
