import type { FactKey, Language } from '@tagworth/contract';
import type { TypeNoun } from '../../catalog/catalog-rows';
import { tokenizeText } from '../../catalog/normalize-text';
import type { ListingContent } from '../content/listing-content';
import { containsWords } from '../text-matching';
import type { NamePart, Template, Wording } from '../wording/wording';
import { lowercaseFirstLetter } from './letter-case';
import { renderTemplate, type Slots } from './template';

export interface ItemName {
  /** The type's name as it reads inside a sentence, plural for a set where the language allows. */
  noun: TypeNoun;
  /** A part is empty when another one already contains it. */
  parts: Record<'brand' | 'model' | 'type' | 'author' | 'platform', string>;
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

function findPhrase({ details }: ListingContent, factKey: FactKey): string {
  const detail = details.find(candidate => candidate.factKey === factKey);
  return detail?.source === 'text' && detail.isPhrase ? detail.text : '';
}

/** A precious metal or a short material, where the language puts it before the type: "wool coat". */
function findNameMaterial(
  { details, model }: ListingContent,
  language: Language,
  { names, grammar, metals }: Wording,
): { factKey: FactKey; text: string } | undefined {
  const detail = details.find(({ factKey }) => factKey === 'metal' || factKey === 'material');
  if (!detail || model || !names.order.includes('material')) {
    return undefined;
  }
  if (detail.source === 'metal') {
    const isPrecious = ['silver', 'gold', 'platinum'].includes(detail.metal);
    return isPrecious ? { factKey: 'metal', text: metals[detail.metal] } : undefined;
  }
  const text = detail.source === 'text' && detail.kind === 'material' ? detail.text : '';
  return /^\p{L}+( \p{Ll}+)?$/u.test(text) && !grammar.partPattern?.test(text)
    ? { factKey: 'material', text: lowercaseFirstLetter(text, language, grammar) }
    : undefined;
}

/** "REP Fitness" and "fitness accessory" make "REP Fitness accessory". */
function removeRepeatedWord(precedingText: string, typeName: string): string {
  const [firstWord = '', ...otherWords] = typeName.split(' ');
  const isRepeated = ` ${precedingText}`.toLowerCase().endsWith(` ${firstWord.toLowerCase()}`);
  return isRepeated && otherWords.length > 0 ? otherWords.join(' ') : typeName;
}

function getNameParts(
  content: ListingContent,
  typeName: string,
  language: Language,
): ItemName['parts'] {
  const { brand, model, namedBy, quantity, hasGenericType } = content;
  const author = findPhrase(content, 'author');
  const platform = findPhrase(content, 'platform');

  if (containsWords(typeName, brand) && namedBy === 'type') {
    // "LEGO Titanic set" or "set de LEGO Titanic", instead of "LEGO Titanic LEGO set".
    return language === 'en' && typeName.startsWith(`${brand} `)
      ? { brand, model, type: typeName.slice(brand.length + 1), author, platform }
      : { brand: '', model: `${typeName} ${model}`.trim(), type: '', author, platform };
  }
  // "Detroit Jacket" needs no "work jacket" after it.
  const modelNamesType =
    namedBy !== 'title' &&
    (containsWords(model, typeName) ||
      tokenizeText(model).at(-1) === tokenizeText(typeName).at(-1));
  const shortTypeName =
    language === 'en' && namedBy !== 'title'
      ? removeRepeatedWord(model || brand, typeName)
      : typeName;
  const isTypeImplied =
    quantity === 1 &&
    (namedBy === 'model' || (namedBy === 'title' && (platform !== '' || hasGenericType)));
  return {
    brand: containsWords(`${model} ${author} ${platform}`, brand) ? '' : brand,
    model,
    type: modelNamesType || isTypeImplied ? '' : shortTypeName,
    author: containsWords(model, author) ? '' : author,
    platform: containsWords(model, platform) ? '' : platform,
  };
}

export function createItemName(
  content: ListingContent,
  language: Language,
  wording: Wording,
): ItemName {
  const { names, grammar } = wording;
  const noun = getTypeNoun(content, language, wording);
  const parts = getNameParts(content, noun.text, language);
  const isTitled = content.namedBy === 'title';
  const colorDetail = content.details.find(detail => detail.source === 'color');
  const color = colorDetail?.isPhrase
    ? renderTemplate(wording.colors[colorDetail.color], {}, noun, grammar)
    : '';

  /** Returns `name` unchanged when a value in `slots` is empty. */
  function extendName(name: string, template: Template, slots: Slots): string {
    const hasValues = Object.values(slots).every(Boolean);
    return hasValues ? renderTemplate(template, { name, ...slots }, noun, grammar) : name;
  }

  const foundMaterial = findNameMaterial(content, language, wording);
  // A "leather jacket" or "silk scarf" already names its material.
  const material = MATERIAL_IN_TYPE_NAME.test(noun.text) ? undefined : foundMaterial;
  const productParts: Partial<Record<NamePart, string>> = {
    ...parts,
    model: isTitled ? '' : parts.model,
    material: material?.text,
  };
  const productName = names.order
    .map(part => productParts[part])
    .filter(Boolean)
    .join(' ');

  let name = isTitled
    ? extendName('', names.quoted, { title: parts.model })
    : extendName(productName, names.colored, { color });
  name = extendName(name, names.authored, { author: parts.author });
  name = extendName(name, names.forPlatform, { platform: parts.platform });
  name = extendName(name, names.titled, { product: isTitled ? productName : '' });
  name = extendName(name, names.set, { count: content.quantity > 1 ? `${content.quantity}` : '' });

  return {
    noun,
    parts,
    fullName: name,
    factKeys: content.details
      .filter(
        ({ source, factKey }) =>
          source === 'color' || ['author', 'platform', material?.factKey].includes(factKey),
      )
      .filter(detail => detail.isPhrase)
      .map(detail => detail.factKey),
    canFollowArticle: !isTitled && content.quantity === 1 && !/^the /i.test(productName),
  };
}
