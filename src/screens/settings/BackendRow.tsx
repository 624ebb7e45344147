import ServerIcon from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PickerSheet } from '../../components/common';
import { useServices, useSnackbar } from '../../hooks';

export const BackendRow = () => {
  const { t } = useTranslation('settings');
  const { backends, activeBackendId, switchBackend } = useServices();
  const showSnackbar = useSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleChange = (backendId: string) => {
    if (backendId !== activeBackendId) {
      switchBackend(backendId).catch(() =>
        showSnackbar({ tone: 'error', message: t('backend.switchFailed') }),
      );
    }
  };

  return (
    <>
      <ListRow
        icon={ServerIcon}
        title={t('backend.title')}
        subtitle={backends.find(({ id }) => id === activeBackendId)?.name}
        onPress={() => setIsSheetOpen(true)}
      />
      <PickerSheet
        isOpen={isSheetOpen}
        title={t('backend.title')}
        options={backends.map(({ id, name }) => ({ value: id, label: name }))}
        value={activeBackendId}
        onChange={handleChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
