import InfoIcon from 'lucide-react-native/icons/info';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII, SPACING, type Tone, TONES } from '../../config';
import { useIosAnnouncement, useTheme } from '../../hooks';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  title?: string;
  message?: string;
  /** `low` is an error, `medium` a warning and `high` a success. */
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export const Notice = ({
  title,
  message,
  tone = 'brand',
  icon = InfoIcon,
  action,
  style,
}: NoticeProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useIosAnnouncement(tone === 'low' ? (title ?? message) : undefined);

  return (
    <View
      role={tone === 'low' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon source={icon} size={20} color={foreground} />
      <View style={styles.text}>
        {!!title && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {!!message && (
          <AppText variant="bodySmall" color={foreground}>
            {message}
          </AppText>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 12, borderRadius: RADII.card },
  text: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -SPACING.xs,
    marginBottom: -10,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
