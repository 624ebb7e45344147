import type { Basis, Caution } from '@tagworth/contract';
import type { ItemIdentity } from '../identification/identification';
import { convertMonthToYear } from '../market/guide/price-guide';
import { getPriceProbability, hasHiddenValue, scoreConfidence } from './confidence';
import { listConfidenceLimiters } from './confidence-limiters';
import { estimateNewPrice } from './estimate-new-price';
import { describeItem, type ItemDescription } from './item-description';
import { evaluateState } from './item-effects';
import type { ItemResolver, ResolvedItem } from './item-resolver';
import { evaluateEffect, sumWeights } from './linear-model';
import type { MarketEvidence } from './market-evidence';
import { predictPrice, type PricePrediction } from './predict-price';
import type { PriceEstimate, PriceQuery } from './price-estimate';
import { buildPriceQuestions } from './price-facts';
import { computeResalePrices, type PriceComponent, roundPrice } from './price-range';

/** The other candidates together weigh at most this much, so that the price suits the named item. */
const MAX_CANDIDATE_SHARE = 0.35;

interface IdentityPrediction extends PricePrediction {
  item: ResolvedItem;
  description: ItemDescription;
}

/** Prices items from one fixed set of market evidence. */
export class ItemPricer {
  constructor(
    private readonly itemResolver: ItemResolver,
    private readonly market: MarketEvidence,
  ) {}

  priceItem(query: PriceQuery, currentMonth: string): PriceEstimate {
    const { identification, quantity } = query;
    const { probabilities, condition } = identification;
    const { coefficients } = this.market;
    const currentYear = convertMonthToYear(currentMonth);

    const prediction = this.predictIdentity(identification, query, currentYear);
    const { item, description, basis, facts, goodLogPrice } = prediction;
    const unitLogPrice = goodLogPrice + evaluateState(item, condition, facts.working, coefficients);
    const unitNewPrice = estimateNewPrice(item, goodLogPrice, this.market);
    const components = this.listComponents(prediction, query, currentYear);

    const questions = buildPriceQuestions(item.type, facts, description.knownFacts, quantity);
    const priceProbability = getPriceProbability(prediction, coefficients);
    const identityProbability = probabilities.itemType * probabilities.brand * probabilities.model;
    return {
      ...computeResalePrices(unitLogPrice + Math.log(quantity), components),
      newPrice: unitNewPrice === null ? null : roundPrice(unitNewPrice * quantity),
      basis,
      questions,
      cautions: listCautions(item, basis),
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
    query: PriceQuery,
    currentYear: number,
  ): IdentityPrediction {
    const item = this.itemResolver.resolveItem(identity);
    const description = describeItem(item, identity, query.facts, query.description);
    return { item, description, ...predictPrice(item, description, this.market, currentYear) };
  }

  /** Mixes the named identity with the other brands and models of its type that the item may be. */
  private listComponents(
    named: PricePrediction,
    query: PriceQuery,
    currentYear: number,
  ): PriceComponent[] {
    const { itemType, brand, probabilities, alternatives } = query.identification;
    const createComponent = (prediction: PricePrediction, weight: number): PriceComponent => ({
      logOffset: prediction.goodLogPrice - named.goodLogPrice,
      spread: Math.exp(evaluateEffect(prediction.spreadEffect, this.market.coefficients)),
      weight,
    });

    const others = [
      { itemType, brand: '', model: '', probability: 1 - probabilities.brand },
      { itemType, brand, model: '', probability: probabilities.brand * (1 - probabilities.model) },
      ...alternatives.filter(alternative => alternative.itemType === itemType),
    ]
      .filter(candidate => candidate.probability > 0)
      .map(candidate =>
        createComponent(this.predictIdentity(candidate, query, currentYear), candidate.probability),
      );
    const otherWeight = sumWeights(others);
    const totalWeight = Math.max(1, otherWeight / MAX_CANDIDATE_SHARE);
    return [createComponent(named, totalWeight - otherWeight), ...others];
  }
}

function listCautions(item: ResolvedItem, basis: Basis): Caution[] {
  const cautions: Caution[] = [];
  if (hasHiddenValue(item, basis)) {
    cautions.push('hidden_value');
  }
  if (item.brandPosition?.isOftenFaked) {
    cautions.push('often_faked');
  }
  return cautions;
}
