import { type FactKey, isColor, type Language } from '@tagworth/contract';
import type { TypeNoun } from '../../catalog/catalog-rows';
import { tokenizeText } from '../../catalog/normalize-text';
import type { Detail, ListingContent } from '../content/listing-content';
import { containsWords } from '../text-matching';
import type { Wording } from '../wording/wording';
import { lowercaseFirstLetter } from './letter-case';
import { renderTemplate } from './template';

export const NAME_FACT_KEYS = ['author', 'platform', 'year', 'color', 'metal', 'material'] as const;
export type NameFacts = Record<(typeof NAME_FACT_KEYS)[number], string>;

export interface NameContext {
  content: ListingContent;
  noun: TypeNoun;
  language: Language;
  wording: Wording;
}

const MATERIAL_IN_TYPE_NAME =
  /\b(cashmere|denim|flannel|fleece|fur|glass|gold|iron|leather|pearl|silk|silver|stoneware|vinyl)\b/i;
const WOOD_SPECIES = /^(white|red|black|yellow) (ash|birch|cedar|cherry|maple|oak|pine|walnut)\b/i;

/** One or two words: "solid oak", but not "glass top, metal legs". */
export const SHORT_PHRASE = /^[^\s,]+( [^\s,]+)?$/;
/** A color before these nouns would read as a skin color. */
const PERSON_IN_TYPE_NAME = /^(child|baby|kids)|\bdoll$/i;

function findPhrase({ content }: NameContext, factKey: FactKey): Detail | undefined {
  return content.details.find(detail => detail.factKey === factKey && detail.isPhrase);
}

function findText(context: NameContext, factKey: FactKey): string {
  const detail = findPhrase(context, factKey);
  return detail?.source === 'text' && detail.kind !== 'medium' ? detail.text : '';
}

function renderPart({ noun, language, wording }: NameContext, template = '', text = ''): string {
  const value = lowercaseFirstLetter(text, language, wording.grammar);
  return renderTemplate(template, { value }, noun, wording.grammar);
}

function getMetal(context: NameContext): string {
  const { details, metals } = context.wording;
  const detail = findPhrase(context, 'metal');
  if (detail?.source !== 'metal') {
    return '';
  }
  // "Pandora plated bangle" would read like "gold plated bangle".
  const followsName = details.metal && ['plated', 'base_metal'].includes(detail.metal);
  return followsName ? '' : renderPart(context, metals[detail.metal]);
}

function getMaterial(context: NameContext, color: string): string {
  const { content, wording } = context;
  const text = findText(context, 'material');
  const hasOtherMaterial =
    findPhrase(context, 'metal') || MATERIAL_IN_TYPE_NAME.test(content.type.names.en);
  const fitsName =
    wording.names.order.includes('material') &&
    (wording.grammar.modifierPattern ?? SHORT_PHRASE).test(text);
  // "Beige IKEA walnut veneer cabinet" stacks too many words, and "white pine" is a species.
  const crowdsColor =
    wording.grammar.modifierPattern &&
    color &&
    ((content.brand && text.includes(' ')) || WOOD_SPECIES.test(`${color} ${text}`));
  if (!fitsName || content.model || hasOtherMaterial || crowdsColor) {
    return '';
  }
  return renderPart(
    context,
    text.includes('%') ? '{value}' : wording.details.material.phrase,
    text,
  );
}

function getColor(context: NameContext): string {
  const { content, wording } = context;
  const { modifierPattern } = wording.grammar;
  // "Gray Blue Yeti" would read as two colors, and "red The North Face" is not English.
  const [firstWord = ''] = tokenizeText(`${content.brand} ${content.model}`);
  const detail = findPhrase(context, 'color');
  if (detail?.source === 'color') {
    const isAmbiguous =
      detail.isMetallic ||
      isColor(firstWord) ||
      firstWord === 'the' ||
      PERSON_IN_TYPE_NAME.test(content.type.names.en) ||
      containsWords(content.brand, detail.color);
    return isAmbiguous ? '' : renderPart(context, wording.colors[detail.color]);
  }
  const text = findText(context, 'color');
  return !content.brand && modifierPattern?.test(text) ? renderPart(context, '{value}', text) : '';
}

/** The facts that read as part of the item's name. The others are empty. */
export function getNameFacts(context: NameContext): NameFacts {
  const { content, wording } = context;
  const color = getColor(context);
  const namesEra = content.isVintage && content.namedBy !== 'title' && wording.names.vintage;
  return {
    author: findText(context, 'author'),
    platform: findText(context, 'platform'),
    year: namesEra ? findText(context, 'year') : '',
    color,
    metal: getMetal(context),
    material: getMaterial(context, color),
  };
}
