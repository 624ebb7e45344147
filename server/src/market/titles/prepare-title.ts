import type { CatalogBrand, CatalogType } from '../../catalog/catalog-entries';
import { tokenizeText } from '../../catalog/normalize-text';
import type { CatalogMentions } from './catalog-mentions';
import { isCompatibilityTarget } from './find-companion';
import { containsSpan, isInsideLongerSpan, type Mention } from './phrase-index';
import { parseTypeId } from './title-facts';

/** Matches where a title starts on what is included without saying "with". */
const INCLUDED_ITEM_PATTERN = / \+ | (?=batter(?:y|ies) ?(?:and|&|,) ?charger)/gi;

/** Puts the source's brand column first, where sellers write a brand, unless the title has it. */
export function tokenizeTitle(title: string, brand: string): string[] {
  const titleTokens = tokenizeText(title.replace(INCLUDED_ITEM_PATTERN, ' with '));
  const brandTokens = tokenizeText(brand);
  const hasBrand = brandTokens.every(token => titleTokens.includes(token));
  return hasBrand ? titleTokens : [...brandTokens, ...titleTokens];
}

/** Removes models without their brand, and names that are only part of a longer name. */
export function filterMentions(mentions: CatalogMentions): CatalogMentions {
  const { types, brands } = mentions;
  const models = mentions.models.filter(
    ({ value: model }) =>
      model.flags.includes('implies_brand') || brands.some(brand => brand.value === model.brand),
  );
  const names = [...brands, ...models];
  return {
    ...mentions,
    types: types.filter(
      mention => !isInsideLongerSpan(mention, names) && !isSportOfGarment(mention, mentions.tokens),
    ),
    brands: brands.filter(
      mention => !(mention.value.isCommonWord && types.some(type => containsSpan(type, mention))),
    ),
    models,
  };
}

/** A "case for Samsung" is not made by Samsung. */
export function listMakerMentions({ brands, tokens }: CatalogMentions): Mention<CatalogBrand>[] {
  return brands.filter(mention => !isCompatibilityTarget(mention, tokens));
}

/** In "Nike football long sleeve XL", football is the sport. */
function isSportOfGarment(mention: Mention<CatalogType>, tokens: readonly string[]): boolean {
  return (
    /.ball$/.test(tokens[mention.end - 1] ?? '') && parseTypeId(tokens.join(' ')) !== undefined
  );
}
