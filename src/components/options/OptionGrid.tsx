import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../config';

interface OptionGridProps<Value extends string> {
  role: 'group' | 'radiogroup';
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  /** The window width that fits two columns at the default font scale. Omit it for one column. */
  twoColumnMinWidth?: number;
  renderOption(value: Value): ReactNode;
}

export const OptionGrid = <Value extends string>({
  role,
  label,
  values,
  twoColumnMinWidth = Infinity,
  renderOption,
}: OptionGridProps<Value>) => {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= twoColumnMinWidth;

  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {values.map(value => (
        <View key={value} style={[styles.cell, hasTwoColumns && styles.halfWidth]}>
          {renderOption(value)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '100%', padding: SPACING.xs },
  halfWidth: { width: '50%' },
});
