import { Module } from '@nestjs/common';
import { MarketPriceEstimator } from './market-price-estimator';
import { PriceEstimator } from './price-estimate';

@Module({
  providers: [{ provide: PriceEstimator, useClass: MarketPriceEstimator }],
  exports: [PriceEstimator],
})
export class PricingModule {}
