import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import {
  type Report,
  type ReportRequest,
  reportRequestSchema,
  reportSchema,
} from '@tagworth/contract';
import type { Device } from '../devices/device';
import { CurrentDevice } from '../devices/device.guard';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reportsService: ReportsService) {}

  @Post('reports')
  @ApiCreatedResponse({ standardSchema: reportSchema })
  createReport(
    @CurrentDevice() device: Device,
    @Body({ schema: reportRequestSchema }) request: ReportRequest,
  ): Promise<Report> {
    return this.reportsService.createReport(device, request);
  }

  @Delete('devices/me/reports')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteDeviceData(@CurrentDevice() device: Device): Promise<void> {
    return this.reportsService.deleteDeviceData(device);
  }
}
