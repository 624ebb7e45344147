import { useNavigation } from '@react-navigation/native';
import StoreIcon from 'lucide-react-native/icons/store';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, EmptyState, ErrorState, LoadingState, Notice } from '../../components/common';
import type { PricedItem } from '../../domain';
import { selectIsOnline, useAppSelector } from '../../store';
import { MarketplaceCard } from './MarketplaceCard';
import { useRankings } from './useRankings';

export const WhereToSellTab = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation(['whereToSell', 'common']);
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const { rankings, error, refetchRankings } = useRankings(item);

  if (!rankings && !isOnline) {
    return (
      <EmptyState icon={WifiOffIcon} title={t('offline.title')} message={t('offline.message')} />
    );
  }
  if (!rankings && error) {
    return <ErrorState title={t('loadFailed')} error={error} onRetry={refetchRankings} />;
  }
  if (!rankings) {
    return <LoadingState message={t('loading')} />;
  }
  if (rankings.length === 0) {
    return <EmptyState icon={StoreIcon} title={t('empty.title')} message={t('empty.message')} />;
  }

  const retryAction = { label: t('common:actions.retry'), onPress: refetchRankings };
  return (
    <View style={styles.list}>
      {(error || !isOnline) && (
        <Notice
          tone="neutral"
          message={t('savedRanking')}
          action={isOnline ? retryAction : undefined}
        />
      )}
      <AppText variant="bodySmall" color="inkMuted">
        {t('introduction')}
      </AppText>
      {rankings.map((rank, index) => (
        <MarketplaceCard
          key={rank.marketplace}
          rank={rank}
          position={index + 1}
          onPress={() =>
            navigation.navigate('Listing', { itemId: item.id, marketplace: rank.marketplace })
          }
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 12 },
});
