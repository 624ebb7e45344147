import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { profileUpdated, useAppDispatch } from '../../store';

export const OnboardingScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const finishOnboarding = () => dispatch(profileUpdated({ isOnboarded: true }));
  return <Screen footer={<Button label={t('actions.continue')} onPress={finishOnboarding} />} />;
};
