import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState } from '../../components/common';
import { selectIsOnline, useAppSelector } from '../../store';

interface UnwrittenStateProps {
  error: Error | null;
  onRetry(): void;
}

/** Shown while the selected marketplace and style have no saved listing. */
export const UnwrittenState = ({ error, onRetry }: UnwrittenStateProps) => {
  const { t } = useTranslation('listing');
  const isOnline = useAppSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <EmptyState icon={WifiOffIcon} title={t('offline.title')} message={t('offline.message')} />
    );
  }
  return error ? (
    <ErrorState title={t('writeFailed')} error={error} onRetry={onRetry} />
  ) : (
    <LoadingState message={t('writing')} />
  );
};
