import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorToken, CONTROL_HEIGHT, RADII, SPACING } from '../../config';
import { createThemedStyles, useTheme } from '../../hooks';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'brand',
  accent: 'onAccent',
  onHero: 'onHero',
  danger: 'onFill',
  text: 'brand',
  dangerText: 'danger',
} satisfies Record<string, ColorToken>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconSource;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon source={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  accent: { backgroundColor: colors.accent },
  onHero: { backgroundColor: colors.heroWell },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: SPACING.sm },
  dangerText: { paddingHorizontal: SPACING.sm },
}));
