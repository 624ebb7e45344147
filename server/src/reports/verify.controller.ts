import { Controller, Get, Header, HttpStatus, Param, Req, Res } from '@nestjs/common';
import { ApiNotFoundResponse, ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import { LANGUAGES, languageSchema } from '@tagworth/contract';
import type { Request, Response } from 'express';
import { Public } from '../devices/device.guard';
import { MediaStorage } from '../media/media-storage';
import { renderNotFoundPage, renderValidPage } from './page/verify-page';
import { createReportContent } from './report-content';
import { ReportsService } from './reports.service';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

@Public()
@Controller('verify')
export class VerifyController {
  constructor(
    private readonly reportsService: ReportsService,
    private readonly mediaStorage: MediaStorage,
  ) {}

  @Get(':code')
  // A cached page would still say "valid" after the report is deleted.
  @Header('Cache-Control', 'no-store')
  @Header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
  @Header('X-Robots-Tag', 'noindex, nofollow')
  @ApiProduces('text/html')
  @ApiOkResponse({ description: 'The "valid" page, in the report’s language', type: String })
  @ApiNotFoundResponse({ description: 'The "not found" page', type: String })
  async getVerifyPage(
    @Param('code') code: string,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const report = await this.reportsService.findReport(code);
    if (!report) {
      response.status(HttpStatus.NOT_FOUND);
      const language = languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
      return renderNotFoundPage(language);
    }
    return renderValidPage({
      content: createReportContent(report.code, report.snapshot),
      photoUrl: this.getSameOriginUrl(report.photoPath),
      pdfUrl: this.getSameOriginUrl(report.pdfPath),
    });
  }

  /** Omits the host, so that the photo also loads under a former `PUBLIC_URL` from a printed code. */
  private getSameOriginUrl(mediaPath: string): string {
    return new URL(this.mediaStorage.getPublicUrl(mediaPath)).pathname;
  }
}
