import { type DraftNode, joinNodes, RANKS } from '../draft';
import { capitalizeFirstLetter } from './letter-case';
import type { SentenceBuilder } from './sentence-builder';
import { createDetailRow, createFlawRow, createIdentityRows, type Row } from './seo-rows';
import { wordInvitation, wordTerms } from './word-closing';
import {
  addWorking,
  hasSevereDefect,
  hasUnexplainedWear,
  wordCondition,
  wordDamage,
  wordGrade,
} from './word-condition';
import type { WordedDetail } from './word-details';
import { wordItemUnlessInTitle, wordSummary } from './word-item';

const BULLETS = ['', '- ', '• '];

/** The first paragraph, and the rows for what it leaves unsaid about the condition. */
interface Opening {
  sentences: DraftNode[];
  conditionRow?: Row;
  flawRow?: Row;
}

function summarizeItem(builder: SentenceBuilder, condition: string): DraftNode[] {
  return builder.format.showsTitleInline
    ? [wordItemUnlessInTitle(builder, []), builder.finishSentence(condition)]
    : [wordSummary(builder, [], condition)];
}

/** The name with the whole condition, flaws included. */
function wordCompleteOpening(builder: SentenceBuilder): Opening {
  const { fastSale, seo } = builder.wording;
  const style = seo.intros ? fastSale : { ...fastSale, ...seo };
  const { phrase, sentences } = wordCondition(builder, style);
  return {
    sentences: [...summarizeItem(builder, addWorking(builder, style, phrase)), ...sentences],
  };
}

function wordTableOpening(builder: SentenceBuilder): Opening {
  const { content, format, language, name } = builder;
  const { labels, punctuation, seo } = builder.wording;
  const wear = content.damage === 'wear' ? wordDamage(builder).name : '';
  const grade = wordGrade(builder, seo.conditions) + (wear && punctuation.listSeparator + wear);
  const qualifiedGrade = hasUnexplainedWear(content)
    ? builder.fillTemplate(seo.seePhotos, { condition: grade })
    : grade;
  const condition = addWorking(builder, seo, qualifiedGrade);
  const flawRow = createFlawRow(builder);
  if (!seo.intros) {
    return { sentences: summarizeItem(builder, condition), flawRow };
  }

  const isUsed =
    !content.condition.endsWith('new') && content.usage !== 'displayed' && name.canFollowArticle;
  const intro = format.showsTitleInline
    ? wordItemUnlessInTitle(builder, [])
    : builder.selectSentence((isUsed && seo.usedIntros) || seo.intros);
  const conditionRow = {
    label: labels.condition,
    value: capitalizeFirstLetter(condition, language),
  };
  return { sentences: [intro], conditionRow, flawRow };
}

function formatRows(builder: SentenceBuilder, rows: Row[]): DraftNode {
  const bullet = (rows.length > 1 && builder.selectOption(BULLETS)) || '';
  const lines = rows.map(({ label, value, rank }) => {
    const text = bullet + builder.labelValue(label, value);
    return rank === undefined ? text : { text, rank };
  });
  return joinNodes('\n', lines);
}

/** One sentence with the searchable name, then the item specifics as lines. */
export function draftSeoDescription(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { content, format, priceText, voice } = builder;
  const { labels } = builder.wording;
  const statements = details.filter(({ label, isInName }) => !label && !isInName);
  // A table that would only repeat the first sentence is padding.
  const hasTable =
    details.some(({ label, isInName }) => label && !isInName) ||
    (format.expectsFullTable && content.brand && content.model);
  const hasFullTable = hasTable && format.expectsFullTable;
  const rowDetails = details.filter(({ label, isInName }) => label && (hasFullTable || !isInName));
  const createDetailRows = (isIncluded: boolean) =>
    rowDetails
      .filter(({ factKey }) => (factKey === 'included') === isIncluded)
      .map(detail => createDetailRow(builder, detail));

  const { sentences, conditionRow, flawRow } =
    hasTable && !hasSevereDefect(content)
      ? wordTableOpening(builder)
      : wordCompleteOpening(builder);
  const invitation = wordInvitation(builder, voice.seo);
  const rows = [
    ...(hasFullTable ? createIdentityRows(builder) : []),
    ...createDetailRows(false),
    { label: labels.releaseYear, value: `${content.modelReleaseYear ?? ''}`, rank: RANKS.synonym },
    conditionRow,
    ...createDetailRows(true),
    flawRow,
    { label: labels.price, value: priceText },
  ].flatMap(row => (row?.value ? row : []));

  return joinNodes('\n\n', [
    builder.joinSentences([
      ...sentences,
      ...statements.map(({ sentence, rank }) => ({ text: sentence, rank })),
    ]),
    formatRows(builder, rows),
    invitation,
    wordTerms(builder, [content.deliveryTerm, content.offerTerm]),
  ]);
}
