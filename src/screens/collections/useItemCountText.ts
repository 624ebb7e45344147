import { useTranslation } from 'react-i18next';
import { selectCollectionTotals, selectIsLoadComplete, useAppSelector } from '../../store';

/** Returns the collection's item count as text, or a loading message while the count is partial. */
export function useItemCountText(collectionId: string): string {
  const { t } = useTranslation('items');
  const { itemCount } = useAppSelector(state => selectCollectionTotals(state, collectionId));
  const isLoadComplete = useAppSelector(selectIsLoadComplete);
  return isLoadComplete ? t('count', { count: itemCount }) : t('loading');
}
