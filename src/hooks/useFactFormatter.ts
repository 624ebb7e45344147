import { FACT_OPTIONS, type FactKey, isColor } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a fact's value when it is an ID, and keeps typed text as is. */
export function useFactFormatter(): (key: FactKey, value: string) => string {
  const { t } = useTranslation();

  return (key, value) => {
    if (key === 'color' && isColor(value)) {
      return t(`colors.${value}`);
    }
    return key in FACT_OPTIONS ? t(`factOptions.${key}.${value}`, { defaultValue: value }) : value;
  };
}
