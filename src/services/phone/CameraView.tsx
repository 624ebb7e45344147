import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraPhotoOutput,
  type CameraRef,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../types/device';
import { saveDownscaledJpeg } from './photoEncoding';

async function takePhoto(photoOutput: CameraPhotoOutput): Promise<string> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  // `toImageAsync` applies the capture orientation. Both objects hold large native buffers.
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  return saveDownscaledJpeg(image).finally(() => image.dispose());
}

/** `useCameraDevice` returns undefined both while loading and without a camera, so it cannot report the latter. */
async function getBackCamera(): Promise<CameraDevice> {
  const device = await getDefaultCameraDevice('back');
  if (!device) {
    throw new Error('No camera device exists at position "back"');
  }
  return device;
}

export const CameraView = ({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
  style,
}: CameraViewProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // Less than twice PHOTO_LONG_EDGE, so Android's bilinear downscaling does not alias label text.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    getBackCamera().then(setDevice, error => reportError(error));
  }, []);

  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(photoOutput) }), [photoOutput]);

  // The `torchMode` prop reports a rejection to `onError`, as if the camera had failed. Android
  // rejects a torch request that a newer one supersedes, or that is pending when the camera stops.
  const canSetTorch = isActive && isRunning && device?.hasTorch;
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return <View style={style} />;
  }

  const handleStarted = () => {
    setIsRunning(true);
    onReady({ hasTorch: device.hasTorch });
  };

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
};
