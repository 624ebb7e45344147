import type { ListingContent } from '../content/listing-content';
import { mentionsPhrase } from '../text-matching';
import type { Alternatives, Template, Wording, WornCondition } from '../wording/wording';
import type { SentenceBuilder } from './sentence-builder';

/** "Good condition" would mislead for a faulty item, so its grade is stated as cosmetic. Otherwise ''. */
export function getCosmeticCondition({ content, wording }: SentenceBuilder): Template {
  const { fault, condition } = content;
  if (!fault || condition === 'fair' || condition === 'poor') {
    return '';
  }
  return wording.cosmeticConditions[condition === 'good' ? 'good' : 'like_new'];
}

/** A fair or poor item with no flaw on record must still not read as merely used. Otherwise ''. */
export function getWearNote(
  { condition, fault, damage, flaws }: ListingContent,
  wear: Record<WornCondition, Template>,
): Template {
  const isWorn = condition === 'fair' || condition === 'poor';
  return isWorn && !fault && !damage && !flaws ? wear[condition] : '';
}

/** The damage seen in the photo, unless the seller's own words already name it. */
export function findUnstatedDamage({
  content,
  wording,
}: SentenceBuilder): Wording['damages']['wear'] | undefined {
  const damage = content.damage ? wording.damages[content.damage] : undefined;
  return damage && !mentionsPhrase(content.flaws, damage.name) ? damage : undefined;
}

/** "Scuff on the left toe" stands alone. "zipper" needs an introduction, and keeps its lower case. */
export function isSentence(flaws: string): boolean {
  return /^\p{Lu}\S* /u.test(flaws);
}

/** Every known defect, as required sentences. */
export function wordDefects(
  builder: SentenceBuilder,
  styleWording: { wear: Record<WornCondition, Template>; flaws: Alternatives },
): string[] {
  const { content, wording } = builder;
  return [
    builder.fillSentence(content.fault ? wording.faults[content.fault].sentence : ''),
    builder.fillSentence(findUnstatedDamage(builder)?.sentence ?? ''),
    isSentence(content.flaws)
      ? builder.finishSentence(content.flaws)
      : builder.selectSentence(styleWording.flaws, { flaws: content.flaws }),
    builder.fillSentence(getWearNote(content, styleWording.wear)),
    builder.fillSentence(getCosmeticCondition(builder)),
  ].filter(Boolean);
}

/** Several marketplaces have no grade below fair, so the first line must carry the defects. */
export function hasSevereDefect({ condition, fault }: ListingContent): boolean {
  return condition === 'poor' || fault !== null;
}
