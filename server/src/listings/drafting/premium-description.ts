import { type DraftNode, joinNodes, type OptionalPhrase } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordClosing } from './word-closing';
import { getCosmeticCondition, hasSevereDefect, wordDefects } from './word-condition';
import { getDetailSentence, type WordedDetail } from './word-details';

const MAX_CLAUSES_PER_SENTENCE = 3;

/** Joins the details' clauses into sentences of nearly equal length: four clauses make two and two. */
function wordClauseSentences(builder: SentenceBuilder, details: WordedDetail[]): OptionalPhrase[] {
  const { premium, punctuation } = builder.wording;
  const sentenceCount = Math.ceil(details.length / MAX_CLAUSES_PER_SENTENCE);
  const clauseCount = Math.ceil(details.length / sentenceCount);

  return Array.from({ length: sentenceCount }, (_, index) => {
    const sentenceDetails = details.slice(index * clauseCount, (index + 1) * clauseCount);
    const clauses = sentenceDetails.map(detail => detail.clause);
    const clauseList = [clauses.slice(0, -1).join(punctuation.listSeparator), clauses.at(-1)]
      .filter(Boolean)
      .join(punctuation.lastClauseSeparator);
    return {
      text: builder.fillSentence(premium.clauseSentence, { clauses: clauseList }),
      rank: Math.min(...sentenceDetails.map(detail => detail.rank)),
    };
  });
}

function wordIntro(builder: SentenceBuilder): string {
  const { premium, seo } = builder.wording;
  if (getCosmeticCondition(builder)) {
    return builder.selectSentence(seo.intros);
  }
  const condition = builder.selectPhrase(premium.conditions[builder.content.condition]);
  return builder.selectSentence(premium.intros, { condition });
}

/** Full sentences in paragraphs: the item, its defects, then the price. */
export function draftPremiumDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const { premium } = builder.wording;
  const otherDetails = details.filter(detail => !detail.isInName);

  const intro = wordIntro(builder);
  const detailSentences = [
    ...wordClauseSentences(
      builder,
      otherDetails.filter(detail => detail.clause),
    ),
    ...otherDetails
      .filter(detail => !detail.clause)
      .map(detail => ({
        text: getDetailSentence(builder, detail, premium.included),
        rank: detail.rank,
      })),
  ];
  const defects = wordDefects(builder, premium);
  const price = builder.selectSentence(premium.prices);
  const { invitation, terms } = wordClosing(builder, builder.voice.premium, 'formal');

  const itemParagraphs =
    hasSevereDefect(builder.content) || detailSentences.length === 0
      ? [[intro, ...defects], detailSentences]
      : [[intro, ...detailSentences], defects];
  const paragraphs = [...itemParagraphs, [price, invitation], [terms]];
  return joinNodes(
    '\n\n',
    paragraphs.map(sentences => builder.joinSentences(sentences)),
  );
}
