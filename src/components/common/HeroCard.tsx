import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config';
import { createThemedStyles, useServices, useTheme } from '../../hooks';

/** A card on the brand gradient. Its text uses `onHero`, `onHeroMuted` or `accent`. */
export const HeroCard = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useServices().device;

  return (
    <View style={styles.card}>
      <Gradient colors={[colors.hero, colors.heroEnd]} />
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
  },
}));
