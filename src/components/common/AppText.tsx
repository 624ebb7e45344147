import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorToken, type TextVariant, TYPOGRAPHY } from '../../config';
import { useTheme } from '../../hooks';

/** WCAG's 200%. Beyond it, prices no longer fit the width of a phone. */
export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width. */
  isTabular?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'ink',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS otherwise wraps Korean in the middle of a word.
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles[variant],
        isTabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  tabular: { fontVariant: ['tabular-nums'] },
});
