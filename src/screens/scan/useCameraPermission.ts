import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../hooks';
import type { PermissionStatus } from '../../types/device';

interface CameraPermission {
  /** Null until the first request has been answered. */
  status: PermissionStatus | null;
  requestPermission(): void;
  openSettings(): void;
}

/** Requests the permission on mount, and again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useServices().device;
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const [isInSettings, setIsInSettings] = useState(false);

  const requestPermission = useCallback(() => {
    permissions.requestCamera().then(setStatus, () => setStatus('unavailable'));
  }, [permissions]);

  useEffect(requestPermission, [requestPermission]);

  // Not on every return to the foreground: Android's permission request itself causes one.
  useEffect(() => {
    if (!isInSettings) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setIsInSettings(false);
        requestPermission();
      }
    });
    return () => subscription.remove();
  }, [isInSettings, requestPermission]);

  const openSettings = () => {
    setIsInSettings(true);
    permissions.openSettings().catch(() => setIsInSettings(false));
  };

  return { status, requestPermission, openSettings };
}
