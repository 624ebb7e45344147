import CheckIcon from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for a multi-select. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export const Chip = ({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'ink';
  const leadingIcon = isSelected && role === 'checkbox' ? CheckIcon : icon;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon source={leadingIcon} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon source={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
};

interface ChipGroupProps {
  /** Read by screen readers. */
  label?: string;
  role?: 'group' | 'radiogroup';
}

export const ChipGroup = ({
  label,
  role = 'group',
  children,
}: PropsWithChildren<ChipGroupProps>) => {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}));
