import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, type Ref, use, useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config';
import { createThemedStyles, useTheme } from '../../hooks';
import { FooterHeightContext } from './SnackbarProvider';
import { StatusBanners } from './StatusBanners';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the home indicator or the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll themselves; they then get no padding either. */
  isScrollable?: boolean;
  background?: 'canvas' | 'heroEnd';
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Lays out a screen within the safe area and above the keyboard. */
export const Screen = ({
  header,
  footer,
  isScrollable = true,
  background = 'canvas',
  scrollRef,
  contentStyle,
  children,
}: PropsWithChildren<ScreenProps>) => {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isLightBackground = colorScheme === 'light' && background === 'canvas';
  const safeAreaStyle = {
    backgroundColor: colors[background],
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  const reportFooterHeight = use(FooterHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useEffect(() => {
    if (isFocused) {
      reportFooterHeight?.(footerHeight);
    }
  }, [isFocused, footerHeight, reportFooterHeight]);

  return (
    <View style={[styles.fill, safeAreaStyle]}>
      {isFocused && <StatusBar barStyle={isLightBackground ? 'dark-content' : 'light-content'} />}
      {/* Android runs edge to edge, so like iOS it does not resize the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isFocused && <StatusBanners />}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {!!footer && (
          <View
            onLayout={event => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.md, paddingBottom: SPACING.xxl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
