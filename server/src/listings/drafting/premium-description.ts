import { type DraftNode, joinNodes } from '../draft';
import type { Template } from '../wording/wording';
import type { SentenceBuilder } from './sentence-builder';
import { addOfferTerm, wordInvitation, wordTerms } from './word-closing';
import { wordCondition, type WordedCondition } from './word-condition';
import type { WordedDetail } from './word-details';
import { describeItem, partitionDetails, wordItemUnlessInTitle } from './word-item';

/** The item, its facts and its condition, in one or two sentences. */
function wordIntro(
  builder: SentenceBuilder,
  details: WordedDetail[],
  { phrase, isGradeOnly }: WordedCondition,
): DraftNode {
  const { content, format, name } = builder;
  const { grammar, premium, punctuation } = builder.wording;
  const wordPredicate = (forms: Record<'predicate' | 'working', Template>) =>
    builder.fillTemplate(content.operation ? forms.working : forms.predicate, {
      condition: phrase,
    });
  const conditionSentence = builder.capitalizeText(wordPredicate(premium.withPronoun ?? premium));
  if (format.showsTitleInline) {
    return builder.joinSentences([
      wordItemUnlessInTitle(builder, details),
      builder.finishSentence(content.operation ? conditionSentence : phrase),
    ]);
  }

  const item = describeItem(builder, details);
  // "In beige, in good condition" stutters.
  const endsInPreposition = grammar.prepositionPattern?.test(details.at(-1)?.phrase ?? '');
  const fitsOneSentence = isGradeOnly && !endsInPreposition;
  const slots = {
    name: item,
    noun: name.canFollowArticle ? item : '',
    bareName: name.fullName,
    facts: details.map(detail => detail.phrase).join(punctuation.listSeparator),
    condition: isGradeOnly ? phrase : '',
    summary: fitsOneSentence ? describeItem(builder, details, phrase) : '',
    predicate: wordPredicate(premium),
    // A second sentence for the grade alone would be a stub.
    Predicate: fitsOneSentence && details.length <= 1 ? '' : conditionSentence,
  };
  const shortIntro = details.length === 0 ? builder.selectSentence(premium.intros, slots) : '';
  return shortIntro || builder.selectSentence(premium.detailedIntros, slots);
}

/** Offers what a buyer of this kind of item would ask for. */
function wordOffer(builder: SentenceBuilder): DraftNode {
  const { content, priceText, voice } = builder;
  const { topics } = builder.wording;

  const topic = topics[content.topic];
  // An unpriced listing has no price sentence to vary, so Regenerate varies its topic instead.
  const options = priceText ? [topic] : [topic, topics.photos, topics.closeUps, topics.details];
  return wordInvitation(builder, voice.premium, builder.selectOption([...new Set(options)]));
}

/** A paragraph of full sentences about the item, then the price with the seller's terms. */
export function draftPremiumDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { content, format, priceText, wording } = builder;
  const { itemDetails, detailSentences } = partitionDetails(details, !!format.showsTitleInline);
  const condition = wordCondition(builder, wording.premium);

  const itemParagraph = builder.joinSentences([
    wordIntro(builder, itemDetails, condition),
    ...condition.sentences,
    ...detailSentences,
    wordOffer(builder),
  ]);
  const saleParagraph = builder.joinSentences([
    builder.finishSentence(addOfferTerm(builder, builder.selectPhrase(wording.premium.prices))),
    wordTerms(builder, [content.deliveryTerm, priceText ? null : content.offerTerm]),
  ]);
  return joinNodes('\n\n', [itemParagraph, saleParagraph]);
}
