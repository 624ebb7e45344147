import CheckIcon from 'lucide-react-native/icons/check';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/common';
import { RADII } from '../../config';
import { createThemedStyles } from '../../hooks';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';

export const StepIndicator = ({ currentStep }: { currentStep: OnboardingStep }) => {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const currentIndex = ONBOARDING_STEPS.indexOf(currentStep);
  const label = t('progress', { step: currentIndex + 1, total: ONBOARDING_STEPS.length });

  return (
    <View accessible role="img" aria-label={label} style={styles.indicator}>
      {ONBOARDING_STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.filled]} />}
          <View
            style={[
              styles.circle,
              index < currentIndex && styles.filled,
              index === currentIndex && styles.currentCircle,
            ]}
          >
            {index < currentIndex && <Icon source={CheckIcon} size={14} color="onFill" />}
            {index === currentIndex && <View style={[styles.dot, styles.filled]} />}
          </View>
        </Fragment>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  indicator: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  circle: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
  },
  currentCircle: { width: 28, height: 28, borderColor: colors.brand },
  dot: { width: 12, height: 12, borderRadius: RADII.pill },
  filled: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
