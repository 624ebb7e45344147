import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../config';
import { createThemedStyles } from '../../hooks';
import { AppText } from './AppText';

const FADE_DURATION_MS = 150;

export interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Called by the cancel button and Android's back button. A tap outside does not close a dialog. */
  onClose(): void;
  /** Called when the opening animation has finished. */
  onShow?(): void;
}

export const Dialog = ({
  isOpen,
  title,
  message,
  onClose,
  onShow,
  children,
}: PropsWithChildren<DialogProps>) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // The scrim is part of the content: the library's own backdrop flickers when it closes.
  return (
    <Modal
      aria-label={title}
      isVisible={isOpen}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={FADE_DURATION_MS}
      animationOutTiming={FADE_DURATION_MS}
      statusBarTranslucent
      onModalShow={() => onShow?.()}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.text}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {!!message && <AppText color="inkMuted">{message}</AppText>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    marginVertical: SPACING.md,
    borderRadius: RADII.hero,
    backgroundColor: colors.panel,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
  text: { gap: SPACING.sm },
}));
