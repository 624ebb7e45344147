import { LANGUAGES, LISTING_STYLES, MARKETPLACES } from '@tagworth/contract';
import { mean } from 'simple-statistics';
import { describe, expect, test } from 'vitest';
import { WORDINGS } from '../src/listings/wording';
import { catalog, writeTestListing } from './support/listing-fixtures';

/** Each has five facts. */
const ITEMS = [
  {
    itemType: 'sneakers',
    brand: 'Nike',
    model: 'Air Max 90',
    facts: {
      size: '10',
      color: 'black',
      material: 'leather',
      included: 'original box',
      flaws: 'small scuff on the left toe',
    },
  },
  {
    itemType: 'smartphone',
    brand: 'Apple',
    model: 'iPhone 13',
    facts: {
      storage: '128GB',
      carrierLock: 'unlocked',
      working: 'yes',
      color: 'blue',
      flaws: 'Scratch on the back',
    },
  },
  {
    itemType: 'bar_stool',
    quantity: 4,
    facts: {
      measurements: '75 x 40 cm',
      material: 'oak',
      color: 'brown',
      year: '2019',
      flaws: 'one leg wobbles',
    },
  },
  {
    itemType: 'paperback',
    model: 'Dune',
    facts: {
      author: 'Frank Herbert',
      edition: '2nd',
      year: '1990',
      isbn: '9780441172719',
      flaws: 'Creased spine',
    },
  },
  {
    itemType: 'ring',
    facts: {
      metal: 'silver',
      size: '7',
      year: '1985',
      included: 'gift box',
      flaws: 'light tarnish',
    },
  },
  {
    itemType: 'drill',
    brand: 'DeWalt',
    model: 'DCD771',
    facts: {
      working: 'partly',
      battery: 'not_included',
      year: '2018',
      included: 'case',
      flaws: 'chuck sticks',
    },
  },
];

const CASES = ITEMS.flatMap(item =>
  ['new', 'good', 'poor'].map(condition => ({ ...item, condition })),
).map((item, index) => ({ item, marketplace: MARKETPLACES[index % MARKETPLACES.length] }));

const STYLE_PAIRS = [
  ['fast_sale', 'seo'],
  ['fast_sale', 'premium'],
  ['seo', 'premium'],
];

const segmenter = new Intl.Segmenter('en', { granularity: 'word' });

function extractWords(text) {
  const segments = [...segmenter.segment(text.toLowerCase())];
  return [
    ...new Set(segments.filter(({ isWordLike }) => isWordLike).map(({ segment }) => segment)),
  ];
}

/** The fraction of two texts' distinct words that both contain. */
function computeSharedFraction(texts, ignoredWords = []) {
  const [firstWords, secondWords] = texts.map(text =>
    extractWords(text).filter(word => !ignoredWords.includes(word)),
  );
  const sharedCount = firstWords.filter(word => secondWords.includes(word)).length;
  return sharedCount / (firstWords.length + secondWords.length - sharedCount);
}

/** Every style must state these, because styles change tone and never facts. */
function extractItemWords({ itemType, brand, model, facts }) {
  const typeName = catalog.getType(itemType).names.en;
  return extractWords([typeName, brand, model, ...Object.values(facts)].join(' '));
}

describe.each(LANGUAGES)('variety in %s', language => {
  function writeDescription({ item, marketplace }, options) {
    return writeTestListing(item, { marketplace, language, ...options }).description;
  }

  test.each(LISTING_STYLES)('five Regenerates give five different %s descriptions', style => {
    const repeatingCase = CASES.find(testCase => {
      const descriptions = [1, 2, 3, 4, 5].map(variant =>
        writeDescription(testCase, { style, variant }),
      );
      return new Set(descriptions).size < 5;
    });
    expect(repeatingCase).toBeUndefined();
  });

  test.each(STYLE_PAIRS)('%s and %s share at most half their words on average', (...styles) => {
    const fractions = CASES.map(testCase =>
      computeSharedFraction(styles.map(style => writeDescription(testCase, { style }))),
    );
    expect(mean(fractions)).toBeLessThanOrEqual(0.5);
  });

  test.each(LISTING_STYLES)('no two marketplaces get the same %s description', style => {
    const distinctCounts = ITEMS.map(
      item =>
        new Set(MARKETPLACES.map(marketplace => writeDescription({ item, marketplace }, { style })))
          .size,
    );
    expect(distinctCounts).toEqual(ITEMS.map(() => MARKETPLACES.length));
  });

  test.each(['fastSale', 'seo', 'premium'])('no two marketplaces share a %s closing', style => {
    const closings = Object.values(WORDINGS[language].voices).flatMap(voice => voice[style]);
    expect(closings).toEqual([...new Set(closings)]);
  });
});

describe.each(STYLE_PAIRS)('English %s and %s descriptions', (...styles) => {
  test("never share more than half their words, apart from the item's name and facts", () => {
    const similarCase = CASES.find(({ item, marketplace }) => {
      const texts = styles.map(style => writeTestListing(item, { marketplace, style }).description);
      return computeSharedFraction(texts, extractItemWords(item)) > 0.5;
    });
    expect(similarCase).toBeUndefined();
  });
});
