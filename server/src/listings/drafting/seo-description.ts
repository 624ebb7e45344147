import { type DraftNode, joinNodes, RANKS } from '../draft';
import { capitalizeFirstLetter } from './letter-case';
import type { SentenceBuilder } from './sentence-builder';
import { createDetailRow, createFlawRow, createIdentityRows, type Row } from './seo-rows';
import { addOfferTerm, wordInvitation, wordTerms } from './word-closing';
import {
  addWorking,
  hasSevereDefect,
  hasUnexplainedWear,
  wordCondition,
  wordDamage,
  wordGrade,
} from './word-condition';
import type { WordedDetail } from './word-details';
import {
  countFacts,
  describeItem,
  partitionDetails,
  wordItemUnlessInTitle,
  wordSummary,
} from './word-item';

const MIN_FACTS_FOR_FULL_TABLE = 5;
const BULLETS = ['', '- ', '• '];

/** The first paragraph, and the rows for what it leaves unsaid about the condition. */
interface Opening {
  sentences: DraftNode[];
  conditionRows?: Row[];
}

function summarizeItem(
  builder: SentenceBuilder,
  details: WordedDetail[],
  condition: string,
): DraftNode[] {
  const { format, wording } = builder;
  if (format.showsTitleInline) {
    return [wordItemUnlessInTitle(builder, details), builder.finishSentence(condition)];
  }
  // An intro that ends in the name can run on into the condition: "Vendo lámpara en buen estado".
  const intros = wording.seo.intros?.filter(intro => intro.endsWith('{name}')) ?? [];
  const name = describeItem(builder, details, condition);
  return [builder.selectSentence(intros, { name }) || wordSummary(builder, details, condition)];
}

/** The name with `details` and the whole condition, flaws included. */
function wordCompleteOpening(builder: SentenceBuilder, details: WordedDetail[]): Opening {
  const { fastSale, seo } = builder.wording;
  const style = seo.intros ? fastSale : { ...fastSale, ...seo };
  const { phrase, sentences } = wordCondition(builder, style);
  const summary = summarizeItem(builder, details, addWorking(builder, style, phrase));
  return { sentences: [...summary, ...sentences] };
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
    return { sentences: summarizeItem(builder, [], condition), conditionRows: [flawRow] };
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
  return { sentences: [intro], conditionRows: [conditionRow, flawRow] };
}

function formatRows(builder: SentenceBuilder, rows: Row[]): DraftNode {
  const bullet = (rows.length > 1 && builder.selectOption(BULLETS)) || '';
  const lines = rows.map(({ label, value, rank }) => {
    const text = bullet + builder.labelValue(label, value);
    return rank === undefined ? text : { text, rank };
  });
  return joinNodes('\n', lines);
}

/** Empty when a table would only repeat the first sentence, or hold a single fact. */
function createSpecificRows(builder: SentenceBuilder, details: WordedDetail[]): Row[] {
  const { content, format, wording } = builder;
  const isFullTable = format.expectsFullTable || countFacts(content) >= MIN_FACTS_FOR_FULL_TABLE;
  const listsIdentity = content.brand && (isFullTable || (format.isSearchDriven && content.model));
  const minNewFactCount = isFullTable || format.isSearchDriven ? 1 : 2;
  const newFactCount = details.filter(({ label, isInName }) => label && !isInName).length;
  if (!listsIdentity && newFactCount < minNewFactCount) {
    return [];
  }
  const releaseYear = `${content.modelReleaseYear ?? ''}`;
  return [
    ...(listsIdentity ? createIdentityRows(builder) : []),
    { label: wording.labels.releaseYear, value: releaseYear, rank: RANKS.synonym },
    ...details
      .filter(({ label, isInName }) => label && (isFullTable || !isInName))
      .map(detail => createDetailRow(builder, detail)),
  ].filter(row => row.value);
}

/** One sentence with the searchable name, then the item specifics as lines. */
export function draftSeoDescription(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { content, priceText, voice, wording } = builder;
  const specificRows = createSpecificRows(builder, details);
  const hasTable = specificRows.length > 0;
  const proseDetails = details.filter(({ label }) => !hasTable || !label);
  const { itemDetails, detailSentences } = partitionDetails(proseDetails, false);

  const { sentences, conditionRows = [] } =
    hasTable && !hasSevereDefect(content)
      ? wordTableOpening(builder)
      : wordCompleteOpening(builder, itemDetails);
  const invitation = wordInvitation(builder, voice.seo);
  const priceRow = { label: wording.labels.price, value: addOfferTerm(builder, priceText) };
  const rows = [...specificRows, ...conditionRows, priceRow].filter(row => row.value);

  return joinNodes('\n\n', [
    builder.joinSentences([...sentences, ...detailSentences]),
    formatRows(builder, rows),
    invitation,
    wordTerms(builder, [content.deliveryTerm, priceText ? null : content.offerTerm]),
  ]);
}
