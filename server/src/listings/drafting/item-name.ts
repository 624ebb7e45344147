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

function getTypeNoun(content: ListingContent, language: Language, { grammar }: Wording): TypeNoun {
  const noun = content.type.nouns[language];
  const [firstWord = '', ...otherWords] = (grammar.typeNames?.[content.type.id] ?? noun.text).split(
    ' ',
  );
  const text = [lowercaseFirstLetter(firstWord, language, grammar), ...otherWords].join(' ');
  return content.quantity > 1 && !noun.isPlural && grammar.pluralizeNoun
    ? { ...noun, text: grammar.pluralizeNoun(text), isPlural: true }
    : { ...noun, text };
}

function findPhrase({ details }: ListingContent, factKey: FactKey): string {
  const detail = details.find(candidate => candidate.factKey === factKey);
  return detail?.source === 'text' && detail.isPhrase ? detail.text : '';
}

function getNameParts(content: ListingContent, typeName: string): ItemName['parts'] {
  const { brand, model, namedBy, quantity, type } = content;
  const author = findPhrase(content, 'author');
  const platform = findPhrase(content, 'platform');

  if (containsWords(typeName, brand) && namedBy === 'type') {
    // "LEGO set Millennium Falcon" instead of "LEGO Millennium Falcon LEGO set".
    return { brand: '', model: `${typeName} ${model}`.trim(), type: '', author, platform };
  }
  // "Detroit Jacket" needs no "work jacket" after it.
  const modelNamesType =
    namedBy !== 'title' &&
    (containsWords(model, typeName) ||
      tokenizeText(model).at(-1) === tokenizeText(typeName).at(-1));
  const isTypeImplied =
    quantity === 1 &&
    (namedBy === 'model' ||
      (namedBy === 'title' && (platform !== '' || type.id.startsWith('other_'))));
  return {
    brand: containsWords(`${model} ${author} ${platform}`, brand) ? '' : brand,
    model,
    type: modelNamesType || isTypeImplied ? '' : typeName,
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
  const parts = getNameParts(content, noun.text);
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

  const productParts: Partial<Record<NamePart, string>> = isTitled
    ? { ...parts, model: '' }
    : parts;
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
        ({ source, factKey }) => source === 'color' || ['author', 'platform'].includes(factKey),
      )
      .filter(detail => detail.isPhrase)
      .map(detail => detail.factKey),
    canFollowArticle: !isTitled && content.quantity === 1 && !/^the /i.test(productName),
  };
}
