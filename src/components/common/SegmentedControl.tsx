import { View } from 'react-native';
import { RADII, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';
import type { SelectProps } from './selectProps';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends SelectProps<Value> {
  /** Read by screen readers. */
  label: string;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" align="center" color={isSelected ? 'onFill' : 'ink'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const TRACK_PADDING = 2;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADII.control + TRACK_PADDING,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.brand },
}));
