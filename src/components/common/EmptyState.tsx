import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SPACING } from '../../config';
import { useTheme } from '../../hooks';
import { AppText } from './AppText';
import { TAG_PATH } from './BrandMark';
import { Button, type ButtonProps } from './Button';
import { CenteredContent } from './CenteredContent';
import { Icon, type IconSource } from './Icon';

const ILLUSTRATION_SIZE = 120;
/** In a shorter window, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Drawn on the tag. */
  icon?: IconSource;
  action?: ButtonProps;
}

export const EmptyState = ({
  title,
  message,
  icon = TriangleAlertIcon,
  action,
}: EmptyStateProps) => {
  const { colors } = useTheme();
  const isShortWindow = useWindowDimensions().height < MIN_ILLUSTRATED_WINDOW_HEIGHT;

  return (
    <CenteredContent>
      <View aria-hidden style={isShortWindow && styles.hidden}>
        <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE}>
          <Circle cx={60} cy={60} r={58} fill={colors.brandSoft} />
          <G transform="translate(12 12)">
            <Path d={TAG_PATH} fill={colors.brand} opacity={0.2} transform="rotate(22 32 32)" />
            <Path d={TAG_PATH} fill={colors.accent} fillRule="evenodd" />
            <Path
              d="M32 32C20 30 22 14 12 12S0 16 -4 6"
              fill="none"
              stroke={colors.brand}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </G>
        </Svg>
        <View style={styles.icon}>
          <Icon source={icon} size={26} color="onAccent" />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="inkMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </CenteredContent>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  icon: { position: 'absolute', left: 53, top: 53 },
  text: { width: '100%', maxWidth: 320, gap: SPACING.xs },
  action: { minWidth: 200, maxWidth: '100%' },
});
