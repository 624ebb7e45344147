import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, Section, Wordmark } from '../../components/common';
import { ItemGridCard } from '../../components/items';
import { SPACING } from '../../config';
import { selectItems, useAppSelector } from '../../store';
import { HomeHero } from './HomeHero';

const RECENT_ITEM_COUNT = 5;
const GRID_GAP = 12;

export const HomeScreen = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const recentItems = useAppSelector(selectItems).slice(0, RECENT_ITEM_COUNT);

  const header = (
    <View style={styles.header}>
      <Wordmark role="heading" />
    </View>
  );

  return (
    <Screen header={header}>
      <HomeHero />
      {recentItems.length === 0 ? (
        <EmptyState icon={CameraIcon} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <Section
          title={t('recentItems')}
          action={{
            label: t('seeAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Items' }),
          }}
        >
          <View style={styles.grid}>
            {recentItems.map(item => (
              <View key={item.id} style={styles.cell}>
                <ItemGridCard item={item} />
              </View>
            ))}
          </View>
        </Section>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 56, justifyContent: 'center', paddingHorizontal: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP / 2 },
  cell: { width: '50%', padding: GRID_GAP / 2 },
});
