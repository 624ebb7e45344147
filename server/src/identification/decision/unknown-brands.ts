import { maxBy } from 'es-toolkit';
import type { CatalogType } from '../../catalog/catalog-entries';
import { createNameKey, tokenizeText } from '../../catalog/normalize-text';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { findCompanyName, isCareLabel, isRatingPlate } from '../evidence/label-fields';
import { convertToTitleCase, ORDINARY_WORDS } from '../evidence/vocabulary';
import type { TextLine } from '../observation/photo-observation';
import type { Candidate } from './choice-model';
import { hasTitle } from './choose-type';

/** A line with a catalog name of this reliability is not proposed as an unknown brand too. */
const KNOWN_NAME_RELIABILITY = 0.5;
/** An unknown name cannot be spell-checked, so it must be read clearly. */
const MIN_UNKNOWN_NAME_CONFIDENCE = 0.9;
/** On these goods a lone word is the maker's logo. On a T-shirt or a poster it is decoration. */
const LOGO_CATEGORIES = ['electronics', 'tools_appliances', 'watches_jewelry', 'music_instruments'];

/** A brand that the catalog lacks is taken only from a company's name, or from the largest word. */
export function listUnknownBrands(
  { brands, models, lines }: PhotoEvidence,
  type: CatalogType,
): Candidate<string>[] {
  const knownNames = [...brands, ...models].filter(
    name => name.errorCount === 0 && name.reliability >= KNOWN_NAME_RELIABILITY,
  );
  const isUnknownName = (name: string) =>
    !ORDINARY_WORDS.has(tokenizeText(name)[0] ?? '') &&
    !knownNames.some(known => createNameKey(name).includes(known.key));
  const clearLines = lines.filter(
    line =>
      line.confidence >= MIN_UNKNOWN_NAME_CONFIDENCE &&
      !knownNames.some(known => known.line === line),
  );

  const companyName = clearLines
    .flatMap(line => findCompanyName(line.text) ?? [])
    .find(isUnknownName);
  if (companyName && !hasTitle(type)) {
    return [{ value: convertToTitleCase(companyName), features: { isCompanyName: true } }];
  }
  const isLabel = isRatingPlate(lines) || isCareLabel(lines);
  const logo = findLogo(lines);
  const mayCarryLogo = isLabel || LOGO_CATEGORIES.includes(type.category);
  if (!logo || !mayCarryLogo || !clearLines.includes(logo) || !isUnknownName(logo.text)) {
    return [];
  }
  const features = {
    isLogo: true,
    lineCount: Math.log(lines.length),
    isLabelHeading: isLabel,
    logoConfidence: logo.confidence - 0.95,
    saliency: logo.saliency - 0.5,
  };
  return [{ value: convertToTitleCase(logo.text), features }];
}

/** The largest text on the item, if it is a single word. */
function findLogo(lines: TextLine[]): TextLine | undefined {
  const largestLine = maxBy(
    lines.filter(line => /[a-z]{3}/i.test(line.text)),
    line => line.box.height,
  );
  return largestLine && /^[a-z]{4,20}$/i.test(largestLine.text) ? largestLine : undefined;
}
