import { Injectable } from '@nestjs/common';
import type { Report, ReportRequest } from '@tagworth/contract';
import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { Clock } from '../config/clock';
import { Settings } from '../config/settings';
import type { Device } from '../devices/device';
import { runWithDeviceLock } from '../devices/device-lock';
import { ApiException } from '../errors/api.exception';
import { MediaStorage } from '../media/media-storage';
import { RatesService } from '../rates/rates.service';
import { ScanDeletionService } from '../valuations/scan-deletion.service';
import { getOwnedValuation } from '../valuations/valuation-queries';
import type { ValuationEntity } from '../valuations/valuation.entity';
import { PdfPool } from './pdf/pdf-pool';
import { createReportCode, parseReportCode } from './report-code';
import { createReportContent } from './report-content';
import { createReportSnapshot } from './report-snapshot';
import { ReportEntity } from './report.entity';

/** In pixels: prints at 200 dpi or more in the PDF, and fills the width of a phone. */
const REPORT_PHOTO_LONG_EDGE = 900;

@Injectable()
export class ReportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly ratesService: RatesService,
    private readonly mediaStorage: MediaStorage,
    private readonly scanDeletionService: ScanDeletionService,
    private readonly pdfPool: PdfPool,
  ) {}

  async createReport(device: Device, request: ReportRequest): Promise<Report> {
    const { manager } = this.dataSource;
    const valuation = await getOwnedValuation(manager, device, request.valuationId);
    const firstValuation = await getOwnedValuation(manager, device, valuation.scan.id);
    const issuedAt = this.clock.getCurrentTime();
    const snapshot = createReportSnapshot({
      valuation: valuation.snapshot,
      photoAssessment: valuation.photoAssessment,
      photoFacts: firstValuation.snapshot.facts,
      currency: request.currency,
      exchangeRate: await this.ratesService.getRate(request.currency, request.ratesDate),
      language: request.language,
      issuedAt,
      timeZone: device.timeZone,
    });

    const code = createReportCode();
    const verifyUrl = `${this.settings.publicUrl}/verify/${code}`;
    const content = createReportContent(code, snapshot);
    const photo = await this.createPhotoCopy(valuation);
    const pdf = await this.pdfPool.renderPdf({ content, photo, verifyUrl });

    const report: ReportEntity = {
      code,
      deviceHash: device.hash,
      issuedAt,
      photoPath: this.mediaStorage.createPath('jpg'),
      pdfPath: this.mediaStorage.createPath('pdf'),
      snapshot,
    };
    await this.storeReport(device, valuation.id, report, { photo, pdf });
    const pdfUrl = this.mediaStorage.getPublicUrl(report.pdfPath);
    return { code, pdfUrl, verifyUrl, issuedAt: issuedAt.toISOString() };
  }

  async findReport(codeInput: string): Promise<ReportEntity | null> {
    const code = parseReportCode(codeInput);
    return code ? this.dataSource.manager.findOneBy(ReportEntity, { code }) : null;
  }

  /** Deletes the device's reports and scans with their files. Its quota is kept. */
  deleteDeviceData(device: Device): Promise<void> {
    return runWithDeviceLock(this.dataSource, device, async manager => {
      const where = { deviceHash: device.hash };
      const reports = await manager.findBy(ReportEntity, where);
      await manager.delete(ReportEntity, where);
      await this.scanDeletionService.deleteDeviceScans(manager, device);
      await this.mediaStorage.deleteFiles(reports.flatMap(listMediaPaths));
    });
  }

  private async createPhotoCopy({ id, scan }: ValuationEntity): Promise<Buffer> {
    const scanPhoto = await this.mediaStorage.readFile(scan.photoPath);
    if (!scanPhoto) {
      throw new ApiException('not_found', `The photo of valuation ${id} no longer exists.`);
    }
    return sharp(scanPhoto)
      .resize(REPORT_PHOTO_LONG_EDGE, REPORT_PHOTO_LONG_EDGE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer();
  }

  private async storeReport(
    device: Device,
    valuationId: string,
    report: ReportEntity,
    files: { photo: Uint8Array; pdf: Uint8Array },
  ): Promise<void> {
    try {
      await runWithDeviceLock(this.dataSource, device, async manager => {
        // The device may have deleted its data while the PDF was rendering.
        await getOwnedValuation(manager, device, valuationId);
        await manager.insert(ReportEntity, report);
        await this.mediaStorage.writeFile(report.photoPath, files.photo);
        await this.mediaStorage.writeFile(report.pdfPath, files.pdf);
      });
    } catch (error) {
      await this.mediaStorage.deleteFiles(listMediaPaths(report));
      throw error;
    }
  }
}

function listMediaPaths(report: ReportEntity): string[] {
  return [report.photoPath, report.pdfPath];
}
