import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { formatDate } from '../../domain';
import { useLocale } from '../../hooks';
import { selectGoal, useAppSelector } from '../../store';
import { GoalEditor } from './GoalEditor';

export const GoalScreen = () => {
  const { t } = useTranslation('settings');
  const locale = useLocale();
  // Fixed on mount, so that saving or removing the goal does not remount the closing editor.
  const [initialGoal] = useState(useAppSelector(selectGoal));
  const [isReplacing, setIsReplacing] = useState(false);

  if (!initialGoal) {
    return <GoalEditor editedGoal={null} hint={t('goal.newHint')} />;
  }
  if (isReplacing) {
    return (
      <GoalEditor key="replace" editedGoal={null} hint={t('goal.replaceHint')}>
        <Button
          variant="text"
          label={t('goal.keepCurrent')}
          onPress={() => setIsReplacing(false)}
        />
      </GoalEditor>
    );
  }
  return (
    <GoalEditor
      key="edit"
      editedGoal={initialGoal}
      hint={t('goal.editHint', { date: formatDate(initialGoal.setAt, locale) })}
    >
      <Button variant="secondary" label={t('goal.startNew')} onPress={() => setIsReplacing(true)} />
    </GoalEditor>
  );
};
