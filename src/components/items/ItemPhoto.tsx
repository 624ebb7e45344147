import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import {
  Image,
  type ImageProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { SavedItem } from '../../domain';
import { createThemedStyles, usePhotoUri, useServices } from '../../hooks';
import { Icon } from '../common';

interface ItemPhotoProps extends Pick<ImageProps, 'resizeMode' | 'blurRadius' | 'onLoad'> {
  item: SavedItem;
  /** Omit it for a photo that screen readers should skip. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the local photo, and falls back to the server's copy. */
export const ItemPhoto = ({ item, label, style, ...imageProps }: ItemPhotoProps) => {
  const styles = useStyles();
  const { api } = useServices();
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const localUri = usePhotoUri(item.photoName);
  const remoteUri = item.valuation && api.resolveUrl(item.valuation.remotePhotoPath);
  const uri = [localUri, remoteUri].find(candidate => candidate && !failedUris.includes(candidate));
  const isResolved = localUri !== undefined;

  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {isResolved && !uri && <Icon source={ImageOffIcon} color="inkMuted" />}
      {isResolved && !!uri && (
        <Image
          accessible={!!label}
          aria-label={label}
          source={{ uri }}
          // Android would otherwise decode the full-size photo for every thumbnail.
          resizeMethod="resize"
          onError={() => setFailedUris(uris => [...uris, uri])}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
}));
