import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemPhoto } from '../../components/items';
import { OptionCard } from '../../components/options';
import { RADII } from '../../config';
import type { PricedItem } from '../../domain';
import { useItemName, useMoney } from '../../hooks';
import { selectCollectionById, useAppSelector } from '../../store';

interface ItemOptionProps {
  item: PricedItem;
  isSelected: boolean;
  onPress(): void;
}

export const ItemOption = ({ item, isSelected, onPress }: ItemOptionProps) => {
  const { t } = useTranslation(['collections', 'common']);
  const getName = useItemName();
  const { formatResaleRange } = useMoney();
  const currentCollection = useAppSelector(state =>
    item.collectionId ? selectCollectionById(state, item.collectionId) : undefined,
  );
  const details = [
    item.sale ? t('common:item.sold') : formatResaleRange(item.valuation),
    currentCollection && t('addItems.movesFrom', { name: currentCollection.name }),
  ];

  return (
    <OptionCard
      role="checkbox"
      title={getName(item)}
      description={details.filter(Boolean).join('\n')}
      leading={<ItemPhoto item={item} style={styles.thumbnail} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: RADII.control },
});
