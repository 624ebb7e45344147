import { useNavigation } from '@react-navigation/native';
import StoreIcon from 'lucide-react-native/icons/store';
import TargetIcon from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow } from '../../components/common';
import { formatDate, type Goal } from '../../domain';
import { useLocale, useMoney } from '../../hooks';
import { selectGoal, useAppSelector } from '../../store';
import { SettingsGroup } from './SettingsGroup';

export const SellingSettings = () => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const locale = useLocale();
  const { formatAmount } = useMoney();
  const goal = useAppSelector(selectGoal);

  const describeGoal = ({ amount, currency, deadline }: Goal) => {
    const amountText = formatAmount(amount, currency);
    return deadline
      ? t('goal.summary', { amount: amountText, date: formatDate(deadline, locale) })
      : amountText;
  };

  return (
    <SettingsGroup title={t('sections.selling')}>
      <ListRow
        icon={StoreIcon}
        title={t('sellerProfile.title')}
        subtitle={t('sellerProfile.summary')}
        onPress={() => navigation.navigate('SellerProfile')}
      />
      <Divider />
      <ListRow
        icon={TargetIcon}
        title={t('goal.title')}
        subtitle={goal ? describeGoal(goal) : t('goal.notSet')}
        onPress={() => navigation.navigate('Goal')}
      />
    </SettingsGroup>
  );
};
