import type { PropsWithChildren } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { Touchable } from './Touchable';

interface CardProps {
  /** Makes the whole card a button, labeled by its text. */
  onPress?(): void;
  /** Removes the padding and the gap, for list rows or a photo that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({
  onPress,
  isFlush = false,
  style,
  children,
}: PropsWithChildren<CardProps>) => {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.panel,
    boxShadow: SHADOWS.card,
  },
  padded: { gap: SPACING.md, padding: SPACING.md },
  flush: { overflow: 'hidden' },
}));
