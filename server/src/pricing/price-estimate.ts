import type { Facts, Prices, Valuation } from '@tagworth/contract';
import type { Identification } from '../identification/identification';

export interface PriceQuery {
  identification: Omit<Identification, 'facts'>;
  quantity: number;
  /** The seller's facts, including the answers to price questions. */
  facts: Facts;
  /** Further text about the item, such as a sale's title. Read like the model and the facts. */
  description?: string;
}

export type PriceEstimate = Prices &
  Pick<Valuation, 'basis' | 'questions' | 'cautions' | 'confidence' | 'confidenceLimiters'>;

/** Injection token for market pricing. */
export abstract class PriceEstimator {
  abstract estimatePrice(query: PriceQuery): Promise<PriceEstimate>;
}
