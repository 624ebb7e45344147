import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabStrip } from '../../components/common';
import { SPACING } from '../../config';
import type { PricedItem } from '../../domain';
import { ListingsTab } from '../listing/ListingsTab';
import { ReportTab } from '../report/ReportTab';
import { ShareTab } from '../share/ShareTab';
import { WhereToSellTab } from '../whereToSell/WhereToSellTab';

const TAB_NAMES = ['listings', 'whereToSell', 'report', 'share'] as const;
type TabName = (typeof TAB_NAMES)[number];

const TAB_COMPONENTS = {
  listings: ListingsTab,
  whereToSell: WhereToSellTab,
  report: ReportTab,
  share: ShareTab,
};

interface ItemTabsProps {
  item: PricedItem;
  /** The scroll view that this component is a direct child of. */
  scrollRef: RefObject<ScrollView | null>;
}

export const ItemTabs = ({ item, scrollRef }: ItemTabsProps) => {
  const { t } = useTranslation('item');
  const isMotionReduced = useReducedMotion();
  const [activeTab, setActiveTab] = useState<TabName>('listings');
  const offsetRef = useRef(0);
  const TabComponent = TAB_COMPONENTS[activeTab];

  const selectTab = (tab: TabName) => {
    setActiveTab(tab);
    // Deferred by a frame, so that the scroll range includes the new tab's content.
    requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y: offsetRef.current, animated: !isMotionReduced }),
    );
  };

  return (
    <View
      onLayout={event => {
        offsetRef.current = event.nativeEvent.layout.y;
      }}
      style={styles.container}
    >
      <TabStrip
        options={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={activeTab}
        onChange={selectTab}
      />
      <TabComponent item={item} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The minimum height keeps the page from jumping while a tab is loading.
  container: { minHeight: 380, gap: SPACING.md },
});
