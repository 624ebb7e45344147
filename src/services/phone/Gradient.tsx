import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../types/device';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

// Takes no children: LinearGradient runs on the legacy interop layer, which misplaces them on iOS.
export const Gradient = ({ colors }: GradientProps) => (
  <LinearGradient
    colors={colors}
    start={TOP_LEFT}
    end={BOTTOM_RIGHT}
    style={StyleSheet.absoluteFill}
  />
);
