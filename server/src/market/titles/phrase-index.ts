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
export type KeyVariantGenerator = (key: string, lastToken: string) => string[] | undefined;

/** Finds names in tokenized text, regardless of where either side puts its spaces. */
export class PhraseIndex<Value> {
  /** Also holds every prefix of a key, with null, so that a search can stop early. */
  private readonly valuesByKey = new Map<string, Value[] | null>();

  constructor(private readonly listKeyVariants?: KeyVariantGenerator) {}

  addName(name: string, value: Value): void {
    const key = createNameKey(name);
    for (let length = 1; length < key.length; length++) {
      const prefix = key.slice(0, length);
      if (!this.valuesByKey.has(prefix)) {
        this.valuesByKey.set(prefix, null);
      }
    }
    this.valuesByKey.set(key, [...new Set(this.valuesByKey.get(key)).add(value)]);
  }

  /** Returns every occurrence, overlapping ones included, ordered by `start`. */
  findMentions(tokens: readonly string[]): Mention<Value>[] {
    const mentions: Mention<Value>[] = [];
    for (let start = 0; start < tokens.length; start++) {
      let key = '';
      for (let index = start; index < tokens.length; index++) {
        const token = tokens[index] ?? '';
        key += token;
        const exactValues = this.valuesByKey.get(key);
        const values = exactValues ?? this.findVariantValues(key, token);
        if (values) {
          mentions.push(...values.map(value => ({ value, start, end: index + 1 })));
        }
        if (exactValues === undefined) {
          break;
        }
      }
    }
    return mentions;
  }

  private findVariantValues(key: string, lastToken: string): Value[] | null | undefined {
    return this.listKeyVariants?.(key, lastToken)
      ?.map(variant => this.valuesByKey.get(variant))
      .find(Boolean);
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
