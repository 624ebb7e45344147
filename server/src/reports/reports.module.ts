import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { RatesModule } from '../rates/rates.module';
import { ValuationsModule } from '../valuations/valuations.module';
import { PdfPool } from './pdf/pdf-pool';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';
import { VerifyController } from './verify.controller';

@Module({
  imports: [MediaModule, RatesModule, ValuationsModule],
  controllers: [ReportsController, VerifyController],
  providers: [PdfPool, ReportsService],
})
export class ReportsModule {}
