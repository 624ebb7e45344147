import { getConfidenceLevel } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import type { SavedItem } from '../../domain';
import { Badge } from '../common';

/** Shows "Sold", "Draft" or the confidence level. */
export const ItemStatusBadge = ({ item: { sale, valuation } }: { item: SavedItem }) => {
  const { t } = useTranslation();
  if (sale) {
    return <Badge tone="accent" label={t('item.sold')} />;
  }
  if (!valuation) {
    return <Badge tone="brand" label={t('item.draft')} />;
  }
  const level = getConfidenceLevel(valuation.confidence);
  return <Badge tone={level} label={t(`confidenceLevels.${level}`)} />;
};
