import { LANGUAGES, rankingRequestSchema, rankingsSchema } from '@tagworth/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Catalog } from '../src/catalog/catalog';
import { rankMarketplaces } from '../src/rankings/rank-marketplaces';
import { TIP_TEXTS } from '../src/rankings/tips';
import { startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
let catalog: Catalog;
beforeAll(async () => {
  server = await startTestServer();
  catalog = server.app.get(Catalog);
});
afterAll(() => server.stop());

/** `price` defaults to the type's typical used price. */
function createRequest(itemType, { price, item, profile = {}, ...options } = {}) {
  const { category, usedPrice } = catalog.getType(itemType);
  const midpoint = price ?? usedPrice;
  const prices = {
    resaleLow: 0.8 * midpoint,
    quickSale: 0.9 * midpoint,
    resaleHigh: 1.2 * midpoint,
    listPrice: 1.3 * midpoint,
  };
  return {
    item: { category, itemType, condition: 'good', ...prices, ...item },
    profile,
    ...options,
  };
}

function rankItem(itemType, options) {
  return rankMarketplaces(rankingRequestSchema.parse(createRequest(itemType, options)), catalog);
}

const listMarketplaces = (itemType, options) =>
  rankItem(itemType, options).map(rank => rank.marketplace);
const listTips = (itemType, options) => rankItem(itemType, options).flatMap(rank => rank.tips);
const findRank = (marketplace, itemType, options) =>
  rankItem(itemType, options).find(rank => rank.marketplace === marketplace);

describe('POST /rankings', () => {
  it('accepts a valuation as the item', async () => {
    const device = server.createDevice();
    const { body: item } = await device.scanPhoto();
    const { body } = await device.http.post('/rankings').send({ item, profile: {} }).expect(200);
    expect(rankingsSchema.parse(body).rankings[0].marketplace).toBe('ebay');
  });

  it('ranks a type that the catalog lacks by its category', async () => {
    const request = createRequest('dress', { item: { itemType: 'removed_type' }, region: 'fr' });
    const { body } = await server.createDevice().http.post('/rankings').send(request).expect(200);
    expect(body.rankings[0].marketplace).toBe('vinted');
  });

  it('rejects a region that is not a two-letter code', async () => {
    const request = createRequest('dress', { region: 'Germany' });
    const { body } = await server.createDevice().http.post('/rankings').send(request).expect(400);
    expect(body.message).toContain('region');
  });
});

describe('order', () => {
  it.each(['sofa', 'refrigerator', 'television', 'mountain_bike', 'upright_piano'])(
    'leads with the local marketplaces for type %s',
    itemType => {
      expect(listMarketplaces(itemType).slice(0, 3).sort()).toEqual([
        'craigslist',
        'facebook',
        'offerup',
      ]);
    },
  );

  it.each(['US', 'DE', 'BR', undefined])('leads with eBay for a phone in region %s', region => {
    expect(listMarketplaces('smartphone', { region })[0]).toBe('ebay');
  });

  it('leads with the fashion marketplaces for a high-street dress', () => {
    expect(listMarketplaces('dress', { price: 15, region: 'US' }).slice(0, 3).sort()).toEqual([
      'depop',
      'poshmark',
      'vinted',
    ]);
  });

  it('ranks Poshmark above Vinted for an expensive dress', () => {
    const marketplaces = listMarketplaces('dress', { price: 600 });
    expect(marketplaces.indexOf('poshmark')).toBeLessThan(marketplaces.indexOf('vinted'));
  });

  it('returns a valid, sorted, non-empty ranking for every type and region', () => {
    for (const { id } of catalog.types) {
      for (const region of ['US', 'DE', 'JP', 'BR']) {
        const { rankings } = rankingsSchema.parse({ rankings: rankItem(id, { region }) });
        const scores = rankings.map(rank => rank.fitScore);
        expect(scores, `${id} in ${region}`).not.toEqual([]);
        expect(scores).toEqual(scores.toSorted((first, second) => second - first));
      }
    }
  });
});

describe('the seller’s own marketplaces', () => {
  const vintedProfile = { marketplaces: ['vinted'] };

  it.each([5, 60, 400, 2000])(
    'puts Vinted in the top 3 for any clothing that it accepts at $%i',
    price => {
      const types = catalog.types.filter(
        type => type.category === 'clothing' && type.id !== 'fur_coat',
      );
      for (const { id } of types) {
        const marketplaces = listMarketplaces(id, { price, profile: vintedProfile, region: 'US' });
        expect(marketplaces.slice(0, 3), id).toContain('vinted');
      }
    },
  );

  it('boosts the fit score but not the demand level', () => {
    const { fitScore, demand } = findRank('vinted', 'smartphone');
    expect(findRank('vinted', 'smartphone', { profile: vintedProfile })).toMatchObject({
      fitScore: fitScore + 15,
      demand,
    });
  });

  it('omits Etsy for a modern drill even when chosen', () => {
    expect(listMarketplaces('drill', { profile: { marketplaces: ['etsy'] } })).not.toContain(
      'etsy',
    );
  });

  it('includes Etsy for a vintage vase', () => {
    expect(listMarketplaces('vase', { item: { facts: { year: '1965' } } })).toContain('etsy');
  });
});

describe('region', () => {
  it('omits OfferUp in Germany', () => {
    expect(listMarketplaces('sofa', { region: 'DE' })).not.toContain('offerup');
  });

  it.each([
    ['offerup', 'DE'],
    ['facebook', 'JP'],
  ])('does not count against chosen marketplace %s in region %s', (marketplace, region) => {
    const profile = { marketplaces: [marketplace] };
    const expectedScore = findRank(marketplace, 'sofa', { profile, region: 'US' }).fitScore;
    expect(findRank(marketplace, 'sofa', { profile, region }).fitScore).toBe(expectedScore);
  });
});

describe('tips', () => {
  const tips = TIP_TEXTS.en;

  it.each([
    ['eraseData', 'smartphone', {}],
    ['planTransport', 'sofa', {}],
    ['findHallmark', 'ring', {}],
    ['checkRecalls', 'car_seat', {}],
    ['describeFault', 'drill', { item: { facts: { working: 'no' } } }],
    ['showProof', 'handbag', { item: { cautions: ['often_faked'] } }],
    ['showWholeSet', 'bar_stool', { item: { quantity: 4 } }],
    ['stateFirmPrice', 'drill', { profile: { terms: { offers: 'firm' } } }],
    [
      'mentionOtherListings',
      'dress',
      { profile: { marketplaces: ['vinted'], categories: ['clothing'] } },
    ],
  ])('includes tip %s for type %s with %j', (tipId, itemType, options) => {
    expect(listTips(itemType, options)).toContain(tips[tipId]);
  });

  it.each([
    ['weighParcel', 'sofa', {}],
    ['meetInPublic', 'sofa', {}],
    ['offerDemo', 'drill', { item: { facts: { working: 'no' } } }],
    ['giveDimensions', 'sofa', { item: { facts: { measurements: '200 x 90 x 80 cm' } } }],
    ['poshmarkOffers', 'dress', { profile: { terms: { offers: 'firm' } } }],
  ])('omits tip %s for type %s with %j', (tipId, itemType, options) => {
    expect(tips).toHaveProperty(tipId);
    expect(listTips(itemType, options)).not.toContain(tips[tipId]);
  });

  it('repeats no tip across rows', () => {
    const phoneTips = listTips('smartphone');
    expect(phoneTips).toEqual([...new Set(phoneTips)]);
  });

  it.each(LANGUAGES.filter(language => language !== 'en'))(
    'has no English tip in language %s',
    language => {
      const englishTips = Object.values(tips);
      expect(listTips('smartphone', { language }).filter(tip => englishTips.includes(tip))).toEqual(
        [],
      );
    },
  );
});
