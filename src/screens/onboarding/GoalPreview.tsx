import type { Currency } from '@tagworth/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, HeroCard } from '../../components/common';
import type { GoalForm } from '../../components/profile';
import { formatDate } from '../../domain';
import { useAmountSchema, useLocale, useMoney } from '../../hooks';

/** Shows the goal as it was parsed. An empty or invalid amount is shown as zero. */
export const GoalPreview = ({ form, currency }: { form: GoalForm; currency: Currency }) => {
  const { t } = useTranslation(['onboarding', 'home']);
  const locale = useLocale();
  const { formatAmount } = useMoney();
  const [amountText, deadline] = useWatch({ control: form.control, name: ['amount', 'deadline'] });
  const amount = useAmountSchema(currency).safeParse(amountText).data ?? 0;

  return (
    <HeroCard>
      <View>
        <AppText variant="label" color="onHero">
          {t('home:goal.title')}
        </AppText>
        <AppText variant="display" color="accent">
          {formatAmount(amount, currency)}
        </AppText>
        {deadline !== null && (
          <AppText variant="label" color="onHero">
            {t('home:goal.deadline', { date: formatDate(deadline, locale) })}
          </AppText>
        )}
      </View>
      <AppText variant="bodySmall" color="onHeroMuted">
        {t('goal.previewMessage')}
      </AppText>
    </HeroCard>
  );
};
