import type { Category, FactKey } from '@tagworth/contract';
import { createNameKey, tokenizeText } from '../../catalog/normalize-text';
import type { NamePart } from '../wording/wording';
import type { SentenceBuilder } from './sentence-builder';
import type { WordedDetail } from './word-details';

const CATEGORIES_SHOPPED_BY_LOOK: Category[] = [
  'clothing',
  'shoes',
  'bags_accessories',
  'home_furniture',
];

/** The catalog has synonyms in English only. */
function getSynonyms({ content, language }: SentenceBuilder): string[] {
  return language === 'en' ? content.type.synonyms : [];
}

/** A synonym that repeats no word of the item's name: "couch" for a sofa, but not "jean jacket". */
export function findSynonym(builder: SentenceBuilder): string {
  const nameKey = createNameKey(`${builder.name.fullName} ${builder.name.noun.text}`);
  const isNewTerm = (synonym: string) =>
    tokenizeText(synonym).every(word => !nameKey.includes(word));
  return getSynonyms(builder).find(isNewTerm) ?? '';
}

/** Phrases that a buyer would search for, most specific first. Each one is true of the item. */
export function draftTags(builder: SentenceBuilder, details: WordedDetail[]): string[] {
  const { content, name, wording } = builder;
  const { brand, model, modelAbbreviation, isVintage, namedBy } = content;
  const type = content.hasGenericType && model ? '' : name.noun.text;
  const getKeyword = (factKey: FactKey) =>
    details.find(detail => detail.factKey === factKey)?.keyword ?? '';

  /** Joins the parts in the language's order. Returns '' when one is empty or they share a word. */
  function combineParts(parts: Partial<Record<NamePart, string>>): string {
    const orderedParts = new Set([...wording.names.order, ...(Object.keys(parts) as NamePart[])]);
    const texts = [...orderedParts].flatMap(part => parts[part] ?? []);
    const words = tokenizeText(texts.join(' '));
    return texts.every(Boolean) && new Set(words).size === words.length ? texts.join(' ') : '';
  }

  const [, setNumber = '', setName = ''] = /^(\d{4,}) (.+)/.exec(model) ?? [];
  const { order } = wording.names;
  const isShoppedByLook = CATEGORIES_SHOPPED_BY_LOOK.includes(content.type.category);
  const material = getKeyword('material').replace(/^100 ?% /, '');
  const tags = [
    namedBy === 'title' ? model : brand,
    name.parts.author,
    name.parts.platform,
    // The product line: "Apple Watch".
    namedBy === 'model' ? combineParts({ brand, model: /^\p{L}{4,}/u.exec(model)?.[0] ?? '' }) : '',
    // A bare "501" or "Ultra" is not a useful search term.
    /\p{L}{3}.* |\p{L}{6}| \p{L}{3}/u.test(model) ? model : combineParts({ brand, model }),
    // "75375 Millennium Falcon" is searched for by either half.
    combineParts({ brand, model: setNumber }),
    setName,
    modelAbbreviation,
    type,
    ...getSynonyms(builder),
    combineParts({
      vintage: isVintage ? builder.fillTemplate(wording.title.vintage).trim() : '',
      type,
    }),
    combineParts({ brand, type }),
    namedBy === 'title' ? brand : combineParts({ brand, model }),
    isVintage ? builder.fillTemplate(wording.title.vintage).trim() : '',
    isShoppedByLook && order.includes('color')
      ? combineParts({ color: getKeyword('color'), type })
      : '',
    combineParts({ metal: name.parts.metal, type }),
    order.includes('material') ? combineParts({ material, type }) : '',
  ];
  return (
    tags
      // Removing the symbol from "1.8" or "80%" would change the meaning.
      .filter(tag => tag && !/\d[.,/]\d|%/.test(tag))
      .map(tag => tag.replace(/İ/g, 'i').toLowerCase())
  );
}
