import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../config';

/** Fills the remaining height and centers its children. */
export const CenteredContent = (viewProps: Omit<ViewProps, 'style'>) => (
  <View {...viewProps} style={styles.container} />
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
