import type { FactKey } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormField, GROWING_INPUT_PROPS } from '../../components/common';
import type { PricedItem } from '../../domain';
import { selectIsOnline, useAppSelector } from '../../store';
import { ChoiceField } from './ChoiceField';
import { isChoiceFact, isPriceFact } from './factFields';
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
