import { Module } from '@nestjs/common';
import { RatesRefresher } from './rates-refresher';
import { RatesController } from './rates.controller';
import { RatesService } from './rates.service';

@Module({
  controllers: [RatesController],
  providers: [RatesService, RatesRefresher],
  exports: [RatesService],
})
export class RatesModule {}
