import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { SnackbarProvider } from '../components/common';
import { getFormatLocale } from '../domain';
import { ColorSchemeContext, LocaleContext, ServicesContext, useServices } from '../hooks';
import { createI18n } from '../i18n';
import { selectAppearance, selectLanguage, useAppSelector } from '../store';
import { BackgroundSync } from './BackgroundSync';
import type { Runtime } from './createRuntime';

/** Provides the language, the format locale and the color scheme that the profile selects. */
const PreferencesProvider = ({ children }: PropsWithChildren) => {
  const { device } = useServices();
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(() => getFormatLocale(language, device.getLocale()), [language, device]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>
        <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
          {children}
        </ColorSchemeContext>
      </LocaleContext>
    </I18nextProvider>
  );
};

export const RuntimeProvider = ({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) => {
  useEffect(() => {
    void runtime.loadOlderItems();
  }, [runtime]);

  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <BackgroundSync />
          <PreferencesProvider>
            <SnackbarProvider>{children}</SnackbarProvider>
          </PreferencesProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
};
