import Maximize2Icon from 'lucide-react-native/icons/maximize-2';
import Minimize2Icon from 'lucide-react-native/icons/minimize-2';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common';
import { ItemPhoto } from '../../components/items';
import { RADII, SPACING } from '../../config';
import type { SavedItem } from '../../domain';
import { createThemedStyles } from '../../hooks';

/** The proportions of a portrait camera photo. */
const EXPANDED_ASPECT_RATIO = 3 / 4;

interface ItemHeroPhotoProps {
  item: SavedItem;
  aspectRatio: number;
}

/** A cropped photo that expands to show all of it. `children` overlay its bottom left corner. */
export const ItemHeroPhoto = ({
  item,
  aspectRatio,
  children,
}: PropsWithChildren<ItemHeroPhotoProps>) => {
  const { t } = useTranslation('item');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.frame, { aspectRatio: isExpanded ? EXPANDED_ASPECT_RATIO : aspectRatio }]}>
      <ItemPhoto
        item={item}
        label={t('photo.description')}
        resizeMode={isExpanded ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
      <IconButton
        icon={isExpanded ? Minimize2Icon : Maximize2Icon}
        label={t(isExpanded ? 'photo.collapse' : 'photo.expand')}
        color="onHero"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.expandButton}
      />
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    justifyContent: 'space-between',
    padding: SPACING.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.hero,
  },
  expandButton: { alignSelf: 'flex-end', backgroundColor: colors.scrim },
}));
