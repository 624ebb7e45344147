import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSnackbar } from './useSnackbar';

interface CloseAfterSave {
  /** Disable the screen's `UnsavedChangesGuard` when this is true. */
  isSaved: boolean;
  /** Goes back after the next render, and shows `message` in a snackbar if it is given. */
  closeScreen(message?: string): void;
}

export function useCloseAfterSave(): CloseAfterSave {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {
    isSaved,
    closeScreen(message) {
      setIsSaved(true);
      if (message) {
        showSnackbar({ message });
      }
    },
  };
}
