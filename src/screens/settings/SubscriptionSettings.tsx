import { useNavigation } from '@react-navigation/native';
import CrownIcon from 'lucide-react-native/icons/crown';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Divider, ListRow } from '../../components/common';
import { formatDate } from '../../domain';
import { useLocale, useRestorePurchases, useServices, useTheme } from '../../hooks';
import { selectEntitlement, selectIsPro, selectScansLeft, useAppSelector } from '../../store';
import type { Billing } from '../../types/billing';
import { SettingsGroup } from './SettingsGroup';

const RestoreRow = ({ billing }: { billing: Billing }) => {
  const { t } = useTranslation('paywall');
  const { colors } = useTheme();
  const restore = useRestorePurchases(billing);

  return (
    <ListRow
      icon={RotateCcwIcon}
      title={t('restore.action')}
      trailing={restore.isPending ? <ActivityIndicator aria-hidden color={colors.brand} /> : null}
      isDisabled={restore.isPending}
      onPress={restore.mutate}
    />
  );
};

export const SubscriptionSettings = () => {
  const { t } = useTranslation(['settings', 'paywall', 'home']);
  const navigation = useNavigation();
  const locale = useLocale();
  const { billing } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const entitlement = useAppSelector(selectEntitlement);
  const scansLeft = useAppSelector(selectScansLeft);

  return (
    <SettingsGroup title={t('sections.subscription')}>
      {isPro && entitlement ? (
        <ListRow
          icon={CrownIcon}
          title={t('paywall:title')}
          subtitle={t('subscription.activeUntil', {
            date: formatDate(entitlement.expiresAt, locale),
          })}
        />
      ) : (
        <ListRow
          icon={CrownIcon}
          title={t('subscription.upgrade')}
          subtitle={t('home:quota.scansLeft', { count: scansLeft })}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      )}
      <Divider />
      {billing ? (
        <RestoreRow billing={billing} />
      ) : (
        <ListRow
          icon={RotateCcwIcon}
          title={t('paywall:restore.action')}
          subtitle={t('paywall:unavailable.title')}
        />
      )}
    </SettingsGroup>
  );
};
