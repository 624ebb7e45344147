import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordInvitation, wordTerms } from './word-closing';
import { addWorking, hasSevereDefect, wordCondition } from './word-condition';
import type { WordedDetail } from './word-details';
import { countFacts, partitionDetails, wordItemUnlessInTitle, wordSummary } from './word-item';

/** With this many facts there is enough to say without repeating the title. */
const MIN_FACTS_TO_RELY_ON_TITLE = { casual: 4, formal: 5 };

function canRelyOnTitle(
  { content, format, wording }: SentenceBuilder,
  details: WordedDetail[],
): boolean {
  if (format.showsTitleInline) {
    return true;
  }
  const minFactCount = MIN_FACTS_TO_RELY_ON_TITLE[format.isFormal ? 'formal' : 'casual'];

  // "From 2019, like new" reads well without the name. "Leather upper, like new" does not.
  const needsName = partitionDetails(details, false).itemDetails.some(
    ({ factKey, keyword }) => !keyword && factKey !== 'year',
  );
  const priceStatesCount = content.quantity > 1 && wording.names.setPrice.includes('{count}');
  return (countFacts(content) >= minFactCount || priceStatesCount) && !needsName;
}

function wordBody(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { fastSale, premium, punctuation } = builder.wording;
  const reliesOnTitle = canRelyOnTitle(builder, details);
  const { itemDetails, detailSentences } = partitionDetails(details, reliesOnTitle);
  // A perfume, a bra or a book is never "in good shape".
  const isFormal =
    builder.format.isFormal ||
    ['cosmetics', 'underwear', 'activewear', 'book'].includes(builder.content.type.group);
  const style = isFormal ? premium : fastSale;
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
