import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton } from '../../components/common';
import type { Collection } from '../../domain';
import { useSnackbar } from '../../hooks';
import { collectionDeleted, collectionRenamed, useAppDispatch } from '../../store';
import { CollectionNameDialog } from './CollectionNameDialog';

interface CollectionActionsProps {
  collection: Collection;
  onDeleted?(): void;
}

/** The rename and delete buttons, with their dialogs. */
export const CollectionActions = ({
  collection: { id, name },
  onDeleted,
}: CollectionActionsProps) => {
  const { t } = useTranslation(['collections', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const [activeDialog, setActiveDialog] = useState<'rename' | 'delete' | null>(null);

  const closeDialog = () => setActiveDialog(null);

  const deleteCollection = () => {
    dispatch(collectionDeleted(id));
    showSnackbar({ message: t('delete.done') });
    onDeleted?.();
  };

  return (
    <>
      <IconButton
        icon={PencilIcon}
        color="inkMuted"
        label={t('rename.action', { name })}
        onPress={() => setActiveDialog('rename')}
      />
      <IconButton
        icon={TrashIcon}
        color="inkMuted"
        label={t('delete.action', { name })}
        onPress={() => setActiveDialog('delete')}
      />
      <CollectionNameDialog
        isOpen={activeDialog === 'rename'}
        title={t('rename.title')}
        initialText={name}
        submitLabel={t('common:actions.save')}
        onSubmit={newName => dispatch(collectionRenamed({ id, name: newName }))}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={activeDialog === 'delete'}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={deleteCollection}
        onClose={closeDialog}
      />
    </>
  );
};
