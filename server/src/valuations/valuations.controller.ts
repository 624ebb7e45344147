import { Body, Controller, Delete, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import {
  createTextSchema,
  type RepriceRequest,
  repriceRequestSchema,
  type Valuation,
  valuationSchema,
} from '@tagworth/contract';
import { z } from 'zod';
import type { Device } from '../devices/device';
import { CurrentDevice } from '../devices/device.guard';
import {
  AcceptsPhoto,
  MAX_IDEMPOTENCY_KEY_LENGTH,
  type PhotoUpload,
  UploadedPhoto,
} from './photo-upload';
import { RevisionsService } from './revisions.service';
import { ScanDeletionService } from './scan-deletion.service';
import { ScansService } from './scans.service';

@Controller('valuations')
export class ValuationsController {
  constructor(
    private readonly scansService: ScansService,
    private readonly revisionsService: RevisionsService,
    private readonly scanDeletionService: ScanDeletionService,
  ) {}

  @Post()
  @AcceptsPhoto()
  @ApiCreatedResponse({ standardSchema: valuationSchema })
  scanPhoto(
    @CurrentDevice() device: Device,
    @UploadedPhoto() upload: PhotoUpload,
  ): Promise<Valuation> {
    return this.scansService.scanPhoto(device, upload);
  }

  @Post('demo')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: valuationSchema })
  scanDemoPhoto(): Promise<Valuation> {
    return this.scansService.scanDemoPhoto();
  }

  @Post('reprice')
  @ApiCreatedResponse({ standardSchema: valuationSchema })
  repriceValuation(
    @CurrentDevice() device: Device,
    @Body({ schema: repriceRequestSchema }) request: RepriceRequest,
  ): Promise<Valuation> {
    return this.revisionsService.repriceValuation(device, request);
  }

  @Post(':id/photos')
  @AcceptsPhoto()
  @ApiCreatedResponse({ standardSchema: valuationSchema })
  addCloseUp(
    @CurrentDevice() device: Device,
    @Param('id', { schema: z.guid('id must be a UUID') }) valuationId: string,
    @UploadedPhoto() upload: PhotoUpload,
  ): Promise<Valuation> {
    return this.revisionsService.addCloseUp(device, valuationId, upload);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteScan(
    @CurrentDevice() device: Device,
    @Param('id', { schema: createTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH) }) valuationIdOrKey: string,
  ): Promise<void> {
    return this.scanDeletionService.deleteScan(device, valuationIdOrKey);
  }
}
