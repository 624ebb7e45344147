import type { FactKey } from '@tagworth/contract';
import { RANKS } from '../draft';
import { containsWords } from '../text-matching';
import type { SentenceBuilder } from './sentence-builder';
import type { WordedDetail } from './word-details';

/** The facts that a buyer needs before opening the listing. Only an SEO title lists every fact. */
const KEY_FACTS: FactKey[] = ['size', 'storage', 'carrierLock', 'battery', 'metal', 'edition'];
const PREMIUM_FACTS: FactKey[] = [...KEY_FACTS, 'color', 'material', 'year'];

/** A defect that a buyer must see in the search results; otherwise ''. */
export function getWarning(builder: SentenceBuilder): string {
  const { content, wording } = builder;
  if (content.fault) {
    return builder.fillTemplate(wording.faults[content.fault].title);
  }
  if (content.damage === 'cracked_screen') {
    return wording.damages.cracked_screen.name;
  }
  return content.condition === 'poor' ? builder.fillTemplate(wording.title.conditions.poor) : '';
}

/** `isBare` is true for a title that has neither a model nor a fact after the name. */
export function getConditionKeyword(builder: SentenceBuilder, isBare: boolean): string {
  const { content, format, style, wording } = builder;
  const { condition, damage, flaws } = content;
  const isSellingPoint = condition === 'new' || condition === 'like_new';
  // The title has no room for the flaw that would qualify the grade.
  const wouldOverstate = isSellingPoint ? damage || flaws : damage && condition === 'good';
  if (wouldOverstate || !(isSellingPoint || style === 'seo' || isBare)) {
    return '';
  }
  const isForbidden = condition === 'like_new' && format.forbidsLikeNewInTitle;
  return builder.fillTemplate(
    isForbidden ? wording.title.excellent : wording.title.conditions[condition],
  );
}

/** A color or a short material reads as part of a name that has no model: "Zara Black Wool Coat". */
function belongsInName(builder: SentenceBuilder, { factKey }: WordedDetail): boolean {
  const { content, name, style, wording } = builder;
  const followsSearchOrder = style === 'seo' && content.brand !== '';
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
  const nameText = Object.values(name.parts).join(' ');
  const styleFacts = { fast_sale: KEY_FACTS, seo: format.titleFacts, premium: PREMIUM_FACTS };
  const candidates = format.titleFacts
    .flatMap(factKey => details.filter(detail => detail.factKey === factKey))
    .filter(({ keyword }) => keyword && !containsWords(nameText, keyword));

  return {
    nameDetails: candidates.filter(detail => belongsInName(builder, detail)),
    trailingDetails: candidates
      .filter(detail => !belongsInName(builder, detail))
      .filter(
        ({ factKey, rank }) => styleFacts[style].includes(factKey) || rank === RANKS.essentialFact,
      ),
  };
}
