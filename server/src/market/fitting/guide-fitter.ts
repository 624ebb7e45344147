import { groupBy } from '../../common/grouping';
import { FeatureMap } from '../../pricing/feature-map';
import type { CatalogMatchers } from '../catalog-matchers';
import type { PriceGuide, SourceStatistics } from '../guide/price-guide';
import { isPublishable } from '../guide/publication-rules';
import { SourceSummarizer } from '../guide/source-summarizer';
import type { MatchedRecord } from '../record-matcher';
import { fitMarketplaceEffects } from './fit-marketplace-effects';
import { FOLD_COUNT, type FoldSelector } from './fold-selectors';
import { ItemEffectFitter } from './item-effect-fitter';

/** Bounds a fit's memory and time, and keeps one large source from deciding every coefficient. */
export const MAX_FITTED_RECORDS_PER_SOURCE = 15_000;

export interface Fold {
  /** Fitted without `heldOutSales`. */
  guide: PriceGuide<SourceStatistics>;
  heldOutSales: MatchedRecord[];
}

/** Fits everything that predicts a price. The range and the confidence are calibrated separately. */
export class GuideFitter {
  private readonly itemEffectFitter: ItemEffectFitter;

  constructor(
    private readonly records: readonly MatchedRecord[],
    private readonly matchers: CatalogMatchers,
  ) {
    this.itemEffectFitter = new ItemEffectFitter(records);
  }

  fitGuide(heldOutRecords: ReadonlySet<MatchedRecord> = new Set()): PriceGuide<SourceStatistics> {
    const { catalog, itemResolver } = this.matchers;
    const itemCoefficients = this.itemEffectFitter.fitEffects(
      matched => !heldOutRecords.has(matched),
    );
    const evidenceRecords = this.records.filter(
      matched => !heldOutRecords.has(matched) && matched.match.exclusionCause === null,
    );
    const sources = [...groupBy(evidenceRecords, ({ record }) => record.source)].map(
      ([source, sourceRecords]) => {
        const summarizer = new SourceSummarizer(itemCoefficients);
        sourceRecords.forEach(matched => summarizer.addRecord(matched));
        const statistics = summarizer.listStatistics().filter(each => isPublishable(each, catalog));
        return { source, statistics };
      },
    );
    const marketplaceCoefficients = fitMarketplaceEffects(sources, itemResolver);
    return {
      coefficients: new FeatureMap([...itemCoefficients, ...marketplaceCoefficients]),
      sources,
    };
  }

  fitFolds(selectFold: FoldSelector): Fold[] {
    const recordsByFold = groupBy(this.records, ({ record }) => selectFold(record));
    return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
      const heldOutRecords = recordsByFold.get(foldIndex) ?? [];
      return {
        guide: this.fitGuide(new Set(heldOutRecords)),
        heldOutSales: heldOutRecords.filter(({ record }) => record.kind === 'sold'),
      };
    });
  }
}
