import { type Condition, CONDITIONS } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../components/common';

export function useConditionOptions(): SelectOption<Condition>[] {
  const { t } = useTranslation();
  return CONDITIONS.map(value => ({
    value,
    label: t(`conditions.${value}`),
    description: t(`conditionDescriptions.${value}`),
  }));
}
