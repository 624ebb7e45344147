import type { RepriceRequest } from '@tagworth/contract';
import type { Catalog } from '../catalog/catalog';
import { ApiException } from '../errors/api.exception';
import type { Identification } from '../identification/identification';

/** Returns `previous` with the request's details. Typed or confirmed details count as certain. */
export function applySellerEdits(
  catalog: Catalog,
  previous: Identification,
  request: RepriceRequest,
): Identification {
  const { brand, model, condition, facts = previous.facts, isConfirmed = false } = request;
  const itemType = resolveItemType(catalog, previous, request);
  const isConditionSet = isConfirmed || condition !== previous.condition;
  const conditionSource = isConditionSet ? 'seller' : previous.sources.condition;

  // Type, brand and model are submitted together, so correcting one confirms the other two.
  const isIdentitySet =
    isConfirmed ||
    itemType !== previous.itemType ||
    brand !== previous.brand ||
    model !== previous.model;
  if (!isIdentitySet) {
    return {
      ...previous,
      condition,
      facts,
      sources: { ...previous.sources, condition: conditionSource },
    };
  }
  return {
    itemType,
    brand,
    model,
    condition,
    facts,
    probabilities: { itemType: 1, brand: 1, model: 1 },
    sources: { itemType: 'seller', brand: 'seller', model: 'seller', condition: conditionSource },
    alternatives: [],
  };
}

/** Without an explicit type, a newly typed catalog model sets it: "Dyson V8" is a vacuum cleaner whatever the photo suggested. */
function resolveItemType(
  catalog: Catalog,
  previous: Identification,
  request: RepriceRequest,
): string {
  if (request.itemType !== undefined) {
    if (request.itemType !== previous.itemType && !catalog.findType(request.itemType)) {
      throw new ApiException(
        'invalid_request',
        `itemType "${request.itemType}" is not in the catalog.`,
      );
    }
    return request.itemType;
  }
  const brand = catalog.findBrand(request.brand);
  const isNameUnchanged = request.brand === previous.brand && request.model === previous.model;
  if (!brand || isNameUnchanged) {
    return previous.itemType;
  }
  const modelTypeIds = [...brand.positionsByType.keys()].filter(typeId =>
    catalog.findModel(catalog.getType(typeId), brand, request.model),
  );
  return modelTypeIds.includes(previous.itemType)
    ? previous.itemType
    : (modelTypeIds[0] ?? previous.itemType);
}
