import type { Basis, Category, Condition } from '@tagworth/contract';
import { describeItem, type ItemDescription } from '../pricing/item-description';
import type { ItemResolver, ResolvedItem } from '../pricing/item-resolver';
import type { RecordKind } from './files/market-record';
import type { TitleMatch, TitleMatcher } from './titles/title-matcher';

/** A market record as the database returns it. */
export interface StoredRecord {
  source: string;
  marketplace: string;
  kind: RecordKind;
  month: string;
  title: string;
  brand: string;
  model: string;
  category: Category | null;
  condition: Condition | null;
  currency: string;
  priceUsd: number;
}

export interface MatchedRecord {
  record: StoredRecord;
  match: TitleMatch;
  item: ResolvedItem;
  description: ItemDescription;
  /** From the record's own column, or else from its title. */
  condition: Condition | undefined;
  market: Basis['market'];
  unitLogPrice: number;
}

const MAX_CACHED_ITEMS = 20_000;
const MARKETS_BY_CURRENCY: Record<string, Basis['market']> = {
  USD: 'US',
  CAD: 'CA',
  GBP: 'GB',
  EUR: 'EU',
};

export class RecordMatcher {
  private readonly itemsByIdentity = new Map<string, ResolvedItem>();

  constructor(
    private readonly titleMatcher: TitleMatcher,
    private readonly itemResolver: ItemResolver,
  ) {}

  /** Returns null when the record's title names no item that the catalog knows. */
  matchRecord(record: StoredRecord): MatchedRecord | null {
    const match = this.titleMatcher.matchTitle(record);
    if (!match) {
      return null;
    }
    const item = this.resolveItem(match);
    return {
      record,
      match,
      item,
      description: describeItem(item, match, {}, record.title),
      condition: record.condition ?? match.condition,
      market: MARKETS_BY_CURRENCY[record.currency] ?? null,
      unitLogPrice: Math.log(record.priceUsd / match.quantity),
    };
  }

  /** Cached, because a source repeats few distinct identities. */
  private resolveItem(match: TitleMatch): ResolvedItem {
    const key = `${match.itemType}\n${match.brand}\n${match.model}`;
    let item = this.itemsByIdentity.get(key);
    if (!item) {
      if (this.itemsByIdentity.size >= MAX_CACHED_ITEMS) {
        this.itemsByIdentity.clear();
      }
      item = this.itemResolver.resolveItem(match);
      this.itemsByIdentity.set(key, item);
    }
    return item;
  }
}
