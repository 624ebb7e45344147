import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

/** Returns a function that copies `text` to the clipboard and announces the result. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices().device;
  const showSnackbar = useSnackbar();

  return (text, successMessage) => {
    clipboard.copyText(text).then(
      () => showSnackbar({ message: successMessage }),
      () => showSnackbar({ tone: 'error', message: t('copyFailed') }),
    );
  };
}
