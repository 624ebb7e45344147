import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordInvitation, wordTerms } from './word-closing';
import { wordCondition, type WordedCondition } from './word-condition';
import { describeItem, type WordedDetail } from './word-details';

/** The item, its facts and its condition, in one or two sentences. */
function wordIntro(
  builder: SentenceBuilder,
  phrases: string[],
  condition: WordedCondition,
): string {
  const { content, name } = builder;
  const { premium, punctuation } = builder.wording;
  const wordPredicate = (forms: Record<'predicate' | 'working', string>) =>
    builder.fillTemplate(content.operation ? forms.working : forms.predicate, {
      condition: condition.phrase,
    });
  const item = describeItem(builder, phrases);
  const fitsOneSentence = condition.isGradeOnly && phrases.length <= 1;
  const slots = {
    name: item,
    noun: name.canFollowArticle ? item : '',
    bareName: name.fullName,
    facts: phrases.join(punctuation.listSeparator),
    condition: condition.isGradeOnly ? condition.phrase : '',
    summary: condition.isGradeOnly ? describeItem(builder, [...phrases, condition.phrase]) : '',
    predicate: wordPredicate(premium),
    Predicate: fitsOneSentence
      ? ''
      : builder.capitalizeText(wordPredicate(premium.withPronoun ?? premium)),
  };
  const shortIntro = phrases.length === 0 ? builder.selectSentence(premium.intros, slots) : '';
  return shortIntro || builder.selectSentence(premium.detailedIntros, slots);
}

function wordPrice(builder: SentenceBuilder): string {
  const { offerTerm } = builder.content;
  const { prices, priceTerms } = builder.wording.premium;
  const sentence = builder.selectPhrase(prices);
  return sentence && offerTerm
    ? builder.fillSentence(priceTerms[offerTerm], { sentence })
    : builder.finishSentence(sentence);
}

/** A paragraph of full sentences about the item, then the price with the seller's terms. */
export function draftPremiumDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { content, priceText, voice, wording } = builder;
  const otherDetails = details.filter(detail => !detail.isInName);
  const phrases = otherDetails.map(detail => detail.phrase).filter(Boolean);
  const condition = wordCondition(builder, wording.premium);

  const itemParagraph = builder.joinSentences([
    wordIntro(builder, phrases, condition),
    ...condition.sentences,
    ...otherDetails
      .filter(detail => !detail.phrase)
      .map(({ sentence, rank }) => ({ text: sentence, rank })),
    wordInvitation(builder, voice.premium),
  ]);
  const saleParagraph = builder.joinSentences([
    wordPrice(builder),
    wordTerms(builder, [content.deliveryTerm, priceText ? null : content.offerTerm]),
  ]);
  return joinNodes('\n\n', [itemParagraph, saleParagraph]);
}
