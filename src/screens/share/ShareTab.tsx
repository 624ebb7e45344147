import ShareIcon from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../components/common';
import { RADII } from '../../config';
import type { PricedItem } from '../../domain';
import { useServices, useShareFile } from '../../hooks';
import type { SharedFile } from '../../types/device';
import { ShareCard } from './ShareCard';

export const ShareTab = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation('share');
  const { fileCache } = useServices().device;
  const cardRef = useRef<View>(null);
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);

  const captureCard = async (): Promise<SharedFile> => {
    if (!cardRef.current) {
      throw new Error(`The share card of item ${item.id} is not mounted`);
    }
    const uri = await fileCache.captureView(cardRef.current);
    return { uri, fileName: 'tagworth-card.png', mimeType: 'image/png' };
  };
  const { shareFile, isSharing } = useShareFile(captureCard, t('shareFailed'));

  return (
    <View style={styles.container}>
      <Button
        label={t('share')}
        icon={ShareIcon}
        isLoading={isSharing}
        isDisabled={!isPhotoLoaded}
        onPress={shareFile}
      />
      {/* Rounded outside the captured view: many apps render a PNG's transparent corners black. */}
      <View style={styles.preview}>
        <ShareCard ref={cardRef} item={item} onPhotoLoad={() => setIsPhotoLoaded(true)} />
      </View>
      {!isPhotoLoaded && (
        <AppText variant="bodySmall" color="inkMuted" align="center">
          {t('photoNotLoaded')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 430, alignSelf: 'center', gap: 12 },
  preview: { overflow: 'hidden', borderRadius: RADII.hero },
});
