import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordInvitation, wordTerms } from './word-closing';
import { hasSevereDefect, wordCondition } from './word-condition';
import { describeItem, type WordedDetail } from './word-details';

/** With this many facts there is enough to say without repeating the title. */
const MIN_FACTS_TO_OMIT_NAME = 3;

/** The item, with the facts that a title can hold, and its condition. */
function wordSummary(builder: SentenceBuilder, titleDetails: WordedDetail[]): DraftNode {
  const { content, name } = builder;
  const { fastSale } = builder.wording;
  const { phrase, isGradeOnly, sentences } = wordCondition(builder, fastSale);
  const phrases = titleDetails.map(detail => detail.phrase);
  const factCount = [...content.details, content.operation, content.fault, content.flaws].filter(
    Boolean,
  ).length;
  const canOmitName = factCount >= MIN_FACTS_TO_OMIT_NAME || builder.format.showsTitleInline;

  const condition = content.operation
    ? builder.fillTemplate(fastSale.working, { condition: phrase })
    : phrase;

  if (!canOmitName && condition.startsWith(phrase) && (isGradeOnly || phrases.length === 0)) {
    const summary = builder.finishSentence(describeItem(builder, [...phrases, condition]));
    return builder.joinSentences([summary, ...sentences]);
  }
  const item = builder.finishSentence(describeItem(builder, phrases));
  const titleTexts = [
    ...Object.values(name.parts),
    ...titleDetails.map(detail => detail.keyword),
    content.quantity > 1 ? `${content.quantity}` : '',
  ];
  return builder.joinSentences([
    canOmitName ? { text: item, titleTexts } : item,
    builder.finishSentence(condition),
    ...sentences,
  ]);
}

/** The price first, then only what the title does not say, and an invitation to reply. */
export function draftFastSaleDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { content, format, priceText, voice } = builder;
  const { fastSale } = builder.wording;
  const otherDetails = details.filter(detail => !detail.isInName);
  const titleDetails = otherDetails.filter(detail => detail.keyword && detail.phrase);

  const lead = builder.selectSentence(priceText ? fastSale.leads : fastSale.leadsWithoutPrice);
  const body = builder.joinSentences([
    wordSummary(builder, titleDetails),
    ...otherDetails
      .filter(detail => !titleDetails.includes(detail))
      .map(({ sentence, rank }) => ({ text: sentence, rank })),
  ]);
  const closing = builder.joinSentences([
    wordInvitation(builder, voice.fastSale),
    wordTerms(builder, [content.deliveryTerm, content.offerTerm]),
  ]);

  return format.usesShortLines && !hasSevereDefect(content)
    ? joinNodes('\n', [lead, body, closing])
    : joinNodes('\n\n', [builder.joinSentences([lead, body]), closing]);
}
