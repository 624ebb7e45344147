import type { CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import type { CatalogMentions } from './catalog-mentions';
import { doSpansOverlap, type Mention } from './phrase-index';
import {
  BROKEN_PATTERN,
  LOT_PATTERN,
  MULTIPACK_PATTERN,
  WANTED_AD_PATTERN,
} from './title-vocabulary';

export type TitleExclusionCause =
  'accessory' | 'part' | 'broken' | 'lot' | 'several_models' | 'wanted_ad' | 'type_unclear';

export function findExclusionCause(
  { tokens, models }: CatalogMentions,
  type: CatalogType,
  modelMention: Mention<CatalogModel> | undefined,
): TitleExclusionCause | null {
  const text = tokens.join(' ');
  const isMultipack =
    modelMention && !type.questions.includes('quantity') && MULTIPACK_PATTERN.test(text);
  if (isMultipack || LOT_PATTERN.test(text)) {
    return 'lot';
  }
  // The title of a book or a film can contain any of the phrases below.
  if (type.flags.includes('titled')) {
    return null;
  }
  if (WANTED_AD_PATTERN.test(text)) {
    return 'wanted_ad';
  }
  if (BROKEN_PATTERN.test(text)) {
    return 'broken';
  }
  const namesOtherModel = models.some(
    other =>
      modelMention &&
      other.value !== modelMention.value &&
      other.value.type === type &&
      !other.value.flags.includes('product_line') &&
      !doSpansOverlap(other, modelMention) &&
      // Sellers often copy a sibling's part number along with the rest of its title.
      !/\d{3}/.test(tokens[other.end - 1] ?? ''),
  );
  return namesOtherModel ? 'several_models' : null;
}
