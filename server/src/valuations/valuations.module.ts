import { Module } from '@nestjs/common';
import { IdentificationModule } from '../identification/identification.module';
import { MediaModule } from '../media/media.module';
import { PricingModule } from '../pricing/pricing.module';
import { QuotaModule } from '../quota/quota.module';
import { RatesModule } from '../rates/rates.module';
import { RevisionsService } from './revisions.service';
import { ScanDeletionService } from './scan-deletion.service';
import { ScanQueue } from './scan-queue';
import { ScansService } from './scans.service';
import { ValuationFactory } from './valuation-factory';
import { ValuationsController } from './valuations.controller';

@Module({
  imports: [IdentificationModule, MediaModule, PricingModule, QuotaModule, RatesModule],
  controllers: [ValuationsController],
  providers: [RevisionsService, ScanDeletionService, ScanQueue, ScansService, ValuationFactory],
  exports: [ScanDeletionService],
})
export class ValuationsModule {}
