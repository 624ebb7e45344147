import type { CatalogType } from '../../catalog/catalog-entries';
import type { IdentityCandidate, Identification, ItemIdentity } from '../identification';
import { compareProbabilities, type RankedCandidate } from './choice-model';
import type { NameChoice } from './choose-names';
import { chooseType, hasTitle, sumTypeProbability, type TypeRanking } from './choose-type';
import type { ItemContext, ModelName } from './model-candidates';

const MAX_ALTERNATIVE_COUNT = 3;
const MIN_TYPE_PROBABILITY = 0.01;
/** Below this, a name is a misreading that would look absurd on a chip. */
const MIN_NAME_PROBABILITY = 0.12;

/** The identity with each brand or model that was read but not accepted. */
export function listNameAlternatives(
  { itemType, brand, probabilities }: ItemIdentity & Pick<Identification, 'probabilities'>,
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

/** The next best types. Each keeps the brand, and the model where that suits the type too. */
export function listTypeAlternatives(
  item: ItemContext,
  models: NameChoice<ModelName>,
): IdentityCandidate[] {
  const model = models.accepted?.value;
  const alternatives: IdentityCandidate[] = [];
  let remainingTypes = discountCoveredTypes(item.types, item.type);
  while (alternatives.length < MAX_ALTERNATIVE_COUNT) {
    const { type } = chooseType(remainingTypes);
    const keepsModel = model && !model.type && hasTitle(type) === hasTitle(item.type);
    alternatives.push({
      itemType: type.id,
      brand: item.brand,
      model: keepsModel ? model.name : '',
      probability: sumTypeProbability(remainingTypes, type),
    });
    remainingTypes = discountCoveredTypes(remainingTypes, type);
  }
  return alternatives.filter(candidate => candidate.probability >= MIN_TYPE_PROBABILITY);
}

export function selectAlternatives(candidates: IdentityCandidate[]): IdentityCandidate[] {
  return candidates.toSorted(compareProbabilities).slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Removes an offered type, and halves its finer types, which its name already describes. */
function discountCoveredTypes(ranking: TypeRanking, offeredType: CatalogType): TypeRanking {
  return ranking
    .filter(({ value }) => value.type !== offeredType)
    .map(({ value, probability }) => ({
      value,
      probability: value.lineage.includes(offeredType) ? probability / 2 : probability,
    }));
}
