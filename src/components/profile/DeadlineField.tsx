import { formatISO } from 'date-fns/formatISO';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../config';
import { formatDate } from '../../domain';
import { createThemedStyles, useLocale, useServices, useTheme } from '../../hooks';
import { AppText, Icon, IconButton, Touchable } from '../common';

interface DeadlineFieldProps {
  /** A calendar date (`yyyy-MM-dd`). */
  value: string | null;
  onChange(value: string | null): void;
}

export const DeadlineField = ({ value, onChange }: DeadlineFieldProps) => {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const locale = useLocale();
  const { colorScheme } = useTheme();
  const { DatePicker } = useServices().device;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = formatISO(new Date(), { representation: 'date' });
  const label = t('goal.deadline');
  const valueText = value ? formatDate(value, locale) : t('goal.chooseDeadline');

  // The inline calendar of iOS has no dismiss control, so the field also closes it.
  const togglePicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  };

  const changeDeadline = (deadline: string | null) => {
    setIsPickerOpen(false);
    onChange(deadline);
  };

  return (
    <View style={styles.container}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.field}>
        <Touchable
          aria-label={`${label}, ${valueText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.toggle}
        >
          <Icon source={CalendarIcon} size={20} color="inkMuted" />
          <AppText color={value ? 'ink' : 'inkMuted'} style={styles.value}>
            {valueText}
          </AppText>
        </Touchable>
        {value !== null && (
          <IconButton
            icon={XIcon}
            label={t('goal.clearDeadline')}
            color="inkMuted"
            onPress={() => changeDeadline(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          value={value && value > today ? value : today}
          minimumDate={today}
          locale={locale}
          colorScheme={colorScheme}
          accessibilityLabel={label}
          // iOS also reports a turn of the month or year wheel, so its calendar stays open.
          onSelect={Platform.OS === 'ios' ? onChange : changeDeadline}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.xs },
  field: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    backgroundColor: colors.well,
  },
  toggle: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  value: { flex: 1 },
}));
