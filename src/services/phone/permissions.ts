import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';
import type { Permissions } from '../../types/device';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const permissions: Permissions = {
  async requestCamera() {
    const status = await request(CAMERA_PERMISSION);
    return status === 'limited' ? 'granted' : status;
  },
  openSettings: () => openSettings('application'),
};
