import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type RankingRequest,
  rankingRequestSchema,
  type Rankings,
  rankingsSchema,
} from '@tagworth/contract';
import { Catalog } from '../catalog/catalog';
import { rankMarketplaces } from './rank-marketplaces';

@Controller('rankings')
export class RankingsController {
  constructor(private readonly catalog: Catalog) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: rankingsSchema })
  createRankings(@Body({ schema: rankingRequestSchema }) request: RankingRequest): Rankings {
    return { rankings: rankMarketplaces(request, this.catalog) };
  }
}
