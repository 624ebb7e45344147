import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/types/device';

export const Gradient = ({ colors }: GradientProps) => {
  // react-native-web passes CSS properties through, although React Native's types lack them.
  const background = { backgroundImage: `linear-gradient(135deg, ${colors.join()})` } as ViewStyle;
  return <View style={[StyleSheet.absoluteFill, background]} />;
};
