import type { Catalog } from '../catalog/catalog';
import type {
  BrandPosition,
  CatalogBrand,
  CatalogModel,
  CatalogType,
} from '../catalog/catalog-entries';
import { createNameKey, tokenizeText } from '../catalog/normalize-text';
import type { ItemIdentity } from '../identification/identification';
import type { CatalogMentionFinder } from '../market/titles/catalog-mentions';
import { selectBrandMention } from '../market/titles/select-brand';
import {
  canModelBeOfType,
  findModelCode,
  getMentionedModelName,
  selectModelMention,
} from '../market/titles/select-model';
import { estimateBrandPosition } from './catalog-prior';

/** An identity linked to the catalog, with the keys under which its market statistics are stored. */
export interface ResolvedItem {
  type: CatalogType;
  brand: CatalogBrand | undefined;
  brandPosition: BrandPosition | undefined;
  /** All of the brand's models, of every type. */
  brandModels: readonly CatalogModel[];
  /** The catalog's model, or the nearest one when `modelKey` names a variant that it lacks. */
  model: CatalogModel | undefined;
  /** Empty when the brand is unknown. */
  brandKey: string;
  /** Empty when the model is unknown. */
  modelKey: string;
}

const NO_BRAND_KEYS = new Set([
  'unbranded',
  'nobrand',
  'generic',
  'unknown',
  'none',
  'na',
  'other',
]);

/** Links free-text brands and models to the catalog, for sellers' input and market records alike. */
export class ItemResolver {
  constructor(
    private readonly catalog: Catalog,
    private readonly mentionFinder: CatalogMentionFinder,
  ) {}

  resolveItem(identity: ItemIdentity): ResolvedItem {
    const namedType = this.catalog.getType(identity.itemType);
    const typedBrandKey = createNameKey(identity.brand);
    const hasBrand = typedBrandKey !== '' && !NO_BRAND_KEYS.has(typedBrandKey);
    const isTitled = namedType.flags.includes('titled');
    const namesOtherProducts = isTitled || namedType.flags.includes('accessory');

    const tokens = tokenizeText(`${identity.brand} ${identity.model}`);
    // Covers a longer spelling ("Nike Golf") and a brand typed into the model field.
    const leadingBrands = this.mentionFinder
      .findBrandMentions(tokens)
      .filter(mention => mention.start === 0 && (hasBrand || !namesOtherProducts));
    const namedBrand =
      this.catalog.findBrand(identity.brand) ??
      selectBrandMention(this.catalog, leadingBrands, namedType)?.value;

    // A "Dyson V8 Absolute" is a vacuum cleaner, even if its photo was taken for a microphone.
    const canOverrideType = !namesOtherProducts && !namedBrand?.positionsByType.has(namedType.id);
    const modelMention = selectModelMention(
      this.mentionFinder.findModelMentions(tokens).filter(({ value: model, start }) => {
        const matchesBrand = namedBrand
          ? model.brand === namedBrand
          : model.flags.includes('implies_brand') && (!hasBrand || start === 0);
        return matchesBrand && (canOverrideType || canModelBeOfType(model, namedType));
      }),
      namedType,
    );

    const model = modelMention?.value;
    const type = model?.type ?? namedType;
    const brand = model?.brand ?? namedBrand;
    const unlistedBrandKey = hasBrand ? typedBrandKey : '';
    return {
      type,
      brand,
      brandPosition: brand && estimateBrandPosition(this.catalog, brand, type),
      brandModels: brand ? this.catalog.getBrandModels(brand) : [],
      model,
      brandKey: brand ? createNameKey(brand.name) : unlistedBrandKey,
      modelKey: modelMention
        ? createNameKey(getMentionedModelName(modelMention, tokens))
        : createUnlistedModelKey(identity.model, isTitled),
    };
  }
}

export function isExactProduct({ model }: ResolvedItem): boolean {
  return model !== undefined && !model.flags.includes('product_line');
}

function createUnlistedModelKey(modelName: string, isTitled: boolean): string {
  const modelCode = isTitled ? undefined : findModelCode(tokenizeText(modelName));
  return modelCode ?? createNameKey(modelName);
}
