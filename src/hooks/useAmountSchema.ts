import { type Currency, getFractionDigits } from '@tagworth/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatAmountInput, parseAmount } from '../domain';
import { useLocale } from './useLocale';

/** Returns a schema that parses typed text into an amount of `currency`, with translated errors. */
export function useAmountSchema(currency: Currency): z.ZodType<number, string> {
  const { t } = useTranslation();
  const locale = useLocale();

  return useMemo(() => {
    const exampleAmount = getFractionDigits(currency) > 0 ? 1250.5 : 1250;
    const example = formatAmountInput(exampleAmount, currency, locale);
    return z.string().transform((text, context) => {
      const result = parseAmount(text, currency, locale);
      if ('error' in result) {
        context.addIssue(t(`amountErrors.${result.error}`, { currency, example }));
        return z.NEVER;
      }
      return result.amount;
    });
  }, [currency, locale, t]);
}
