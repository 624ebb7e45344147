import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { type Quota, quotaSchema } from '@tagworth/contract';
import type { Device } from '../devices/device';
import { CurrentDevice } from '../devices/device.guard';
import { QuotaService } from './quota.service';

@Controller('devices/me/quota')
export class QuotaController {
  constructor(private readonly quotaService: QuotaService) {}

  @Get()
  @ApiOkResponse({ standardSchema: quotaSchema })
  getQuota(@CurrentDevice() device: Device): Promise<Quota> {
    return this.quotaService.getQuota(device);
  }
}
