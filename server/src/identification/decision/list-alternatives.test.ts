import { describe, expect, it } from 'vitest';
import { selectAlternatives } from './list-alternatives';

function createSneakers(brand, probability) {
  return { itemType: 'sneakers', brand, model: '', probability };
}

function selectBrands(...candidates) {
  return selectAlternatives(createSneakers('Vans', 1), candidates).map(({ brand }) => brand);
}

describe('selectAlternatives', () => {
  it('keeps the three most probable', () => {
    const candidates = ['Fila', 'Puma', 'Adidas', 'Nike'].map((brand, index) =>
      createSneakers(brand, index / 10),
    );
    expect(selectBrands(...candidates)).toEqual(['Nike', 'Adidas', 'Puma']);
  });

  it('lists an identity once', () => {
    expect(selectBrands(createSneakers('Nike', 0.3), createSneakers('Nike', 0.2))).toEqual([
      'Nike',
    ]);
  });

  it('leaves out the chosen identity', () => {
    expect(selectBrands(createSneakers('Vans', 0.3))).toEqual([]);
  });
});
