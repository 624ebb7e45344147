import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/common';
import { selectIsOnline, useAppSelector } from '../../store';
import { PhotoPreview } from './PhotoPreview';
import { ScanLayout } from './ScanLayout';

interface DraftSavedStepProps {
  photoUri: string | null | undefined;
  onPriceDraft(): void;
  onTakeAnother(): void;
}

/** Follows a capture while offline. The draft is sent only when the user asks for it. */
export const DraftSavedStep = ({ photoUri, onPriceDraft, onTakeAnother }: DraftSavedStepProps) => {
  const { t } = useTranslation(['scan', 'item']);
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);

  return (
    <ScanLayout
      title={t('subjects.item.title')}
      heading={t('draftSaved.title')}
      message={t(isOnline ? 'draftSaved.onlineMessage' : 'draftSaved.offlineMessage')}
      preview={<PhotoPreview uri={photoUri} />}
    >
      {isOnline && <Button variant="accent" label={t('item:draft.price')} onPress={onPriceDraft} />}
      <ButtonRow
        buttons={[
          { label: t('draftSaved.done'), variant: 'onHero', onPress: navigation.goBack },
          {
            label: t('draftSaved.takeAnother'),
            variant: isOnline ? 'onHero' : 'accent',
            onPress: onTakeAnother,
          },
        ]}
      />
    </ScanLayout>
  );
};
