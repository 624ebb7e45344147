import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export const ONBOARDING_STEPS = [
  'language',
  'currency',
  'categories',
  'marketplaces',
  'goal',
  'demo',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type OnboardingParamList = Record<'welcome' | OnboardingStep, undefined>;

export function useOnboardingNavigation(): NativeStackNavigationProp<OnboardingParamList> {
  return useNavigation<NativeStackNavigationProp<OnboardingParamList>>();
}
