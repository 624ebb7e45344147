import { median, medianAbsoluteDeviation, modeFast } from 'simple-statistics';
import { getBrandLogFactor, isPremiumBrand } from '../../pricing/catalog-prior';
import { evaluateState, getFactEffect } from '../../pricing/item-effects';
import { type Coefficients, evaluateEffect } from '../../pricing/linear-model';
import { evaluateWords } from '../../pricing/word-effect';
import type { MatchedRecord } from '../record-matcher';
import {
  convertMonthToYear,
  createSubjectKey,
  isProductSummarySource,
  type PriceStatistic,
  type Subject,
} from './price-guide';

/** Earlier records weigh so little that one period for all of them is enough. */
const FIRST_HALF_YEAR_PERIOD = '2025-01';
/** Bounds memory: past this many groups, those with a single record are dropped. */
const MAX_GROUP_COUNT = 200_000;

type StatisticScope = Subject &
  Pick<PriceStatistic, 'kind' | 'marketplace' | 'market' | 'firstMonth' | 'lastMonth'>;

interface RecordGroup {
  scope: StatisticScope;
  yearSum: number;
  logPrices: number[];
  storageSizesGb: number[];
}

/** Equal for statistics of one source that would summarize the same records. */
export function createScopeKey(scope: StatisticScope): string {
  const { kind, marketplace, market, lastMonth } = scope;
  const period =
    lastMonth < FIRST_HALF_YEAR_PERIOD ? 0 : Math.floor(2 * convertMonthToYear(lastMonth));
  return `${createSubjectKey(scope)}/${kind}/${market}/${period}/${marketplace}`;
}

/** Reduces a stream of one source's records to price statistics. */
export class SourceSummarizer {
  private readonly groups = new Map<string, RecordGroup>();
  private pruneThreshold = MAX_GROUP_COUNT;

  constructor(private readonly coefficients: Coefficients) {}

  addRecord(matched: MatchedRecord): void {
    const { item, record } = matched;
    const { brandKey, modelKey } = item;
    const itemType = item.type.id;
    const logPrice = this.getStandardLogPrice(matched);

    // A price guide lists each product once, so its rows do not show which products are typical.
    const isGuideRow = isProductSummarySource(record.source);
    if (modelKey && !(isGuideRow && item.model?.flags.includes('product_line'))) {
      this.addToGroup({ itemType, brandKey, modelKey }, logPrice, matched);
    }
    // A catalog model has a price of its own, which says little about the brand's other products.
    if (item.model || isGuideRow) {
      return;
    }
    if (brandKey) {
      this.addToGroup({ itemType, brandKey, modelKey: '' }, logPrice, matched);
    }
    if (record.kind !== 'retail' && !isPremiumBrand(item)) {
      const unbrandedLogPrice = logPrice - getBrandLogFactor(item);
      this.addToGroup({ itemType, brandKey: '', modelKey: '' }, unbrandedLogPrice, matched);
    }
  }

  listStatistics(): PriceStatistic[] {
    return [...this.groups.values()].map(({ scope, yearSum, logPrices, storageSizesGb }) => ({
      ...scope,
      recordCount: logPrices.length,
      meanYear: yearSum / logPrices.length,
      logPrice: median(logPrices),
      logSpread: medianAbsoluteDeviation(logPrices),
      storageGb: storageSizesGb.length > 0 ? modeFast(storageSizesGb) : null,
    }));
  }

  private getStandardLogPrice(matched: MatchedRecord): number {
    const { record, item, description, condition = 'good', unitLogPrice } = matched;
    if (record.kind === 'retail') {
      return unitLogPrice;
    }
    return (
      unitLogPrice -
      evaluateState(item, condition, description.knownFacts.working, this.coefficients) -
      evaluateEffect(getFactEffect(item, description.knownFacts), this.coefficients) -
      evaluateWords(item, description, this.coefficients)
    );
  }

  private addToGroup(
    { itemType, brandKey, modelKey }: Subject,
    logPrice: number,
    matched: MatchedRecord,
  ): void {
    const { kind, marketplace, month } = matched.record;
    const { market, description } = matched;
    const scope = {
      itemType,
      brandKey,
      modelKey,
      kind,
      marketplace,
      market,
      firstMonth: month,
      lastMonth: month,
    };
    const group = this.getOrCreateGroup(scope);

    group.scope.firstMonth = month < group.scope.firstMonth ? month : group.scope.firstMonth;
    group.scope.lastMonth = month > group.scope.lastMonth ? month : group.scope.lastMonth;
    group.yearSum += convertMonthToYear(month);
    group.logPrices.push(logPrice);
    if (modelKey && description.knownFacts.storageGb) {
      group.storageSizesGb.push(description.knownFacts.storageGb);
    }
  }

  private getOrCreateGroup(scope: StatisticScope): RecordGroup {
    const key = createScopeKey(scope);
    let group = this.groups.get(key);
    if (!group) {
      if (this.groups.size >= this.pruneThreshold) {
        this.pruneSingleRecordGroups();
      }
      group = { scope, yearSum: 0, logPrices: [], storageSizesGb: [] };
      this.groups.set(key, group);
    }
    return group;
  }

  private pruneSingleRecordGroups(): void {
    for (const [key, group] of this.groups) {
      if (group.logPrices.length === 1) {
        this.groups.delete(key);
      }
    }
    this.pruneThreshold = this.groups.size + MAX_GROUP_COUNT;
  }
}
