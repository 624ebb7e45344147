import type { FactKey, Language } from '@tagworth/contract';
import type { TypeNoun } from '../../catalog/catalog-rows';
import { tokenizeText } from '../../catalog/normalize-text';
import type { ListingContent } from '../content/listing-content';
import { containsWords } from '../text-matching';
import { findPluralNoun } from '../wording/plural-nouns';
import type { NamePart, Template, Wording } from '../wording/wording';
import { lowercaseFirstLetter } from './letter-case';
import { getNameFacts, NAME_FACT_KEYS, type NameFacts } from './name-facts';
import { renderTemplate, type Slots } from './template';

export interface ItemName {
  /** The type's name as it reads inside a sentence, plural for a set where the language allows. */
  noun: TypeNoun;
  /** A part is empty when another one already contains it. */
  parts: Record<'brand' | 'model' | 'type', string> & NameFacts;
  order: NamePart[];
  /** The name for a sentence: "black Nike Air Max 90 sneakers". */
  fullName: string;
  /** The facts that `fullName` states. */
  factKeys: FactKey[];
  canFollowArticle: boolean;
}

function getTypeNoun(content: ListingContent, language: Language, { grammar }: Wording): TypeNoun {
  const { type, quantity } = content;
  const noun = type.nouns[language];
  const text = lowercaseFirstLetter(grammar.typeNames?.[type.id] ?? noun.text, language, grammar);
  const plural =
    quantity > 1 &&
    !noun.isPlural &&
    (grammar.pluralizeNoun?.(text) ?? findPluralNoun(type.id, language));
  return plural ? { ...noun, text: plural, isPlural: true } : { ...noun, text };
}

/** "REP Fitness" and "fitness accessory" make "REP Fitness accessory". */
function removeRepeatedWord(precedingText: string, typeName: string): string {
  const [firstWord = '', ...otherWords] = typeName.split(' ');
  const isRepeated = otherWords.length > 0 && containsWords(precedingText, firstWord);
  return isRepeated ? otherWords.join(' ') : typeName;
}

function getTypePart(
  content: ListingContent,
  typeName: string,
  { author, platform }: NameFacts,
): string {
  const { model, namedBy, quantity, type } = content;
  if (namedBy === 'title') {
    const isImplied =
      platform !== '' || content.hasGenericType || (author !== '' && type.id === 'book');
    return isImplied && quantity === 1 ? '' : typeName;
  }
  // "Detroit Jacket" needs no "work jacket" after it, nor "Lounge Chair" an "armchair".
  const lastTypeWord = tokenizeText(typeName).at(-1) ?? '';
  const modelNamesType = tokenizeText(model).some(
    word => word === lastTypeWord || (word.length > 4 && lastTypeWord.endsWith(word)),
  );
  return modelNamesType || (namedBy === 'model' && quantity === 1) ? '' : typeName;
}

function getNameParts(
  content: ListingContent,
  noun: TypeNoun,
  facts: NameFacts,
  language: Language,
): ItemName['parts'] {
  const { brand, model } = content;
  const typePart = getTypePart(content, noun.text, facts);
  // Only an English type name starts with a word that it can do without.
  const type = language === 'en' ? removeRepeatedWord(`${brand} ${model}`, typePart) : typePart;
  const otherParts = [model, type, facts.author, facts.platform];
  return {
    ...facts,
    brand: otherParts.some(part => containsWords(part, brand)) ? '' : brand,
    model,
    type,
    author: containsWords(model, facts.author) ? '' : facts.author,
    platform: containsWords(model, facts.platform) ? '' : facts.platform,
  };
}

/** Chinese puts no space beside a Chinese character. */
function joinNameParts(text: string, part: string, language: Language): string {
  const isUnspaced =
    language === 'zh' && /[\p{Script=Han}》]/u.test(text.slice(-1) + part.charAt(0));
  return !text || isUnspaced ? text + part : `${text} ${part}`;
}

export function createItemName(
  content: ListingContent,
  language: Language,
  wording: Wording,
): ItemName {
  const { names, grammar } = wording;
  const { authored, authoredBeforeVowel = authored, set, pair = set } = names;
  const noun = getTypeNoun(content, language, wording);
  const facts = getNameFacts({ content, noun, language, wording });
  const parts = getNameParts(content, noun, facts, language);
  const { color, year, author, platform } = parts;
  const isTitled = content.namedBy === 'title';
  // Sellers quote a book's title, but not a game's or a numbered issue's.
  const isQuoted = isTitled && content.type.group === 'book' && !/\d/.test(parts.model);

  /** Returns `name` unchanged when a value in `slots` is empty. */
  function extendName(name: string, template: Template, slots: Slots): string {
    const hasValues = Object.values(slots).every(Boolean);
    return hasValues ? renderTemplate(template, { name, ...slots }, noun, grammar) : name;
  }

  const orderedParts: Partial<Record<NamePart, string>> = {
    ...parts,
    model: extendName(parts.model, names.quoted, { title: isQuoted ? parts.model : '' }),
    color: '',
  };
  const order = (isTitled && names.titledOrder) || names.order;
  const productName = order
    .map(part => orderedParts[part] ?? '')
    .filter(Boolean)
    .reduce((text, part) => joinNameParts(text, part, language), '');

  let name = extendName(productName, names.colored, { color });
  name = extendName(name, names.vintage ?? '', { year });
  name = extendName(name, /^[AEIOUÉ]/.test(author) ? authoredBeforeVowel : authored, { author });
  name = extendName(name, names.forPlatform, { platform });
  name = extendName(
    name,
    content.quantity === 2 &&
      content.type.category === 'home_furniture' &&
      !content.type.nouns.en.isPlural
      ? pair
      : set,
    {
      count: content.quantity > 1 ? `${content.quantity}` : '',
    },
  );

  return {
    noun,
    parts,
    order,
    fullName: name,
    factKeys: NAME_FACT_KEYS.filter(factKey => facts[factKey]),
    canFollowArticle: !isTitled && content.quantity === 1 && !/^the /i.test(name),
  };
}
