import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { CameraViewProps, DeviceLocale } from '../../src/types/device';

const US_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  region: 'US',
  currency: 'USD',
  timeZone: 'America/New_York',
};

const FakeCameraView = ({ ref, onReady }: CameraViewProps) => {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady({ hasTorch: true }), []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  return null;
};

/** In-memory device services whose methods are Jest mocks. */
export function createFakeDevice(locale: Partial<DeviceLocale> = {}) {
  const storedValues = new Map<string, string>();
  /** Source URIs by photo name. */
  const storedPhotos = new Map<string, string>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  let isNetworkConnected = true;

  return {
    storedValues,
    storedPhotos,
    setNetworkConnected(isConnected: boolean) {
      isNetworkConnected = isConnected;
      networkListeners.forEach(listener => listener(isConnected));
    },

    storage: {
      getAllKeys: jest.fn(async () => [...storedValues.keys()]),
      getMany: jest.fn(async (keys: string[]) =>
        Object.fromEntries(keys.map(key => [key, storedValues.get(key) ?? null])),
      ),
      setMany: jest.fn(async (entries: Record<string, string>) =>
        Object.entries(entries).forEach(([key, value]) => storedValues.set(key, value)),
      ),
      removeMany: jest.fn(async (keys: string[]) => keys.forEach(key => storedValues.delete(key))),
    },
    photoStore: {
      savePhoto: jest.fn(async (sourceUri: string, photoName: string) => {
        storedPhotos.set(photoName, sourceUri);
      }),
      getPhotoUri: jest.fn(async (photoName: string) => `file:///photos/${photoName}`),
      createUpload: jest.fn(async (name: string) => ({
        uri: `file:///photos/${name}`,
        name,
        type: 'image/jpeg',
      })),
      deletePhoto: jest.fn(async (photoName: string) => {
        storedPhotos.delete(photoName);
      }),
      deleteAllPhotos: jest.fn(async () => storedPhotos.clear()),
    },
    network: {
      addListener(listener: (isConnected: boolean) => void) {
        networkListeners.add(listener);
        listener(isNetworkConnected);
        return () => {
          networkListeners.delete(listener);
        };
      },
    },
    permissions: {
      requestCamera: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    photoLibrary: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'picked', uri: 'file:///cache/picked.jpg' }),
    },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    fileCache: {
      downloadFile: jest.fn(async (_url: string, fileName: string) => `file:///cache/${fileName}`),
      deleteAllFiles: jest.fn().mockResolvedValue(undefined),
      captureView: jest.fn().mockResolvedValue('file:///cache/capture.png'),
    },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    getLocale: () => ({ ...US_LOCALE, ...locale }),
    CameraView: jest.fn(FakeCameraView),
    PdfView: jest.fn(() => null),
    DatePicker: jest.fn(() => null),
    Gradient: View,
  };
}
