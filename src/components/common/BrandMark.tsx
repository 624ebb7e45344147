import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks';

/** The tag with its hole, in the 72-unit square at (18, 18). Fill it with the even-odd rule. */
export const TAG_PATH =
  'M24 18H50.7A6 6 0 0 1 54.9 19.8L85.8 50.7A6 6 0 0 1 85.8 59.1L59.1 85.8A6 6 0 0 1 50.7 85.8' +
  'L19.8 54.9A6 6 0 0 1 18 50.7V24A6 6 0 0 1 24 18ZM32 27A5 5 0 0 0 32 37A5 5 0 0 0 32 27Z';

const CHECK_PATH =
  'M43.8 51.2L50 57.4L63.2 44.2A3.6 3.6 0 0 1 68.3 49.3L52.5 65.1A3.6 3.6 0 0 1 47.5 65.1' +
  'L38.7 56.3A3.6 3.6 0 0 1 43.8 51.2Z';

export const BrandMark = ({ size }: { size: number }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="17 17 72 72">
        <Path d={TAG_PATH} fill={colors.accent} fillRule="evenodd" />
        <Path d={CHECK_PATH} fill={colors.hero} />
      </Svg>
    </View>
  );
};
