import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { type OnboardingStep, useOnboardingNavigation } from './steps';

export const ContinueButton = ({ nextStep }: { nextStep: OnboardingStep }) => {
  const { t } = useTranslation();
  const navigation = useOnboardingNavigation();
  return <Button label={t('actions.continue')} onPress={() => navigation.navigate(nextStep)} />;
};
