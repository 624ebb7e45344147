import { Module } from '@nestjs/common';
import { RatesModule } from '../rates/rates.module';
import { ListingsController } from './listings.controller';
import { ListingsService } from './listings.service';

@Module({
  imports: [RatesModule],
  controllers: [ListingsController],
  providers: [ListingsService],
})
export class ListingsModule {}
