import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordClosing } from './word-closing';
import { getCosmeticCondition, hasSevereDefect, wordDefects } from './word-condition';
import { wordDetailSentence, type WordedDetail } from './word-details';

/** The price, the item and its condition, the facts as one list, and an invitation to reply. */
export function draftFastSaleDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { content, format, name, priceText, voice } = builder;
  const { fastSale, punctuation } = builder.wording;
  const otherDetails = details.filter(detail => !detail.isInName);

  const lead = builder.selectSentence(priceText ? fastSale.leads : fastSale.leadsWithoutPrice);
  const summary = getCosmeticCondition(builder)
    ? builder.finishSentence(name.fullName)
    : builder.selectSentence(fastSale.summaries[content.condition]);
  const factList: DraftNode = {
    children: otherDetails.map(({ brief, rank }) => ({ text: brief, rank })),
    separator: punctuation.listSeparator,
    finishText: text => builder.finishSentence(text),
  };
  const facts = builder.joinSentences([
    factList,
    ...otherDetails
      .filter(detail => !detail.brief)
      .map(detail => wordDetailSentence(builder, detail, fastSale.included)),
  ]);
  const defects = builder.joinSentences(wordDefects(builder, fastSale));
  const { invitation, terms } = wordClosing(builder, voice.fastSale, 'brief');

  const body = hasSevereDefect(content)
    ? [builder.joinSentences([lead, summary, defects]), facts]
    : [lead, summary, facts, defects];
  return format.usesShortLines
    ? joinNodes('\n', [...body, invitation, terms])
    : joinNodes('\n\n', [builder.joinSentences(body), builder.joinSentences([invitation, terms])]);
}
