import { useTranslation } from 'react-i18next';
import type { TextVariant } from '../../config';
import type { SavedItem } from '../../domain';
import { useMoney } from '../../hooks';
import { AppText } from '../common';

interface ItemPriceTextProps {
  item: SavedItem;
  variant: TextVariant;
}

/** Shows the sold price in its own currency, or else the resale range. */
export const ItemPriceText = ({ item: { sale, valuation }, variant }: ItemPriceTextProps) => {
  const { t } = useTranslation();
  const { formatAmount, formatResaleRange } = useMoney();

  if (!valuation) {
    return (
      <AppText variant="bodySmall" color="inkMuted">
        {t('item.notPriced')}
      </AppText>
    );
  }
  return (
    <AppText variant={variant} color="brand" isTabular>
      {sale ? formatAmount(sale.amount, sale.currency) : formatResaleRange(valuation)}
    </AppText>
  );
};
