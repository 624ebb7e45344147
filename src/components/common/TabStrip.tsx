import { View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';
import type { SelectProps } from './selectProps';
import { TAB_ROLE } from './tabRole';
import { Touchable } from './Touchable';

/** Underlined tabs. They wrap onto a second row when their labels exceed the available width. */
export const TabStrip = <Value extends string>({
  options,
  value,
  onChange,
}: SelectProps<Value>) => {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.strip}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'brand' : 'inkMuted'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    minHeight: CONTROL_HEIGHT,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  selected: { paddingTop: 1, borderBottomWidth: 2, borderBottomColor: colors.brand },
}));
