import { type ChoiceFactKey, FACT_OPTIONS, type FactKey } from '@tagworth/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { AppText, Chip, ChipGroup, FormField } from '../../components/common';
import { SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import { useFactFormatter } from '../../hooks';
import { selectIsOnline, useAppSelector } from '../../store';
import { isChoiceFact, isPriceFact } from './factFields';
import { GROWING_INPUT_PROPS } from './growingInputProps';
import type { FactsForm } from './useFactsForm';

// A year can be "1970s" and an ISBN can end in "X", so both keep the full keyboard.
const INPUT_PROPS: Partial<Record<FactKey, TextInputProps>> = {
  size: { autoCorrect: false },
  storage: { autoCorrect: false, autoCapitalize: 'characters' },
  author: { autoCorrect: false, autoCapitalize: 'words' },
  isbn: { autoCorrect: false, autoCapitalize: 'characters' },
  barcode: { inputMode: 'numeric' },
  flaws: GROWING_INPUT_PROPS,
};

interface ChoiceFieldProps {
  form: FactsForm;
  factKey: ChoiceFactKey;
  hint: string | undefined;
  isDisabled: boolean;
}

const ChoiceField = ({ form, factKey, hint, isDisabled }: ChoiceFieldProps) => {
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

interface FactFieldProps {
  form: FactsForm;
  factKey: FactKey;
  item: PricedItem;
}

export const FactField = ({ form, factKey, item }: FactFieldProps) => {
  const { t } = useTranslation(['facts', 'common']);
  const isOnline = useAppSelector(selectIsOnline);
  const isEssential = factKey === item.valuation.essentialFactKey;
  const isDisabled = isPriceFact(factKey) && !isOnline;

  const getHint = () => {
    if (isDisabled) {
      return t('hints.priceOffline');
    }
    if (factKey === 'damage' || factKey === 'flaws') {
      return t(`hints.${factKey}`);
    }
    if (factKey === 'included' && item.valuation.cautions.includes('often_faked')) {
      return t('hints.proof');
    }
    return isEssential ? t('hints.essential') : undefined;
  };

  if (isChoiceFact(factKey)) {
    return <ChoiceField form={form} factKey={factKey} hint={getHint()} isDisabled={isDisabled} />;
  }
  return (
    <FormField
      control={form.control}
      name={factKey}
      label={t(`common:factLabels.${factKey}`)}
      placeholder={t(`placeholders.${factKey}`)}
      hint={getHint()}
      readOnly={isDisabled}
      autoFocus={isEssential && !item.facts[factKey]}
      {...INPUT_PROPS[factKey]}
    />
  );
};

const styles = StyleSheet.create({
  choiceField: { gap: SPACING.sm },
});
