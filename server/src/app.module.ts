import { type DynamicModule, Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { CatalogModule } from './catalog/catalog.module';
import { ConfigModule } from './config/config.module';
import type { Settings } from './config/settings';
import { DatabaseModule } from './database/database.module';
import { DevicesModule } from './devices/devices.module';
import { HealthController } from './health/health.controller';
import { ListingsModule } from './listings/listings.module';
import { QuotaModule } from './quota/quota.module';
import { RankingsModule } from './rankings/rankings.module';
import { RatesModule } from './rates/rates.module';
import { ReportsModule } from './reports/reports.module';
import { ValuationsModule } from './valuations/valuations.module';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    CatalogModule,
    DatabaseModule,
    DevicesModule,
    ListingsModule,
    QuotaModule,
    RankingsModule,
    RatesModule,
    ReportsModule,
    ValuationsModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static forRoot(settings: Settings): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.forRoot(settings)] };
  }
}
