import type { Item, Marketplace } from '@tagworth/contract';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import type { ListingContent } from './listing-content';
import { cleanSellerText, isEmptyAnswer, joinLines } from './seller-text';
import { getTypeTraits } from './type-traits';

type Identity = Pick<
  ListingContent,
  'hasGenericType' | 'brand' | 'model' | 'namedBy' | 'modelAbbreviation' | 'modelReleaseYear'
>;

/** Corrects letter case only: "iphone 13" becomes "iPhone 13". */
function applyCatalogCase(text: string, entry: { name: string } | undefined): string {
  return entry?.name.toLowerCase() === text.toLowerCase() ? entry.name : text;
}

/** "PS5" for PlayStation 5. Other aliases can be part numbers of another variant, so they are not used. */
function findAbbreviation(model: CatalogModel): string {
  const initials = model.name.replace(/[^A-Z0-9]/g, '');
  const isAlias = model.aliases.some(alias => alias.toUpperCase() === initials);
  return isAlias && /^[A-Z]/.test(initials) ? initials : '';
}

/** "Electronic device" or "Console accessory". "Shoes" is the one stand-in that sellers also write. */
function isGenericType(type: CatalogType): boolean {
  return /^other_(?!shoes)|_accessory$/.test(type.id);
}

function selectNaming(
  type: CatalogType,
  model: string,
  catalogModel: CatalogModel | undefined,
): Identity['namedBy'] {
  if (!model) {
    return 'type';
  }
  // A board game's title reads as a product name: "Hasbro Monopoly board game".
  if (type.flags.includes('titled') && type.group !== 'board_game') {
    return 'title';
  }
  return isGenericType(type) || (catalogModel && getTypeTraits(type).isKnownByModel)
    ? 'model'
    : 'type';
}

export function selectIdentity(
  item: Item,
  type: CatalogType,
  catalog: Catalog,
  marketplace: Marketplace,
): Identity {
  const brandText = joinLines(cleanSellerText(item.brand, marketplace), ' ');
  const modelText = joinLines(cleanSellerText(item.model, marketplace), ' ');
  const catalogBrand = catalog.findBrand(brandText);
  const catalogModel = catalogBrand && catalog.findModel(type, catalogBrand, modelText);

  const hasBrand = catalogBrand !== undefined || !isEmptyAnswer(brandText);
  const hasModel = type.flags.includes('titled') || !isEmptyAnswer(modelText);
  const model = hasModel ? applyCatalogCase(modelText, catalogModel) : '';

  const isModelVerified = item.sources !== undefined && item.sources.model !== 'appearance';
  const verifiedModel =
    isModelVerified && !catalogModel?.flags.includes('product_line') ? catalogModel : undefined;
  // Outside electronics a model is made for years, so its release year would misdate the item.
  const isDatedByModel = type.category === 'electronics' && !item.facts.year;

  return {
    hasGenericType: isGenericType(type),
    brand: hasBrand ? applyCatalogCase(brandText, catalogBrand) : '',
    model,
    namedBy: selectNaming(type, model, catalogModel),
    modelAbbreviation: verifiedModel ? findAbbreviation(verifiedModel) : '',
    modelReleaseYear: verifiedModel && isDatedByModel ? verifiedModel.year : null,
  };
}
