import type { FactKey, Facts } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';
import { FACT_PROFILES, type TypeGroup } from '../../catalog/type-groups';
import { findAuthor } from '../evidence/cover-text';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { findEdition, findPlatform, findSize } from '../evidence/printed-facts';
import { convertToTitleCase } from '../evidence/vocabulary';

/** The dominant color of these items is their screen's or dial's, not their own. */
const DISPLAY_GROUPS: TypeGroup[] = ['phone', 'tablet', 'computer', 'wearable', 'watch'];

/** The specifics in the photo that apply to `type`: an author for a book, but not for a T-shirt. */
export function collectFacts(evidence: PhotoEvidence, type: CatalogType, title: string): Facts {
  const { factKeys, essentialFactKey } = FACT_PROFILES[type.group];
  const isColorVisible = !evidence.isLabelView && !DISPLAY_GROUPS.includes(type.group);
  const edition = findEdition(evidence.lines);
  const facts: Facts = {
    color: isColorVisible ? (evidence.color ?? undefined) : undefined,
    size: essentialFactKey === 'size' ? findSize(evidence.lines) : undefined,
    author: findAuthor(evidence.headings, title),
    edition: edition && convertToTitleCase(edition),
    platform: findPlatform(evidence.lines),
    isbn: evidence.isbn,
    barcode: evidence.isbn ? undefined : (evidence.barcode ?? undefined),
  };
  const applicableKeys: FactKey[] = [...factKeys, 'barcode'];
  return Object.fromEntries(applicableKeys.filter(key => facts[key]).map(key => [key, facts[key]]));
}
