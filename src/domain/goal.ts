import type { RateTable } from '@tagworth/contract';
import { z } from 'zod';
import { getRate, moneySchema, sumAmounts } from './money';
import { convertSale, type Sale } from './sale';

export const goalSchema = moneySchema.extend({
  /** A calendar date with no time zone. */
  deadline: z.iso.date().nullable(),
  /** Only sales from this moment on count toward the goal. */
  setAt: z.iso.datetime(),
});
export type Goal = z.infer<typeof goalSchema>;
export type GoalInput = Omit<Goal, 'setAt'>;

interface GoalProgress {
  /** In the goal's currency. */
  earnedAmount: number;
  /** An integer from 0 to 100; 100 only when the goal is reached. */
  percent: number;
}

export function getGoalProgress(
  goal: Goal,
  sales: Sale[],
  rateTable: RateTable | null,
): GoalProgress {
  const { currency } = goal;
  const rate = getRate(currency, rateTable);
  const countedSales = sales.filter(sale => sale.soldAt >= goal.setAt);
  const amounts =
    rate === null
      ? countedSales.filter(sale => sale.currency === currency).map(sale => sale.amount)
      : countedSales.map(sale => convertSale(sale, { currency, rate }));
  const earnedAmount = sumAmounts(amounts, currency);
  const percent =
    earnedAmount >= goal.amount
      ? 100
      : Math.min(99, Math.round((earnedAmount / goal.amount) * 100));
  return { earnedAmount, percent };
}
