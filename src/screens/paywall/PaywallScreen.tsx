import CrownIcon from 'lucide-react-native/icons/crown';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/common';
import { useServices } from '../../hooks';
import type { RootScreenProps } from '../../navigation';
import { selectIsPro, useAppSelector } from '../../store';
import { PaywallLayout } from './PaywallLayout';
import { PurchaseView } from './PurchaseView';
import { QuotaNotice } from './QuotaNotice';

export const PaywallScreen = ({ navigation, route }: RootScreenProps<'Paywall'>) => {
  const { t } = useTranslation('paywall');
  const { billing } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const { resumeScan } = route.params;
  const hasSavedPhoto = resumeScan?.itemId !== undefined;

  // An entitlement can come from a purchase, a restore or the background sync.
  useEffect(() => {
    if (!isPro) {
      return;
    }
    if (resumeScan) {
      navigation.replace('Scan', resumeScan);
    } else {
      navigation.goBack();
    }
  }, [isPro, navigation, resumeScan]);

  if (billing) {
    return <PurchaseView billing={billing} hasSavedPhoto={hasSavedPhoto} />;
  }
  return (
    <PaywallLayout footer={<Button label={t('unavailable.dismiss')} onPress={navigation.goBack} />}>
      <QuotaNotice hasSavedPhoto={hasSavedPhoto} />
      <EmptyState
        icon={CrownIcon}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    </PaywallLayout>
  );
};
