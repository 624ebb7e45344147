import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Identity, MAX_CLOSE_UPS_PER_SCAN, type Valuation } from '@tagworth/contract';
import { Catalog } from '../catalog/catalog';
import { FACT_PROFILES } from '../catalog/type-groups';
import { Clock } from '../config/clock';
import type { Identification, ItemIdentity } from '../identification/identification';
import { MediaStorage } from '../media/media-storage';
import { PriceEstimator } from '../pricing/price-estimate';
import { RatesService } from '../rates/rates.service';

/** A valuation as stored. The omitted fields are derived from its scan and its `ratesDate`. */
export type ValuationSnapshot = Omit<Valuation, 'remotePhotoUrl' | 'closeUpsLeft' | 'rates'>;

interface ValuationSource {
  snapshot: ValuationSnapshot;
  scan: { photoPath: string; closeUpCount: number };
}

@Injectable()
export class ValuationFactory {
  constructor(
    private readonly catalog: Catalog,
    private readonly priceEstimator: PriceEstimator,
    private readonly ratesService: RatesService,
    private readonly mediaStorage: MediaStorage,
    private readonly clock: Clock,
  ) {}

  async createSnapshot(identification: Identification, quantity = 1): Promise<ValuationSnapshot> {
    const { itemType, condition, sources, facts, alternatives } = identification;
    const [priceEstimate, rateTable] = await Promise.all([
      this.priceEstimator.estimatePrice({ identification, quantity, facts }),
      this.ratesService.getTable(),
    ]);
    return {
      id: randomUUID(),
      ...this.describeIdentity(identification),
      condition,
      quantity,
      sources,
      facts,
      alternatives: alternatives.map(alternative => this.describeIdentity(alternative)),
      ...FACT_PROFILES[this.catalog.getType(itemType).group],
      ...priceEstimate,
      ratesDate: rateTable.date,
      pricedAt: this.clock.getCurrentTime().toISOString(),
    };
  }

  async createResponse({ snapshot, scan }: ValuationSource): Promise<Valuation> {
    const { rates } = await this.ratesService.getTable(snapshot.ratesDate);
    return {
      ...snapshot,
      remotePhotoUrl: this.mediaStorage.getPublicUrl(scan.photoPath),
      closeUpsLeft: MAX_CLOSE_UPS_PER_SCAN - scan.closeUpCount,
      rates,
    };
  }

  private describeIdentity({ itemType, brand, model }: ItemIdentity): Identity {
    const { category, names } = this.catalog.getType(itemType);
    return { category, itemType, typeNames: names, brand, model };
  }
}
