import { currencySchema, languageSchema, sellerProfileSchema } from '@tagworth/contract';
import { z } from 'zod';
import type { DeviceLocale } from '../types/device';
import { goalSchema } from './goal';
import { getDeviceLanguage } from './locale';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const profileSchema = sellerProfileSchema.extend({
  language: languageSchema,
  currency: currencySchema,
  appearance: z.enum(APPEARANCES),
  goal: goalSchema.nullable(),
  isOnboarded: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_PROFILE: Profile = {
  language: 'en',
  currency: 'USD',
  categories: [],
  marketplaces: [],
  terms: {},
  appearance: 'system',
  goal: null,
  isOnboarded: false,
};

/** Presets the language and the currency from the device. */
export function createInitialProfile(deviceLocale: DeviceLocale): Profile {
  return {
    ...DEFAULT_PROFILE,
    language: getDeviceLanguage(deviceLocale),
    currency: currencySchema.catch(DEFAULT_PROFILE.currency).parse(deviceLocale.currency),
  };
}
