import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ButtonRow, UnsavedChangesGuard } from '../../components/common';
import { GoalFields, useGoalForm } from '../../components/profile';
import {
  goalRemoved,
  goalStarted,
  selectProfile,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { GoalPreview } from './GoalPreview';
import { StepHeading } from './StepHeading';
import { StepLayout } from './StepLayout';
import { useOnboardingNavigation } from './steps';

export const GoalStep = () => {
  const { t } = useTranslation(['onboarding', 'common']);
  const navigation = useOnboardingNavigation();
  const dispatch = useAppDispatch();
  const { currency, goal } = useAppSelector(selectProfile);
  // The user can go back and change the currency, which invalidates the amount of a saved goal.
  const form = useGoalForm(currency, goal?.currency === currency ? goal : null);

  const openDemo = () => {
    Keyboard.dismiss();
    form.reset(form.getValues());
    navigation.navigate('demo');
  };

  const skipGoal = () => {
    dispatch(goalRemoved());
    openDemo();
  };

  const saveGoal = form.handleSubmit(values => {
    dispatch(goalStarted({ ...values, currency }));
    openDemo();
  });

  const handleContinue = () => {
    const { amount, deadline } = form.getValues();
    const isEmpty = amount.trim() === '' && deadline === null;
    return isEmpty ? skipGoal() : saveGoal();
  };

  const footer = (
    <ButtonRow
      buttons={[
        { label: t('skip'), variant: 'secondary', onPress: skipGoal },
        { label: t('common:actions.continue'), onPress: handleContinue },
      ]}
    />
  );

  return (
    <StepLayout step="goal" footer={footer}>
      <StepHeading title={t('goal.title')} message={t('goal.message')} />
      <GoalFields form={form} currency={currency} />
      <GoalPreview form={form} currency={currency} />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </StepLayout>
  );
};
