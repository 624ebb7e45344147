import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordInvitation, wordTerms } from './word-closing';
import { addWorking, hasSevereDefect, wordCondition } from './word-condition';
import type { WordedDetail } from './word-details';
import { partitionDetails, wordItemUnlessInTitle, wordSummary } from './word-item';

/** With this many facts there is enough to say without repeating the title. */
const MIN_FACTS_TO_RELY_ON_TITLE = 4;

function canRelyOnTitle({ content, format }: SentenceBuilder, details: WordedDetail[]): boolean {
  if (format.showsTitleInline || format.isFormal) {
    return !format.isFormal;
  }
  const facts = [...details, content.operation, content.fault, content.flaws].filter(Boolean);
  // "From 2019, like new" reads well without the name. "Leather upper, like new" does not.
  const needsName = partitionDetails(details, false).itemDetails.some(
    ({ factKey, keyword }) => !keyword && factKey !== 'year',
  );
  return facts.length >= MIN_FACTS_TO_RELY_ON_TITLE && !needsName;
}

function wordBody(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { fastSale, premium, punctuation } = builder.wording;
  const reliesOnTitle = canRelyOnTitle(builder, details);
  const { itemDetails, detailSentences } = partitionDetails(details, reliesOnTitle);
  const style = builder.format.isFormal ? premium : fastSale;
  const { phrase, sentences } = wordCondition(builder, style);
  const condition = addWorking(builder, fastSale, phrase);
  if (!reliesOnTitle) {
    return builder.joinSentences([
      wordSummary(builder, itemDetails, condition),
      ...sentences,
      ...detailSentences,
    ]);
  }

  // Facts that no title holds share the condition's sentence: "From 2019, in good shape".
  const otherPhrases = itemDetails.filter(detail => !detail.keyword).map(detail => detail.phrase);
  return builder.joinSentences([
    wordItemUnlessInTitle(
      builder,
      itemDetails.filter(detail => detail.keyword),
    ),
    builder.finishSentence([...otherPhrases, condition].join(punctuation.listSeparator)),
    ...sentences,
    ...detailSentences,
  ]);
}

/** The price first, then little more than what the title does not say, and an invitation to reply. */
export function draftFastSaleDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { content, format, priceText, voice } = builder;
  const { fastSale } = builder.wording;

  // "Hoping to sell fast" would invite the offers that a firm price refuses.
  const firmLeads = content.offerTerm === 'firm' ? fastSale.firmLeads : undefined;
  const lead = builder.selectSentence(
    firmLeads ?? (priceText ? fastSale.leads : fastSale.leadsWithoutPrice),
  );
  const body = wordBody(builder, details);
  const invitation = wordInvitation(builder, voice.fastSale);
  const text =
    format.usesShortLines && !hasSevereDefect(content)
      ? joinNodes('\n', [lead, body, invitation])
      : builder.joinSentences([lead, body, invitation]);
  return joinNodes('\n\n', [
    text,
    wordTerms(builder, [content.deliveryTerm, firmLeads ? null : content.offerTerm]),
  ]);
}
