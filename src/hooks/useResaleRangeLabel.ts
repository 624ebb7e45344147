import type { Valuation } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';

/** Returns "Resale range" with the qualifiers that apply, such as "for all 4" and "if genuine". */
export function useResaleRangeLabel({
  cautions,
  quantity,
}: Pick<Valuation, 'cautions' | 'quantity'>): string {
  const { t } = useTranslation(['common', 'item']);
  const parts = [
    t('prices.resaleRange'),
    quantity > 1 && t('item:prices.forAll', { quantity }),
    cautions.includes('often_faked') && t('item.ifGenuine'),
  ];
  return parts.filter(Boolean).join(' · ');
}
