import { getItemName } from '@tagworth/contract';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedItem } from '../domain';
import { selectLanguage, useAppSelector } from '../store';

/** Returns a function that names an item or a draft in the app's language. */
export function useItemName(): (item: SavedItem) => string {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  return useCallback(
    ({ valuation }) => (valuation ? getItemName(valuation, language) : t('item.draftName')),
    [language, t],
  );
}
