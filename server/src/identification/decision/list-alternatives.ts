import type { CatalogType } from '../../catalog/catalog-entries';
import type { Identification, IdentityCandidate, ItemIdentity } from '../identification';
import { compareProbabilities, type RankedCandidate } from './choice-model';
import { findTypeEvidence, hasTitle } from './choose-type';
import type { ItemContext, ModelName } from './model-candidates';

const MAX_ALTERNATIVE_COUNT = 3;
const MIN_TYPE_PROBABILITY = 0.004;
/** A less probable name is nearly always a misreading. */
const MIN_NAME_PROBABILITY = 0.15;
/** A finer or more general name for an offered type corrects less than an unrelated type does. */
const RELATED_TYPE_DISCOUNT = 0.3;

/** The identity with each brand or model that was read but not accepted. */
export function listNameAlternatives(
  { itemType, brand, probabilities }: Pick<Identification, 'itemType' | 'brand' | 'probabilities'>,
  brands: RankedCandidate<string>[],
  models: RankedCandidate<ModelName>[],
): IdentityCandidate[] {
  return [
    ...brands.map(({ value, probability }) => ({ itemType, brand: value, model: '', probability })),
    ...models.map(({ value, probability }) => ({
      itemType: value.type?.id ?? itemType,
      brand,
      model: value.name,
      probability,
    })),
  ]
    .filter(candidate => candidate.probability >= MIN_NAME_PROBABILITY)
    .map(candidate => ({
      ...candidate,
      probability: candidate.probability * probabilities.itemType,
    }));
}

/** A logo without letters cannot be read, so an item with no brand is offered its type's leading ones. */
export function listCommonBrandAlternatives(
  item: ItemContext,
  model: string,
  typeProbability: number,
): IdentityCandidate[] {
  const brands = item.brand ? [] : findTypeEvidence(item.types, item.type).commonBrands;
  return brands.map(({ name, share }) => ({
    itemType: item.type.id,
    brand: name,
    model,
    probability: share * typeProbability,
  }));
}

/** The next best types. Each keeps the brand, and the model where that suits the type too. */
export function listTypeAlternatives(
  item: ItemContext,
  model: ModelName | undefined,
): IdentityCandidate[] {
  const { lineage } = findTypeEvidence(item.types, item.type);
  const keepsModel = (type: CatalogType) => !model?.type && hasTitle(type) === hasTitle(item.type);
  return item.types
    .filter(
      ({ value, probability }) => value.type !== item.type && probability >= MIN_TYPE_PROBABILITY,
    )
    .map(({ value, probability }) => {
      const isRelated = lineage.includes(value.type) || value.lineage.includes(item.type);
      return {
        type: value.type,
        probability,
        utility: isRelated ? RELATED_TYPE_DISCOUNT * probability : probability,
      };
    })
    .sort((left, right) => right.utility - left.utility)
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ type, probability }) => ({
      itemType: type.id,
      brand: item.brand,
      model: model && keepsModel(type) ? model.name : '',
      probability,
    }));
}

/** The most probable candidates that differ from `chosen` and from each other. */
export function selectAlternatives(
  chosen: ItemIdentity,
  candidates: IdentityCandidate[],
): IdentityCandidate[] {
  const alternatives: IdentityCandidate[] = [];
  for (const candidate of candidates.toSorted(compareProbabilities)) {
    if (![chosen, ...alternatives].some(other => isSameIdentity(candidate, other))) {
      alternatives.push(candidate);
    }
  }
  return alternatives.slice(0, MAX_ALTERNATIVE_COUNT);
}

function isSameIdentity(left: ItemIdentity, right: ItemIdentity): boolean {
  return (
    left.itemType === right.itemType && left.brand === right.brand && left.model === right.model
  );
}
