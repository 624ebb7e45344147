import { type ChoiceFactKey, FACT_OPTIONS } from '@tagworth/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, ChipGroup } from '../../components/common';
import { SPACING } from '../../config';
import { useFactFormatter } from '../../hooks';
import type { FactsForm } from './useFactsForm';

interface ChoiceFieldProps {
  form: FactsForm;
  factKey: ChoiceFactKey;
  hint: string | undefined;
  isDisabled: boolean;
}

export const ChoiceField = ({ form, factKey, hint, isDisabled }: ChoiceFieldProps) => {
  const { t } = useTranslation(['facts', 'common']);
  const formatFact = useFactFormatter();
  const { field } = useController({ control: form.control, name: factKey });
  const label = t(`common:factLabels.${factKey}`);
  const options = [
    ...FACT_OPTIONS[factKey].map(value => ({ value, label: formatFact(factKey, value) })),
    { value: '', label: t(factKey === 'damage' ? 'noDamage' : 'notSure') },
  ];

  return (
    <View style={styles.choiceField}>
      <AppText variant="label">{label}</AppText>
      <ChipGroup role="radiogroup" label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            isDisabled={isDisabled}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipGroup>
      {!!hint && (
        <AppText variant="bodySmall" color="inkMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  choiceField: { gap: SPACING.sm },
});
