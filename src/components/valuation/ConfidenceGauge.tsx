import { getConfidenceLevel } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { RADII, SHADOWS, SPACING } from '../../config';
import { formatPercent } from '../../domain';
import { createThemedStyles, useAnimatedProgress, useLocale, useTheme } from '../../hooks';
import { AppText } from '../common';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZE = 44;
const RING = { cx: 22, cy: 22, r: 20, strokeWidth: 4, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A ring with the percentage, beside the Low, Medium or High label. */
export const ConfidenceGauge = ({ confidence }: { confidence: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const level = getConfidenceLevel(confidence);
  const percentText = formatPercent(confidence, useLocale());
  const levelText = t(`confidenceLevels.${level}`);
  const filledFraction = useAnimatedProgress(confidence / 100);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));

  return (
    <View accessible role="img" aria-label={`${levelText}, ${percentText}`} style={styles.gauge}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arc}>
          <Circle {...RING} stroke={colors.divider} />
          <AnimatedCircle
            {...RING}
            stroke={colors[level]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
        <AppText variant="captionStrong" allowFontScaling={false}>
          {percentText}
        </AppText>
      </View>
      <AppText variant="label" color={level} style={styles.label}>
        {levelText}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  gauge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.panel,
    boxShadow: SHADOWS.card,
  },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  label: { flexShrink: 1 },
}));
