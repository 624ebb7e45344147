import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../../types/device';

// The native pickers work in local time, as do `parseISO` and `formatISO`; `new Date(text)` and
// `toISOString` use UTC and would shift the date.
function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

// Uses the imperative API because the component resets the open dialog whenever a callback changes.
const DialogDatePicker = ({ value, minimumDate, onSelect, onDismiss }: DatePickerProps) => {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseISO(minimumDate),
      onValueChange: (_event, date) => handleSelect(formatCalendarDate(date)),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate]);

  return null;
};

const InlineDatePicker = ({
  value,
  minimumDate,
  locale,
  colorScheme,
  accessibilityLabel,
  onSelect,
}: DatePickerProps) => (
  <DateTimePicker
    mode="date"
    display="inline"
    value={parseISO(value)}
    minimumDate={parseISO(minimumDate)}
    locale={locale}
    themeVariant={colorScheme}
    accessibilityLabel={accessibilityLabel}
    onValueChange={(_event, date) => onSelect(formatCalendarDate(date))}
  />
);

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
