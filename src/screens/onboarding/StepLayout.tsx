import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen } from '../../components/common';
import { MIN_TOUCH_SIZE, SPACING } from '../../config';
import { StepIndicator } from './StepIndicator';
import { type OnboardingStep, useOnboardingNavigation } from './steps';

interface StepLayoutProps {
  step: OnboardingStep;
  footer: ReactNode;
  isScrollable?: boolean;
}

export const StepLayout = ({ step, ...screenProps }: PropsWithChildren<StepLayoutProps>) => {
  const { t } = useTranslation();
  const navigation = useOnboardingNavigation();

  const header = (
    <View style={styles.header}>
      <IconButton icon={ChevronLeftIcon} label={t('actions.back')} onPress={navigation.goBack} />
      <StepIndicator currentStep={step} />
    </View>
  );

  return <Screen header={header} {...screenProps} />;
};

const styles = StyleSheet.create({
  header: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    // Mirrors the back button, which centers the indicator.
    paddingRight: MIN_TOUCH_SIZE + SPACING.md,
  },
});
