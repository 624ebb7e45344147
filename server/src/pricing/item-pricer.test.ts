import {
  arePricesOrdered,
  CONDITIONS,
  FACT_OPTIONS,
  getConfidenceLevel,
  getResaleMidpoint,
  MAX_QUANTITY,
  valuationSchema,
} from '@tagworth/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Catalog } from '../catalog/catalog';
import { readCatalog } from '../catalog/read-catalog';
import { createCatalogMatchers } from '../market/catalog-matchers';
import { readGuide } from '../market/guide/guide-file';
import { createCertainIdentification } from '../market/quote-title';
import { ItemPricer } from './item-pricer';
import { MarketEvidence } from './market-evidence';

const catalog = new Catalog(readCatalog());
const pricer = new ItemPricer(
  createCatalogMatchers(catalog).itemResolver,
  new MarketEvidence(readGuide()),
);

const PRICE_KEYS = ['resaleLow', 'quickSale', 'resaleHigh', 'listPrice'];
const IPHONE = { itemType: 'smartphone', brand: 'Apple', model: 'iPhone 13' };
const CASIO = { itemType: 'wristwatch', brand: 'Casio', model: 'A168' };

function priceItem({
  itemType,
  brand = '',
  model = '',
  condition = 'good',
  quantity = 1,
  facts = {},
  month = '2027-01',
  ...overrides
}) {
  const identification = {
    ...createCertainIdentification({ itemType, brand, model }, condition),
    ...overrides,
  };
  return pricer.priceItem({ identification, quantity, facts }, month);
}

const getMidpoint = item => getResaleMidpoint(priceItem(item));

describe('any item', () => {
  const probability = fc.double({ min: 0, max: 1, noNaN: true });
  const identity = fc.oneof(
    fc.record({
      itemType: fc.constantFrom(...catalog.types.map(type => type.id)),
      brand: fc.oneof(fc.string(), fc.constantFrom(...catalog.brands.map(brand => brand.name))),
      model: fc.string({ unit: 'grapheme' }),
    }),
    fc.constantFrom(
      ...catalog.models.map(({ type, brand, name }) => ({
        itemType: type.id,
        brand: brand.name,
        model: name,
      })),
    ),
  );
  const details = fc.record({
    quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
    probabilities: fc.record({ itemType: probability, brand: probability, model: probability }),
    facts: fc.record(
      {
        storage: fc.oneof(fc.string(), fc.nat().map(String)),
        material: fc.string(),
        working: fc.constantFrom(...FACT_OPTIONS.working),
        metal: fc.constantFrom(...FACT_OPTIONS.metal),
      },
      { requiredKeys: [] },
    ),
  });
  const anyItem = fc.tuple(identity, details).map(parts => Object.assign({}, ...parts));
  const examples = catalog.types.map(type => [{ itemType: type.id }]);

  /** Checks every catalog type, then random items. */
  function assertForAnyItem(check) {
    fc.assert(fc.property(anyItem, check), { examples, numRuns: examples.length + 500 });
  }

  it('has ordered prices', () => {
    assertForAnyItem(item =>
      CONDITIONS.every(condition => arePricesOrdered(priceItem({ ...item, condition }))),
    );
  });

  it('has a price above zero in the worst condition', () => {
    assertForAnyItem(item => priceItem({ ...item, condition: 'poor' }).resaleLow > 0);
  });

  it('is never worth more in a worse condition', () => {
    assertForAnyItem(item => {
      const estimates = CONDITIONS.map(condition => priceItem({ ...item, condition }));
      return estimates
        .slice(1)
        .every((worse, index) => PRICE_KEYS.every(key => worse[key] <= estimates[index][key]));
    });
  });

  it('has a confidence below 100', () => {
    assertForAnyItem(item => priceItem(item).confidence < 100);
  });

  it('has an estimate that the contract accepts', () => {
    const estimateSchema = valuationSchema.partial();
    assertForAnyItem(item => estimateSchema.safeParse(priceItem(item)).success);
  });
});

describe('typical prices', () => {
  it.each([
    [{ itemType: 'wristwatch' }, 10, 40],
    [{ itemType: 'bicycle' }, 60, 250],
    [{ itemType: 'stroller' }, 35, 120],
    [{ itemType: 'paperback' }, 3, 9],
    [{ ...CASIO, model: 'F-91W' }, 9, 25],
    [{ itemType: 'vacuum_cleaner', brand: 'Dyson', model: 'V8' }, 80, 200],
    [{ itemType: 'wristwatch', brand: 'Rolex', model: 'Submariner' }, 7_000, 15_000],
  ])('prices %o between $%i and $%i', (item, minPrice, maxPrice) => {
    expect(getMidpoint(item)).toBeGreaterThanOrEqual(minPrice);
    expect(getMidpoint(item)).toBeLessThanOrEqual(maxPrice);
  });

  it('prices the whole quantity', () => {
    const stool = { itemType: 'bar_stool' };
    expect(getMidpoint({ ...stool, quantity: 4 }) / getMidpoint(stool)).toBeCloseTo(4, 0);
  });
});

describe('typed details', () => {
  it('reads a longer spelling of a catalog model', () => {
    expect(priceItem({ ...CASIO, model: 'a168wa-1' })).toEqual(priceItem(CASIO));
  });

  it('reads the storage size from the model', () => {
    expect(priceItem({ ...IPHONE, model: 'iPhone 13 512GB' })).toEqual(
      priceItem({ ...IPHONE, facts: { storage: '512 GB' } }),
    );
  });

  it('finds a model that implies its brand', () => {
    expect(priceItem({ ...IPHONE, brand: '' })).toEqual(priceItem(IPHONE));
  });

  it('does not price a case as the phone that it fits', () => {
    expect(getMidpoint({ ...IPHONE, itemType: 'phone_case' })).toBeLessThan(40);
  });

  it('never raises the price for the words of a flaw', () => {
    expect(priceItem({ itemType: 'vase', facts: { flaws: 'rare antique signed' } })).toEqual(
      priceItem({ itemType: 'vase' }),
    );
  });
});

describe('price questions', () => {
  it('shows what it assumed', () => {
    expect(priceItem({ ...IPHONE, facts: { working: 'yes' } }).questions).toMatchObject([
      { key: 'working', value: 'yes', isAssumed: false },
      { key: 'storage', value: '128 GB', isAssumed: true },
      { key: 'carrierLock', value: 'unlocked', isAssumed: true },
    ]);
  });

  it('keeps the price when the answers equal the assumptions', () => {
    const facts = Object.fromEntries(
      priceItem(IPHONE).questions.map(({ key, value }) => [key, value]),
    );
    expect(getMidpoint({ ...IPHONE, facts })).toBe(getMidpoint(IPHONE));
  });

  it.each([
    [IPHONE, { working: 'no' }],
    [IPHONE, { carrierLock: 'locked' }],
    [IPHONE, { storage: '64' }],
    [{ itemType: 'drill' }, { battery: 'not_included' }],
  ])('lowers the price of %o for %o', (item, facts) => {
    expect(getMidpoint({ ...item, facts })).toBeLessThan(getMidpoint(item));
  });

  it('raises the price of a ring for gold', () => {
    expect(getMidpoint({ itemType: 'ring', facts: { metal: 'gold' } })).toBeGreaterThan(
      5 * getMidpoint({ itemType: 'ring' }),
    );
  });
});

describe('confidence', () => {
  const unsureProbabilities = { itemType: 0.5, brand: 1, model: 1 };

  it('is high for a confirmed model with recent sales', () => {
    const { confidence, basis } = priceItem(IPHONE);
    expect(getConfidenceLevel(confidence)).toBe('high');
    expect(basis).toMatchObject({ level: 'model', kind: 'sales', marketplaces: ['eBay'] });
  });

  it('stays below high once the sales are over two years old', () => {
    const { confidence, confidenceLimiters } = priceItem({ ...IPHONE, month: '2040-01' });
    expect(getConfidenceLevel(confidence)).not.toBe('high');
    expect(confidenceLimiters).toContain('no_recent_records');
  });

  it('falls with the probability of the identification', () => {
    const { confidence, confidenceLimiters } = priceItem({
      ...IPHONE,
      probabilities: unsureProbabilities,
    });
    expect(confidence).toBeLessThanOrEqual(50);
    expect(confidenceLimiters[0]).toBe('type_uncertain');
  });

  it('stays low for a type whose value a photo cannot show', () => {
    const { confidence, cautions } = priceItem({ itemType: 'ring' });
    expect(getConfidenceLevel(confidence)).toBe('low');
    expect(cautions).toEqual(['hidden_value']);
  });

  it('warns about a brand that is often faked', () => {
    expect(priceItem({ itemType: 'wristwatch', brand: 'Rolex' }).cautions).toEqual(['often_faked']);
  });
});

describe('alternatives', () => {
  it('keeps the price near the named item beside a far costlier candidate', () => {
    const alternatives = [{ itemType: 'wristwatch', brand: 'Rolex', model: '', probability: 0.6 }];
    expect(getMidpoint({ ...CASIO, alternatives })).toBeLessThan(2 * getMidpoint(CASIO));
  });

  it('ignores candidates of another type', () => {
    const alternatives = [{ itemType: 'sofa', brand: '', model: '', probability: 0.3 }];
    expect(getMidpoint({ ...CASIO, alternatives })).toBe(getMidpoint(CASIO));
  });
});
