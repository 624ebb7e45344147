import { type DraftNode, joinNodes, RANKS } from '../draft';
import { capitalizeFirstLetter } from './letter-case';
import { findSynonym } from './search-terms';
import type { SentenceBuilder } from './sentence-builder';
import { wordClosing } from './word-closing';
import {
  findUnstatedDamage,
  getCosmeticCondition,
  getWearNote,
  hasSevereDefect,
  isSentence,
} from './word-condition';
import { isStatement, type WordedDetail } from './word-details';

function formatLine(builder: SentenceBuilder, label: string, value: string): string {
  return value && builder.format.bullet + builder.labelValue(label, value);
}

function wordIdentityLines(builder: SentenceBuilder): string[] {
  const { content, language, wording } = builder;
  const { labels, grammar } = wording;
  const { type, brand, model, modelAbbreviation, modelReleaseYear, quantity } = content;
  const isTitled = content.namedBy === 'title';
  const synonym = findSynonym(builder);
  const typeName = grammar.typeNames?.[type.id] ?? type.names[language];
  // For an unbranded item the line would only repeat the first sentence.
  const hasTypeLine = !content.hasGenericType && (brand || model || synonym);

  return [
    formatLine(builder, labels.title, isTitled ? model : ''),
    formatLine(builder, labels.brand, brand),
    formatLine(
      builder,
      labels.model,
      isTitled ? '' : model + (modelAbbreviation && ` (${modelAbbreviation})`),
    ),
    formatLine(
      builder,
      isTitled && type.category === 'books_media' ? labels.format : labels.type,
      hasTypeLine ? typeName + (synonym && ` / ${synonym}`) : '',
    ),
    formatLine(builder, labels.releaseYear, `${modelReleaseYear ?? ''}`),
    formatLine(builder, labels.quantity, quantity > 1 ? `${quantity}` : ''),
  ];
}

function wordDetailLine(builder: SentenceBuilder, detail: WordedDetail): string {
  const value = capitalizeFirstLetter(detail.value, builder.language);
  return isStatement(builder, detail)
    ? builder.format.bullet + value
    : formatLine(builder, detail.label, value);
}

/** The condition and the flaws, each with its label. */
function wordConditionEntries(builder: SentenceBuilder, workingDetail?: WordedDetail): string[] {
  const { content, language, wording } = builder;
  const { labels, punctuation, seo } = wording;
  const grade =
    builder.fillTemplate(getCosmeticCondition(builder)) ||
    builder.selectPhrase(seo.conditions[content.condition]);
  const condition = [
    grade,
    builder.fillTemplate(getWearNote(content, seo.wear)),
    workingDetail?.value,
  ]
    .filter(Boolean)
    .join(punctuation.listSeparator);
  const damage = capitalizeFirstLetter(findUnstatedDamage(builder)?.name ?? '', language);

  const flawSeparator = isSentence(content.flaws) ? '. ' : punctuation.listSeparator;

  return [
    builder.labelValue(labels.condition, capitalizeFirstLetter(condition, language)),
    builder.labelValue(labels.flaws, [damage, content.flaws].filter(Boolean).join(flawSeparator)),
  ].filter(Boolean);
}

/** One sentence with the searchable name, then the item specifics as lines. */
export function draftSeoDescription(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { content, format, voice, wording } = builder;
  const isSevere = hasSevereDefect(content);

  const workingDetail = details.find(detail => detail.factKey === 'working');
  const { intros, newIntros = intros } = wording.seo;

  const intro = builder.selectSentence(content.condition === 'new' ? newIntros : intros);
  const conditionEntries = wordConditionEntries(builder, workingDetail);
  const firstParagraph = builder.joinSentences([
    intro,
    builder.fillSentence(content.fault ? wording.faults[content.fault].sentence : ''),
    ...(isSevere ? conditionEntries.map(entry => builder.finishSentence(entry)) : []),
  ]);
  const lines = joinNodes('\n', [
    // These repeat the first sentence, so they are the first to be dropped.
    ...wordIdentityLines(builder).map(text => ({ text, rank: RANKS.synonym })),
    ...details
      .filter(detail => detail !== workingDetail)
      .map(detail => ({ text: wordDetailLine(builder, detail), rank: detail.rank })),
    ...(isSevere ? [] : conditionEntries.map(entry => format.bullet + entry)),
    builder.priceText &&
      formatLine(builder, builder.selectPhrase(wording.seo.priceLabels), builder.priceText),
  ]);
  const { invitation, terms } = wordClosing(builder, voice.seo, 'brief');

  return joinNodes('\n\n', [firstParagraph, lines, builder.joinSentences([invitation, terms])]);
}
