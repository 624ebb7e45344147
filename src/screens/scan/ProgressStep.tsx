import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { SweepLine, type PhotoSubject } from '../../components/scan';
import { formatPercent } from '../../domain';
import { useLocale } from '../../hooks';
import { PhotoPreview } from './PhotoPreview';
import { ScanLayout } from './ScanLayout';

interface ProgressStepProps {
  subject: PhotoSubject;
  photoUri: string | null | undefined;
  uploadedFraction: number;
}

export const ProgressStep = ({ subject, photoUri, uploadedFraction }: ProgressStepProps) => {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  const percent = formatPercent(uploadedFraction * 100, useLocale());

  return (
    <ScanLayout
      title={t(`subjects.${subject}.title`)}
      heading={t(`subjects.${subject}.progress`)}
      message={
        uploadedFraction < 1 ? t('progress.uploading', { percent }) : t('progress.analyzing')
      }
      preview={
        <>
          <PhotoPreview uri={photoUri} />
          <SweepLine />
        </>
      }
    >
      <Button variant="onHero" label={t('common:actions.cancel')} onPress={navigation.goBack} />
    </ScanLayout>
  );
};
