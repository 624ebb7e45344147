import type { FileCache, ShareSheet } from '../../../src/types/device';
import { fetchBlob } from './blobs';

const CAPTURE_SCALE = 3;

const downloadedUris: string[] = [];

export const fileCache: FileCache = {
  async downloadFile(url) {
    const uri = URL.createObjectURL(await fetchBlob(url));
    downloadedUris.push(uri);
    return uri;
  },
  async deleteAllFiles() {
    downloadedUris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
  },
  async captureView(view) {
    const { default: html2canvas } = await import('html2canvas-pro');
    // In react-native-web, a View's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      backgroundColor: null,
      logging: false,
      scale: CAPTURE_SCALE,
      useCORS: true,
    });
    return canvas.toDataURL('image/png');
  },
};

/** Downloads the file, since desktop browsers have no dependable share sheet. */
export const shareSheet: ShareSheet = {
  async shareFile({ uri, fileName }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};
