import type { DetailField, Valuation } from '@tagworth/contract';
import type { ValuationSnapshot } from './valuation-factory';

/** What the photos alone showed. A report compares it with the details that the seller edited. */
export type PhotoAssessment = Pick<Valuation, DetailField | 'typeNames' | 'confidence'>;

export function createPhotoAssessment(snapshot: ValuationSnapshot): PhotoAssessment {
  const { itemType, typeNames, brand, model, condition, confidence } = snapshot;
  return { itemType, typeNames, brand, model, condition, confidence };
}

/** Takes the fields of a close-up's valuation, except those that the seller set. */
export function updatePhotoAssessment(
  previous: PhotoAssessment,
  closeUp: ValuationSnapshot,
): PhotoAssessment {
  const selectSource = (field: DetailField) =>
    closeUp.sources[field] === 'seller' ? previous : closeUp;
  const hasSellerFields = Object.values(closeUp.sources).includes('seller');
  return {
    itemType: selectSource('itemType').itemType,
    typeNames: selectSource('itemType').typeNames,
    brand: selectSource('brand').brand,
    model: selectSource('model').model,
    condition: selectSource('condition').condition,
    confidence: hasSellerFields ? previous.confidence : closeUp.confidence,
  };
}
