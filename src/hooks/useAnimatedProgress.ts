import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const FILL_DURATION_MS = 700;

/** Animates from 0 to `target`, then follows it. `withTiming` honors the reduced-motion setting. */
export function useAnimatedProgress(target: number): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(target, { duration: FILL_DURATION_MS, easing }));
  }, [progress, target]);

  return progress;
}
