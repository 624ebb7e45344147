import type { RootScreenProps } from '../../navigation';
import { isPriced } from '../../domain';
import { selectItemById, useAppSelector } from '../../store';
import { DraftView } from './DraftView';
import { PricedItemView } from './PricedItemView';

export const ItemScreen = ({ route }: RootScreenProps<'Item'>) => {
  const item = useAppSelector(state => selectItemById(state, route.params.itemId));

  // The screen outlives a deleted item for the duration of its closing transition.
  if (!item) {
    return null;
  }
  return isPriced(item) ? <PricedItemView key={item.id} item={item} /> : <DraftView draft={item} />;
};
