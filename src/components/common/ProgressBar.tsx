import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import type { ColorToken } from '../../config';
import { useAnimatedProgress, useTheme } from '../../hooks';

const BAR_HEIGHT = 10;

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 100. */
  percent: number;
  color?: ColorToken;
  trackColor?: ColorToken;
}

export const ProgressBar = ({
  label,
  percent,
  color = 'brand',
  trackColor = 'well',
}: ProgressBarProps) => {
  const { colors } = useTheme();
  const animatedPercent = useAnimatedProgress(percent);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPercent.get() - 100}%` }],
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={fillStyle}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors[color]} />
        </Svg>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, overflow: 'hidden', borderRadius: BAR_HEIGHT / 2 },
});
