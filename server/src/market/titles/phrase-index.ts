import { createNameKey } from '../../catalog/normalize-text';

/** Token range from `start` (inclusive) to `end` (exclusive). */
export interface Span {
  start: number;
  end: number;
}

export interface Mention<Value> extends Span {
  value: Value;
}

/** Returns the other keys to look up when `key` itself is not a name, such as its singular. */
export type KeyVariantGenerator = (key: string, lastToken: string) => string[];

/** Finds names in tokenized text, regardless of where either side puts its spaces. */
export class PhraseIndex<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();
  private readonly keyPrefixes = new Set<string>();

  constructor(private readonly listKeyVariants: KeyVariantGenerator = () => []) {}

  addName(name: string, value: Value): void {
    const key = createNameKey(name);
    const values = this.valuesByKey.get(key) ?? [];
    if (!values.includes(value)) {
      this.valuesByKey.set(key, [...values, value]);
    }
    for (let length = 1; length < key.length; length++) {
      this.keyPrefixes.add(key.slice(0, length));
    }
  }

  /** Returns every occurrence, overlapping ones included, ordered by `start`. */
  findMentions(tokens: readonly string[]): Mention<Value>[] {
    const mentions: Mention<Value>[] = [];
    for (let start = 0; start < tokens.length; start++) {
      let key = '';
      for (let index = start; index < tokens.length; index++) {
        const token = tokens[index] ?? '';
        key += token;
        for (const value of this.findValues(key, token)) {
          mentions.push({ value, start, end: index + 1 });
        }
        if (!this.keyPrefixes.has(key)) {
          break;
        }
      }
    }
    return mentions;
  }

  private findValues(key: string, lastToken: string): Value[] {
    const matchedKey = this.valuesByKey.has(key)
      ? key
      : this.listKeyVariants(key, lastToken).find(variant => this.valuesByKey.has(variant));
    return matchedKey ? (this.valuesByKey.get(matchedKey) ?? []) : [];
  }
}

export function getSpanLength(span: Span): number {
  return span.end - span.start;
}

export function doSpansOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function isInsideLongerSpan(span: Span, others: readonly Span[]): boolean {
  return others.some(
    other => getSpanLength(other) > getSpanLength(span) && containsSpan(other, span),
  );
}

/** Keeps the longest match: "coffee table" removes "table". */
export function removeNestedMentions<Item extends Span>(mentions: Item[]): Item[] {
  return mentions.filter(mention => !isInsideLongerSpan(mention, mentions));
}

/** Returns the first of the items with the highest score. */
export function findBestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
