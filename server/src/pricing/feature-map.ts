/** Names one input of a linear model, as in family `typeWord`, scope `rug`, term `wool`. */
export interface FeatureKey {
  /** Selects the feature's penalty in a fit. */
  family: string;
  scope: string;
  term: string;
}

export type NestedRecord<Value> = Record<string, Record<string, Record<string, Value>>>;

/** A map keyed by feature. It is nested because joining the key's parts would dominate an import. */
export class FeatureMap<Value> implements Iterable<[FeatureKey, Value]> {
  private readonly families = new Map<string, Map<string, Map<string, Value>>>();

  constructor(entries: Iterable<readonly [FeatureKey, Value]> = []) {
    for (const [key, value] of entries) {
      this.set(key, value);
    }
  }

  static fromJSON<Value>(record: NestedRecord<Value>): FeatureMap<Value> {
    const featureMap = new FeatureMap<Value>();
    for (const [family, scopes] of Object.entries(record)) {
      const scopeEntries = Object.entries(scopes).map(
        ([scope, terms]) => [scope, new Map(Object.entries(terms))] as const,
      );
      featureMap.families.set(family, new Map(scopeEntries));
    }
    return featureMap;
  }

  get({ family, scope, term }: FeatureKey): Value | undefined {
    return this.families.get(family)?.get(scope)?.get(term);
  }

  set({ family, scope, term }: FeatureKey, value: Value): this {
    const scopes = this.families.get(family) ?? new Map<string, Map<string, Value>>();
    const terms = scopes.get(scope) ?? new Map<string, Value>();
    this.families.set(family, scopes.set(scope, terms.set(term, value)));
    return this;
  }

  *[Symbol.iterator](): Iterator<[FeatureKey, Value]> {
    for (const [family, scopes] of this.families) {
      for (const [scope, terms] of scopes) {
        for (const [term, value] of terms) {
          yield [{ family, scope, term }, value];
        }
      }
    }
  }

  toJSON(): NestedRecord<Value> {
    return Object.fromEntries(
      [...this.families].map(([family, scopes]) => [
        family,
        Object.fromEntries([...scopes].map(([scope, terms]) => [scope, Object.fromEntries(terms)])),
      ]),
    );
  }
}
