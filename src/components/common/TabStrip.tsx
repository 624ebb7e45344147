import { ScrollView } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';
import type { SelectProps } from './selectProps';
import { Touchable } from './Touchable';

/** Underlined tabs. The strip scrolls when its labels exceed the available width. */
export const TabStrip = <Value extends string>({
  options,
  value,
  onChange,
}: SelectProps<Value>) => {
  const styles = useStyles();

  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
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
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  strip: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { flexGrow: 1 },
  tab: {
    minHeight: CONTROL_HEIGHT,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  selected: { paddingTop: 2, borderBottomWidth: 2, borderBottomColor: colors.brand },
}));
