import type { Category } from '@tagworth/contract';
import { maxBy } from 'es-toolkit';
import type { CatalogType } from '../../catalog/catalog-entries';
import type { CatalogMentions } from './catalog-mentions';
import { getSpanLength, type Mention } from './phrase-index';
import { COMPATIBILITY_WORDS, INCLUSION_WORDS } from './title-vocabulary';

const SCORES = {
  inSubject: 6,
  matchesCategoryHint: 3,
  madeByMentionedBrand: 1.5,
  typeOfMentionedModel: 3.5,
  /** A film or an album can be named after anything, so its format outranks other nouns. */
  mediaFormat: 3,
  /** Sellers repeat themselves: "hoodie pullover sweatshirt". */
  sharesGroupWithOtherMention: 0.8,
  perExtraToken: 0.7,
  /** In "guitar case", the first noun only modifies the second. */
  modifiesNextNoun: -2.5,
  generic: -1,
  refinedByOtherMention: -2,
  perPrecedingToken: -0.02,
};

/** Types whose name is also a broad word for their siblings, as in "cardigan sweater". */
const BROAD_TYPE_IDS = new Set(
  `artwork bag baby_toy bicycle book boots cabinet chair coat doll dress golf_club hand_tool handbag
  hat home_decor jacket knife lamp painting pants plush_toy power_tool rug shirt shorts sneakers
  speaker sweater sweatshirt table top`.split(/\s+/),
);

const MEDIA_GROUPS = new Set(['book', 'video_media', 'music_media']);

export function isGenericType(type: CatalogType): boolean {
  return type.id.startsWith('other_') || BROAD_TYPE_IDS.has(type.id);
}

function isRefinementOf(specificType: CatalogType, genericType: CatalogType): boolean {
  if (specificType === genericType || specificType.category !== genericType.category) {
    return false;
  }
  const spansCategory = genericType.id.startsWith('other_') || genericType.id === 'top';
  return (
    spansCategory ||
    (BROAD_TYPE_IDS.has(genericType.id) &&
      !isGenericType(specificType) &&
      (specificType.group === genericType.group || genericType.group === 'top'))
  );
}

/** Index at which the title stops naming the item and starts on what it includes or fits. */
export function findSubjectEnd(tokens: readonly string[]): number {
  const connectorIndex = tokens.findIndex(
    (token, index) => index > 0 && (INCLUSION_WORDS.has(token) || COMPATIBILITY_WORDS.has(token)),
  );
  return connectorIndex === -1 ? tokens.length : connectorIndex;
}

/** Picks the mention that is the title's head noun. */
export function selectTypeMention(
  { tokens, types, brands, models }: CatalogMentions,
  categoryHint: Category | null,
): Mention<CatalogType> | undefined {
  const subjectEnd = findSubjectEnd(tokens);

  return maxBy(types, mention => {
    const type = mention.value;
    const others = types.filter(other => other !== mention);
    const modifiesNextNoun = others.some(
      next =>
        next.start <= mention.end &&
        next.end > mention.end &&
        !next.value.id.startsWith('other_') &&
        !isRefinementOf(type, next.value),
    );
    const isMadeByBrand = brands.some(brand => brand.value.positionsByType.has(type.id));
    const isModelType = models.some(model => model.value.type === type);
    const sharesGroup = others.some(other => other.value.group === type.group);
    const isRefined = others.some(other => isRefinementOf(other.value, type));
    return (
      SCORES.inSubject * Number(mention.start < subjectEnd) +
      SCORES.matchesCategoryHint * Number(type.category === categoryHint) +
      SCORES.madeByMentionedBrand * Number(isMadeByBrand) +
      SCORES.typeOfMentionedModel * Number(isModelType && !modifiesNextNoun) +
      SCORES.mediaFormat * Number(MEDIA_GROUPS.has(type.group) && !modifiesNextNoun) +
      SCORES.sharesGroupWithOtherMention * Number(sharesGroup) +
      SCORES.perExtraToken * (getSpanLength(mention) - 1) +
      SCORES.modifiesNextNoun * Number(modifiesNextNoun) +
      SCORES.generic * Number(isGenericType(type)) +
      SCORES.refinedByOtherMention * Number(isRefined) +
      SCORES.perPrecedingToken * mention.start
    );
  });
}
