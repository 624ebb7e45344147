import type { Caution, Condition } from '@tagworth/contract';
import type { IdentityCandidate, ItemIdentity } from '../identification/identification';
import { convertMonthToYear } from '../market/guide/price-guide';
import { getPriceProbability, hasHiddenValue, scoreConfidence } from './confidence';
import { listConfidenceLimiters } from './confidence-limiters';
import { estimateNewPrice } from './estimate-new-price';
import { describeItem } from './item-description';
import type { ItemResolver } from './item-resolver';
import { evaluateEffect } from './linear-model';
import type { MarketEvidence } from './market-evidence';
import { predictPrice, type PricePrediction } from './predict-price';
import type { PriceEstimate, PriceQuery } from './price-estimate';
import { buildPriceQuestions } from './price-facts';
import { computeResalePrices, type PriceComponent, roundPrice } from './price-range';

/** The other candidates together weigh at most this much, so that the price suits the named item. */
const MAX_CANDIDATE_SHARE = 0.35;

/** Prices items from one fixed set of market evidence. */
export class ItemPricer {
  constructor(
    private readonly itemResolver: ItemResolver,
    private readonly market: MarketEvidence,
  ) {}

  priceItem(query: PriceQuery, currentMonth: string): PriceEstimate {
    const { identification, quantity } = query;
    const { probabilities, condition } = identification;
    const currentYear = convertMonthToYear(currentMonth);

    const { item, description, ...prediction } = this.predictIdentity(
      identification,
      condition,
      query,
      currentYear,
    );
    const goodLogPrice = this.predictIdentity(identification, 'good', query, currentYear).logPrice;
    // Offsets are taken in good condition, so that the range's shape is the same for every grade.
    const components = weighCandidates(identification).map((candidate): PriceComponent => {
      const { logPrice, spreadEffect } = this.predictIdentity(
        candidate,
        'good',
        query,
        currentYear,
      );
      return {
        logOffset: logPrice - goodLogPrice,
        spread: Math.exp(evaluateEffect(spreadEffect, this.market.coefficients)),
        weight: candidate.probability,
      };
    });

    const { basis, facts } = prediction;
    const newPrice = estimateNewPrice(item, goodLogPrice, this.market);
    const questions = buildPriceQuestions(item.type, facts, description.knownFacts, quantity);
    const priceProbability = getPriceProbability(prediction, this.market.coefficients);
    const identityProbability = probabilities.itemType * probabilities.brand * probabilities.model;
    const cautions: Caution[] = [];
    if (hasHiddenValue(item, basis)) {
      cautions.push('hidden_value');
    }
    if (item.brandPosition?.isOftenFaked) {
      cautions.push('often_faked');
    }

    return {
      ...computeResalePrices(prediction.logPrice + Math.log(quantity), components),
      newPrice: newPrice === null ? null : roundPrice(newPrice * quantity),
      basis,
      questions,
      cautions,
      confidence: scoreConfidence(identityProbability * priceProbability, item, basis, currentYear),
      confidenceLimiters: listConfidenceLimiters({
        item,
        probabilities,
        priceProbability,
        basis,
        questions,
        currentYear,
      }),
    };
  }

  private predictIdentity(
    identity: ItemIdentity,
    condition: Condition,
    query: PriceQuery,
    currentYear: number,
  ) {
    const item = this.itemResolver.resolveItem(identity);
    const description = describeItem(item, identity, query.facts, query.description);
    return {
      item,
      description,
      ...predictPrice(item, description, condition, this.market, currentYear),
    };
  }
}

/** The named identity, and the other brands and models of its type that the item may be. */
function weighCandidates(identification: PriceQuery['identification']): IdentityCandidate[] {
  const { itemType, brand, model, probabilities, alternatives } = identification;
  const others = [
    { itemType, brand: '', model: '', probability: 1 - probabilities.brand },
    { itemType, brand, model: '', probability: probabilities.brand * (1 - probabilities.model) },
    ...alternatives.filter(alternative => alternative.itemType === itemType),
  ].filter(candidate => candidate.probability > 0);

  const otherProbability = others.reduce((total, { probability }) => total + probability, 0);
  const otherShare = Math.min(otherProbability, MAX_CANDIDATE_SHARE);
  return [
    { itemType, brand, model, probability: 1 - otherShare },
    ...others.map(candidate => ({
      ...candidate,
      probability: (candidate.probability / otherProbability) * otherShare,
    })),
  ];
}
