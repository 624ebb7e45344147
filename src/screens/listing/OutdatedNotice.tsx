import HistoryIcon from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Notice } from '../../components/common';
import { getAskingPrice, getWrittenPrice, type SavedListing } from '../../domain';
import { useMoney } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';

interface OutdatedNoticeProps {
  listing: SavedListing;
  onUpdate(): void;
}

export const OutdatedNotice = ({ listing, onUpdate }: OutdatedNoticeProps) => {
  const { t } = useTranslation('listing');
  const { formatAmount } = useMoney();
  const isOnline = useAppSelector(selectIsOnline);
  const writtenPrice = getWrittenPrice(listing);

  const message =
    writtenPrice && !shallowEqual(writtenPrice, getAskingPrice(listing))
      ? t('outdated.price', { price: formatAmount(writtenPrice.amount, writtenPrice.currency) })
      : t('outdated.inputs');

  return (
    <Notice
      tone="medium"
      icon={HistoryIcon}
      title={t('outdated.title')}
      message={message}
      action={isOnline ? { label: t('outdated.action'), onPress: onUpdate } : undefined}
    />
  );
};
