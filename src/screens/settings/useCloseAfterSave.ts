import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSnackbar } from '../../hooks';

interface CloseAfterSave {
  /** Disable the screen's `UnsavedChangesGuard` when this is true. */
  isSaved: boolean;
  /** Shows `message` in a snackbar and goes back after the next render. */
  closeScreen(message: string): void;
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
      showSnackbar({ message });
    },
  };
}
