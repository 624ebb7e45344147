import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText, Icon, Touchable } from '../common';

const PADDING = 12;
const INDICATOR_SIZE = 22;

interface OptionCardProps {
  role: 'radio' | 'checkbox';
  title: string;
  description?: string;
  /** An icon or a thumbnail. */
  leading?: ReactNode;
  /** `tile` renders `leading` above the text. */
  layout?: 'row' | 'tile';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export const OptionCard = ({
  role,
  title,
  description,
  leading,
  layout = 'row',
  isSelected,
  isDisabled,
  onPress,
}: OptionCardProps) => {
  const styles = useStyles();
  const isTile = layout === 'tile';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, styles[layout], isSelected && styles.selectedCard]}
    >
      {leading}
      <View style={!isTile && styles.rowText}>
        <AppText variant={isTile ? 'label' : 'bodyStrong'}>{title}</AppText>
        {!!description && (
          <AppText variant="bodySmall" color="inkMuted">
            {description}
          </AppText>
        )}
      </View>
      <View
        style={[
          styles.indicator,
          styles[role],
          isTile && styles.tileIndicator,
          isSelected && styles.selectedIndicator,
        ]}
      >
        {isSelected && <Icon source={CheckIcon} size={16} color="onFill" />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    padding: PADDING,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.panel,
  },
  // The shadow thickens the border without changing the layout.
  selectedCard: {
    borderColor: colors.brand,
    backgroundColor: colors.brandSoft,
    boxShadow: `0 0 0 1px ${colors.brand}`,
  },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: PADDING },
  tile: { gap: SPACING.sm, paddingRight: SPACING.xs },
  rowText: { flex: 1 },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADII.pill },
  checkbox: { borderRadius: 6 },
  tileIndicator: { position: 'absolute', top: PADDING, right: PADDING },
  selectedIndicator: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
