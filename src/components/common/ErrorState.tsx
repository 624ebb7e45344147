import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** The rejection of an API call. */
  error: unknown;
  onRetry(): void;
}

export const ErrorState = ({ title, error, onRetry }: ErrorStateProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      title={title}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
};
