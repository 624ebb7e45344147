import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING, TYPOGRAPHY } from '../../config';
import { createThemedStyles, useIosAnnouncement, useTheme } from '../../hooks';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon, type IconSource } from './Icon';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  icon?: IconSource;
  /** Rendered at the end of the label's row, such as a character counter. */
  labelAccessory?: ReactNode;
  /** Rendered inside the field, after the text. */
  trailing?: ReactNode;
}

export const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  labelAccessory,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useIosAnnouncement(error);

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          {labelAccessory}
        </View>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon source={icon} size={20} color="inkMuted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.inkMuted}
          cursorColor={colors.brand}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {!!(error ?? hint) && (
        <View aria-live="polite">
          <AppText
            role={error ? 'alert' : undefined}
            variant="bodySmall"
            color={error ? 'danger' : 'inkMuted'}
          >
            {error ?? hint}
          </AppText>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { paddingLeft: 12 },
  // No `lineHeight`: iOS misaligns a single-line input that has one. The frame shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    padding: 12,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
}));
