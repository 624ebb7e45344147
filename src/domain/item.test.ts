import { createPricedItem } from '../../test/app/createTestServices';
import { VALUATION } from '../../test/stand-in-backend/responses';
import { createSavedValuation, mergeDetectedFacts } from './item';

describe('createSavedValuation', () => {
  test('omits the rate table', () => {
    expect(createSavedValuation(VALUATION)).not.toHaveProperty('rates');
  });

  test('keeps the photo path without the origin', () => {
    const valuation = { ...VALUATION, remotePhotoUrl: 'https://old.example:8443/media/a.jpg' };
    expect(createSavedValuation(valuation).remotePhotoPath).toBe('/media/a.jpg');
  });
});

describe('mergeDetectedFacts', () => {
  test('adds a newly detected fact', () => {
    const item = createPricedItem({ facts: {} }, { facts: { size: 'M' } });
    expect(mergeDetectedFacts(item, { color: 'red' })).toEqual({ size: 'M', color: 'red' });
  });

  test('keeps a value that the seller entered', () => {
    const item = createPricedItem({ facts: {} }, { facts: { color: 'Burgundy' } });
    expect(mergeDetectedFacts(item, { color: 'red' })).toEqual({ color: 'Burgundy' });
  });

  test('does not restore a fact that the seller removed', () => {
    const item = createPricedItem({ facts: { damage: 'stain' } }, { facts: {} });
    expect(mergeDetectedFacts(item, { damage: 'stain' })).toEqual({});
  });
});
