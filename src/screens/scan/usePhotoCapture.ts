import { type RefObject, useState } from 'react';
import { useServices } from '../../hooks';
import type { CameraHandle } from '../../types/device';

type CaptureFailure = 'cameraFailed' | 'libraryDenied' | 'libraryFailed' | 'saveFailed';

interface PhotoCapture {
  isBusy: boolean;
  failure: CaptureFailure | null;
  takePhoto(): void;
  pickPhoto(): void;
}

/** Gets a photo from the camera or the library, and passes its URI to `onPhoto`. */
export function usePhotoCapture(
  cameraRef: RefObject<CameraHandle | null>,
  onPhoto: (sourceUri: string) => Promise<void>,
): PhotoCapture {
  const { photoLibrary } = useServices().device;
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);

  async function savePhoto(sourceUri: string): Promise<CaptureFailure | null> {
    try {
      await onPhoto(sourceUri);
      return null;
    } catch {
      return 'saveFailed';
    }
  }

  async function captureFromCamera(): Promise<CaptureFailure | null> {
    const sourceUri = await cameraRef.current?.takePhoto().catch(() => null);
    return sourceUri ? savePhoto(sourceUri) : 'cameraFailed';
  }

  async function captureFromLibrary(): Promise<CaptureFailure | null> {
    const result = await photoLibrary.pickPhoto().catch(() => null);
    switch (result?.status) {
      case 'picked':
        return savePhoto(result.uri);
      case 'canceled':
        return null;
      case 'denied':
        return 'libraryDenied';
      default:
        return 'libraryFailed';
    }
  }

  async function runCapture(capturePhoto: () => Promise<CaptureFailure | null>): Promise<void> {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setFailure(await capturePhoto());
    setIsBusy(false);
  }

  return {
    isBusy,
    failure,
    takePhoto: () => runCapture(captureFromCamera),
    pickPhoto: () => runCapture(captureFromLibrary),
  };
}
