import TargetIcon from 'lucide-react-native/icons/target';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ConfirmDialog,
  Header,
  Notice,
  Screen,
  UnsavedChangesGuard,
} from '../../components/common';
import { GoalFields, useGoalForm } from '../../components/profile';
import { SPACING } from '../../config';
import type { Goal } from '../../domain';
import { useCloseAfterSave } from '../../hooks';
import {
  goalEdited,
  goalRemoved,
  goalStarted,
  selectPreferredCurrency,
  useAppDispatch,
  useAppSelector,
} from '../../store';

interface GoalEditorProps {
  /** Null starts a new goal in the preferred currency. */
  editedGoal: Goal | null;
  hint: string;
}

/** `children` are secondary actions, rendered below the fields. */
export const GoalEditor = ({ editedGoal, hint, children }: PropsWithChildren<GoalEditorProps>) => {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const preferredCurrency = useAppSelector(selectPreferredCurrency);
  const currency = editedGoal?.currency ?? preferredCurrency;
  const form = useGoalForm(currency, editedGoal);
  const { isSaved, closeScreen } = useCloseAfterSave();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const saveGoal = form.handleSubmit(values => {
    dispatch(editedGoal ? goalEdited(values) : goalStarted({ ...values, currency }));
    closeScreen(t('goal.saved'));
  });

  const removeGoal = () => {
    dispatch(goalRemoved());
    closeScreen(t('goal.remove.done'));
  };

  return (
    <Screen
      header={<Header title={t(editedGoal ? 'goal.title' : 'goal.newTitle')} />}
      footer={<Button label={t('common:actions.save')} onPress={saveGoal} />}
    >
      <GoalFields form={form} currency={currency} />
      <Notice icon={TargetIcon} message={hint} />
      <View style={styles.actions}>
        {children}
        {editedGoal && (
          <Button
            variant="dangerText"
            label={t('goal.remove.action')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </View>
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        title={t('goal.remove.title')}
        message={t('goal.remove.message')}
        confirmLabel={t('goal.remove.confirm')}
        isDestructive
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={removeGoal}
      />
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
