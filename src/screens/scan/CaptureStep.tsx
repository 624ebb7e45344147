import { useIsFocused } from '@react-navigation/native';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Notice } from '../../components/common';
import { FramingGuide, type PhotoSubject } from '../../components/scan';
import { useServices } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';
import type { CameraHandle } from '../../types/device';
import { CameraControls } from './CameraControls';
import { ScanLayout } from './ScanLayout';
import { useCameraPermission } from './useCameraPermission';
import { useIsForeground } from './useIsForeground';
import { usePhotoCapture } from './usePhotoCapture';

interface CaptureStepProps {
  subject: PhotoSubject;
  /** Stores the photo. A rejection is reported as a failed save. */
  onPhoto(sourceUri: string): Promise<void>;
}

/** The viewfinder, or the reason why there is none. The photo library is available in both cases. */
export const CaptureStep = ({ subject, onPhoto }: CaptureStepProps) => {
  const { t } = useTranslation(['scan', 'common']);
  const { CameraView } = useServices().device;
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useIsForeground();
  const { status, requestPermission, openSettings } = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const { isBusy, failure, takePhoto, pickPhoto } = usePhotoCapture(cameraRef, onPhoto);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const title = t(`subjects.${subject}.title`);
  const settingsAction = { label: t('camera.openSettings'), onPress: openSettings };
  const failureNotice = failure && (
    <Notice
      tone="low"
      message={t(`captureFailures.${failure}`)}
      action={failure === 'libraryDenied' ? settingsAction : undefined}
    />
  );

  const cameraStatus = hasCameraFailed ? 'failed' : status;
  if (cameraStatus !== null && cameraStatus !== 'granted') {
    const recoveryActions = {
      denied: [{ label: t('camera.allow'), onPress: requestPermission }, settingsAction],
      blocked: [settingsAction],
      failed: [{ label: t('common:actions.retry'), onPress: () => setHasCameraFailed(false) }],
      unavailable: [],
    }[cameraStatus];
    const cause = cameraStatus === 'blocked' ? 'denied' : cameraStatus;

    return (
      <ScanLayout
        title={title}
        heading={t(`noCamera.${cause}.title`)}
        message={t(`noCamera.${cause}.message`)}
        preview={
          <>
            <Icon source={CameraOffIcon} size={48} color="onHeroMuted" />
            <FramingGuide subject="item" />
          </>
        }
      >
        {failureNotice}
        <Button
          variant="accent"
          icon={ImagesIcon}
          label={t('camera.choosePhoto')}
          isLoading={isBusy}
          onPress={pickPhoto}
        />
        {recoveryActions.map(action => (
          <Button key={action.label} variant="onHero" {...action} />
        ))}
      </ScanLayout>
    );
  }

  return (
    <ScanLayout
      title={title}
      message={t(
        subject === 'item' && !isOnline ? 'camera.offlineHint' : `subjects.${subject}.hint`,
      )}
      preview={
        <>
          {status === 'granted' && (
            <CameraView
              ref={cameraRef}
              isActive={isFocused && isForeground}
              isTorchOn={isTorchOn}
              onReady={setCapabilities}
              onError={() => setHasCameraFailed(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
          <FramingGuide subject={subject} />
        </>
      }
    >
      {failureNotice}
      <CameraControls
        canCapture={capabilities !== null && !isBusy}
        hasTorch={capabilities?.hasTorch ?? false}
        isTorchOn={isTorchOn}
        onCapture={takePhoto}
        onPickPhoto={pickPhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </ScanLayout>
  );
};
