import { convertFromUsd, type Currency, formatMoney, type Prices } from '@tagworth/contract';
import { useMemo } from 'react';
import type { Conversion } from '../domain';
import { selectDisplayConversion, selectPreferredCurrency, useAppSelector } from '../store';
import { useLocale } from './useLocale';

interface MoneyFormatter extends Conversion {
  /** True when the preferred currency has no rate. Amounts are then in USD, labeled with the code. */
  isUsdFallback: boolean;
  /** Formats `amount` without converting it. `currency` defaults to the display currency. */
  formatAmount(amount: number, currency?: Currency): string;
  /** Formats both bounds with the same number of decimals, without converting them. */
  formatRange(low: number, high: number, currency: Currency): string;
  /** Converts `usdAmount` to the display currency and formats it. */
  formatUsd(usdAmount: number): string;
  formatResaleRange(usdPrices: Pick<Prices, 'resaleLow' | 'resaleHigh'>): string;
}

export function useMoney(): MoneyFormatter {
  const locale = useLocale();
  const { currency, rate } = useAppSelector(selectDisplayConversion);
  const isUsdFallback = useAppSelector(selectPreferredCurrency) !== currency;

  return useMemo(() => {
    const currencyDisplay = isUsdFallback ? 'code' : 'symbol';
    const formatAmount = (amount: number, amountCurrency = currency, omitZeroFraction = true) =>
      formatMoney(amount, amountCurrency, locale, { omitZeroFraction, currencyDisplay });
    const formatRange = (low: number, high: number, rangeCurrency: Currency) => {
      const areIntegers = Number.isInteger(low) && Number.isInteger(high);
      return [low, high].map(bound => formatAmount(bound, rangeCurrency, areIntegers)).join(' – ');
    };
    const convertUsd = (usdAmount: number) => convertFromUsd(usdAmount, rate, currency);

    return {
      currency,
      rate,
      isUsdFallback,
      formatAmount,
      formatRange,
      formatUsd: usdAmount => formatAmount(convertUsd(usdAmount)),
      formatResaleRange: ({ resaleLow, resaleHigh }) =>
        formatRange(convertUsd(resaleLow), convertUsd(resaleHigh), currency),
    };
  }, [currency, rate, isUsdFallback, locale]);
}
