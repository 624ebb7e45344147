import { type PropsWithChildren, type RefObject, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TabStrip } from '../../components/common';
import { SPACING } from '../../config';

/** Includes the screen's bottom padding. */
const HEADER_AND_FOOTER_HEIGHT = 176;

const TAB_NAMES = ['details', 'listings', 'whereToSell', 'report', 'share'] as const;
export type ItemTabName = (typeof TAB_NAMES)[number];

interface ItemTabsProps {
  activeTab: ItemTabName;
  onChange(tab: ItemTabName): void;
  /** The scroll view that this component is a direct child of. */
  scrollRef: RefObject<ScrollView | null>;
}

/** Selecting a tab scrolls the strip to the top. `children` are the active tab's content. */
export const ItemTabs = ({
  activeTab,
  onChange,
  scrollRef,
  children,
}: PropsWithChildren<ItemTabsProps>) => {
  const { t } = useTranslation('item');
  const isMotionReduced = useReducedMotion();
  // Filling the viewport lets the strip reach the top while a tab is short or still loading.
  const minHeight = useWindowDimensions().height - HEADER_AND_FOOTER_HEIGHT;
  const offsetRef = useRef(0);

  const selectTab = (tab: ItemTabName) => {
    onChange(tab);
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
      style={[styles.container, { minHeight }]}
    >
      <View style={styles.strip}>
        <TabStrip
          options={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={activeTab}
          onChange={selectTab}
        />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  strip: { marginHorizontal: -SPACING.md },
});
