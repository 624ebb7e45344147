import type { Prices } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { useMoney } from './useMoney';
import { useSnackbar } from './useSnackbar';

/** Returns a function that announces an item's new resale range, which may be scrolled out of view. */
export function useRepriceSnackbar(): (prices: Prices) => void {
  const { t } = useTranslation('item');
  const showSnackbar = useSnackbar();
  const { formatResaleRange } = useMoney();
  return prices => showSnackbar({ message: t('repriced', { range: formatResaleRange(prices) }) });
}
