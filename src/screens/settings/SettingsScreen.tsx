import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../components/common';
import { DataSettings } from './DataSettings';
import { PreferenceSettings } from './PreferenceSettings';
import { SellingSettings } from './SellingSettings';
import { SubscriptionSettings } from './SubscriptionSettings';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header leading="none" title={t('tabs.Settings')} />}>
      <SellingSettings />
      <PreferenceSettings />
      <SubscriptionSettings />
      <DataSettings />
    </Screen>
  );
};
