import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from '../hooks';
import * as screens from '../screens';
import { selectIsOnboarded, useAppSelector } from '../store';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

declare global {
  // React Navigation's documented way to type `useNavigation`.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

export const RootNavigator = () => {
  const { colors, colorScheme } = useTheme();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.canvas },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Scan" component={screens.ScanScreen} />
            <Stack.Screen name="CloseUp" component={screens.CloseUpScreen} />
            <Stack.Screen name="Item" component={screens.ItemScreen} />
            <Stack.Screen name="EditDetails" component={screens.EditDetailsScreen} />
            <Stack.Screen name="Listing" component={screens.ListingScreen} />
            <Stack.Screen name="ItemFacts" component={screens.ItemFactsScreen} />
            <Stack.Screen name="ReportPdf" component={screens.ReportPdfScreen} />
            <Stack.Screen name="CollectionDetail" component={screens.CollectionDetailScreen} />
            <Stack.Screen name="Paywall" component={screens.PaywallScreen} />
            <Stack.Screen name="LanguageSetting" component={screens.LanguageSettingScreen} />
            <Stack.Screen name="CurrencySetting" component={screens.CurrencySettingScreen} />
            <Stack.Screen name="SellerProfile" component={screens.SellerProfileScreen} />
            <Stack.Screen name="Goal" component={screens.GoalScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={screens.OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
