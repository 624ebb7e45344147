import { type FactKey, isColor, type Language } from '@tagworth/contract';
import type { TypeNoun } from '../../catalog/catalog-rows';
import { tokenizeText } from '../../catalog/normalize-text';
import type { ListingContent } from '../content/listing-content';
import { containsWords } from '../text-matching';
import type { NamePart, Template, Wording } from '../wording/wording';
import { lowercaseFirstLetter } from './letter-case';
import { renderTemplate, type Slots } from './template';

const NAME_FACT_KEYS = ['author', 'platform', 'color', 'metal', 'material'] as const;
type NameFacts = Record<(typeof NAME_FACT_KEYS)[number], string>;

export interface ItemName {
  /** The type's name as it reads inside a sentence, plural for a set where the language allows. */
  noun: TypeNoun;
  /** A part is empty when another one already contains it. */
  parts: Record<'brand' | 'model' | 'type', string> & NameFacts;
  /** The name for a sentence: "black Nike Air Max 90 sneakers". */
  fullName: string;
  /** The facts that `fullName` states. */
  factKeys: FactKey[];
  canFollowArticle: boolean;
}

const MATERIAL_IN_TYPE_NAME =
  /\b(cashmere|denim|flannel|fleece|fur|glass|gold|iron|leather|pearl|silk|silver|stoneware|vinyl)\b/;

function getTypeNoun(content: ListingContent, language: Language, { grammar }: Wording): TypeNoun {
  const noun = content.type.nouns[language];
  const heading = grammar.typeNames?.[content.type.id] ?? noun.text;
  const text = lowercaseFirstLetter(heading, language, grammar);
  return content.quantity > 1 && !noun.isPlural && grammar.pluralizeNoun
    ? { ...noun, text: grammar.pluralizeNoun(text), isPlural: true }
    : { ...noun, text };
}

/** The facts that read as part of the name. The others are empty. */
function getNameFacts(
  content: ListingContent,
  noun: TypeNoun,
  language: Language,
  wording: Wording,
): NameFacts {
  const { brand, model, details } = content;
  const { colors, grammar, metals } = wording;

  function getText(factKey: FactKey, { isModifier = false } = {}): string {
    const detail = details.find(candidate => candidate.factKey === factKey && candidate.isPhrase);
    switch (detail?.source) {
      case 'color':
        return renderTemplate(colors[detail.color], {}, noun, grammar);
      case 'metal':
        return renderTemplate(metals[detail.metal], {}, noun, grammar);
      case 'text':
        if (!isModifier) {
          return detail.text;
        }
        return detail.kind !== 'medium' && grammar.modifierPattern?.test(detail.text)
          ? lowercaseFirstLetter(detail.text, language, grammar)
          : '';
      default:
        return '';
    }
  }

  const metal = getText('metal');
  const namesMaterial = metal !== '' || MATERIAL_IN_TYPE_NAME.test(noun.text);
  // "Gray Blue Yeti" would read as two colors.
  const namesColor = tokenizeText(`${brand} ${model}`).some(isColor);
  return {
    author: getText('author'),
    platform: getText('platform'),
    color: namesColor ? '' : getText('color', { isModifier: true }),
    metal,
    material: model || namesMaterial ? '' : getText('material', { isModifier: true }),
  };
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
  // "Detroit Jacket" needs no "work jacket" after it.
  const modelNamesType =
    containsWords(model, typeName) || tokenizeText(model).at(-1) === tokenizeText(typeName).at(-1);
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

export function createItemName(
  content: ListingContent,
  language: Language,
  wording: Wording,
): ItemName {
  const { names, grammar } = wording;
  const { authored, authoredBeforeVowel = authored } = names;
  const noun = getTypeNoun(content, language, wording);
  const facts = getNameFacts(content, noun, language, wording);
  const parts = getNameParts(content, noun, facts, language);
  const { color, author, platform } = parts;
  const isTitled = content.namedBy === 'title';

  /** Returns `name` unchanged when a value in `slots` is empty. */
  function extendName(name: string, template: Template, slots: Slots): string {
    const hasValues = Object.values(slots).every(Boolean);
    return hasValues ? renderTemplate(template, { name, ...slots }, noun, grammar) : name;
  }

  const orderedParts: Partial<Record<NamePart, string>> = {
    ...parts,
    model: extendName(parts.model, names.quoted, { title: isTitled ? parts.model : '' }),
    color: '',
  };
  const productName = names.order
    .map(part => orderedParts[part])
    .filter(Boolean)
    .join(' ');

  let name = extendName(productName, names.colored, { color });
  name = extendName(name, /^[AEIOUÉ]/.test(author) ? authoredBeforeVowel : authored, { author });
  name = extendName(name, names.forPlatform, { platform });
  name = extendName(name, names.set, { count: content.quantity > 1 ? `${content.quantity}` : '' });

  return {
    noun,
    parts,
    fullName: name,
    factKeys: NAME_FACT_KEYS.filter(factKey => facts[factKey]),
    canFollowArticle: !isTitled && content.quantity === 1 && !/^the /i.test(name),
  };
}
