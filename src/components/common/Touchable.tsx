import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export const Touchable = ({ isDisabled = false, style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    disabled={isDisabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      isDisabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
