import { useMemo } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { BrandMark, EmptyState } from '../components/common';
import { PALETTES } from '../config';
import { getDeviceLanguage } from '../domain';
import { ColorSchemeContext } from '../hooks';
import { createI18n } from '../i18n';
import type { DeviceServices } from '../types/device';

interface StartupScreenProps {
  device: DeviceServices;
  hasFailed: boolean;
  onRetry(): void;
}

/** Rendered before the profile is loaded, so it follows the device's language and color scheme. */
export const StartupScreen = ({ device, hasFailed, onRetry }: StartupScreenProps) => {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { t } = useMemo(() => createI18n(getDeviceLanguage(device.getLocale())), [device]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={[styles.container, { backgroundColor: PALETTES[colorScheme].canvas }]}>
        {hasFailed ? (
          <EmptyState
            title={t('storage.startupFailedTitle')}
            message={t('storage.startupFailedMessage')}
            action={{ label: t('actions.retry'), onPress: onRetry }}
          />
        ) : (
          <BrandMark size={72} />
        )}
      </View>
    </ColorSchemeContext>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
