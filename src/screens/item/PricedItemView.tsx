import { useNavigation } from '@react-navigation/native';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ButtonRow, Screen } from '../../components/common';
import { ConfidenceGauge, LostValuationNotice, PriceSummary } from '../../components/valuation';
import { SPACING } from '../../config';
import { isTypeUncertain, type PricedItem } from '../../domain';
import {
  type ItemChanges,
  useErrorMessage,
  useReprice,
  useRepriceSnackbar,
  useSnackbar,
  useStartScan,
} from '../../hooks';
import { getApiErrorCode } from '../../services';
import { selectIsOnline, useAppSelector } from '../../store';
import { ListingsTab } from '../listing/ListingsTab';
import { ReportTab } from '../report/ReportTab';
import { ShareTab } from '../share/ShareTab';
import { WhereToSellTab } from '../whereToSell/WhereToSellTab';
import { AlternativeChips } from './AlternativeChips';
import { IdentitySection } from './IdentitySection';
import { ItemActions } from './ItemActions';
import { ItemHeader } from './ItemHeader';
import { ItemHeroPhoto } from './ItemHeroPhoto';
import { ItemNotices } from './ItemNotices';
import { type ItemTabName, ItemTabs } from './ItemTabs';
import { PriceBasisSection } from './PriceBasisSection';
import { PriceQuestionsSection } from './PriceQuestionsSection';

/** In a narrower window, the icon would make the footer's buttons stack. */
const MIN_WIDTH_FOR_FOOTER_ICON = 360;

export const PricedItemView = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const startScan = useStartScan();
  const showSnackbar = useSnackbar();
  const showRepriceSnackbar = useRepriceSnackbar();
  const getErrorMessage = useErrorMessage();
  const isOnline = useAppSelector(selectIsOnline);
  const isNarrowWindow = useWindowDimensions().width < MIN_WIDTH_FOR_FOOTER_ICON;
  const scrollRef = useRef<ScrollView>(null);
  const [activeTab, setActiveTab] = useState<ItemTabName>('details');
  const { mutate, error, isPending } = useReprice(item.id);
  const { valuation } = item;
  const canReprice = isOnline && !isPending;

  const repriceItem = (changes: ItemChanges) =>
    mutate(changes, {
      onSuccess: showRepriceSnackbar,
      onError(repriceError) {
        if (getApiErrorCode(repriceError) !== 'not_found') {
          showSnackbar({ tone: 'error', message: getErrorMessage(repriceError) });
        }
      },
    });

  const repriceProps = { item, canReprice, onReprice: repriceItem };

  // Leaving this screen first keeps a run of scans from stacking up.
  const scanNextItem = () => {
    navigation.goBack();
    startScan();
  };

  const writeListing = () => {
    setActiveTab('listings');
    navigation.navigate('Listing', { itemId: item.id });
  };

  const footer = (
    <>
      {getApiErrorCode(error) === 'not_found' && <LostValuationNotice itemId={item.id} />}
      <ButtonRow
        buttons={[
          {
            label: t('scanNext'),
            icon: isNarrowWindow ? undefined : ScanLineIcon,
            variant: 'secondary',
            onPress: scanNextItem,
          },
          {
            label: t('writeListing'),
            onPress: writeListing,
          },
        ]}
      />
    </>
  );

  return (
    <Screen
      header={<ItemHeader item={item} />}
      footer={footer}
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <ItemHeroPhoto item={item} aspectRatio={1.8}>
          <ConfidenceGauge confidence={valuation.confidence} />
        </ItemHeroPhoto>
        {/* The price depends on the type, so an uncertain type is questioned above it. */}
        {isTypeUncertain(valuation) && <AlternativeChips {...repriceProps} />}
        <View aria-busy={isPending} style={isPending && styles.pending}>
          <PriceSummary valuation={valuation} />
        </View>
        <ItemNotices item={item} />
      </View>
      <ItemTabs activeTab={activeTab} onChange={setActiveTab} scrollRef={scrollRef}>
        {activeTab === 'details' && (
          <View style={styles.details}>
            <IdentitySection {...repriceProps} />
            <PriceQuestionsSection {...repriceProps} />
            <ItemActions item={item} />
            <PriceBasisSection valuation={valuation} />
          </View>
        )}
        {activeTab === 'listings' && <ListingsTab item={item} />}
        {activeTab === 'whereToSell' && <WhereToSellTab item={item} />}
        {activeTab === 'report' && <ReportTab item={item} />}
        {activeTab === 'share' && <ShareTab item={item} />}
      </ItemTabs>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingTop: SPACING.xs },
  details: { gap: SPACING.lg },
  summary: { gap: 12 },
  pending: { opacity: 0.6 },
});
