import { describe, expect, it } from 'vitest';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { createCatalogMatchers } from '../catalog-matchers';

const { titleMatcher } = createCatalogMatchers(new Catalog(readCatalog()));
const matchTitle = (title: string, columns = {}) => titleMatcher.matchTitle({ title, ...columns });

describe('identity', () => {
  it.each([
    ['Apple iPhone 13 128GB Unlocked', 'smartphone', 'Apple', 'iPhone 13'],
    ['IPHONE13 PRO MAX, blue', 'smartphone', 'Apple', 'iPhone 13 Pro Max'],
    ['Casio F91W digital watch', 'wristwatch', 'Casio', 'F-91W'],
    ['Casio A168WA-1', 'wristwatch', 'Casio', 'A168'],
    ['Dyson V8 Absolute', 'vacuum_cleaner', 'Dyson', 'V8'],
    ['Nike Air Jordan Retro XI', 'sneakers', 'Jordan', 'Air Jordan 11'],
    ['Nike shoes', 'sneakers', 'Nike', ''],
    ['Nike Air Force 1 t-shirt', 't_shirt', 'Nike', ''],
    ['Fender Blues Junior amplifier', 'guitar_amplifier', 'Fender', 'Blues Junior'],
    ['Garmin watch', 'smartwatch', 'Garmin', ''],
    ['Brand new Sony PlayStation 5', 'game_console', 'Sony', 'PlayStation 5'],
    ['DeWalt drill battery and charger', 'drill', 'DeWalt', ''],
    ['Ryobi router', 'wood_router', 'Ryobi', ''],
    ['Marble top coffee table', 'coffee_table', '', ''],
    ['Wool cardigan sweater', 'cardigan', '', ''],
    ['Desk with lamp and chair', 'desk', '', ''],
  ])('reads "%s"', (title, itemType, brand, model) => {
    expect(matchTitle(title)).toMatchObject({ itemType, brand, model, exclusionCause: null });
  });

  it('keeps a variant that the catalog lacks apart from the base model', () => {
    expect(matchTitle('Apple iPhone 13 Ultra').model).toBe('iPhone 13 Ultra');
  });

  it('uses the title as the model of a film', () => {
    expect(matchTitle('The Red Sofa VHS')).toMatchObject({
      itemType: 'vhs_tape',
      model: 'The Red Sofa VHS',
    });
  });

  it('takes a brand and a model outside the catalog from their columns', () => {
    const columns = { brand: 'Quillix', model: 'Vortex 9' };
    expect(matchTitle('Blender', columns)).toMatchObject({ itemType: 'blender', ...columns });
  });

  it('does not credit the fitted brand with an accessory', () => {
    expect(matchTitle('Phone case for Samsung Galaxy S23').brand).toBe('');
  });

  it.each(['', '!!!', 'qwzx vbnm', 'constructor'])('returns null for "%s"', title => {
    expect(matchTitle(title)).toBeNull();
  });
});

describe('items that only name a product', () => {
  it.each([
    ['iPhone 13 case', 'phone_case'],
    ['Case for Apple iPhone 13', 'phone_case'],
    ['iPhone 13 screen protector', 'screen_protector'],
    ['iPhone 13 128GB empty box', 'other_electronics'],
    ['OtterBox Defender iPhone 13', 'phone_case'],
    ['Xbox One controller', 'game_controller'],
    ['Racing Legends 4 Xbox 360', 'video_game'],
    ['Dyson V8 filter', 'appliance_part'],
    ['Dough hook for KitchenAid stand mixer', 'appliance_part'],
  ])('reads "%s" as %s', (title, itemType) => {
    expect(matchTitle(title).itemType).toBe(itemType);
  });

  it.each([
    'iPhone 13 with case and charger',
    'iPhone 13 + case',
    'iPhone 13 128GB 90% battery',
    'For sale: iPhone 13',
  ])('still reads "%s" as the phone', title => {
    expect(matchTitle(title)).toMatchObject({ model: 'iPhone 13', exclusionCause: null });
  });
});

describe('exclusions', () => {
  it.each([
    ['Lot of 5 iPhone 13', 'lot'],
    ['5x iPhone 13', 'lot'],
    ['iPhone 13 for parts', 'broken'],
    ['iPhone 13 logic board', 'part'],
    ['iPhone 12 / iPhone 13, choose', 'several_models'],
    ['WTB iPhone 13', 'wanted_ad'],
  ])('sets "%s" aside as %s', (title, cause) => {
    expect(matchTitle(title).exclusionCause).toBe(cause);
  });
});

describe('quantity', () => {
  it.each([
    ['Set of 4 bar stools', 4],
    ['Pair of table lamps', 2],
    ['Pair of jeans', 1],
    ['Three tier side table', 1],
  ])('counts "%s" as %i', (title, quantity) => {
    expect(matchTitle(title).quantity).toBe(quantity);
  });
});
