import type { FactKey } from '@tagworth/contract';
import { RANKS } from '../draft';
import { containsWords } from '../text-matching';
import type { SentenceBuilder } from './sentence-builder';
import type { WordedDetail } from './word-details';

/** A Premium title leaves these to the description, unless a buyer cannot do without them. */
const MINOR_FACTS: FactKey[] = ['measurements', 'year'];

/** A defect that a buyer must see in the search results; otherwise ''. */
export function getWarning(builder: SentenceBuilder): string {
  const { content, wording } = builder;
  if (content.fault) {
    return builder.fillTemplate(wording.faults[content.fault].title);
  }
  if (content.damage === 'cracked_screen') {
    const [name] = wording.damages.cracked_screen;
    return name;
  }
  // Under an inline title, the very next words state the grade.
  return content.condition === 'poor' && !builder.format.showsTitleInline
    ? builder.fillTemplate(wording.title.conditions.poor)
    : '';
}

/** `isBare` is true for a title that has neither a model nor a fact after the name. */
export function getConditionKeyword(builder: SentenceBuilder, isBare: boolean): string {
  const { content, format, style } = builder;
  const { conditions, used = '' } = builder.wording.title;
  const { condition, damage, flaws } = content;
  const isSellingPoint = condition === 'new' || condition === 'like_new';
  // The title has no room for the flaw that would qualify the grade.
  const wouldOverstate = isSellingPoint ? damage || flaws : damage && condition === 'good';
  const isForbidden = condition === 'like_new' && format.forbidsLikeNewInTitle;
  const isUseful = style === 'seo' || (!format.omitsGradeFromTitle && (isSellingPoint || isBare));
  if (!isUseful || wouldOverstate || format.showsTitleInline) {
    return '';
  }
  if (isForbidden) {
    return style === 'seo' ? used : '';
  }
  return builder.fillTemplate(conditions[condition]);
}

/** "Vintage 1978", only when the seller's year supports it; otherwise ''. */
export function getEraKeyword(builder: SentenceBuilder, details: WordedDetail[]): string {
  const { content, format, wording } = builder;
  // A book's or a record's year can be that of the work, not of the copy.
  if (!content.isVintage || (content.namedBy === 'title' && !format.leadsWithEra)) {
    return '';
  }
  const year = details.find(detail => detail.factKey === 'year')?.keyword ?? '';
  const slots = { year: containsWords(content.model, year) ? '' : year };
  return builder.fillTemplate(wording.title.vintage, slots).trim();
}

/** A color or a material reads as part of a name that has no model: "Black Wool Coat". */
function belongsInName(builder: SentenceBuilder, { factKey }: WordedDetail): boolean {
  const { content, language, name, wording } = builder;
  if (factKey === 'size') {
    return content.type.group === 'display' && wording.names.order.includes('size');
  }
  // "Jordan Gray Hockey Jersey" would read as a player's name.
  const wouldExtendBrand = language === 'en' && content.brand !== '' && factKey === 'color';
  return (
    (!content.model || factKey === 'metal') &&
    !wouldExtendBrand &&
    name.factKeys.includes(factKey) &&
    wording.names.order.some(part => part === factKey)
  );
}

export function selectTitleDetails(
  builder: SentenceBuilder,
  details: WordedDetail[],
): Record<'nameDetails' | 'trailingDetails', WordedDetail[]> {
  const { format, name, style } = builder;
  const { model, type } = name.parts;
  const nameText = [getEraKeyword(builder, details), model, type].join(' ');
  const isRepeated = ({ keyword }: WordedDetail) => containsWords(nameText, keyword);
  const isMinor = ({ factKey, rank }: WordedDetail) =>
    style === 'premium' &&
    !format.showsTitleInline &&
    MINOR_FACTS.includes(factKey) &&
    rank !== RANKS.essentialFact;
  const candidates = format.titleFacts
    .flatMap(factKey => details.filter(detail => detail.factKey === factKey))
    .filter(detail => detail.keyword && !isRepeated(detail) && !isMinor(detail));

  return {
    nameDetails: candidates.filter(detail => belongsInName(builder, detail)),
    trailingDetails: candidates.filter(detail => !belongsInName(builder, detail)),
  };
}
