import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../hooks';

const SWEEP_DURATION_MS = 1_400;

/** Moves up and down over its parent. Reanimated holds it still under reduced motion. */
export const SweepLine = () => {
  const styles = useStyles();
  const offsetPercent = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    const easing = Easing.inOut(Easing.quad);
    offsetPercent.set(
      withRepeat(withTiming(100, { duration: SWEEP_DURATION_MS, easing }), -1, true),
    );
  }, [offsetPercent]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View style={styles.line} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  line: { height: 3, backgroundColor: colors.accent, boxShadow: `0 0 18px 4px ${colors.accent}` },
}));
