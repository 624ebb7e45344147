import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordClosing } from './word-closing';
import { getCosmeticCondition, hasSevereDefect, wordDefects } from './word-condition';
import { getDetailSentence, type WordedDetail } from './word-details';

/** The price, the item as one list of fragments, its condition, and an invitation to reply. */
export function draftFastSaleDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { content, format, name, voice } = builder;
  const { fastSale, punctuation } = builder.wording;
  const workingDetail = details.find(detail => detail.factKey === 'working');
  const otherDetails = details.filter(detail => !detail.isInName && detail !== workingDetail);

  const lead = builder.selectSentence(
    builder.priceText ? fastSale.leads : fastSale.leadsWithoutPrice,
  );
  const summary: DraftNode = {
    children: [name.fullName, ...otherDetails.map(({ brief, rank }) => ({ text: brief, rank }))],
    separator: punctuation.listSeparator,
    finishText: text => builder.finishSentence(text),
  };
  const condition = builder.joinSentences([
    getCosmeticCondition(builder)
      ? ''
      : builder.selectSentence(fastSale.conditions[content.condition]),
    builder.finishSentence(workingDetail?.brief ?? ''),
    ...wordDefects(builder, fastSale),
  ]);
  const extraSentences = otherDetails
    .filter(detail => !detail.brief)
    .map(detail => ({
      text: getDetailSentence(builder, detail, fastSale.included),
      rank: detail.rank,
    }));
  const { invitation, terms } = wordClosing(builder, voice.fastSale, 'brief');

  const body = [lead, summary, condition, ...extraSentences];
  return format.usesShortLines && !hasSevereDefect(content)
    ? joinNodes('\n', [...body, invitation, terms])
    : joinNodes('\n\n', [builder.joinSentences(body), builder.joinSentences([invitation, terms])]);
}
