import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon, type IconSource } from '../../components/common';
import { useTheme } from '../../hooks';

/** An upright tag with its hole, in a view box of 100 by 144. Fill it with the even-odd rule. */
const UPRIGHT_TAG_PATH =
  'M36 0H64A10 10 0 0 1 71 3L97 29A10 10 0 0 1 100 36V132A12 12 0 0 1 88 144H12A12 12 0 0 1 0 132' +
  'V36A10 10 0 0 1 3 29L29 3A10 10 0 0 1 36 0ZM50 14A7 7 0 0 0 50 28A7 7 0 0 0 50 14Z';
export const TAG_HEIGHT_RATIO = 1.44;
const STRING_END_PATH = 'M50 0V16';
const TEXT_LINES_PATH = 'M26 112H74M36 126H64';
const STRING_WIDTH = 1.5;
const SWING_SPRING = { mass: 1, stiffness: 24, damping: 2.2 };

interface HangingTagProps {
  icon: IconSource;
  /** The horizontal position of the string, in points. */
  centerX: number;
  width: number;
  stringLength: number;
  /** In degrees. The tag swings from this angle to rest, unless reduced motion is on. */
  initialAngle: number;
  isHighlighted?: boolean;
}

export const HangingTag = ({
  icon,
  centerX,
  width,
  stringLength,
  initialAngle,
  isHighlighted = false,
}: HangingTagProps) => {
  const { colors } = useTheme();
  const angle = useSharedValue(initialAngle);
  const swingStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  const contentColor = isHighlighted ? 'onAccent' : 'onHeroMuted';
  const scale = width / 100;

  useEffect(() => angle.set(withSpring(0, SWING_SPRING)), [angle]);

  return (
    <Animated.View style={[styles.container, { left: centerX - width / 2 }, swingStyle]}>
      <View style={[styles.string, { height: stringLength, backgroundColor: colors.outline }]} />
      <Svg width={width} height={width * TAG_HEIGHT_RATIO} viewBox="0 0 100 144">
        <Path
          d={UPRIGHT_TAG_PATH}
          fill={isHighlighted ? colors.accent : colors.hero}
          fillRule="evenodd"
        />
        <Path d={STRING_END_PATH} stroke={colors.outline} strokeWidth={STRING_WIDTH / scale} />
        <Path
          d={TEXT_LINES_PATH}
          stroke={isHighlighted ? colors.onAccent : colors.heroWell}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[styles.icon, { top: stringLength + 42 * scale }]}>
        <Icon source={icon} size={54 * scale} color={contentColor} />
      </View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, alignItems: 'center', transformOrigin: 'top' },
  string: { width: STRING_WIDTH },
  icon: { position: 'absolute' },
});
