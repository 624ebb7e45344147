import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type Listing,
  type ListingRequest,
  listingRequestSchema,
  listingSchema,
} from '@tagworth/contract';
import { ListingsService } from './listings.service';

@Controller('listings')
export class ListingsController {
  constructor(private readonly listingsService: ListingsService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: listingSchema })
  createListing(@Body({ schema: listingRequestSchema }) request: ListingRequest): Promise<Listing> {
    return this.listingsService.createListing(request);
  }
}
