import { describe, expect, test } from 'vitest';
import { writeTestListing } from '../../../test/support/listing-fixtures';

function writePremiumDescription(item, options = {}) {
  return writeTestListing(item, { style: 'premium', ...options }).description;
}

describe('agreement', () => {
  test.each([
    ['es', 'sneakers', 'zapatillas blancas'],
    ['es', 'coat', 'abrigo blanco'],
    ['fr', 'shirt', 'chemise blanche'],
    ['fr', 'gloves', 'gants blancs'],
    ['it', 'boots', 'stivali bianchi'],
    ['it', 'skirt', 'gonna bianca'],
    ['pt', 'boots', 'botas brancas'],
    ['pl', 'dress', 'biała sukienka'],
    ['pl', 'chair', 'białe krzesło'],
    ['de', 'skirt', 'weißer rock'],
    ['de', 'dress', 'weißes kleid'],
    ['nl', 'skirt', 'witte rok'],
    ['nl', 'shirt', 'wit overhemd'],
  ])('in %s, a white %s is "%s"', (language, itemType, expected) => {
    const description = writePremiumDescription(
      { itemType, facts: { color: 'white' } },
      { language },
    );
    expect(description.toLowerCase()).toContain(expected);
  });

  test.each([
    ['table', 'Er ist'],
    ['dresser', 'Sie ist'],
    ['sofa', 'Es ist'],
    ['curtains', 'Sie sind'],
  ])('the German pronoun for %s is in "%s"', (itemType, expected) => {
    const item = { itemType, facts: { damage: 'stain' } };
    expect(writePremiumDescription(item, { language: 'de' })).toContain(expected);
  });

  test.each([
    ['drinking_glass', 'drinking glasses'],
    ['wall_shelf', 'wall shelves'],
    ['tool_battery', 'power tool batteries'],
    ['string_lights', 'string lights'],
  ])('the English plural of %s is "%s"', (itemType, expected) => {
    expect(writePremiumDescription({ itemType, quantity: 3 })).toContain(`of 3 ${expected}`);
  });
});

describe('the price format', () => {
  test.each([
    ['en', 'CAD', '$1,250'],
    ['de', 'EUR', '1.250\u00A0€'],
    ['es', 'MXN', '$1,250'],
    ['pt', 'BRL', 'R$\u00A01.250'],
    ['tr', 'TRY', '1.250 TL'],
    ['ja', 'JPY', '1,250円'],
    ['ko', 'KRW', '1,250원'],
  ])('in %s, %s is "%s"', (language, currency, expected) => {
    expect(
      writePremiumDescription({ itemType: 'sofa' }, { language, currency, price: 1250 }),
    ).toContain(expected);
  });
});

describe('wording by kind of item', () => {
  test.each([
    ['road_bike', 'Frame size: 54cm'],
    ['wristwatch', 'Case size: 54cm'],
    ['television', 'Screen size: 54cm'],
    ['hat', 'Size: 54cm'],
  ])('the size of a %s is "%s"', (itemType, expected) => {
    expect(writeTestListing({ itemType, facts: { size: '54cm' } }).description).toContain(expected);
  });

  test("ignores the color of a book's cover", () => {
    const item = { itemType: 'paperback', model: 'Dune', facts: { color: 'orange' } };
    expect(writePremiumDescription(item)).not.toMatch(/orange/i);
  });
});

describe("the seller's text", () => {
  function writeFastSaleDescription(facts) {
    return writeTestListing({ itemType: 'sneakers', facts }, { style: 'fast_sale' }).description;
  }

  test.each([
    [{ included: 'Original box' }, 'Includes the original box.'],
    [{ included: 'Nike box' }, 'Includes Nike box.'],
    [{ included: 'no box' }, '. No box.'],
    [{ size: 'size 10' }, 'Sneakers, size 10,'],
    [{ size: 'xl' }, 'size XL'],
    [{ size: "Women's 7" }, "women's size 7"],
    [{ flaws: 'Heel is worn!' }, ', though the heel is worn! '],
    [{ flaws: 'Small scuff on the toe' }, ' with a small scuff on the toe.'],
    [{ flaws: 'Light creasing' }, ' with light creasing.'],
    [{ flaws: 'No holes, but they smell' }, '. No holes, but they smell.'],
    [{ flaws: 'laces' }, 'Flaws: laces.'],
    [{ flaws: '- scuffed toe\n- frayed laces' }, 'Scuffed toe; frayed laces.'],
  ])('%j reads as %j', (facts, expected) => {
    expect(writeFastSaleDescription(facts)).toContain(expected);
  });

  test.each(['n/a', 'Unknown', '-', '不明'])('"%s" counts as no answer', answer => {
    expect(writeFastSaleDescription({ flaws: answer, material: answer })).toBe(
      writeFastSaleDescription({}),
    );
  });

  test('states "none" as no flaws', () => {
    expect(writeFastSaleDescription({ flaws: 'None' })).toContain('in good shape, no flaws.');
  });

  test('does not state "none" against damage seen in the photo', () => {
    expect(writeFastSaleDescription({ flaws: 'None', damage: 'tear' })).toContain(
      'in good shape with a tear.',
    );
  });

  test('replaces the damage that it already names', () => {
    const description = writeFastSaleDescription({
      damage: 'stain',
      flaws: 'Coffee stains inside',
    });
    expect(description.match(/stain/g)).toHaveLength(1);
  });

  test('loses its links', () => {
    expect(writeFastSaleDescription({ flaws: 'Worn heel https://example.com/a' })).toContain(
      'Worn heel.',
    );
  });
});
