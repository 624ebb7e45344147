import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ProgressBar, Touchable } from '../../components/common';
import { SPACING } from '../../config';
import { formatDate, formatPercent } from '../../domain';
import { useLocale, useMoney } from '../../hooks';
import { selectGoal, selectGoalProgress, selectIsLoadComplete, useAppSelector } from '../../store';

const GoalLink = ({ label }: { label: string }) => {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Goal')} style={styles.link}>
      <AppText variant="label" color="onHeroMuted" style={styles.linkLabel}>
        {label}
      </AppText>
      <Icon source={ChevronRightIcon} size={16} color="onHeroMuted" />
    </Touchable>
  );
};

export const GoalSummary = () => {
  const { t } = useTranslation('home');
  const locale = useLocale();
  const { formatAmount } = useMoney();
  const goal = useAppSelector(selectGoal);
  const progress = useAppSelector(selectGoalProgress);
  // The progress is hidden until older items have loaded, since their sales count too.
  const isLoadComplete = useAppSelector(selectIsLoadComplete);

  if (!goal || !progress) {
    return (
      <View style={styles.container}>
        <AppText variant="title" color="onHero">
          {t('headline')}
        </AppText>
        <GoalLink label={t('goal.set')} />
      </View>
    );
  }

  const amount = formatAmount(goal.amount, goal.currency);
  const percent = formatPercent(progress.percent, locale);

  return (
    <View style={styles.container}>
      <GoalLink label={t(progress.percent === 100 ? 'goal.reached' : 'goal.title')} />
      <AppText variant="title" color="onHero">
        {isLoadComplete ? t('goal.progress', { percent, amount }) : amount}
      </AppText>
      <ProgressBar
        label={t('goal.title')}
        percent={isLoadComplete ? progress.percent : 0}
        color="accent"
        trackColor="heroWell"
      />
      <View style={styles.captions}>
        <AppText variant="caption" color="onHeroMuted">
          {isLoadComplete
            ? t('goal.earned', { amount: formatAmount(progress.earnedAmount, goal.currency) })
            : t('goal.loading')}
        </AppText>
        {goal.deadline !== null && (
          <AppText variant="caption" color="onHeroMuted">
            {t('goal.deadline', { date: formatDate(goal.deadline, locale) })}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  // The negative margins keep the touch target from adding height.
  link: {
    zIndex: 1,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -12,
  },
  linkLabel: { flexShrink: 1, paddingVertical: 12 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
