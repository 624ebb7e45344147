import { Global, Module } from '@nestjs/common';
import { Catalog } from './catalog';
import { CatalogSearch } from './catalog-search';
import { CatalogController } from './catalog.controller';
import { readCatalog } from './read-catalog';

@Global()
@Module({
  controllers: [CatalogController],
  providers: [{ provide: Catalog, useFactory: () => new Catalog(readCatalog()) }, CatalogSearch],
  exports: [Catalog],
})
export class CatalogModule {}
