import { useMutation } from '@tanstack/react-query';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Divider, ListRow } from '../../components/common';
import { useServices, useSnackbar } from '../../hooks';
import { deleteAllData, selectHasSaveFailed, useAppStore } from '../../store';
import { BackendRow } from './BackendRow';
import { SettingsGroup } from './SettingsGroup';

export const DataSettings = () => {
  const { t } = useTranslation('settings');
  const { backends } = useServices();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useMutation({
    mutationFn: () => store.dispatch(deleteAllData()),
    onSuccess() {
      // After a failed write the records are still stored, and `StatusBanners` offers a retry.
      if (!selectHasSaveFailed(store.getState())) {
        showSnackbar({ tone: 'success', message: t('deleteAll.done') });
      }
    },
    onError: () => showSnackbar({ tone: 'error', message: t('deleteAll.failed') }),
  });

  return (
    <SettingsGroup title={t('sections.data')}>
      {backends.length > 1 && (
        <>
          <BackendRow />
          <Divider />
        </>
      )}
      <ListRow
        icon={TrashIcon}
        title={t('deleteAll.action')}
        isDestructive
        isDisabled={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={deletion.mutate}
      />
    </SettingsGroup>
  );
};
