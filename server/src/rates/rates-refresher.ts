import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Settings } from '../config/settings';
import { BUNDLED_RATE_TABLE, parseRateFeed } from './rate-feed';
import { RatesService } from './rates.service';

const FETCH_TIMEOUT_MS = 10_000;

@Injectable()
export class RatesRefresher implements OnModuleInit {
  private readonly logger = new Logger(RatesRefresher.name);

  constructor(
    private readonly settings: Settings,
    private readonly ratesService: RatesService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.ratesService.addTable(BUNDLED_RATE_TABLE);
    await this.refreshRates();
  }

  @Cron(CronExpression.EVERY_DAY_AT_6AM, { timeZone: 'UTC' })
  async refreshRates(): Promise<void> {
    if (!this.settings.ratesUrl) {
      return;
    }
    try {
      const response = await fetch(this.settings.ratesUrl, {
        signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`HTTP status ${response.status}`);
      }
      await this.ratesService.addTable(parseRateFeed(await response.json()));
    } catch (error) {
      this.logger.warn(`Refresh from RATES_URL failed; the stored table stays in use. ${error}`);
    }
  }
}
