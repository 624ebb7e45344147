import { type DraftNode, RANKS } from '../draft';
import type { Alternatives } from '../wording/wording';
import type { SentenceBuilder } from './sentence-builder';

/** The marketplace's invitation to reply, then the seller's own terms. */
export function wordClosing(
  builder: SentenceBuilder,
  invitations: Alternatives,
  register: 'brief' | 'formal',
): { invitation: DraftNode; terms: DraftNode } {
  const { content, wording } = builder;
  const invitationSentences = [
    builder.selectSentence(invitations, { topic: wording.topics[content.topic] }),
    content.invitesFollowers ? builder.fillSentence(wording.followInvitation) : '',
  ];
  const termSentences = [
    ...content.terms.map(term => builder.fillSentence(wording.terms[term][register])),
    builder.finishSentence(content.note),
  ];
  return {
    invitation: builder.joinSentences(
      invitationSentences.map(text => ({ text, rank: RANKS.closing })),
    ),
    terms: builder.joinSentences(termSentences.map(text => ({ text, rank: RANKS.terms }))),
  };
}
