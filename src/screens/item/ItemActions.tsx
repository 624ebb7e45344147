import BanknoteIcon from 'lucide-react-native/icons/banknote';
import LayersIcon from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '../../components/common';
import type { PricedItem } from '../../domain';
import { selectCollections, useAppSelector } from '../../store';
import { CollectionSheet } from './CollectionSheet';
import { SaleDialog } from './SaleDialog';

export const ItemActions = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation('item');
  const collection = useAppSelector(selectCollections).find(({ id }) => id === item.collectionId);
  const [openModal, setOpenModal] = useState<'collection' | 'sale' | null>(null);
  const closeModal = () => setOpenModal(null);

  return (
    <Card isFlush>
      <ListRow
        icon={LayersIcon}
        title={t(collection ? 'collection.change' : 'collection.add')}
        subtitle={collection?.name}
        onPress={() => setOpenModal('collection')}
      />
      <Divider />
      <ListRow
        icon={BanknoteIcon}
        title={t(item.sale ? 'sale.edit' : 'sale.record')}
        onPress={() => setOpenModal('sale')}
      />
      <CollectionSheet item={item} isOpen={openModal === 'collection'} onClose={closeModal} />
      <SaleDialog item={item} isOpen={openModal === 'sale'} onClose={closeModal} />
    </Card>
  );
};
