import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiErrorCode } from '../services';

/** Returns a function that translates a failed call's error into a message for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => t(`errors.${getApiErrorCode(error)}`), [t]);
}
