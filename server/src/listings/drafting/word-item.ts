import type { FactKey } from '@tagworth/contract';
import type { ListingContent } from '../content/listing-content';
import type { DraftNode, TitleDependentPhrase } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import type { WordedDetail } from './word-details';

/** "With original box in good condition" would grade the box, so these get their own sentences. */
const STANDALONE_FACTS: FactKey[] = ['included', 'battery', 'measurements', 'isbn', 'barcode'];

/**
 * Splits the facts outside the name into those that follow it and those that need a sentence.
 * With `reliesOnTitle`, measurements are left out when the fitted title states them.
 */
export function partitionDetails(
  details: WordedDetail[],
  reliesOnTitle: boolean,
): { itemDetails: WordedDetail[]; detailSentences: DraftNode[] } {
  const otherDetails = details.filter(detail => !detail.isInName);
  const itemDetails = otherDetails.filter(
    ({ factKey, phrase }) => phrase && !STANDALONE_FACTS.includes(factKey),
  );
  const detailSentences = otherDetails
    .filter(detail => !itemDetails.includes(detail))
    .map(({ factKey, sentence: text, keyword, rank }) =>
      reliesOnTitle && keyword && factKey === 'measurements'
        ? { text, titleTexts: [keyword] }
        : { text, rank },
    );
  return { itemDetails, detailSentences };
}

/** The name and the details' phrases, then `ending`: "Nike sneakers from 2019, size 10, like new". */
export function describeItem(
  { name, wording }: SentenceBuilder,
  details: WordedDetail[],
  ending = '',
): string {
  const { grammar, punctuation } = wording;
  const phrases = [...details.map(detail => detail.phrase), ending]
    .filter(Boolean)
    .join(punctuation.listSeparator);
  const { material, metal, author } = name.parts;
  const startsWithPreposition = (text: string) => grammar.prepositionPattern?.test(text);
  // "En coton en bon état" needs its comma.
  const nameEndsInPhrase = author || [material, metal].some(startsWithPreposition);
  const separator =
    startsWithPreposition(phrases) && !nameEndsInPhrase ? ' ' : punctuation.listSeparator;
  return name.fullName + (phrases && separator + phrases);
}

function wordItemSentence(builder: SentenceBuilder, details: WordedDetail[]): string {
  const { sentence = '{name}' } = builder.wording.names;
  return builder.fillSentence(sentence, { name: describeItem(builder, details) });
}

/** The item and its `condition`, in one sentence where the language allows. */
export function wordSummary(
  builder: SentenceBuilder,
  details: WordedDetail[],
  condition: string,
): string {
  const { names, punctuation } = builder.wording;
  return names.sentence
    ? wordItemSentence(builder, details) +
        punctuation.sentenceSeparator +
        builder.finishSentence(condition)
    : builder.finishSentence(describeItem(builder, details, condition));
}

/** Names the item only when the fitted title lacks part of the name or one of `details`. */
export function wordItemUnlessInTitle(
  builder: SentenceBuilder,
  details: WordedDetail[],
): TitleDependentPhrase {
  const { content, name } = builder;
  return {
    text: wordItemSentence(builder, details),
    titleTexts: [
      ...Object.values(name.parts),
      ...details.map(detail => detail.keyword || detail.phrase),
      content.quantity > 1 ? `${content.quantity}` : '',
    ],
  };
}

export function countFacts({ details, operation, fault, damage, flaws }: ListingContent): number {
  return details.length + [operation, fault, damage, flaws].filter(Boolean).length;
}
