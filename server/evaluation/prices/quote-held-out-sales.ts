import { takeFromEachGroup } from '../../src/common/grouping';
import type { CatalogMatchers } from '../../src/market/catalog-matchers';
import {
  calibrateConfidence,
  measureHeldOutErrors,
} from '../../src/market/fitting/calibrate-confidence';
import {
  createSourceFoldSelector,
  type FoldSelector,
  selectFoldByTitle,
} from '../../src/market/fitting/fold-selectors';
import { type Fold, GuideFitter } from '../../src/market/fitting/guide-fitter';
import { createCertainIdentification, quoteTitle } from '../../src/market/quote-title';
import type { StoredRecord } from '../../src/market/record-matcher';
import { FeatureMap } from '../../src/pricing/feature-map';
import { ItemPricer } from '../../src/pricing/item-pricer';
import { MarketEvidence } from '../../src/pricing/market-evidence';
import type { PriceEstimate } from '../../src/pricing/price-estimate';

const MAX_QUOTED_SALES_PER_SOURCE = 5_000;

export type Split = 'title' | 'source';

/**
 * `today` is the output of `market quote`. `saleMonth` prices the title in the month of its sale.
 * `identityOnly` does so from type, brand, model, condition, quantity and storage alone.
 */
export type QuoteVariant = 'today' | 'saleMonth' | 'identityOnly';

export type RangeEstimate = Pick<PriceEstimate, 'resaleLow' | 'resaleHigh' | 'confidence'>;

export interface QuotedSale {
  record: StoredRecord;
  /** Null when the title got no price. */
  estimates: Record<QuoteVariant, RangeEstimate> | null;
}

/** Quotes each sale twice: with a guide that lacks its title, and with one that lacks its source. */
export function quoteHeldOutSales(
  records: StoredRecord[],
  matchers: CatalogMatchers,
  currentMonth: string,
): Record<Split, QuotedSale[]> {
  const matchedRecords = records.flatMap(
    record => matchers.recordMatcher.matchRecord(record) ?? [],
  );
  const selectFoldBySource = createSourceFoldSelector(matchedRecords);
  const fitter = new GuideFitter(matchedRecords, matchers);
  const titleFolds = fitter.fitFolds(selectFoldByTitle);
  const sourceFolds = fitter.fitFolds(selectFoldBySource);
  const errors = [...titleFolds, ...sourceFolds].flatMap(measureHeldOutErrors);
  const sales = takeFromEachGroup(
    records.filter(record => record.kind === 'sold'),
    record => record.source,
    MAX_QUOTED_SALES_PER_SOURCE,
  );

  const quoteFolds = (folds: Fold[], selectFold: FoldSelector) =>
    folds.flatMap(({ guide }, foldIndex) => {
      const isHeldOut = (record: StoredRecord) => selectFold(record) === foldIndex;
      const calibration = calibrateConfidence(errors.filter(({ record }) => !isHeldOut(record)));
      const coefficients = new FeatureMap([...guide.coefficients, ...calibration]);
      const pricer = new ItemPricer(
        matchers.itemResolver,
        new MarketEvidence({ ...guide, coefficients }),
      );
      return sales
        .filter(isHeldOut)
        .map(record => quoteSale(record, matchers, pricer, currentMonth));
    });
  return {
    title: quoteFolds(titleFolds, selectFoldByTitle),
    source: quoteFolds(sourceFolds, selectFoldBySource),
  };
}

function quoteSale(
  record: StoredRecord,
  matchers: CatalogMatchers,
  pricer: ItemPricer,
  currentMonth: string,
): QuotedSale {
  const row = {
    title: record.title,
    condition: record.condition,
    brand: '',
    model: '',
    category: null,
  };
  const today = quoteTitle(row, matchers, pricer, currentMonth);
  const saleMonth = quoteTitle(row, matchers, pricer, record.month);
  if (!today || !saleMonth) {
    return { record, estimates: null };
  }
  const identityOnly = pricer.priceItem(
    {
      identification: createCertainIdentification(today, today.condition),
      quantity: today.quantity,
      facts: { storage: today.questions.find(({ key }) => key === 'storage')?.value },
    },
    record.month,
  );
  return {
    record,
    estimates: {
      today: pickRange(today),
      saleMonth: pickRange(saleMonth),
      identityOnly: pickRange(identityOnly),
    },
  };
}

function pickRange({ resaleLow, resaleHigh, confidence }: PriceEstimate): RangeEstimate {
  return { resaleLow, resaleHigh, confidence };
}
