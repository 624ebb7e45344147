import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type CatalogQuery,
  catalogQuerySchema,
  type CatalogSuggestions,
  catalogSuggestionsSchema,
} from '@tagworth/contract';
import { CatalogSearch } from './catalog-search';

@Controller('catalog')
export class CatalogController {
  constructor(private readonly catalogSearch: CatalogSearch) {}

  @Get()
  @ApiOkResponse({ standardSchema: catalogSuggestionsSchema })
  searchCatalog(@Query({ schema: catalogQuerySchema }) query: CatalogQuery): CatalogSuggestions {
    return this.catalogSearch.findSuggestions(query);
  }
}
