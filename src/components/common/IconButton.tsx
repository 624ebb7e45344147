import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorToken, RADII } from '../../config';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({ icon, label, onPress, color, isDisabled, style }: IconButtonProps) => (
  <Touchable
    aria-label={label}
    isDisabled={isDisabled}
    onPress={() => onPress()}
    style={[styles.button, style]}
  >
    <Icon source={icon} size={22} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
