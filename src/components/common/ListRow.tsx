import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  onPress?(): void;
  /** When defined, the row is a radio button that shows a check mark instead of a chevron. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Replaces the chevron; pass null to show nothing. */
  trailing?: ReactNode;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  onPress,
  isSelected,
  isDestructive = false,
  isDisabled,
  trailing,
}: ListRowProps) => {
  const styles = useStyles();
  const isRadio = isSelected !== undefined;
  const hasChevron = onPress && !isRadio && !isDestructive && trailing === undefined;

  const content = (
    <>
      {icon && <Icon source={icon} size={22} color={isDestructive ? 'danger' : 'brand'} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'ink'}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="bodySmall" color="inkMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isSelected && <Icon source={CheckIcon} size={20} color="brand" />}
      {hasChevron && <Icon source={ChevronRightIcon} size={20} color="inkMuted" />}
    </>
  );

  return onPress ? (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.brandSoft },
  text: { flex: 1 },
}));
