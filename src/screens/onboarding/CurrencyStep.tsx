import { useTranslation } from 'react-i18next';
import { CurrencyPicker } from '../../components/profile';
import { ContinueButton } from './ContinueButton';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';

export const CurrencyStep = () => {
  const { t } = useTranslation('onboarding');
  return (
    <StepLayout
      step="currency"
      isScrollable={false}
      footer={<ContinueButton nextStep="categories" />}
    >
      <CurrencyPicker
        header={<StepHeading title={t('currency.title')} message={t('currency.message')} />}
      />
    </StepLayout>
  );
};
