import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CategoriesStep } from './CategoriesStep';
import { CurrencyStep } from './CurrencyStep';
import { DemoStep } from './DemoStep';
import { GoalStep } from './GoalStep';
import { LanguageStep } from './LanguageStep';
import { MarketplacesStep } from './MarketplacesStep';
import type { OnboardingParamList } from './steps';
import { WelcomeStep } from './WelcomeStep';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** A nested stack, so that Android's back button and the iOS back gesture return one step. */
export const OnboardingScreen = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="welcome" component={WelcomeStep} />
    <Stack.Screen name="language" component={LanguageStep} />
    <Stack.Screen name="currency" component={CurrencyStep} />
    <Stack.Screen name="categories" component={CategoriesStep} />
    <Stack.Screen name="marketplaces" component={MarketplacesStep} />
    <Stack.Screen name="goal" component={GoalStep} />
    <Stack.Screen name="demo" component={DemoStep} />
  </Stack.Navigator>
);
