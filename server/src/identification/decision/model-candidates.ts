import { sumBy } from 'es-toolkit';
import type { CatalogType } from '../../catalog/catalog-entries';
import { createNameKey } from '../../catalog/normalize-text';
import type { CoverHeading } from '../evidence/cover-text';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { measureOffset } from '../observation/text-box-geometry';
import type { Candidate } from './choice-model';
import { hasTitle, type TypeRanking } from './choose-type';
import { describeMatch, measureTypeFit } from './describe-match';

/** Symbols, or capitals inside a word: the marks of a misread logo or a price. */
const GARBLED_TEXT_PATTERN = /[$€£¥<>@=*_|]|\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u;
const SET_NUMBER_PATTERN = /^\d{4,5}$/;

export interface ModelName {
  name: string;
  /** Set for a catalog model, whose type replaces the one that the photo suggested. */
  type?: CatalogType;
}

export interface ItemContext {
  types: TypeRanking;
  type: CatalogType;
  brand: string;
}

export function listModelCandidates(
  evidence: PhotoEvidence,
  item: ItemContext,
): Candidate<ModelName>[] {
  return [
    ...listCatalogModels(evidence, item),
    ...(hasTitle(item.type) ? listTitles(evidence, item) : listModelNumbers(evidence, item)),
  ];
}

function listCatalogModels(evidence: PhotoEvidence, item: ItemContext): Candidate<ModelName>[] {
  const names = evidence.models.filter(model => model.value.brand.name === item.brand);
  const exactKeys = names
    .filter(name => name.errorCount === 0)
    .map(name => createNameKey(name.value.name));
  return names.map(name => {
    const model = name.value;
    const key = createNameKey(model.name);
    const features = {
      ...describeMatch(name, evidence.lines),
      typeFit: measureTypeFit(item.types, type => type === model.type),
      groupFit: measureTypeFit(item.types, type => type.group === model.type.group),
      // A name that extends the brand's, as "Q Timex" does, is a near match for every logo.
      isBrandName: name.errorCount > 0 && name.key.includes(createNameKey(item.brand)),
      isProductLine: model.flags.includes('product_line'),
      // "G-Shock" gives way to "G-Shock Mudman" where both are printed.
      hasFinerMatch: exactKeys.some(otherKey => otherKey !== key && otherKey.includes(key)),
    };
    return { value: { name: model.name, type: model.type }, features };
  });
}

function listModelNumbers(evidence: PhotoEvidence, item: ItemContext): Candidate<ModelName>[] {
  const catalogKeys = evidence.models
    .filter(model => model.value.brand.name === item.brand && /\d\d/.test(model.key))
    .map(model => model.key);
  // Building sets are known by a bare number, which on any other item could mean anything.
  const setNumbers = evidence.lines
    .filter(line => item.type.group === 'building_set' && SET_NUMBER_PATTERN.test(line.text))
    .map(line => ({ text: line.text, caption: 'model', line }));
  const numbers = [...evidence.modelNumbers, ...setNumbers].filter(
    ({ text }) => !catalogKeys.some(key => createNameKey(text).startsWith(key)),
  );
  return [...new Set(numbers.map(number => number.text))].map(text => {
    const occurrences = numbers.filter(number => number.text === text);
    const captions = occurrences.map(number => number.caption);
    const features = {
      isModelNumber: true,
      hasModelCaption: captions.includes('model'),
      hasCodeCaption: captions.includes('code'),
      hasHyphen: text.includes('-'),
      isBrandKnown: item.brand !== '',
      confidence: Math.max(...occurrences.map(number => number.line.confidence)) - 1,
    };
    return { value: { name: text }, features };
  });
}

function listTitles(evidence: PhotoEvidence, item: ItemContext): Candidate<ModelName>[] {
  const headings = evidence.headings.filter(
    ({ text }) => createNameKey(text) !== createNameKey(item.brand),
  );
  // A famous author's name is often larger than the title, so sizes are compared without names.
  const rivals = headings.filter(heading => !heading.isPersonName);
  const maxLineHeight = Math.max(0, ...rivals.map(heading => heading.lineHeight));
  const totalArea = sumBy(rivals, measureArea);
  const hasProductCode =
    evidence.barcode !== null || evidence.lines.some(line => /isbn/i.test(line.text));
  const isCard = item.type.group === 'trading_card';
  return headings.map(heading => {
    const isTopmost = headings.every(
      other => measureOffset(heading.lines[0]!.box, other.lines[0]!.box).below >= 0,
    );
    const features = {
      isTitle: true,
      titleHeight: Math.log(Math.min(heading.lineHeight / maxLineHeight, 1)),
      titleAreaShare: isCard ? 0 : Math.min(measureArea(heading) / totalArea, 1),
      titleConfidence: heading.confidence - 1,
      isPersonName: heading.isPersonName && !isCard,
      titleSaliency: Math.max(...heading.lines.map(line => line.saliency)) - 1,
      // The recognizer lacks most kana, so Japanese titles come out incomplete.
      hasHanCharacters: /\p{Script=Han}/u.test(heading.text),
      isBackCover: hasProductCode && item.type.group !== 'periodical',
      isGarbled: GARBLED_TEXT_PATTERN.test(heading.text),
      isSentence: heading.text.split(' ').length > 9,
      // A card's name is its first line, however small.
      isCardName: isCard && isTopmost,
    };
    return { value: { name: heading.text }, features };
  });
}

function measureArea(heading: CoverHeading): number {
  return sumBy(heading.lines, ({ box }) => box.width * box.height);
}
