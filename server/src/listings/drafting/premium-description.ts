import { type DraftNode, joinNodes } from '../draft';
import type { SentenceBuilder } from './sentence-builder';
import { wordClosing } from './word-closing';
import { getCosmeticCondition, hasSevereDefect, wordDefects } from './word-condition';
import { wordDetailSentence, type WordedDetail } from './word-details';

const MAX_CLAUSES_PER_SENTENCE = 3;

/** Splits into groups of nearly equal size: four clauses make two and two. */
function groupBySentence(details: WordedDetail[]): WordedDetail[][] {
  const sentenceCount = Math.ceil(details.length / MAX_CLAUSES_PER_SENTENCE);
  const clauseCount = Math.ceil(details.length / sentenceCount);
  return Array.from({ length: sentenceCount }, (_, index) =>
    details.slice(index * clauseCount, (index + 1) * clauseCount),
  );
}

/** States a verb that every clause shares once: "is a size M and made of wool". */
function joinClauses({ wording }: SentenceBuilder, details: WordedDetail[]): string {
  const { listSeparator, lastClauseSeparator } = wording.punctuation;
  const verb = /^\S+ /.exec(details[0]?.clause ?? '')?.[0] ?? '';
  const sharedLength = details.every(({ clause }) => clause.startsWith(verb)) ? verb.length : 0;
  const clauses = details.map(({ clause }, index) => clause.slice(index > 0 ? sharedLength : 0));
  return [clauses.slice(0, -1).join(listSeparator), clauses.at(-1)]
    .filter(Boolean)
    .join(lastClauseSeparator);
}

/** The paragraphs about the item, each as a list of sentences. */
function wordItemParagraphs(builder: SentenceBuilder, details: WordedDetail[]): DraftNode[][] {
  const { content, name } = builder;
  const { premium } = builder.wording;
  const clauseGroups = groupBySentence(details.filter(detail => detail.clause));
  const clauseSentences = clauseGroups.map(group => ({
    text: builder.fillSentence(premium.clauseSentence, { clauses: joinClauses(builder, group) }),
    rank: Math.min(...group.map(detail => detail.rank)),
  }));
  const wordOtherSentences = () =>
    details
      .filter(detail => !detail.clause)
      .map(detail => wordDetailSentence(builder, detail, premium.included));
  const selectCondition = () => builder.selectPhrase(premium.conditions[content.condition]);

  const [firstGroup] = clauseGroups;
  if (!firstGroup || details.length < 2 || hasSevereDefect(content)) {
    const intro = getCosmeticCondition(builder)
      ? builder.finishSentence(name.fullName)
      : builder.selectSentence(premium.intros, { condition: selectCondition() });
    const defects = wordDefects(builder, premium);
    const facts = [...clauseSentences, ...wordOtherSentences()];
    return hasSevereDefect(content)
      ? [[intro, ...defects], facts]
      : [[intro, ...facts, ...defects]];
  }

  const clauses = joinClauses(builder, firstGroup);
  const intro = builder.selectSentence(premium.detailedIntros, { clauses });
  const condition = builder.fillSentence(premium.conditionSentence, {
    condition: selectCondition(),
  });
  return [
    [intro, ...clauseSentences.slice(intro.includes(clauses) ? 1 : 0), ...wordOtherSentences()],
    [condition, ...wordDefects(builder, premium)],
  ];
}

/** Full sentences in paragraphs: the item, its condition, then the price. */
export function draftPremiumDescription(
  builder: SentenceBuilder,
  details: WordedDetail[],
): DraftNode {
  const itemParagraphs = wordItemParagraphs(
    builder,
    details.filter(detail => !detail.isInName),
  );
  const price = builder.selectSentence(builder.wording.premium.prices);
  const { invitation, terms } = wordClosing(builder, builder.voice.premium, 'formal');

  const paragraphs = [...itemParagraphs, [price, invitation], [terms]];
  return joinNodes(
    '\n\n',
    paragraphs.map(sentences => builder.joinSentences(sentences)),
  );
}
