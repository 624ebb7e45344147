import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the screen is left while `hasChanges` is true. After a save, use `useCloseAfterSave`. */
export const UnsavedChangesGuard = ({ hasChanges }: { hasChanges: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      confirmLabel={t('unsavedChanges.discard')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
};
