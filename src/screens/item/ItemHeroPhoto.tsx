import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemPhoto } from '../../components/items';
import { RADII, SPACING } from '../../config';
import type { SavedItem } from '../../domain';
import { createThemedStyles } from '../../hooks';

interface ItemHeroPhotoProps {
  item: SavedItem;
  aspectRatio: number;
}

/** Shows the whole photo over a blurred copy. `children` overlay its bottom left corner. */
export const ItemHeroPhoto = ({
  item,
  aspectRatio,
  children,
}: PropsWithChildren<ItemHeroPhotoProps>) => {
  const { t } = useTranslation('item');
  const styles = useStyles();

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <ItemPhoto item={item} blurRadius={24} style={styles.backdrop} />
      <ItemPhoto item={item} label={t('photo')} resizeMode="contain" style={styles.photo} />
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.hero,
  },
  // Enlarged so that the blur's faded edges fall outside the frame.
  backdrop: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.3 }] },
  photo: { ...StyleSheet.absoluteFill, backgroundColor: 'transparent' },
}));
