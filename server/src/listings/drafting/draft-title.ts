import type { FactKey, ListingStyle } from '@tagworth/contract';
import { type DraftNode, joinNodes, type OptionalPhrase, RANKS } from '../draft';
import { containsWords } from '../text-matching';
import type { NamePart } from '../wording/wording';
import { findSynonym } from './search-terms';
import type { SentenceBuilder } from './sentence-builder';
import type { WordedDetail } from './word-details';

/** The facts that a buyer needs before opening the listing. Only an SEO title lists the others. */
const KEY_FACTS: FactKey[] = ['size', 'storage', 'carrierLock', 'battery', 'metal', 'edition'];
const PREMIUM_FACTS: FactKey[] = [...KEY_FACTS, 'color', 'material', 'year'];
/** Title case would damage their units: "40 cm". */
const VERBATIM_FACTS: FactKey[] = ['measurements', 'storage'];

function applyTitleCase({ format, wording }: SentenceBuilder, text: string): string {
  return (format.usesTitleCase && wording.grammar.toTitleCase?.(text)) || text;
}

/** A defect that a buyer must see in the search results; otherwise ''. */
function getWarning({ content, wording }: SentenceBuilder): string {
  if (content.fault) {
    return wording.faults[content.fault].title;
  }
  if (content.damage === 'cracked_screen') {
    return wording.damages.cracked_screen.name;
  }
  return content.condition === 'poor' ? wording.title.conditions.poor : '';
}

function getConditionKeyword(
  builder: SentenceBuilder,
  style: ListingStyle,
  isBare: boolean,
): string {
  const { content, format, wording } = builder;
  const { condition, damage, flaws } = content;
  if (getWarning(builder) || damage || (flaws && condition !== 'new')) {
    return '';
  }
  if (condition === 'like_new' && format.forbidsLikeNewInTitle) {
    return wording.title.excellent;
  }
  const isSellingPoint = condition === 'new' || condition === 'like_new';
  const isShown = isSellingPoint || style === 'seo' || (isBare && condition === 'good');
  return isShown ? wording.title.conditions[condition] : '';
}

function selectTitleDetails(
  { format, name }: SentenceBuilder,
  details: WordedDetail[],
): WordedDetail[] {
  const nameText = Object.values(name.parts).join(' ');
  return format.titleFacts
    .flatMap(factKey => details.filter(detail => detail.factKey === factKey))
    .filter(({ keyword }) => keyword && !containsWords(nameText, keyword));
}

/** The color and a one-word material, where they read as part of the name: "Zara Black Wool Coat". */
function selectNameDetails(
  { content, wording }: SentenceBuilder,
  titleDetails: WordedDetail[],
  style: ListingStyle,
): WordedDetail[] {
  const followsSearchOrder = style === 'seo' && content.brand !== '';
  if (content.model || followsSearchOrder) {
    return [];
  }
  const hasColorId = content.details.some(detail => detail.source === 'color');
  return titleDetails.filter(
    ({ factKey, keyword }) =>
      wording.names.order.some(part => part === factKey) &&
      (factKey === 'color'
        ? hasColorId
        : /^\p{L}+( \p{L}+)?$/u.test(keyword) && !wording.grammar.partPattern?.test(keyword)),
  );
}

export function draftTitle(
  builder: SentenceBuilder,
  details: WordedDetail[],
  style: ListingStyle,
): DraftNode {
  const { content, format, name, wording } = builder;
  const { brand, model, type, author, platform } = name.parts;
  const createPhrase = (text: string, rank: number): OptionalPhrase => ({
    text: applyTitleCase(builder, text),
    rank,
  });
  const createDetailPhrase = ({ factKey, keyword, rank }: WordedDetail): OptionalPhrase =>
    VERBATIM_FACTS.includes(factKey) ? { text: keyword, rank } : createPhrase(keyword, rank);

  const titleDetails = selectTitleDetails(builder, details);
  const nameDetails = selectNameDetails(builder, titleDetails, style);
  const styleFacts = { fast_sale: KEY_FACTS, seo: format.titleFacts, premium: PREMIUM_FACTS }[
    style
  ];
  const trailingDetails = titleDetails.filter(
    detail =>
      !nameDetails.includes(detail) &&
      (styleFacts.includes(detail.factKey) || detail.rank === RANKS.essentialFact),
  );

  const isTitled = content.namedBy === 'title';
  const showsEra =
    content.isVintage &&
    format.leadsWithEra &&
    !containsWords(name.fullName, wording.title.vintage);
  const setText =
    content.quantity > 1
      ? builder.fillTemplate(wording.title.set, { count: `${content.quantity}` })
      : '';
  const nameNodes: Partial<Record<NamePart, DraftNode>> = {
    set: createPhrase(setText, RANKS.warning),
    vintage: createPhrase(showsEra ? wording.title.vintage : '', RANKS.fact),
    brand: isTitled ? { text: brand, rank: RANKS.fact } : brand,
    model: isTitled ? '' : model,
    type: model ? createPhrase(type, RANKS.typeName) : applyTitleCase(builder, type),
    ...Object.fromEntries(nameDetails.map(detail => [detail.factKey, createDetailPhrase(detail)])),
  };
  if (style === 'seo' && content.namedBy !== 'type' && !content.type.id.startsWith('other_')) {
    nameNodes.type = createPhrase(name.noun.text, type ? RANKS.typeName : RANKS.terms);
  }
  const productName = joinNodes(
    ' ',
    wording.names.order.map(part => nameNodes[part] ?? ''),
  );
  const authorPhrase = {
    text: author && builder.fillTemplate(wording.title.author, { author }),
    rank: RANKS.essentialFact,
  };
  const synonym = style === 'seo' ? content.modelAbbreviation || findSynonym(builder) : '';

  const { titleSeparator } = wording.punctuation;
  const [afterName, betweenFacts] = titleSeparator
    ? [titleSeparator, titleSeparator]
    : format.titleSeparators;
  const isBare = !model && trailingDetails.length === 0;
  const heading = joinNodes(afterName === ' ' ? ' ' : ' / ', [
    joinNodes(' ', [isTitled ? model : productName, authorPhrase]),
    createPhrase(isTitled || author ? '' : synonym, RANKS.synonym),
  ]);
  const facts = joinNodes(betweenFacts, [
    { text: platform, rank: RANKS.essentialFact },
    isTitled ? productName : '',
    ...(['vintage', 'set'] as const).map(part =>
      wording.names.order.includes(part) ? '' : (nameNodes[part] ?? ''),
    ),
    ...trailingDetails.map(createDetailPhrase),
    createPhrase(builder.fillTemplate(getWarning(builder)), RANKS.warning),
    createPhrase(
      builder.fillTemplate(getConditionKeyword(builder, style, isBare)),
      RANKS.conditionKeyword,
    ),
  ]);
  return {
    children: [heading, facts],
    separator: afterName,
    finishText: text => builder.capitalizeText(text),
  };
}
