import type { Term } from '../content/listing-content';
import { type DraftNode, RANKS } from '../draft';
import type { Alternatives } from '../wording/wording';
import type { SentenceBuilder } from './sentence-builder';

/** The marketplace's invitation to reply. */
export function wordInvitation(
  builder: SentenceBuilder,
  invitations: Alternatives,
  topic = '',
): DraftNode {
  const { content, wording } = builder;
  const sentences = [
    builder.selectSentence(invitations, { topic }),
    content.invitesFollowers ? builder.fillSentence(wording.followInvitation) : '',
  ];
  return builder.joinSentences(sentences.map(text => ({ text, rank: RANKS.closing })));
}

/** `terms`, then the seller's note. */
export function wordTerms(builder: SentenceBuilder, terms: (Term | null)[]): DraftNode {
  const { content, wording } = builder;
  const sentences = [
    ...terms.map(term => (term ? builder.fillSentence(wording.terms[term]) : '')),
    builder.finishSentence(content.note),
  ];
  return builder.joinSentences(sentences.map(text => ({ text, rank: RANKS.terms })));
}

/** "$40, firm". Returns '' for an empty `priceText`. */
export function addOfferTerm(builder: SentenceBuilder, priceText: string): string {
  const { offerTerm } = builder.content;
  return priceText && offerTerm
    ? builder.fillTemplate(builder.wording.premium.priceTerms[offerTerm], { sentence: priceText })
    : priceText;
}
