import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Tone, TONES } from '../../config';
import { useTheme } from '../../hooks';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
  style?: StyleProp<ViewStyle>;
}

export const Badge = ({ label, tone = 'neutral', icon, style }: BadgeProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
