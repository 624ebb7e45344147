import { createContext, use } from 'react';

export interface SnackbarOptions {
  message: string;
  /** Defaults to `info`. */
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress(): void };
}

type ShowSnackbar = (options: SnackbarOptions) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar must be called inside a SnackbarProvider');
  }
  return showSnackbar;
}
