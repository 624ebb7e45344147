import { getGoalProgress, type Goal } from './goal';
import type { Sale } from './sale';

const GOAL: Goal = {
  amount: 500,
  currency: 'EUR',
  deadline: null,
  setAt: '2027-01-02T00:00:00.000Z',
};
const SALE: Sale = { amount: 90, currency: 'EUR', rate: 0.9, soldAt: '2027-01-05T00:00:00.000Z' };
const RATE_TABLE = { date: '2027-01-06', rates: { EUR: 0.8, JPY: 150 } };

test('divides the sold total by the goal amount', () => {
  expect(getGoalProgress(GOAL, [SALE], RATE_TABLE)).toEqual({ earnedAmount: 90, percent: 18 });
});

test('ignores a sale made before the goal was set', () => {
  const earlierSale = { ...SALE, soldAt: '2027-01-01T23:59:59.000Z' };
  expect(getGoalProgress(GOAL, [earlierSale], RATE_TABLE).percent).toBe(0);
});

test('converts a sale into the currency of the goal', () => {
  const yenSale: Sale = { ...SALE, amount: 15000, currency: 'JPY', rate: 150 };
  expect(getGoalProgress(GOAL, [yenSale], RATE_TABLE).earnedAmount).toBe(80);
});

test('counts only sales in the currency of the goal when it has no rate', () => {
  const dollarSale: Sale = { ...SALE, currency: 'USD', rate: 1 };
  expect(getGoalProgress(GOAL, [SALE, dollarSale], null).earnedAmount).toBe(90);
});

test('caps the progress at 100 percent', () => {
  expect(getGoalProgress(GOAL, [{ ...SALE, amount: 900 }], RATE_TABLE).percent).toBe(100);
});

test('does not round up to 100 percent', () => {
  expect(getGoalProgress(GOAL, [{ ...SALE, amount: 499.99 }], RATE_TABLE).percent).toBe(99);
});
