import { useNavigation } from '@react-navigation/native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Header, IconButton } from '../../components/common';
import type { SavedItem } from '../../domain';
import { useItemName, useSnackbar } from '../../hooks';
import { deleteItem, useAppDispatch } from '../../store';

export const ItemHeader = ({ item }: { item: SavedItem }) => {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const getName = useItemName();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsoldMessage = t(item.valuation ? 'delete.pricedMessage' : 'delete.draftMessage');

  const handleDelete = () => {
    navigation.goBack();
    void dispatch(deleteItem(item.id));
    showSnackbar({ message: t('delete.done') });
  };

  return (
    <Header title={getName(item)}>
      <IconButton
        icon={TrashIcon}
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('delete.title')}
        message={item.sale ? t('delete.soldMessage') : unsoldMessage}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={handleDelete}
      />
    </Header>
  );
};
