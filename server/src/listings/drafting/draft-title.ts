import type { FactKey } from '@tagworth/contract';
import { type DraftNode, joinNodes, type OptionalPhrase, RANKS } from '../draft';
import type { NamePart } from '../wording/wording';
import { findSynonym } from './search-terms';
import type { SentenceBuilder } from './sentence-builder';
import {
  getConditionKeyword,
  getEraKeyword,
  getWarning,
  selectTitleDetails,
} from './title-keywords';
import type { WordedDetail } from './word-details';

type NameNodes = Partial<Record<NamePart, DraftNode>>;

/** Title case would damage their units: "40 cm". */
const VERBATIM_FACTS: FactKey[] = ['measurements', 'storage'];

function createPhrase(
  { format, wording }: SentenceBuilder,
  text: string,
  rank: number,
): OptionalPhrase {
  return { text: (format.usesTitleCase && wording.grammar.toTitleCase?.(text)) || text, rank };
}

function createDetailPhrase(builder: SentenceBuilder, detail: WordedDetail): OptionalPhrase {
  const { factKey, keyword, rank } = detail;
  const isVerbatim =
    VERBATIM_FACTS.includes(factKey) || (factKey === 'size' && /^\d/.test(keyword));
  return isVerbatim ? { text: keyword, rank } : createPhrase(builder, keyword, rank);
}

function createTypeNode(builder: SentenceBuilder): DraftNode {
  const { content, name, style } = builder;
  const { model, type } = name.parts;
  // Prose leaves out a type that the model implies, but buyers still search for it.
  if (
    !type &&
    style === 'seo' &&
    content.namedBy !== 'type' &&
    !content.hasGenericType &&
    !name.parts.author
  ) {
    return createPhrase(builder, name.noun.text, RANKS.terms);
  }
  const phrase = createPhrase(builder, type, RANKS.typeName);
  // "Shoes" is better than nothing when "Dance Shoes" does not fit.
  const shortText = builder.language === 'en' ? phrase.text.split(' ').at(-1) : undefined;
  return model ? { ...phrase, shortText } : phrase.text;
}

function createNameNodes(
  builder: SentenceBuilder,
  era: string,
  nameDetails: WordedDetail[],
): NameNodes {
  const { content, name, wording } = builder;
  const { brand, model } = name.parts;
  const setText = builder.fillTemplate(wording.title.set, { count: `${content.quantity}` });

  return {
    set: createPhrase(builder, content.quantity > 1 ? setText : '', RANKS.warning),
    vintage: createPhrase(builder, era, RANKS.fact),
    brand,
    model,

    type: createTypeNode(builder),
    ...Object.fromEntries(
      nameDetails.map(detail => [detail.factKey, createDetailPhrase(builder, detail)]),
    ),
  };
}

/** The name in the language's word order, then the facts in the marketplace's order. */
export function draftTitle(builder: SentenceBuilder, details: WordedDetail[]): DraftNode {
  const { content, format, name, style, wording } = builder;
  const { model, author, platform } = name.parts;
  const { order } = name;
  const isTitled = content.namedBy === 'title';
  const [afterName, betweenFacts] = wording.punctuation.titleSeparators ?? format.titleSeparators;
  const hasSeparators = afterName !== ' ';

  const { nameDetails, trailingDetails } = selectTitleDetails(builder, details);
  const nameNodes = createNameNodes(builder, getEraKeyword(builder, details), nameDetails);
  const getNodes = (parts: NamePart[]) => parts.map(part => nameNodes[part] ?? '');
  const productName = joinNodes(' ', getNodes(order));
  const authorText = author && builder.fillTemplate(wording.title.author, { author });
  const showsSynonym = style === 'seo' && format.isSearchDriven && !isTitled && !author;
  const synonym = showsSynonym ? content.modelAbbreviation || findSynonym(builder) : '';

  const heading = joinNodes(hasSeparators ? ' / ' : ' ', [
    joinNodes(' ', [productName, { text: authorText, rank: RANKS.essentialFact }]),
    createPhrase(builder, synonym, RANKS.synonym),
  ]);
  const facts = [
    { text: platform, rank: RANKS.essentialFact },
    ...getNodes((['vintage', 'set'] as const).filter(part => !order.includes(part))),
    ...trailingDetails.map(detail => createDetailPhrase(builder, detail)),
  ];
  const warning = getWarning(builder);
  const isBare = !model && trailingDetails.length === 0;
  const condition = warning
    ? createPhrase(builder, warning, RANKS.warning)
    : createPhrase(builder, getConditionKeyword(builder, isBare), RANKS.conditionKeyword);

  // Without a dash, "Lamp Good Condition" would run together.
  const needsDash =
    !hasSeparators &&
    !wording.punctuation.titleSeparators &&
    (style !== 'seo' || trailingDetails.length === 0);
  const title = needsDash
    ? joinNodes(' - ', [joinNodes(' ', [heading, ...facts]), condition])
    : joinNodes(afterName, [heading, joinNodes(betweenFacts, [...facts, condition])]);
  return { ...title, finishText: text => builder.capitalizeText(text) };
}
