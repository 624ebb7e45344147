import { tz } from '@date-fns/tz';
import {
  convertFromUsd,
  type Currency,
  DETAIL_FIELDS,
  type DetailField,
  type Facts,
  type Language,
  mapPrices,
  type PriceQuestionKey,
  priceQuestionKeySchema,
  type Prices,
  type Valuation,
} from '@tagworth/contract';
import { formatISO } from 'date-fns/formatISO';
import { createNameKey } from '../catalog/normalize-text';
import type { DatedRate } from '../rates/rates.service';
import type { PhotoAssessment } from '../valuations/photo-assessment';
import type { ValuationSnapshot } from '../valuations/valuation-factory';

/** The facts that affect a price. A report is public, so it omits the seller's other facts. */
export const PRICE_FACT_KEYS = priceQuestionKeySchema.exclude(['quantity']).options;

export type ReportField = DetailField | PriceQuestionKey;

/** Everything that a report shows. Stored as data, so that a later release can still render it. */
export interface ReportSnapshot extends Pick<
  Valuation,
  DetailField | 'typeNames' | 'quantity' | 'basis' | 'cautions'
> {
  facts: Pick<Facts, (typeof PRICE_FACT_KEYS)[number]>;
  photoAssessment: PhotoAssessment;
  editedFields: ReportField[];
  confidence: number;
  /** In `currency`. */
  prices: Prices;
  currency: Currency;
  exchangeRate: DatedRate;
  language: Language;
  /** Calendar dates in the seller's time zone. */
  pricedDate: string;
  issuedDate: string;
}

export interface ReportSource {
  valuation: ValuationSnapshot;
  photoAssessment: PhotoAssessment;
  /** The facts that were read from the scan's photo. */
  photoFacts: Facts;
  currency: Currency;
  exchangeRate: DatedRate;
  language: Language;
  issuedAt: Date;
  timeZone: string;
}

export function createReportSnapshot(source: ReportSource): ReportSnapshot {
  const { valuation, photoAssessment, currency, exchangeRate, language, timeZone } = source;
  const { itemType, typeNames, brand, model, condition, quantity, basis, cautions } = valuation;
  return {
    itemType,
    typeNames,
    brand,
    model,
    condition,
    quantity,
    basis,
    cautions,
    facts: Object.fromEntries(PRICE_FACT_KEYS.map(key => [key, valuation.facts[key]])),
    photoAssessment,
    editedFields: listEditedFields(source),
    confidence: getReportConfidence(source),
    prices: mapPrices(valuation, amount => convertFromUsd(amount, exchangeRate.rate, currency)),
    currency,
    exchangeRate,
    language,
    pricedDate: getCalendarDate(valuation.pricedAt, timeZone),
    issuedDate: getCalendarDate(source.issuedAt, timeZone),
  };
}

/** The app treats typed details as certain, but a buyer has only the seller's word for them. */
function getReportConfidence({ valuation, photoAssessment }: ReportSource): number {
  const confidence = Math.min(valuation.confidence, photoAssessment.confidence);
  const [photoBrand, sellerBrand] = [photoAssessment.brand, valuation.brand].map(createNameKey);
  const hasConflictingBrands = photoBrand && sellerBrand && photoBrand !== sellerBrand;
  // Two brands cannot both be right, so confidence in the photo's counts against the seller's.
  return hasConflictingBrands ? Math.min(confidence, 100 - photoAssessment.confidence) : confidence;
}

/** Compares values instead of `sources`: confirming a detail, or reverting an edit, is no edit. */
function listEditedFields({ valuation, photoAssessment, photoFacts }: ReportSource): ReportField[] {
  const { facts, quantity } = valuation;
  return [
    ...DETAIL_FIELDS.filter(field => valuation[field] !== photoAssessment[field]),
    ...(quantity > 1 ? ['quantity' as const] : []),
    ...PRICE_FACT_KEYS.filter(key => (facts[key] ?? '') !== (photoFacts[key] ?? '')),
  ];
}

function getCalendarDate(time: Date | string, timeZone: string): string {
  return formatISO(time, { representation: 'date', in: tz(timeZone) });
}
