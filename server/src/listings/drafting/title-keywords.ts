import type { FactKey } from '@tagworth/contract';
import { RANKS } from '../draft';
import { containsWords } from '../text-matching';
import type { SentenceBuilder } from './sentence-builder';
import { selectByGrade } from './word-condition';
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
  return content.condition === 'poor' ? builder.fillTemplate(wording.title.conditions.poor) : '';
}

/** `isBare` is true for a title that has neither a model nor a fact after the name. */
export function getConditionKeyword(builder: SentenceBuilder, isBare: boolean): string {
  const { content, format, style } = builder;
  const { conditions } = builder.wording.title;
  const { condition, damage, flaws } = content;
  const isSellingPoint = condition === 'new' || condition === 'like_new';
  // The title has no room for the flaw that would qualify the grade.
  const wouldOverstate = isSellingPoint ? damage || flaws : damage && condition === 'good';
  if (wouldOverstate || format.showsTitleInline || !(isSellingPoint || style === 'seo' || isBare)) {
    return '';
  }
  const isForbidden = condition === 'like_new' && format.forbidsLikeNewInTitle;
  return builder.fillTemplate(
    (isForbidden && conditions.excellent) || selectByGrade(content, conditions),
  );
}

/** "Vintage 1978", only when the seller's year supports it; otherwise ''. */
export function getEraKeyword(builder: SentenceBuilder, details: WordedDetail[]): string {
  const { content, format, name, wording } = builder;
  // A book's or a record's year can be that of the work, not of the copy.
  const showsEra = content.isVintage && (content.namedBy !== 'title' || format.leadsWithEra);
  if (!showsEra || containsWords(name.fullName, builder.fillTemplate(wording.title.vintage))) {
    return '';
  }
  const year = details.find(detail => detail.factKey === 'year' && !detail.isInName)?.keyword;
  return builder.fillTemplate(wording.title.vintage, { year }).trim();
}

/** A color or a material reads as part of a name that has no model: "Zara Black Wool Coat". */
function belongsInName(builder: SentenceBuilder, { factKey }: WordedDetail): boolean {
  const { content, name, style, wording } = builder;
  const followsSearchOrder = style === 'seo' && content.brand !== '' && factKey === 'color';
  return (
    !content.model &&
    !followsSearchOrder &&
    name.factKeys.includes(factKey) &&
    wording.names.order.some(part => part === factKey)
  );
}

export function selectTitleDetails(
  builder: SentenceBuilder,
  details: WordedDetail[],
): Record<'nameDetails' | 'trailingDetails', WordedDetail[]> {
  const { format, name, style } = builder;
  const { brand, model, type } = name.parts;
  const nameText = [getEraKeyword(builder, details), brand, model, type].join(' ');
  const isMinor = ({ factKey, rank }: WordedDetail) =>
    style === 'premium' && MINOR_FACTS.includes(factKey) && rank !== RANKS.essentialFact;
  const candidates = format.titleFacts
    .flatMap(factKey => details.filter(detail => detail.factKey === factKey))
    .filter(
      detail => detail.keyword && !containsWords(nameText, detail.keyword) && !isMinor(detail),
    );

  return {
    nameDetails: candidates.filter(detail => belongsInName(builder, detail)),
    trailingDetails: candidates.filter(detail => !belongsInName(builder, detail)),
  };
}
