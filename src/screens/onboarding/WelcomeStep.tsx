import { FREE_SCANS_PER_MONTH } from '@tagworth/contract';
import CameraIcon from 'lucide-react-native/icons/camera';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import StoreIcon from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Icon, Screen, Wordmark } from '../../components/common';
import { SPACING } from '../../config';
import { useOnboardingNavigation } from './steps';
import { WelcomeIllustration } from './WelcomeIllustration';

const COMPACT_WINDOW_HEIGHT = 640;

const FEATURES = [
  { name: 'valuation', icon: CameraIcon },
  { name: 'listing', icon: FileTextIcon },
  { name: 'ranking', icon: StoreIcon },
] as const;

export const WelcomeStep = () => {
  const { t } = useTranslation('onboarding');
  const navigation = useOnboardingNavigation();
  const isCompact = useWindowDimensions().height <= COMPACT_WINDOW_HEIGHT;

  return (
    <Screen background="heroEnd" isScrollable={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Wordmark variant="heading" color="onHero" />
        </View>
        <WelcomeIllustration />
        <View style={styles.introduction}>
          <AppText role="heading" variant={isCompact ? 'title' : 'display'} color="onHero">
            {t('welcome.title')}
          </AppText>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <Icon source={icon} size={22} color="accent" />
              <AppText color="onHeroMuted" style={styles.featureText}>
                {t(`welcome.features.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          variant="accent"
          label={t('welcome.start')}
          onPress={() => navigation.navigate('language')}
          style={styles.startButton}
        />
        <AppText variant="caption" color="onHeroMuted" align="center">
          {t('welcome.freeScans', { count: FREE_SCANS_PER_MONTH })}
        </AppText>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  logo: { minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  introduction: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  feature: { flexDirection: 'row', gap: 12 },
  featureText: { flex: 1 },
  footer: { gap: 12, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  startButton: { minHeight: 56 },
});
