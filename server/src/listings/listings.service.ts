import { Injectable } from '@nestjs/common';
import type { Listing, ListingRequest } from '@tagworth/contract';
import { Catalog } from '../catalog/catalog';
import { RatesService } from '../rates/rates.service';
import { writeListing } from './write-listing';

@Injectable()
export class ListingsService {
  constructor(
    private readonly catalog: Catalog,
    private readonly ratesService: RatesService,
  ) {}

  async createListing(request: ListingRequest): Promise<Listing> {
    const { rate } = await this.ratesService.getRate(request.currency);
    return writeListing(request, this.catalog, rate);
  }
}
