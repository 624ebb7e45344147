import { createPricedItem } from '../../test/app/createTestServices';
import { getItemTotals } from './collection';
import { createDraft } from './item';
import type { Sale } from './sale';

const USD = { currency: 'USD', rate: 1 } as const;

test('moves a sold item from the total value to the sold total', () => {
  const sale: Sale = { amount: 90, ...USD, soldAt: '2027-01-05T00:00:00.000Z' };
  const items = [
    createPricedItem({ resaleLow: 80, resaleHigh: 120 }, { sale }),
    createPricedItem({ resaleLow: 40, resaleHigh: 60 }),
  ];
  expect(getItemTotals(items, USD)).toEqual({ itemCount: 2, totalValue: 50, soldTotal: 90 });
});

test('adds the rounded amounts of the items', () => {
  const item = createPricedItem({ resaleLow: 1, resaleHigh: 1 });
  expect(getItemTotals([item, item], { currency: 'JPY', rate: 150.4 }).totalValue).toBe(300);
});

test('gives a draft no value', () => {
  expect(getItemTotals([createDraft()], USD)).toEqual({
    itemCount: 1,
    totalValue: 0,
    soldTotal: 0,
  });
});
