import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import HouseIcon from 'lucide-react-native/icons/house';
import LayersIcon from 'lucide-react-native/icons/layers';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import TagsIcon from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../config';
import { createThemedStyles, useStartScan } from '../../hooks';
import type { TabParamList } from '../../navigation';
import { AppText, Icon, TAB_ROLE, Touchable } from '../common';

const TAB_ICONS = {
  Home: HouseIcon,
  Items: TagsIcon,
  Collections: LayersIcon,
  Settings: SettingsIcon,
};

const SCAN_BUTTON_SIZE = 56;
const SCAN_BUTTON_OVERHANG = 20;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const startScan = useStartScan();

  const renderTab = (name: keyof TabParamList) => {
    const isSelected = state.routeNames[state.index] === name;
    const color = isSelected ? 'brand' : 'inkMuted';
    return (
      <Touchable
        role={TAB_ROLE}
        aria-selected={isSelected}
        // Tab labels do not scale; on iOS a long press shows them enlarged instead.
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(`tabs.${name}`)}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon source={TAB_ICONS[name]} size={22} color={color} />
        </View>
        <AppText variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
          {t(`tabs.${name}`)}
        </AppText>
      </Touchable>
    );
  };

  // The bar's bounds include the raised button, so that all of the button receives touches.
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.background} />
      <View role="tablist" style={styles.tabGroup}>
        {renderTab('Home')}
        {renderTab('Items')}
        <View style={styles.spacer} />
      </View>
      <Touchable aria-label={t('tabs.Scan')} onPress={startScan} style={styles.scanButton}>
        <Icon source={ScanLineIcon} size={26} color="onAccent" />
      </Touchable>
      <View role="tablist" style={styles.tabGroup}>
        <View style={styles.spacer} />
        {renderTab('Collections')}
        {renderTab('Settings')}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    marginTop: -SCAN_BUTTON_OVERHANG,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: SCAN_BUTTON_OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.panel,
  },
  tabGroup: { flex: 1, flexDirection: 'row', marginTop: SCAN_BUTTON_OVERHANG },
  // Shrinks before the tabs do, so that long labels extend below the Scan button.
  spacer: { width: SCAN_BUTTON_SIZE / 2, flexShrink: 1 },
  tab: {
    minWidth: 56,
    maxWidth: '60%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  indicator: { paddingHorizontal: 12, paddingVertical: 3, borderRadius: RADII.hero },
  selectedIndicator: { backgroundColor: colors.brandSoft },
  scanButton: {
    zIndex: 1,
    marginHorizontal: -SCAN_BUTTON_SIZE / 2,
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.raised,
  },
}));
