import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type RateTable, rateTableSchema } from '@tagworth/contract';
import { RatesService } from './rates.service';

@Controller('rates')
export class RatesController {
  constructor(private readonly ratesService: RatesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: rateTableSchema })
  getRates(): Promise<RateTable> {
    return this.ratesService.getTable();
  }
}
