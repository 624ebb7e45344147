import { useMutation } from '@tanstack/react-query';
import type { SharedFile } from '../types/device';
import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

interface FileSharing {
  shareFile(): void;
  isSharing: boolean;
}

/** Opens the share sheet with the result of `createFile`, and shows `failureMessage` if either fails. */
export function useShareFile(
  createFile: () => Promise<SharedFile>,
  failureMessage: string,
): FileSharing {
  const { shareSheet } = useServices().device;
  const showSnackbar = useSnackbar();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareSheet.shareFile(await createFile()),
    onError: () => showSnackbar({ tone: 'error', message: failureMessage }),
  });
  return { shareFile: mutate, isSharing: isPending };
}
