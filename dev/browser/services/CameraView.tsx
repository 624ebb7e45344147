import { type CSSProperties, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from '../../../src/types/device';
import { encodeDownscaledJpeg } from './blobs';

const VIDEO_STYLE: CSSProperties = { width: '100%', height: '100%', objectFit: 'cover' };

export const CameraView = ({ ref, isActive, onReady, onError, style }: CameraViewProps) => {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const pendingStream = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'environment', width: 1920 } })
      .then(stream => (video.srcObject = stream))
      .catch(error => reportError(error));
    return () => {
      void pendingStream.then(stream => stream?.getTracks().forEach(track => track.stop()));
    };
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => URL.createObjectURL(await encodeDownscaledJpeg(videoRef.current!)),
  }));

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => onReady({ hasTorch: false })}
        style={VIDEO_STYLE}
      />
    </View>
  );
};
