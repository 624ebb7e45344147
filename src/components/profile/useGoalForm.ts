import type { Currency } from '@tagworth/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { formatAmountInput, type Goal, goalSchema } from '../../domain';
import { useAmountSchema, useLocale, useValidatedForm } from '../../hooks';

export type GoalForm = UseFormReturn<
  { amount: string; deadline: string | null },
  unknown,
  Pick<Goal, 'amount' | 'deadline'>
>;

/** Parses the amount in `currency`. The fields start empty when `initialGoal` is null. */
export function useGoalForm(currency: Currency, initialGoal: Goal | null): GoalForm {
  const locale = useLocale();
  const amountSchema = useAmountSchema(currency);
  const formSchema = z.object({ amount: amountSchema, deadline: goalSchema.shape.deadline });

  return useValidatedForm(formSchema, {
    amount: initialGoal ? formatAmountInput(initialGoal.amount, currency, locale) : '',
    deadline: initialGoal?.deadline ?? null,
  });
}
