import {
  countDescriptionOverflow,
  countListingLength,
  enforceListingLimits,
  LISTING_LIMITS,
  type ListingText,
  type Marketplace,
  sanitizeTitle,
  truncateAtWord,
} from '@tagworth/contract';
import type { DraftNode, ListingDraft, OptionalPhrase } from './draft';

function listOptionalPhrases(node: DraftNode): OptionalPhrase[] {
  if (typeof node === 'string' || 'titleTexts' in node) {
    return [];
  }
  return 'children' in node ? node.children.flatMap(listOptionalPhrases) : [node];
}

function renderNode(
  node: DraftNode,
  keptTexts: Map<OptionalPhrase, string>,
  title: string,
): string {
  if (typeof node === 'string') {
    return node;
  }
  if ('rank' in node) {
    return keptTexts.get(node) ?? '';
  }
  if ('titleTexts' in node) {
    const isInTitle = node.titleTexts.every(text =>
      title.toLowerCase().includes(text.toLowerCase()),
    );
    return isInTitle ? '' : node.text;
  }
  const text = node.children
    .map(child => renderNode(child, keptTexts, title))
    .filter(Boolean)
    .join(node.separator);
  return text && node.finishText ? node.finishText(text) : text;
}

/** Renders the required text plus each optional phrase that still fits, in order of rank. */
function renderWithinLimit(
  node: DraftNode,
  isWithinLimit: (text: string) => boolean,
  title = '',
): string {
  const phrases = listOptionalPhrases(node).sort((first, second) => first.rank - second.rank);
  const fullText = renderNode(node, new Map(phrases.map(phrase => [phrase, phrase.text])), title);
  if (isWithinLimit(fullText)) {
    return fullText;
  }
  const keptTexts = new Map<OptionalPhrase, string>();
  for (const phrase of phrases) {
    const fittingText = [phrase.text, phrase.shortText].find(
      text => text && isWithinLimit(renderNode(node, new Map(keptTexts).set(phrase, text), title)),
    );
    keptTexts.set(phrase, fittingText ?? '');
  }
  return renderNode(node, keptTexts, title);
}

function fitTitle(node: DraftNode, marketplace: Marketplace): string {
  const { maxTitleLength } = LISTING_LIMITS[marketplace];
  const title = renderWithinLimit(
    node,
    text => countListingLength(sanitizeTitle(text, marketplace)) <= maxTitleLength,
  );
  // Still too long only when the brand and model alone exceed the limit.
  return truncateAtWord(sanitizeTitle(title, marketplace), maxTitleLength);
}

/** Step 3: drops whole phrases, least useful first, until the draft fits the marketplace. */
export function fitListing(draft: ListingDraft, marketplace: Marketplace): ListingText {
  const title = fitTitle(draft.title, marketplace);
  const description = renderWithinLimit(
    draft.description,
    text => countDescriptionOverflow({ title, description: text, tags: [] }, marketplace) <= 0,
    title,
  );
  return enforceListingLimits({ title, description, tags: draft.tags }, marketplace);
}
