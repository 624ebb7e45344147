import type { Currency } from '@tagworth/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import { FormField } from '../common';
import { DeadlineField } from './DeadlineField';
import type { GoalForm } from './useGoalForm';

export const GoalFields = ({ form, currency }: { form: GoalForm; currency: Currency }) => {
  const { t } = useTranslation('settings');
  const { field: deadlineField } = useController({ control: form.control, name: 'deadline' });

  return (
    <View style={styles.fields}>
      <FormField
        control={form.control}
        name="amount"
        label={t('goal.amount', { currency })}
        inputMode="decimal"
        enterKeyHint="done"
      />
      <DeadlineField value={deadlineField.value} onChange={deadlineField.onChange} />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
