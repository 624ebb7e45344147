import type { CatalogType } from '../../catalog/catalog-entries';
import { createNameKey } from '../../catalog/normalize-text';
import type { CoverHeading } from '../evidence/cover-text';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { sumBy } from '../math';
import { measureOffset } from '../observation/text-box-geometry';
import type { Candidate } from './choice-model';
import { hasTitle, type TypeRanking } from './choose-type';
import { describeMatch, measureTypeFit } from './describe-match';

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
  const numbers = evidence.modelNumbers.filter(
    ({ text }) => !catalogKeys.some(key => createNameKey(text).startsWith(key)),
  );
  return [...new Set(numbers.map(number => number.text))].map(text => {
    const occurrences = numbers.filter(number => number.text === text);
    const captions = occurrences.map(number => number.caption);
    const features = {
      isModelNumber: true,
      hasModelCaption: captions.includes('model'),
      hasCodeCaption: captions.includes('code'),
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
  const maxLineHeight = Math.max(...headings.map(heading => heading.lineHeight));
  const totalArea = sumBy(headings, measureArea);
  const isCard = item.type.group === 'trading_card';
  return headings.map(heading => {
    const isTopmost = headings.every(
      other => measureOffset(heading.lines[0]!.box, other.lines[0]!.box).below >= 0,
    );
    const features = {
      isTitle: true,
      titleHeight: Math.log(heading.lineHeight / maxLineHeight),
      titleAreaShare: isCard ? 0 : measureArea(heading) / totalArea,
      titleConfidence: heading.confidence - 1,
      isPersonName: heading.isPersonName && !isCard,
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
