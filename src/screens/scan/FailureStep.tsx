import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Button, Icon } from '../../components/common';
import type { PhotoSubject } from '../../components/scan';
import { useErrorMessage } from '../../hooks';
import { ApiError } from '../../services';
import { PhotoPreview } from './PhotoPreview';
import { isPhotoRejection } from './scanErrors';
import { ScanLayout } from './ScanLayout';

interface FailureStepProps {
  subject: PhotoSubject;
  photoUri: string | null | undefined;
  error: unknown;
  onRetake(): void;
  onRetry(): void;
}

/** Offers a retake when the photo was rejected, and a retry for any other error. */
export const FailureStep = ({ subject, photoUri, error, onRetake, onRetry }: FailureStepProps) => {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isRejected = isPhotoRejection(error);
  const cause =
    error instanceof ApiError && error.code === 'not_identified'
      ? (error.notIdentifiedCause ?? 'no_item')
      : null;

  const generalHeading = t(isRejected ? 'failure.rejectedTitle' : 'failure.title');
  const reason = cause ? t(`notIdentified.${cause}.message`) : getErrorMessage(error);

  return (
    <ScanLayout
      title={t(`subjects.${subject}.title`)}
      heading={cause ? t(`notIdentified.${cause}.title`) : generalHeading}
      message={t(isRejected ? 'failure.rejectedMessage' : `subjects.${subject}.retryMessage`, {
        reason,
      })}
      preview={
        <>
          {/* Stays visible only when the file is not a displayable image. */}
          <Icon source={ImageOffIcon} size={48} color="onHeroMuted" />
          <PhotoPreview uri={photoUri} />
        </>
      }
    >
      {isRejected ? (
        <Button variant="accent" icon={CameraIcon} label={t('failure.retake')} onPress={onRetake} />
      ) : (
        <>
          <Button
            variant="accent"
            icon={RotateCwIcon}
            label={t('common:actions.retry')}
            onPress={onRetry}
          />
          <Button variant="onHero" label={t('failure.later')} onPress={navigation.goBack} />
        </>
      )}
    </ScanLayout>
  );
};
