import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../types/device';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

// LinearGradient runs on the legacy interop layer, which misplaces padded children on iOS, so a
// View does the layout and the gradient only fills it.
export const Gradient = ({ colors, style, children }: GradientProps) => (
  <View style={[styles.container, style]}>
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
