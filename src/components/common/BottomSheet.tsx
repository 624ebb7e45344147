import XIcon from 'lucide-react-native/icons/x';
import { type ComponentRef, type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const HEADER_HEIGHT = 60;
const ANIMATION_DURATION_MS = 220;

export interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** The height of `children` at the default font scale. Taller content must scroll itself. */
  contentHeight: number;
}

/** iOS cannot present a dialog while a sheet is closing, so finish a task inside the sheet. */
export const BottomSheet = ({
  title,
  isOpen,
  onClose,
  contentHeight,
  children,
}: PropsWithChildren<BottomSheetProps>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const isOpenRef = useRef(false);

  useEffect(() => {
    if (isOpen === isOpenRef.current) {
      return;
    }
    isOpenRef.current = isOpen;
    if (isOpen) {
      sheetRef.current?.open();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  // The library also reports a close that `isOpen` requested; only a user's dismissal is forwarded.
  const handleClosed = () => {
    if (isOpenRef.current) {
      isOpenRef.current = false;
      onClose();
    }
  };

  const preferredHeight = (HEADER_HEIGHT + contentHeight) * Math.max(fontScale, 1) + insets.bottom;

  return (
    <RawBottomSheet
      ref={sheetRef}
      height={Math.min(preferredHeight, windowHeight)}
      openDuration={duration}
      closeDuration={duration}
      closeOnPressBack
      onClose={handleClosed}
      customModalProps={{ 'aria-label': title, statusBarTranslucent: true }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: [styles.scrim, { paddingTop: insets.top + SPACING.lg }],
        container: [styles.sheet, { paddingBottom: insets.bottom }],
      }}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={XIcon} label={t('actions.close')} onPress={onClose} />
      </View>
      {children}
    </RawBottomSheet>
  );
};

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.panel,
  },
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
}));
