import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '../../components/profile';
import { ContinueButton } from './ContinueButton';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';

export const LanguageStep = () => {
  const { t } = useTranslation('onboarding');
  return (
    <StepLayout step="language" footer={<ContinueButton nextStep="currency" />}>
      <StepHeading title={t('language.title')} message={t('language.message')} />
      <LanguagePicker />
    </StepLayout>
  );
};
