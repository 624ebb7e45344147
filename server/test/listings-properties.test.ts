import {
  COLORS,
  CONDITIONS,
  FACT_OPTIONS,
  LANGUAGES,
  LISTING_STYLES,
  MARKETPLACES,
} from '@tagworth/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalog, joinListingText, writeTestListing } from './support/listing-fixtures';
import { WORDINGS } from '../src/listings/wording';

// Title length, description length and tag count, written independently of the contract's table.
const EXPECTED_LIMITS = {
  ebay: [80, 2000, 0],
  facebook: [99, 2000, 20],
  poshmark: [40, 1500, 3],
  mercari: [80, 1000, 3],
  vinted: [100, 2000, 5],
  depop: [100, 1000, 5],
  etsy: [100, 2000, 13],
  offerup: [50, 1000, 0],
  craigslist: [70, 2000, 0],
};

// prettier-ignore
const TEXT_FACT_KEYS = [
  'size', 'color', 'material', 'measurements', 'storage', 'year', 'platform', 'author', 'edition',
  'isbn', 'barcode', 'included', 'flaws',
];
// prettier-ignore
const HOSTILE_FRAGMENTS = [
  'scratch', 'Zipper', 'LOUD', 'ABC DEF', '9½', '100% & 5% + A+ & B:', '$5', '45°', '™', '🔥', '👩‍👩‍👧', '🇩🇪',
  '<b>bold</b>', '<script>alert(1)</script>', '**x**', '{price}', '[a|b]', "$& $'", '傷あり', 'İĞ',
  'e\u0301', 'x'.repeat(70),
];

function createHostileText(maxLength) {
  return fc
    .array(fc.constantFrom(...HOSTILE_FRAGMENTS), { minLength: 1, maxLength: 40, size: 'max' })
    .map(fragments =>
      fragments.reduce(
        (text, fragment) =>
          text.length + fragment.length < maxLength ? `${text} ${fragment}` : text,
        'Zq',
      ),
    );
}

const CHOICE_FACTS = Object.fromEntries(
  Object.entries(FACT_OPTIONS).map(([key, options]) => [key, fc.constantFrom(...options)]),
);

const hostileItem = fc.record({
  brand: fc.oneof(fc.constant(''), createHostileText(60)),
  model: fc.oneof(fc.constant(''), createHostileText(120)),
  quantity: fc.constantFrom(1, 1, 2, 999),
  facts: fc.record(
    {
      ...CHOICE_FACTS,
      ...Object.fromEntries(TEXT_FACT_KEYS.map(key => [key, createHostileText(300)])),
    },
    { requiredKeys: [] },
  ),
});

/** No free text, so that every word of the listing is the writer's own. */
const plainItem = fc.record({
  brand: fc.constantFrom('', 'Zorvex'),
  model: fc.constantFrom('', 'Quillon'),
  quantity: fc.constantFrom(1, 1, 4),
  facts: fc.oneof(
    fc.constant({}),
    fc.record({ ...CHOICE_FACTS, color: fc.constantFrom(...COLORS) }, { requiredKeys: [] }),
  ),
});

const COMBINATIONS = LANGUAGES.flatMap(language =>
  MARKETPLACES.flatMap(marketplace =>
    LISTING_STYLES.flatMap(style =>
      CONDITIONS.map(condition => ({ language, marketplace, style, condition })),
    ),
  ),
);

/** Writes every combination twice. The types cycle independently, so each one appears at least twice. */
function writeSamples(itemArbitrary) {
  const items = fc.sample(itemArbitrary, { seed: 2027, numRuns: 2 * COMBINATIONS.length });
  return items.map((sampledItem, index) => {
    const { condition, ...combination } = COMBINATIONS[index % COMBINATIONS.length];
    const type = catalog.types[index % catalog.types.length];
    const item = { ...sampledItem, itemType: type.id, condition };
    const options = { ...combination, price: 77, variant: index % 7 };
    const listing = writeTestListing(item, options);
    return {
      ...options,
      item,
      listing,
      typeName: type.names[options.language],
      text: joinListingText(listing),
    };
  });
}

const hostileSamples = writeSamples(hostileItem);
const plainSamples = writeSamples(plainItem);
const allSamples = [...hostileSamples, ...plainSamples];

function expectAll(samples, predicate) {
  expect(samples.length).toBeGreaterThan(0);
  expect(samples.find(sample => !predicate(sample))).toBeUndefined();
}

function filterByMarketplace(marketplace) {
  return allSamples.filter(sample => sample.marketplace === marketplace);
}

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function extractLetters(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

describe('limits', () => {
  test('the title is present and within the limit', () => {
    expectAll(
      allSamples,
      ({ listing: { title }, marketplace }) =>
        title.length > 0 && title.length <= EXPECTED_LIMITS[marketplace][0],
    );
  });

  test('the description field is within the limit, with the headline and hashtags that share it', () => {
    expectAll(allSamples, ({ listing, marketplace }) => {
      const hashtags = listing.tags.map(tag => `#${tag}`).join(' ');
      const field = [
        marketplace === 'depop' ? listing.title : '',
        listing.description,
        ['depop', 'vinted'].includes(marketplace) ? hashtags : '',
      ]
        .filter(Boolean)
        .join('\n\n');
      return field.replaceAll('\n', '\r\n').length <= EXPECTED_LIMITS[marketplace][1];
    });
  });

  test('tags are unique, short and few enough', () => {
    expectAll(
      allSamples,
      ({ listing: { tags }, marketplace }) =>
        tags.length <= EXPECTED_LIMITS[marketplace][2] &&
        new Set(tags).size === tags.length &&
        tags.every(tag => tag.length <= 20),
    );
  });

  test('no character is split', () => {
    expectAll(allSamples, ({ text }) => text.isWellFormed() && !/\u200D$/m.test(text));
  });
});

describe('marketplace rules', () => {
  test('an eBay title has no emoji, special symbol or "like new"', () => {
    expectAll(
      filterByMarketplace('ebay'),
      ({ listing }) => !/\p{Extended_Pictographic}|½|like new/iu.test(listing.title),
    );
  });

  test('a Mercari listing has no emoji', () => {
    expectAll(filterByMarketplace('mercari'), ({ text }) => !/\p{Emoji_Presentation}/u.test(text));
  });

  test('a Mercari description has five words or more', () => {
    const segmenter = new Intl.Segmenter('en', { granularity: 'word' });
    expectAll(
      plainSamples.filter(({ marketplace }) => marketplace === 'mercari'),
      ({ listing }) =>
        [...segmenter.segment(listing.description)].filter(word => word.isWordLike).length >= 5,
    );
  });

  test('at most 29% of the letters in a Vinted title are capitals, beyond the first', () => {
    expectAll(
      filterByMarketplace('vinted'),
      ({ listing: { title } }) =>
        countMatches(title, /\p{Lu}/gu) <= Math.max(1, 0.29 * countMatches(title, /\p{L}/gu)),
    );
  });

  test('an Etsy title has allowed characters only, and each of % : & + once', () => {
    expectAll(
      filterByMarketplace('etsy'),
      ({ listing: { title } }) =>
        /^[\p{L}\p{Nd}\p{P}\p{Sm}\p{Zs}™©®]+$/u.test(title) && !/([%:&+]).*\1/.test(title),
    );
  });

  test('at most three words of an Etsy title begin with two capitals', () => {
    expectAll(
      filterByMarketplace('etsy'),
      ({ listing }) => countMatches(listing.title, /(^| )\p{Lu}{2}/gu) <= 3,
    );
  });

  test('Etsy tags have allowed characters only', () => {
    expectAll(filterByMarketplace('etsy'), ({ listing }) =>
      listing.tags.every(tag => /^[\p{L}\p{Nd} '-]+$/u.test(tag)),
    );
  });
});

describe('required content', () => {
  test("the seller's flaws appear verbatim, apart from the first letter's case", () => {
    expectAll(
      hostileSamples.filter(
        ({ item, marketplace }) => item.facts.flaws && marketplace !== 'mercari',
      ),
      ({ item, listing }) =>
        listing.description.includes(item.facts.flaws.normalize('NFC').slice(1)),
    );
  });

  test("on Mercari, the seller's flaws lose only their emoji", () => {
    expectAll(
      filterByMarketplace('mercari').filter(({ item }) => item.facts.flaws),
      ({ item, listing }) =>
        extractLetters(listing.description).includes(extractLetters(item.facts.flaws)),
    );
  });

  test('the longest possible item keeps its flaws and price on Depop', () => {
    const facts = {
      author: 'a'.repeat(60),
      color: 'c'.repeat(44),
      size: 's'.repeat(16),
      metal: 'plated',
      carrierLock: 'locked',
      damage: 'cracked_screen',
      working: 'no',
      flaws: `${'f\n'.repeat(148)}last`,
    };
    const item = {
      itemType: 'uninterruptible_power_supply',
      brand: 'b'.repeat(60),
      model: 'm'.repeat(120),
      quantity: 999,
      facts,
    };
    const descriptions = COMBINATIONS.filter(({ marketplace }) => marketplace === 'depop').map(
      ({ condition, ...options }) =>
        writeTestListing({ ...item, condition }, { ...options, price: 777 }).description,
    );
    expectAll(
      descriptions,
      description => description.includes('f;last') && description.includes('777'),
    );
  });

  test('damage seen in the photo appears', () => {
    expectAll(
      allSamples.filter(({ item }) => item.facts.damage),
      ({ item, listing, language }) => {
        const phrases = WORDINGS[language].damages[item.facts.damage];
        const description = listing.description.toLocaleLowerCase(language);
        return phrases.some(phrase => description.includes(phrase.toLocaleLowerCase(language)));
      },
    );
  });

  test.each(['brand', 'model'])('the whole %s appears in the title or the description', field => {
    expectAll(allSamples, ({ item, listing }) =>
      [listing.title, listing.description].some(text =>
        extractLetters(text).includes(extractLetters(item[field])),
      ),
    );
  });

  test('the asking price appears in the description', () => {
    expectAll(allSamples, ({ listing }) => listing.description.includes('77'));
  });

  test('an English description names a fair or poor grade', () => {
    expectAll(
      allSamples.filter(
        ({ item, language }) => language === 'en' && ['fair', 'poor'].includes(item.condition),
      ),
      ({ item, listing }) => listing.description.toLowerCase().includes(item.condition),
    );
  });
});

describe("the writer's own words", () => {
  const factlessSamples = plainSamples.filter(({ item }) => Object.keys(item.facts).length === 0);

  /** A type's own name can contain any word: "Gold coin", "Vintage computer". */
  function makesClaim({ item, text, typeName }, pattern) {
    const typeWords = [typeName, ...catalog.getType(item.itemType).synonyms].join(' ');
    return pattern.test(text) && !pattern.test(typeWords);
  }

  test('contain no placeholder or template markup', () => {
    expectAll(plainSamples, ({ text }) => !/[{}[\]|]|\b(undefined|null|NaN|unknown)\b/.test(text));
  });

  test('contain no empty value or stray punctuation', () => {
    expectAll(
      plainSamples,
      ({ text }) =>
        !/ {2}|\(\)|（）|[:：,、，-] ?$|^[ ,.。]| [,.]|[,。][,.。]|\.\.|\n{3}/m.test(text),
    );
  });

  test('contain no number other than the price and the quantity', () => {
    expectAll(plainSamples, sample => !makesClaim(sample, /[0-35689]/));
  });

  test('contain no praise or assurance', () => {
    const unsupportedClaim =
      /\b(tested|mint|authentic|genuine|original|rare|perfect|flawless|pristine|beautiful|stunning|clean|sealed|vintage|handmade|smoke|warranty|returns?|tags|complete|retail)\b/i;
    expectAll(
      plainSamples.filter(({ language }) => language === 'en'),
      sample => !makesClaim(sample, unsupportedClaim),
    );
  });

  test('never say that an item works when the seller has not', () => {
    const workingClaim =
      /\b(works|working|funcion|fonctionn|funktion|funzion|werkt|werkend|sprawn|działa)|çalış[ıi]|動作|작동|功能正常/i;
    expectAll(factlessSamples, sample => !makesClaim(sample, workingClaim));
  });

  test('never mention delivery when the seller has set no terms', () => {
    const deliveryClaim =
      /\b(ship|pickup|envío|envoi\b|versand|spedi|envio|verzend|wysyłk|kargo)|発送|配送|택배|邮寄|快递/i;
    expectAll(plainSamples, sample => !makesClaim(sample, deliveryClaim));
  });

  test('never call a good, fair or poor item new', () => {
    const newClaim =
      /(?<!\p{L})(new|nuev[oa]s?|neu(fs?|ves?)?|nuov[oaie]|nov[oa]s?|nieuw|now[yae]|sıfır)(?!\p{L})|新品|새상품|全新/iu;
    expectAll(
      plainSamples.filter(({ item }) => !item.condition.endsWith('new')),
      sample => !makesClaim(sample, newClaim),
    );
  });
});
