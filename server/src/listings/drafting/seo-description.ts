import { type DraftNode, joinNodes, RANKS } from '../draft';
import { capitalizeFirstLetter, lowercaseFirstLetter } from './letter-case';
import { findSynonym } from './search-terms';
import type { SentenceBuilder } from './sentence-builder';
import { wordInvitation, wordTerms } from './word-closing';
import {
  hasSevereDefect,
  hasUnexplainedWear,
  wordCondition,
  wordDamage,
  wordGrade,
} from './word-condition';
import { describeItem, type WordedDetail } from './word-details';

/** One item specific. It is required when it has no `rank`, and left out when `value` is empty. */
interface Row {
  label: string;
  value: string;
  rank?: number;
}

/** They repeat the first sentence, so only marketplaces that expect a full table get them. */
function createIdentityRows(builder: SentenceBuilder): Row[] {
  const { content, language, wording } = builder;
  const { labels, grammar } = wording;
  const { type, brand, model, modelAbbreviation } = content;
  // A book has a title and a coin has a mint, not a model or a brand.
  if (content.namedBy === 'title' || type.group === 'coin_stamp') {
    return [];
  }
  const synonym = findSynonym(builder);
  const typeName = grammar.typeNames?.[type.id] ?? type.names[language];
  const hasTypeRow = !content.hasGenericType && (brand || model || synonym);
  return [
    { label: labels.brand, value: brand },
    { label: labels.model, value: model + (modelAbbreviation && ` (${modelAbbreviation})`) },
    { label: labels.type, value: hasTypeRow ? typeName + (synonym && ` / ${synonym}`) : '' },
  ].map(row => ({ ...row, rank: RANKS.synonym }));
}

function createDetailRow({ language }: SentenceBuilder, detail: WordedDetail): Row {
  const value = capitalizeFirstLetter(detail.value, language);
  // "Length 28 in" brings its own label.
  const [, label = detail.label, figure = value] =
    (detail.factKey === 'measurements' && /^(\p{L}[\p{L} ]{2,20}):? (\d[^,]*)$/u.exec(value)) || [];
  return { label, value: label && figure, rank: detail.rank };
}

function createConditionRow(builder: SentenceBuilder): Row {
  const { content, language } = builder;
  const { labels, punctuation, seo } = builder.wording;
  let condition = wordGrade(builder, seo.conditions);
  // General wear qualifies the grade; it is not a defect of its own.
  const wear = content.damage === 'wear' ? wordDamage(builder).name : '';
  if (wear) {
    condition += punctuation.listSeparator + wear;
  }
  if (hasUnexplainedWear(content)) {
    condition = builder.fillTemplate(seo.seePhotos, { condition });
  }
  if (content.operation) {
    condition = builder.fillTemplate(seo.working, { condition });
  }
  return { label: labels.condition, value: capitalizeFirstLetter(condition, language) };
}

function createFlawRow(builder: SentenceBuilder): Row {
  const { content, language } = builder;
  const { grammar, labels, punctuation, seo } = builder.wording;
  const damage = content.damage === 'wear' ? '' : wordDamage(builder).name;
  let flaws = content.flaws;
  if (damage && flaws) {
    flaws = damage + punctuation.listSeparator + lowercaseFirstLetter(flaws, language, grammar);
  } else if (damage) {
    flaws = builder.fillTemplate(seo.seePhotos, { condition: damage });
  }
  return { label: labels.flaws, value: capitalizeFirstLetter(flaws, language) };
}

function createConditionRows(builder: SentenceBuilder): Row[] {
  if (!hasSevereDefect(builder.content)) {
    return [createConditionRow(builder), createFlawRow(builder)];
  }
  // The first sentence has the grade and the flaws, but does not say that the item works.
  return builder.content.operation ? [createConditionRow(builder)] : [];
}

function wordIntro(builder: SentenceBuilder): DraftNode {
  const { content, format, name, wording } = builder;
  if (hasSevereDefect(content)) {
    const { phrase, sentences } = wordCondition(builder, wording.premium);
    return builder.joinSentences([
      builder.finishSentence(describeItem(builder, [phrase])),
      ...sentences,
    ]);
  }
  const nameSentence = builder.finishSentence(name.fullName);
  if (format.showsTitleInline) {
    return { text: nameSentence, titleTexts: Object.values(name.parts) };
  }
  const { intros, usedIntros = intros } = wording.seo;
  const isUsed =
    content.condition !== 'new' && content.usage !== 'displayed' && name.canFollowArticle;
  return format.omitsForSale ? nameSentence : builder.selectSentence(isUsed ? usedIntros : intros);
}

/** One sentence with the searchable name, then the item specifics as lines. */
export function draftSeoDescription(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { content, format, priceText, voice } = builder;
  const { labels } = builder.wording;

  const intro = wordIntro(builder);
  const closing = builder.joinSentences([
    wordInvitation(builder, voice.seo),
    wordTerms(builder, [content.deliveryTerm, content.offerTerm]),
  ]);
  const specificRows = [
    ...(format.expectsFullTable ? createIdentityRows(builder) : []),
    { label: labels.releaseYear, value: `${content.modelReleaseYear ?? ''}`, rank: RANKS.synonym },
    ...details
      .filter(detail => format.expectsFullTable || !detail.isInName)
      .map(detail => createDetailRow(builder, detail)),
  ];
  const conditionRows = createConditionRows(builder);
  const leadsWithCondition = builder.selectOption([false, true]);
  const bullet = builder.selectOption(format.bullets) ?? '';

  const rows: Row[] = [
    ...(leadsWithCondition
      ? [...conditionRows, ...specificRows]
      : [...specificRows, ...conditionRows]),
    { label: labels.price, value: priceText },
  ].filter(row => row.value);
  const lines = rows.map(({ label, value, rank }) => {
    const text = (rows.length > 1 ? bullet : '') + builder.labelValue(label, value);
    return rank === undefined ? text : { text, rank };
  });
  return joinNodes('\n\n', [intro, joinNodes('\n', lines), closing]);
}
