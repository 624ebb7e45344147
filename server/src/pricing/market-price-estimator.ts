import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Catalog } from '../catalog/catalog';
import { Clock } from '../config/clock';
import { createCatalogMatchers } from '../market/catalog-matchers';
import { readGuide } from '../market/guide/guide-file';
import { formatMonth } from '../market/guide/price-guide';
import { addImportedSources, getMarketRevision } from '../market/store/imported-sources';
import { ItemPricer } from './item-pricer';
import type { ItemResolver } from './item-resolver';
import { MarketEvidence } from './market-evidence';
import { type PriceEstimate, PriceEstimator, type PriceQuery } from './price-estimate';

/** Prices from the bundled guide and the records that have been imported up to this moment. */
@Injectable()
export class MarketPriceEstimator extends PriceEstimator implements OnModuleInit {
  private readonly bundledGuide = readGuide();
  private readonly itemResolver: ItemResolver;
  private cached?: { revision: number; pricer: Promise<ItemPricer> };

  constructor(
    catalog: Catalog,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {
    super();
    this.itemResolver = createCatalogMatchers(catalog).itemResolver;
  }

  async onModuleInit(): Promise<void> {
    await this.getCurrentPricer();
  }

  async estimatePrice(query: PriceQuery): Promise<PriceEstimate> {
    const pricer = await this.getCurrentPricer();
    return pricer.priceItem(query, formatMonth(this.clock.getCurrentTime()));
  }

  /** Checks the revision on every call, because another process does the importing. */
  private async getCurrentPricer(): Promise<ItemPricer> {
    const revision = await getMarketRevision(this.dataSource.manager);
    if (this.cached?.revision !== revision) {
      this.cached = { revision, pricer: this.loadPricer() };
    }
    try {
      return await this.cached.pricer;
    } catch (error) {
      this.cached = undefined;
      throw error;
    }
  }

  private async loadPricer(): Promise<ItemPricer> {
    const guide = await addImportedSources(this.dataSource.manager, this.bundledGuide);
    return new ItemPricer(this.itemResolver, new MarketEvidence(guide));
  }
}
