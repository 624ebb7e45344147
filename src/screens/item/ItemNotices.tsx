import { type Category, RETAKE_CONFIDENCE_THRESHOLD } from '@tagworth/contract';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import GemIcon from 'lucide-react-native/icons/gem';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { formatDate, type PricedItem } from '../../domain';
import { useLocale, useMoney } from '../../hooks';

/** Selects the advice on what to check for hidden value. */
const HIDDEN_VALUE_ADVICE: Partial<Record<Category, 'jewelry' | 'collectibles'>> = {
  watches_jewelry: 'jewelry',
  collectibles_art: 'collectibles',
  games_toys: 'collectibles',
  books_media: 'collectibles',
};

export const ItemNotices = ({ item: { sale, valuation } }: { item: PricedItem }) => {
  const { t } = useTranslation('item');
  const locale = useLocale();
  const { formatAmount, isUsdFallback } = useMoney();

  return (
    <>
      {sale && (
        <Notice
          tone="high"
          icon={CircleCheckIcon}
          title={t('sale.summary', {
            amount: formatAmount(sale.amount, sale.currency),
            date: formatDate(sale.soldAt, locale),
          })}
        />
      )}
      {valuation.confidence < RETAKE_CONFIDENCE_THRESHOLD && (
        <Notice tone="low" icon={TriangleAlertIcon} title={t('notices.lowConfidence')} />
      )}
      {valuation.cautions.includes('hidden_value') && (
        <Notice
          tone="medium"
          icon={GemIcon}
          title={t('notices.hiddenValue.title')}
          message={t(`notices.hiddenValue.${HIDDEN_VALUE_ADVICE[valuation.category] ?? 'general'}`)}
        />
      )}
      {isUsdFallback && <Notice tone="neutral" message={t('notices.usdFallback')} />}
    </>
  );
};
