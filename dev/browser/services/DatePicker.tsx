import type { CSSProperties } from 'react';
import { CONTROL_HEIGHT, PALETTES, RADII, TYPOGRAPHY } from '../../../src/config';
import type { DatePickerProps } from '../../../src/types/device';

export const DatePicker = ({
  value,
  minimumDate,
  locale,
  colorScheme,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps) => {
  const colors = PALETTES[colorScheme];
  const style: CSSProperties = {
    minHeight: CONTROL_HEIGHT,
    padding: '0 12px',
    border: `1px solid ${colors.outline}`,
    borderRadius: RADII.control,
    background: colors.well,
    color: colors.ink,
    colorScheme,
    font: `${TYPOGRAPHY.body.fontSize}px ${TYPOGRAPHY.body.fontFamily}`,
  };

  return (
    <input
      type="date"
      autoFocus
      required
      lang={locale}
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max="9999-12-31"
      onChange={({ target }) => target.validity.valid && onSelect(target.value)}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      style={style}
    />
  );
};
