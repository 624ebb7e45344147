import type { CatalogBrand } from '../../catalog/catalog-entries';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { RankedCandidate } from './choice-model';

/** From 0 to 1, by type ID. A type without an entry has no support. */
type Supports = Map<string, number>;
type BrandRanking = RankedCandidate<string>[];

/** How strongly a printed brand points to each type. A specialist says more than a maker of everything. */
export function measureBrandSupports(evidence: PhotoEvidence, brands: BrandRanking): Supports {
  const supports: Supports = new Map();
  for (const { value: brand } of evidence.brands) {
    const probability = getBrandProbability(brands, brand);
    const breadthPenalty = 0.08 * Math.log(brand.positionsByType.size);
    for (const [typeId, { popularity }] of brand.positionsByType) {
      raiseSupport(supports, typeId, probability * (0.75 + 0.05 * popularity - breadthPenalty));
    }
  }
  return supports;
}

/** How strongly a printed model of a probable brand points to its type. */
export function measureModelSupports(evidence: PhotoEvidence, brands: BrandRanking): Supports {
  const supports: Supports = new Map();
  for (const { value: model, reliability } of evidence.models) {
    raiseSupport(
      supports,
      model.type.id,
      Math.sqrt(reliability) * getBrandProbability(brands, model.brand),
    );
  }
  return supports;
}

function getBrandProbability(brands: BrandRanking, brand: CatalogBrand): number {
  return brands.find(({ value }) => value === brand.name)?.probability ?? 0;
}

function raiseSupport(supports: Supports, typeId: string, support: number): void {
  supports.set(typeId, Math.max(supports.get(typeId) ?? 0, support));
}
