import type { DeviceServices, NetworkMonitor, Permissions } from '../../../src/types/device';
import { CameraView } from './CameraView';
import { DatePicker } from './DatePicker';
import { fileCache, shareSheet } from './files';
import { getLocale } from './getLocale';
import { Gradient } from './Gradient';
import { PdfView } from './PdfView';
import { photoLibrary, photoStore } from './photos';
import { storage } from './storage';

const permissions: Permissions = {
  async requestCamera() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      const isRefused = error instanceof DOMException && error.name === 'NotAllowedError';
      return isRefused ? 'blocked' : 'unavailable';
    }
  },
  async openSettings() {
    // A page cannot open the browser's site settings.
    // eslint-disable-next-line no-alert
    window.alert('Allow the camera in the site settings, next to the address bar.');
  },
};

const network: NetworkMonitor = {
  addListener(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export function createBrowserServices(): DeviceServices {
  return {
    storage,
    permissions,
    photoLibrary,
    photoStore,
    network,
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    fileCache,
    shareSheet,
    getLocale,
    CameraView,
    PdfView,
    Gradient,
    DatePicker,
  };
}
