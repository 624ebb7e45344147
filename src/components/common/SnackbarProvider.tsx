import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, RADII, SHADOWS, SPACING } from '../../config';
import { createThemedStyles, SnackbarContext, type SnackbarOptions } from '../../hooks';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 4_000;
const LONG_DURATION_MS = 7_000;
/** Clears the tab bar's raised button. */
const MIN_BOTTOM_OFFSET = 96;

/** Receives the height of the focused screen's footer, which the snackbar stays above. */
export const FooterHeightContext = createContext<((height: number) => void) | null>(null);

export const SnackbarProvider = ({ children }: PropsWithChildren) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, footerHeight + SPACING.sm);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const needsAttention = snackbar.action || snackbar.tone === 'error';
    const durationMs = needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  const handleActionPress = () => {
    setSnackbar(null);
    snackbar?.action?.onPress();
  };

  return (
    <SnackbarContext value={setSnackbar}>
      <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        {snackbar && (
          <Animated.View
            role="alert"
            entering={FadeInDown.duration(300)}
            exiting={FadeOutDown.duration(250)}
            style={[
              styles.snackbar,
              styles[snackbar.tone ?? 'info'],
              !snackbar.action && styles.nonInteractive,
              { marginBottom: insets.bottom + bottomOffset },
            ]}
          >
            <AppText variant="label" color="onFill" style={styles.message}>
              {snackbar.message}
            </AppText>
            {snackbar.action && (
              <Touchable onPress={handleActionPress} style={styles.action}>
                <AppText variant="label" color="onFill" style={styles.actionLabel}>
                  {snackbar.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        )}
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  snackbar: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.raised,
  },
  nonInteractive: { pointerEvents: 'none' },
  info: { backgroundColor: colors.brand },
  success: { backgroundColor: colors.high },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: 12 },
  action: { maxWidth: '40%', alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
